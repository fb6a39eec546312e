import type { ReactElement } from 'react';

import { PendingPriceCard } from '@/components/coverage/pending-price-card';
import { PriceInput } from '@/components/coverage/price-input';
import { PriceRangeCard } from '@/components/coverage/price-range-card';
import { ShareBreakdown } from '@/components/coverage/share-breakdown';
import { WarningList } from '@/components/coverage/warning-list';
import { SuggestedCodes } from '@/components/run/suggested-codes';
import { openTool } from '@/components/run/tool-listings';
import { ListCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import {
  describeQuote,
  formatPriceRange,
  getHeadline,
  getQuoteVerdict,
  listFirmPriceSteps,
  type FirmPriceStep,
  type PriceRange,
  type QuoteVerdict,
} from '@/domain/coverage';
import { formatMoneyRounded } from '@/domain/money';
import { isUnfinished } from '@/domain/tool';
import { closeScreen } from '@/libs/navigation';
import type { Tone } from '@/libs/theme';

import { RunExplanation } from '../run/run-explanation';
import { analyzePrices, getPriceHeadline, type PlanShare } from './analysis';
import { SettingPrices } from './setting-prices';
import type { EstimatorRun } from './types';

const VERDICT_TONES: Record<QuoteVerdict, Tone> = {
  below_range: 'blue',
  fair: 'success',
  above_typical: 'warning',
  above_range: 'danger',
};

const STEP_ICONS: Record<FirmPriceStep['id'], IconName> = {
  emergency: 'medkit',
  itemized_bill: 'list',
  codes: 'barcode',
  insurer: 'call',
  quotes: 'documents',
  hospital_prices: 'globe',
  cash_price: 'cash',
};

type MarketPriceProps = { run: EstimatorRun; range: PriceRange; shareRange: PriceRange | null };

function MarketPrice({ run, range, shareRange }: MarketPriceProps): ReactElement {
  const { quoteCents } = run.state;
  const verdict =
    quoteCents === null
      ? null
      : {
          tone: VERDICT_TONES[getQuoteVerdict(quoteCents, range)],
          ...describeQuote(quoteCents, range),
        };
  const stats = [
    { label: 'Usual range', value: formatPriceRange(range) },
    ...(shareRange
      ? [
          {
            label: 'Your share of it',
            value: `About ${formatMoneyRounded(shareRange.typicalCents)}`,
          },
        ]
      : []),
  ];
  return (
    <>
      <SummaryCard {...getPriceHeadline(run.input.zip, range)}>
        <SummaryStats stats={stats} />
      </SummaryCard>
      <PriceRangeCard range={range} shareRange={shareRange} quoteCents={quoteCents} />
      <PriceInput
        label="Your quote"
        hint={quoteCents === null ? 'Add one to see where it falls.' : undefined}
        initialCents={quoteCents}
        onChange={(cents) => run.updateState({ quoteCents: cents })}
      />
      {verdict && <Notice tone={verdict.tone} title={verdict.title} message={verdict.body} />}
    </>
  );
}

function PlanShareSection({ planShare }: { planShare: PlanShare }): ReactElement {
  const { scenario, estimate, warnings } = planShare;
  const { label, figure, caption } = getHeadline(estimate);
  return (
    <Section title={planShare.title}>
      <ListCard>
        <ListRow title={estimate.pricing ? `${label} ${figure}` : figure} subtitle={caption} />
      </ListCard>
      {estimate.pricing && <ShareBreakdown scenario={scenario} share={estimate.pricing.share} />}
      <WarningList warnings={warnings} />
    </Section>
  );
}

function PriceContents({ output }: Pick<EstimatorRun, 'output'>): ReactElement | null {
  const { includedItems = [], extraItems = [] } = output ?? {};
  if (includedItems.length + extraItems.length === 0) return null;
  return (
    <Section title="What the estimate includes">
      <ListCard>
        {includedItems.length > 0 && (
          <ListRow icon="checkmark" title="Included" subtitle={includedItems.join(' · ')} />
        )}
        {extraItems.length > 0 && (
          <ListRow
            icon="add"
            tone="warning"
            title="Often billed on top"
            subtitle={extraItems.join(' · ')}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function EstimatorResult({ run }: { run: EstimatorRun }): ReactElement {
  const { input, output, status } = run;
  const { marketRange, settingPrices, planShare } = analyzePrices(run);
  return (
    <>
      {marketRange && (
        <MarketPrice
          run={run}
          range={marketRange}
          shareRange={planShare?.estimate.shareRange ?? null}
        />
      )}
      {isUnfinished(status) && <PendingPriceCard />}
      {status === 'done' && !marketRange && (
        <Notice
          title="We couldn’t price that"
          message="Try the exact name on your doctor’s order."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      )}
      <SettingPrices prices={settingPrices} />
      {planShare && <PlanShareSection planShare={planShare} />}
      {!planShare && marketRange && (
        <ListCard>
          <ListRow
            icon="shield-checkmark"
            title="See what you would pay"
            subtitle="Check it against your insurance plan"
            onPress={() => openTool('coverage', { procedure: input.procedure })}
          />
        </ListCard>
      )}
      <Section title="Get a firm price">
        <ListCard>
          {listFirmPriceSteps(input.category, planShare !== null).map(({ id, title, detail }) => (
            <ListRow key={id} icon={STEP_ICONS[id]} tone="blue" title={title} subtitle={detail} />
          ))}
        </ListCard>
      </Section>
      <PriceContents output={output} />
      <RunExplanation run={run} />
      <SuggestedCodes codes={output?.suggestedCodes ?? []} />
    </>
  );
}

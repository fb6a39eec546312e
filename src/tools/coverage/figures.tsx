import { memo, type ReactElement } from 'react';

import { PendingPriceCard } from '@/components/coverage/pending-price-card';
import { PriceInput } from '@/components/coverage/price-input';
import { PriceRangeCard } from '@/components/coverage/price-range-card';
import { ShareBreakdown } from '@/components/coverage/share-breakdown';
import { WarningList } from '@/components/coverage/warning-list';
import { openPlanEditor } from '@/components/plans/plan-labels';
import { openTool } from '@/components/run/tool-listings';
import { Badge } from '@/components/ui/badge';
import { Deferred } from '@/components/ui/deferred';
import { Notice } from '@/components/ui/notice';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import {
  formatPlanYear,
  formatPriceRange,
  getHeadline,
  NETWORK_LABELS,
  selectPrice,
  type CoverageControls,
} from '@/domain/coverage';
import { isUnfinished } from '@/domain/tool';
import { usePlan } from '@/hooks/plans';
import { toMoneyText } from '@/libs/form-schemas';

import { analyzeCoverage, type CoverageAnalysis } from './analysis';
import { recordAnswers } from './answers';
import { BookingSection } from './booking-section';
import { ComparisonTable } from './comparison-table';
import type { CoverageData, CoverageRun } from './types';

const NETWORK_OPTIONS = toOptions(NETWORK_LABELS);

function AnswerCard({ analysis }: { analysis: CoverageAnalysis }): ReactElement {
  const { estimate, scenario } = analysis;
  const { pricing, shareRange, rule, isLowerBound } = estimate;
  const headline = getHeadline(estimate);
  return (
    <SummaryCard
      {...headline}
      // The rule takes two lines, and reads best broken at its comma.
      figure={headline.figure.replace(', ', ',\n')}
      accessory={
        scenario.planYear === 'next' ? (
          <Badge tone="onSummary" label={`In ${formatPlanYear(scenario.plan)}`} />
        ) : undefined
      }
    >
      {shareRange &&
        pricing?.price.origin === 'ai_estimate' &&
        shareRange.lowCents < shareRange.highCents && (
          <SummaryStats
            stats={[
              {
                label: rule.sentence,
                value: `${isLowerBound ? 'At least' : 'Likely'} ${formatPriceRange(shareRange)}`,
              },
            ]}
          />
        )}
    </SummaryCard>
  );
}

type Props = CoverageData & Pick<CoverageRun, 'status' | 'updateState'>;

/** The calculated part of the result, with its controls. */
export const CoverageFigures = memo(function CoverageFigures({
  status,
  updateState,
  ...data
}: Props): ReactElement {
  const { input, state } = data;
  const analysis = analyzeCoverage(data);
  const { scenario, estimate, marketRange } = analysis;
  const { pricing } = estimate;
  const unadjustedPrice = selectPrice(scenario, {}, marketRange);

  const plan = usePlan(input.savedPlan.id);
  const isPlanEdited =
    plan !== null && JSON.stringify(plan) !== JSON.stringify(state.updatedPlan ?? input.savedPlan);
  const editPlan = (): void => openPlanEditor({ id: plan?.id });
  const warningActions = {
    approval_denied: {
      label: 'Start an appeal',
      onPress: () => openTool('appeal', { planId: plan?.id }),
    },
    ...(plan && {
      stale_amounts: { label: 'Update my plan', onPress: editPlan },
      missing_out_of_network_terms: { label: 'Add out-of-network terms', onPress: editPlan },
    }),
  };

  function updateControls(changes: CoverageControls): void {
    updateState({ controls: { ...state.controls, ...changes } });
  }

  return (
    <>
      {isPlanEdited && (
        <Notice
          tone="blue"
          title="Your plan has changed"
          message="These figures use it as it was before."
          action={{
            label: 'Update the figures',
            onPress: () => updateState({ updatedPlan: plan }),
          }}
        />
      )}
      {analysis.networks.length > 1 && (
        <SegmentedControl
          label="Network"
          options={NETWORK_OPTIONS}
          value={scenario.network}
          onChange={(network) => updateControls({ network })}
        />
      )}
      <AnswerCard analysis={analysis} />
      {pricing && <ShareBreakdown scenario={scenario} share={pricing.share} />}
      {!pricing && isUnfinished(status) && <PendingPriceCard />}
      <WarningList warnings={analysis.warnings} actions={warningActions} />
      <Deferred>
        <Section title="What if">
          <PriceInput
            // Recording a price releases this control, so its text must start over.
            key={JSON.stringify(state.answers)}
            label={unadjustedPrice ? 'Try another price' : 'Try a price'}
            placeholder={toMoneyText(unadjustedPrice?.cents)}
            hint="Calculated on this phone. Uses no runs."
            initialCents={state.controls.priceCents ?? null}
            onChange={(cents) => updateControls({ priceCents: cents ?? undefined })}
          />
          <ComparisonTable analysis={analysis} onSelect={updateControls} />
        </Section>
        <BookingSection
          scenario={scenario}
          checkedItemIds={state.checkedItemIds}
          onCheckedChange={(checkedItemIds) => updateState({ checkedItemIds })}
          onAnswersChange={(answers) => updateState(recordAnswers(state, answers))}
        />
        {marketRange && (
          <Section title="What it usually costs">
            <PriceRangeCard
              range={marketRange}
              shareRange={estimate.shareRange}
              quoteCents={selectPrice(scenario, {}, null)?.cents ?? null}
            />
          </Section>
        )}
      </Deferred>
    </>
  );
});

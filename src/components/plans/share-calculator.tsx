import { useState, type ReactElement } from 'react';

import { ShareBreakdown } from '@/components/coverage/share-breakdown';
import { ListCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select-field';
import { MONEY_INPUT_PROPS } from '@/components/ui/text-field';
import { TextInput } from '@/components/ui/text-input';
import {
  createScenario,
  EMPTY_CALL_ANSWERS,
  estimateCoverage,
  hasNetwork,
  NETWORK_LABELS,
  type Network,
} from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import { BENEFIT_CATEGORY_LABELS, type BenefitCategory, type Plan } from '@/domain/plan';
import { getPlanPeriod } from '@/domain/plan-year';
import { optionalMoneySchema } from '@/libs/form-schemas';

const CATEGORY_OPTIONS = toOptions({ ...BENEFIT_CATEGORY_LABELS, other: 'Any care with no copay' });

/** The free, offline "What would I owe?" calculator, within the plan's own year. */
export function ShareCalculator({ plan }: { plan: Plan }): ReactElement {
  const [priceText, setPriceText] = useState('');
  const [category, setCategory] = useState<BenefitCategory>('other');
  const [network, setNetwork] = useState<Network>('in');
  const { data: priceCents = null, error } = optionalMoneySchema.safeParse(priceText);

  const { startDate } = getPlanPeriod(plan);
  const scenario = createScenario(
    {
      plan,
      category,
      network,
      procedure: '',
      serviceId: null,
      careSetting: null,
      quoteCents: priceCents,
      serviceDate: startDate,
      today: startDate,
    },
    EMPTY_CALL_ANSWERS,
  );
  const price = priceCents === null ? null : ({ cents: priceCents, origin: 'quote' } as const);
  const { pricing, isLowerBound } = estimateCoverage(scenario, price);

  return (
    <Section title="What would I owe?">
      <Field label="Price of the care" term="allowedAmount" error={error?.issues[0]?.message}>
        <TextInput
          {...MONEY_INPUT_PROPS}
          label="Price of the care"
          placeholder="Type a price"
          returnKeyType="done"
          value={priceText}
          hasError={error !== undefined}
          onChangeText={setPriceText}
        />
      </Field>
      {hasNetwork(plan) && (
        <SegmentedControl
          label="Network"
          options={toOptions(NETWORK_LABELS)}
          value={network}
          onChange={setNetwork}
        />
      )}
      <ListCard>
        <Select
          label="Kind of care"
          variant="row"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        {pricing && (
          <ListRow
            title={isLowerBound ? 'You would owe at least' : 'You would owe'}
            titleColor="primary"
            subtitle={
              isLowerBound
                ? 'Plus any part of the price that your plan doesn’t allow'
                : 'Calculated from your plan'
            }
            amount={formatMoney(pricing.share.youOweCents)}
          />
        )}
      </ListCard>
      {pricing && <ShareBreakdown scenario={scenario} share={pricing.share} />}
    </Section>
  );
}

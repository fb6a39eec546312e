import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  MAX_CARE_COUNT,
  ROUTINE_CARE,
  ROUTINE_KINDS,
  USAGE_LEVELS,
  USAGE_PRESETS,
  type RoutineCounts,
  type RoutinePrices,
  type UsageLevel,
} from '@/domain/enrollment';
import { formatMoneyShort } from '@/domain/money';

import { PricesSheet } from './prices-sheet';
import { Stepper } from './stepper';

const LEVEL_OPTIONS = toOptions<UsageLevel>({
  none: 'None',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
});

type Props = {
  counts: RoutineCounts;
  prices: RoutinePrices;
  onCountsChange: (counts: Partial<RoutineCounts>) => void;
  onPricesChange: (prices: RoutinePrices) => void;
};

export function RoutineCareEditor({
  counts,
  prices,
  onCountsChange,
  onPricesChange,
}: Props): ReactElement {
  const [isEditingPrices, setIsEditingPrices] = useState(false);
  const matchingLevel = USAGE_LEVELS.find((level) =>
    ROUTINE_KINDS.every((kind) => USAGE_PRESETS[level][kind] === counts[kind]),
  );
  return (
    <Section
      title="Regular care"
      action={{ label: 'Edit prices', onPress: () => setIsEditingPrices(true) }}
    >
      <SegmentedControl
        label="Amount of regular care"
        options={LEVEL_OPTIONS}
        value={matchingLevel ?? null}
        onChange={(level) => onCountsChange(USAGE_PRESETS[level])}
      />
      <ListCard>
        {ROUTINE_KINDS.map((kind) => {
          const { label, periodsPerYear } = ROUTINE_CARE[kind];
          const period = periodsPerYear === 1 ? 'Per year' : 'Per month';
          return (
            <ListRow
              key={kind}
              title={label}
              subtitle={`${period} · ${formatMoneyShort(prices[kind])} each`}
              trailing={
                <Stepper
                  label={label.toLowerCase()}
                  value={counts[kind]}
                  max={MAX_CARE_COUNT}
                  onChange={(count) => onCountsChange({ [kind]: count })}
                />
              }
            />
          );
        })}
      </ListCard>
      {isEditingPrices && (
        <PricesSheet
          prices={prices}
          onSave={onPricesChange}
          onClose={() => setIsEditingPrices(false)}
        />
      )}
    </Section>
  );
}

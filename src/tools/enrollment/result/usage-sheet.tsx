import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Comparison, HouseholdUsage } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { UsageEditor } from '../editors/usage-editor';

type Props = {
  usage: HouseholdUsage;
  comparison: Comparison;
  onChange: (usage: HouseholdUsage) => void;
  onClose: () => void;
};

/** Edits the care of a result, and shows the winner as it changes. */
export function UsageSheet({ usage, comparison, onChange, onClose }: Props): ReactElement {
  const { winner, runnerUp, marginCents, isTie } = comparison;
  const footer = (
    <>
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {isTie
          ? `${winner.plan.name} and ${runnerUp.plan.name} are tied`
          : `${winner.plan.name} costs least, by ${formatMoneyRounded(marginCents)}`}
      </Text>
      <Button label="See the result" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet isVisible title="Try a different year" footer={footer} onClose={onClose}>
      <UsageEditor usage={usage} onChange={onChange} />
    </BottomSheet>
  );
}

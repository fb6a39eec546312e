import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { TextButton } from '@/components/ui/button';
import { DateSelect } from '@/components/ui/date-field';
import { Text } from '@/components/ui/text';
import { calculateFilingDeadline, getLevelRule } from '@/domain/appeals';
import { formatLongDate } from '@/domain/calendar-date';
import { useUpdateAppeal } from '@/hooks/appeals';

import type { AppealProps } from './appeal-route';
import { DEADLINE_ORIGINS, describeShortDeadline } from './wording';

type Props = AppealProps & { isVisible: boolean; onClose: () => void };

/** Explains where the filing deadline comes from, and lets the user change it. */
export function DeadlineSheet({ appeal, isVisible, onClose }: Props): ReactElement {
  const updateAppeal = useUpdateAppeal();
  const deadline = calculateFilingDeadline(appeal);
  const setDeadline = (customDeadline: string | null) =>
    updateAppeal.mutate({ id: appeal.id, changes: { customDeadline } });
  const isBeforeNotice = deadline !== null && deadline.date < appeal.denialDate;

  return (
    <BottomSheet title="Your deadline" isVisible={isVisible} onClose={onClose}>
      <Text>
        The notice is dated {formatLongDate(appeal.denialDate)}. {getLevelRule(appeal).filingNote} A
        date printed in the notice comes first.
      </Text>
      <DateSelect
        label="Send by"
        value={deadline?.date ?? null}
        onChange={setDeadline}
        hint={deadline ? DEADLINE_ORIGINS[deadline.basis] : undefined}
        warning={
          deadline?.laterLegalDate ? describeShortDeadline(deadline.laterLegalDate) : undefined
        }
        error={isBeforeNotice ? 'This is before the date on the notice' : undefined}
      />
      {appeal.customDeadline !== null && (
        <TextButton
          label="Use the calculated date"
          icon="refresh"
          onPress={() => setDeadline(null)}
        />
      )}
    </BottomSheet>
  );
}

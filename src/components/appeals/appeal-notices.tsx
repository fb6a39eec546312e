import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import {
  calculateFilingDeadline,
  getAppealReminders,
  getAppealStatus,
  getNextLevels,
  isUnsent,
} from '@/domain/appeals';
import { formatLongDate } from '@/domain/calendar-date';
import { useToday } from '@/hooks/clock';
import { useReminderPermission } from '@/hooks/reminders';
import { useServices } from '@/services/context';

import type { AppealProps } from './appeal-route';
import { useLetterActions } from './letter-actions';
import { openAppealForm } from './navigation';
import { describeShortDeadline } from './wording';

/** What the current stage calls for, when the status card alone does not say it. */
export function StageNotice({ appeal }: AppealProps): ReactElement | null {
  const today = useToday();
  const { shareOverdueLetter } = useLetterActions(appeal);
  const { stage } = getAppealStatus(appeal, today);
  const deadline = calculateFilingDeadline(appeal);
  const laterLegalDate = deadline?.laterLegalDate;

  if (!appeal.isReviewed) {
    return (
      <Notice
        tone="blue"
        title="Check what was read from your notice"
        message="The date and your kind of coverage decide this deadline."
        action={{ label: 'Check the details', onPress: () => openAppealForm(appeal.id) }}
      />
    );
  }
  if (isUnsent(appeal) && deadline?.basis === 'target') {
    const message = 'Your plan sets this deadline, so the date above is only a target.';
    return <Notice title="Check the date in your notice" message={message} />;
  }
  if (stage === 'late') {
    const isStillLegal = laterLegalDate && laterLegalDate >= today;
    return (
      <Notice
        tone="danger"
        title={isStillLegal ? 'You may still be in time' : 'The deadline has passed'}
        message={
          isStillLegal
            ? `The law should give you until ${formatLongDate(laterLegalDate)}. Send the letter today.`
            : 'Send it anyway, today. Add a sentence on why it is late, and call to ask for an extension. The provider may still have time to appeal.'
        }
      />
    );
  }
  if (stage === 'unsent' && laterLegalDate) {
    const message = describeShortDeadline(laterLegalDate);
    return <Notice title="This deadline is shorter than usual" message={message} />;
  }
  if (stage === 'overdue') {
    return (
      <Notice
        title="No decision yet?"
        message="A follow-up letter is ready. It says when you appealed and asks for an answer now."
        action={{ label: 'Share follow-up letter', onPress: shareOverdueLetter }}
      />
    );
  }
  if (stage === 'won') {
    const message =
      appeal.careStatus === 'received'
        ? 'Watch for a corrected explanation of benefits. If you already paid, ask the provider for a refund.'
        : 'Give the provider a copy of the approval, and book the care before it expires.';
    return <Notice tone="success" title="One last step" message={message} />;
  }
  if ((stage === 'lost' || stage === 'partial') && getNextLevels(appeal).length === 0) {
    return (
      <Notice
        tone="blue"
        title="You still have options"
        message="The decision letter lists any further hearing or court rights. You can also complain to an agency under Timeline, or ask the provider for a discount or financial aid."
      />
    );
  }
  return null;
}

/** Without the kind of coverage, the letter cites no law and later deadlines are only targets. */
export function CoverageNotice({ appeal }: AppealProps): ReactElement | null {
  if (!appeal.isReviewed || !isUnsent(appeal) || appeal.coverageSource !== 'other') return null;
  return (
    <Notice
      tone="blue"
      title="Where does your insurance come from?"
      message="A job, the Marketplace, Medicare or Medicaid. It sets your deadlines and the law that your letter can cite."
      action={{ label: 'Choose your coverage', onPress: () => openAppealForm(appeal.id) }}
    />
  );
}

export function ReminderNotice({ appeal }: AppealProps): ReactElement | null {
  const { clock, sharing } = useServices();
  const { permission, requestPermission } = useReminderPermission();
  const hasReminders = getAppealReminders([appeal], clock.getNow()).length > 0;
  if (!hasReminders || permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off"
      title="Reminders are off"
      message="Allow notifications to be warned in time."
      action={
        permission === 'denied'
          ? { label: 'Open Settings', onPress: () => sharing.openSystemSettings() }
          : { label: 'Turn on reminders', onPress: requestPermission }
      }
    />
  );
}

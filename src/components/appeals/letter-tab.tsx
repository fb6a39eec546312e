import type { ReactElement, ReactNode } from 'react';

import { openCallEditor } from '@/components/calls/call-log';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import {
  CLINICIAN_LETTER_ENCLOSURE,
  findLetterGaps,
  formatArgument,
  getTriageSteps,
  isClinicianLetterSuggested,
} from '@/domain/appeals';
import { formatCount } from '@/domain/plural';
import { useProfile } from '@/hooks/profile';

import { AddressCard } from './address-card';
import type { AppealProps } from './appeal-route';
import { ArgumentReview } from './argument-review';
import { useLetterActions } from './letter-actions';
import { LetterCard } from './letter-card';
import { openAppealForm, openAppealSheet, openLetterGap } from './navigation';
import { TriageList } from './triage-list';

type Props = AppealProps & { runStatus?: ReactNode; isWriting: boolean };

function NextSteps({ appeal }: AppealProps): ReactElement | null {
  const { shareClinicianRequest } = useLetterActions(appeal);
  const needsClinicianLetter =
    isClinicianLetterSuggested(appeal.reason) &&
    !appeal.enclosures.includes(CLINICIAN_LETTER_ENCLOSURE);
  const hasModelArgument = formatArgument(appeal.argument) !== '';
  const hasEdit = appeal.letterEdits.argument !== undefined;
  const rows = [
    needsClinicianLetter && (
      <ListRow
        key="clinician"
        icon="medkit"
        title="Next: ask the doctor for a letter"
        subtitle="A request is ready to share"
        onPress={shareClinicianRequest}
      />
    ),
    !hasModelArgument && !appeal.resultId && (
      <ListRow
        key="run"
        icon="sparkles"
        title="Have AI write the argument"
        subtitle="From the notice and your answers"
        onPress={() => openAppealForm(appeal.id)}
      />
    ),
    hasModelArgument && hasEdit && (
      <ListRow
        key="edit"
        icon="create"
        title="Your own argument is in the letter"
        subtitle="You can switch to the latest AI draft"
        onPress={() => openAppealSheet('letter', appeal.id)}
      />
    ),
  ].filter(Boolean);
  return rows.length > 0 ? <ListCard>{rows}</ListCard> : null;
}

export function LetterTab({ appeal, runStatus, isWriting }: Props): ReactElement {
  const gaps = findLetterGaps(appeal, useProfile());
  const [firstGap] = gaps;
  const isOpen = !appeal.sentDate && !appeal.outcome;
  return (
    <>
      {isOpen && runStatus}
      {isOpen && firstGap && (
        <Notice
          title={`${formatCount(gaps.length, 'detail')} to fill in`}
          message={gaps.map(({ label }) => label).join(' · ')}
          action={{ label: 'Fill in', onPress: () => openLetterGap(appeal.id, firstGap) }}
        />
      )}
      <LetterCard appeal={appeal} />
      {isOpen && !isWriting && <ArgumentReview appeal={appeal} />}
      <AddressCard appeal={appeal} />
      {isOpen && (
        <>
          <NextSteps appeal={appeal} />
          <TriageList
            steps={getTriageSteps(appeal).filter(({ priority }) => priority === 'supporting')}
            onLogCall={() => openCallEditor({ appealId: appeal.id })}
          />
        </>
      )}
    </>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';

import { openCallEditor } from '@/components/calls/call-log';
import { GuidanceLine } from '@/components/run/guidance-line';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ToolResult } from '@/db/results';
import {
  getAppealStatus,
  getAppealTitle,
  getEnclosureChecklist,
  getLevelRule,
  getNextLevels,
  getTriageSteps,
  isUnsent,
} from '@/domain/appeals';
import { useToday } from '@/hooks/clock';

import { AppealMenu } from './appeal-menu';
import { CoverageNotice, ReminderNotice, StageNotice } from './appeal-notices';
import type { AppealProps } from './appeal-route';
import { EnclosuresTab } from './enclosures-tab';
import { useLetterActions } from './letter-actions';
import { LetterTab } from './letter-tab';
import { openAppealSheet } from './navigation';
import { StatusCard } from './status-card';
import { TimelineTab } from './timeline-tab';
import { TriageList } from './triage-list';

type Tab = 'letter' | 'enclosures' | 'timeline';

type Props = AppealProps & {
  /** The appeal's model run, when it has one. */
  run?: { result: ToolResult; isWriting: boolean; status: ReactNode; stop: () => void };
};

function AppealFooter({ appeal }: AppealProps): ReactElement {
  const { shareLetter } = useLetterActions(appeal);
  const { stage } = getAppealStatus(appeal, useToday());
  const isDue = stage === 'unsent' || stage === 'late';
  const canContinue = appeal.outcome !== 'won' && getNextLevels(appeal).length > 0;
  const decidedLabel = canContinue ? 'Appeal again' : 'Edit decision';
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        icon="share-outline"
        label="Share PDF"
        onPress={shareLetter}
      />
      {isDue ? (
        <Button
          fill
          icon="paper-plane"
          label="Mark as sent"
          onPress={() => openAppealSheet('sent', appeal.id)}
        />
      ) : (
        <Button
          fill
          icon="flag"
          label={appeal.outcome ? decidedLabel : 'Add decision'}
          onPress={() => openAppealSheet('decision', appeal.id)}
        />
      )}
    </Row>
  );
}

export function AppealView({ appeal, run }: Props): ReactElement {
  const [selectedTab, setSelectedTab] = useState<Tab | null>(null);
  const tab = selectedTab ?? (isUnsent(appeal) ? 'letter' : 'timeline');
  const checklist = getEnclosureChecklist(appeal);
  const checkedCount = checklist.filter(({ isChecked }) => isChecked).length;

  return (
    <Screen
      title={appeal.level === 'first' ? getAppealTitle(appeal) : getLevelRule(appeal).label}
      menu={<AppealMenu appeal={appeal} result={run?.result} onDelete={run?.stop} />}
      footer={<AppealFooter appeal={appeal} />}
    >
      <StatusCard appeal={appeal} />
      <StageNotice appeal={appeal} />
      <CoverageNotice appeal={appeal} />
      <ReminderNotice appeal={appeal} />
      {isUnsent(appeal) && (
        <TriageList
          steps={getTriageSteps(appeal).filter(({ priority }) => priority !== 'supporting')}
          onLogCall={() => openCallEditor({ appealId: appeal.id })}
        />
      )}
      <SegmentedControl
        label="Appeal sections"
        value={tab}
        onChange={setSelectedTab}
        options={[
          { value: 'letter', label: 'Letter' },
          { value: 'enclosures', label: `Enclosures ${checkedCount}/${checklist.length}` },
          { value: 'timeline', label: 'Timeline' },
        ]}
      />
      {tab === 'letter' && (
        <LetterTab appeal={appeal} runStatus={run?.status} isWriting={run?.isWriting ?? false} />
      )}
      {tab === 'enclosures' && <EnclosuresTab appeal={appeal} />}
      {tab === 'timeline' && <TimelineTab appeal={appeal} />}
      <GuidanceLine />
    </Screen>
  );
}

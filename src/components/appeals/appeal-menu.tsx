import { useState, type ReactElement } from 'react';

import { SaveResultSheet } from '@/components/run/save-result-sheet';
import { HeaderMenu, type MenuAction } from '@/components/ui/action-menu';
import type { ToolResult } from '@/db/results';
import { getAppealTitle, getLevelRule } from '@/domain/appeals';
import { useDeleteAppeal } from '@/hooks/appeals';
import { closeScreen } from '@/libs/navigation';
import { useServices } from '@/services/context';

import type { AppealProps } from './appeal-route';
import { useLetterActions } from './letter-actions';
import { openAppealForm, openAppealSheet } from './navigation';

type Props = AppealProps & { result?: ToolResult; onDelete?: () => void };

export function AppealMenu({ appeal, result, onDelete }: Props): ReactElement {
  const { dialogs } = useServices();
  const deleteAppeal = useDeleteAppeal();
  const { copyLetter, printLetter } = useLetterActions(appeal);
  const [isNaming, setIsNaming] = useState(false);
  const levelName = getLevelRule(appeal).label.toLowerCase();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${levelName}?`,
      message: appeal.previousAppealId
        ? 'Its letter and reminders will be removed. The earlier appeal and your calls stay.'
        : 'Its letter, calls and reminders will be removed. The bill and the notice stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete?.();
    closeScreen();
    deleteAppeal.mutate(appeal);
  }

  const actions: (MenuAction | false | undefined)[] = [
    { label: 'Copy letter', icon: 'copy', onPress: copyLetter },
    { label: 'Print letter', icon: 'print', onPress: printLetter },
    !appeal.sentLetter && {
      label: 'Edit denial details',
      icon: 'options',
      onPress: () => openAppealForm(appeal.id),
    },
    appeal.sentDate
      ? {
          label: 'Change how it was sent',
          icon: 'paper-plane',
          onPress: () => openAppealSheet('sent', appeal.id),
        }
      : !appeal.outcome && {
          label: 'Record a decision',
          icon: 'flag',
          onPress: () => openAppealSheet('decision', appeal.id),
        },
    result && {
      label: result.isSaved ? 'Rename in Saved' : 'Add to Saved',
      icon: 'bookmark',
      onPress: () => setIsNaming(true),
    },
    { label: `Delete ${levelName}`, icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <HeaderMenu title={getAppealTitle(appeal)} actions={actions.filter((action) => !!action)} />
      {result && isNaming && <SaveResultSheet result={result} onClose={() => setIsNaming(false)} />}
    </>
  );
}

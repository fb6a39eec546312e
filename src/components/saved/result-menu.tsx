import { useState, type ReactElement } from 'react';

import { SaveResultSheet } from '@/components/run/save-result-sheet';
import { ActionSheet, type MenuAction } from '@/components/ui/action-menu';
import type { ResultListing } from '@/db/result-listings';
import { useConfirmResultDeletion } from '@/hooks/results';

type ResultMenu = { openMenu: (result: ResultListing) => void; menu: ReactElement | null };

/** One menu for the whole list: a recycled row cannot hold the state of its own. */
export function useResultMenu(): ResultMenu {
  const [result, setResult] = useState<ResultListing | null>(null);
  const [openSheet, setOpenSheet] = useState<'actions' | 'name' | null>(null);
  const confirmDeletion = useConfirmResultDeletion();
  const closeSheet = (): void => setOpenSheet(null);

  function openMenu(selectedResult: ResultListing): void {
    setResult(selectedResult);
    setOpenSheet('actions');
  }

  if (!result) return { openMenu, menu: null };

  const actions: MenuAction[] = [
    {
      label: result.isSaved ? 'Rename' : 'Save',
      icon: result.isSaved ? 'pencil' : 'bookmark',
      onPress: () => setOpenSheet('name'),
    },
    { label: 'Delete', icon: 'trash', isDestructive: true, onPress: () => confirmDeletion(result) },
  ];
  const menu = (
    <>
      <ActionSheet
        title={result.title}
        actions={actions}
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
      />
      {openSheet === 'name' && <SaveResultSheet result={result} onClose={closeSheet} />}
    </>
  );
  return { openMenu, menu };
}

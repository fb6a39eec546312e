import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

type Props = {
  isSaved: boolean;
  /** True when the list has results, but the search hides them. */
  isFiltered: boolean;
  hasOtherResults: boolean;
  onShowOtherList: () => void;
};

const CHOOSE_TOOL = { label: 'Choose a tool', onPress: () => router.navigate('/') };

export function EmptyResults({
  isSaved,
  isFiltered,
  hasOtherResults,
  onShowOtherList,
}: Props): ReactElement {
  const otherList = isSaved ? 'Recent' : 'Saved';
  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching results"
        message="Try another word from its name or its text."
        action={
          hasOtherResults ? { label: `Search ${otherList}`, onPress: onShowOtherList } : undefined
        }
      />
    );
  }
  if (!hasOtherResults) {
    return (
      <EmptyState
        icon="bookmark"
        title="Your results will be here"
        message="Every answer from a tool is kept on this phone, so you can open it again, even offline."
        action={CHOOSE_TOOL}
      />
    );
  }
  return isSaved ? (
    <EmptyState
      icon="bookmark"
      title="Nothing saved yet"
      message="Your answers are under Recent. Save one to name it and keep it here."
      action={{ label: 'Show Recent', onPress: onShowOtherList }}
    />
  ) : (
    <EmptyState
      icon="time"
      title="Nothing recent"
      message="A new answer stays here until you save or delete it."
      action={CHOOSE_TOOL}
    />
  );
}

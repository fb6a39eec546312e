import type { ReactElement, ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { findLetterGaps, isUnsent } from '@/domain/appeals';
import { formatCount } from '@/domain/plural';
import { useProfile } from '@/hooks/profile';

import { AddressCard } from './address-card';
import type { AppealProps } from './appeal-route';
import { ArgumentReview } from './argument-review';
import { LetterCard } from './letter-card';
import { openLetterGap } from './navigation';
import { NextSteps } from './next-steps';

type Props = AppealProps & { runStatus?: ReactNode; isWriting: boolean };

export function LetterTab({ appeal, runStatus, isWriting }: Props): ReactElement {
  const gaps = findLetterGaps(appeal, useProfile());
  const [firstGap] = gaps;
  if (!isUnsent(appeal)) {
    return (
      <>
        <LetterCard appeal={appeal} />
        <AddressCard appeal={appeal} />
      </>
    );
  }
  return (
    <>
      {runStatus}
      {firstGap && (
        <ListCard>
          <ListRow
            icon="create"
            tone="warning"
            title={`Fill in ${formatCount(gaps.length, 'detail')}`}
            subtitle={gaps.map(({ label }) => label).join(' · ')}
            onPress={() => openLetterGap(appeal.id, firstGap)}
          />
        </ListCard>
      )}
      <LetterCard appeal={appeal} />
      <AddressCard appeal={appeal} />
      {!isWriting && <ArgumentReview appeal={appeal} />}
      <NextSteps appeal={appeal} />
    </>
  );
}

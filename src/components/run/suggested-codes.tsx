import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { SUGGESTED_CODE_LABEL } from '@/domain/tool';

export function SuggestedCodes({
  codes,
}: {
  codes: readonly Schemas['SuggestedCode'][];
}): ReactElement | null {
  if (codes.length === 0) return null;
  return (
    <Section title="Billing codes">
      <ListCard>
        {codes.map(({ system, code, description }, index) => (
          <ListRow key={index} title={`${system} ${code}`} subtitle={description} />
        ))}
      </ListCard>
      <Caption>Codes are {SUGGESTED_CODE_LABEL}</Caption>
    </Section>
  );
}

import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { ExpectedProcedure } from '@/domain/enrollment';
import { formatMoneyShort } from '@/domain/money';

import { setItem } from '../set-item';
import { ProcedureSheet } from './procedure-sheet';
import { RemovableRow } from './removable-row';

type Props = {
  procedures: ExpectedProcedure[];
  onChange: (procedures: ExpectedProcedure[]) => void;
};

export function ProcedureList({ procedures, onChange }: Props): ReactElement {
  // `procedures.length` stands for a new procedure.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <Section title="Other care you expect">
      <ListCard>
        {procedures.map(({ label, allowedCents, count }, index) => (
          <RemovableRow
            key={index}
            title={label}
            subtitle={count > 1 ? `${count} × ${formatMoneyShort(allowedCents)}` : undefined}
            amount={formatMoneyShort(allowedCents * count)}
            onPress={() => setEditedIndex(index)}
            onRemove={() => onChange(procedures.filter((_, other) => other !== index))}
          />
        ))}
        <ListRow
          icon="add"
          title="Add expected care"
          subtitle="A birth, a surgery, a scan"
          onPress={() => setEditedIndex(procedures.length)}
        />
      </ListCard>
      {editedIndex !== null && (
        <ProcedureSheet
          procedure={procedures[editedIndex]}
          onSave={(procedure) => onChange(setItem(procedures, editedIndex, procedure))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

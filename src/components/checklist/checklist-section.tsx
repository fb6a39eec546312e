import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { PrintBlock } from '@/libs/print/document';

/** An item is identified by its text, so a check survives reordering. */
export type Checklist = {
  title: string;
  items: readonly string[];
  checkedItems: readonly string[];
};

type Props = Checklist & { onChange: (checkedItems: string[]) => void };

/** Renders nothing without items. */
export function ChecklistSection({
  title,
  items,
  checkedItems,
  onChange,
}: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {[...new Set(items)].map((item) => (
          <CheckRow
            key={item}
            title={item}
            isChecked={checkedItems.includes(item)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...checkedItems, item]
                  : checkedItems.filter((other) => other !== item),
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function buildChecklistBlocks({ title, items, checkedItems }: Checklist): PrintBlock[] {
  if (items.length === 0) return [];
  return [
    { kind: 'heading', text: title },
    {
      kind: 'checklist',
      items: items.map((text) => ({ text, isChecked: checkedItems.includes(text) })),
    },
  ];
}

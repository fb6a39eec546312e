import { useState, type ReactElement } from 'react';

import { ActionSheet, type MenuAction } from '@/components/ui/action-menu';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { useNewRecord } from '@/hooks/new-record';

export type RecordOption = { id: string; title: string; subtitle: string };

type Props = {
  /** The noun in "Choose your bill". */
  label: string;
  icon: IconName;
  options: readonly RecordOption[];
  selectedId: string | null;
  onChange: (id: string) => void;
  /** Opens the screen that adds a record. The added record is selected on return. */
  addAction: MenuAction;
  error?: string;
};

/** Shows the selected record, and offers the other saved ones or a new one. */
export function RecordField({
  label,
  icon,
  options,
  selectedId,
  onChange,
  addAction,
  error,
}: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  useNewRecord(options, onChange);
  const selected = options.find(({ id }) => id === selectedId);
  const openChoices = (): void => setIsChoosing(true);
  const actions = [
    addAction,
    ...options.map(({ id, title, subtitle }) => ({
      label: title,
      subtitle,
      icon,
      onPress: () => onChange(id),
    })),
  ];
  return (
    <Column gap="sm">
      <ListCard>
        {selected ? (
          <ListRow
            icon={icon}
            tone="blue"
            title={selected.title}
            subtitle={selected.subtitle}
            trailing={
              <TextButton
                label="Change"
                accessibilityLabel={`Change ${label}`}
                onPress={openChoices}
              />
            }
          />
        ) : (
          <ListRow
            icon={addAction.icon}
            tone="blue"
            title={options.length > 0 ? `Choose your ${label}` : addAction.label}
            subtitle={addAction.subtitle}
            onPress={options.length > 0 ? openChoices : addAction.onPress}
          />
        )}
      </ListCard>
      <FieldMessage error={error} />
      <ActionSheet
        title={`Choose your ${label}`}
        actions={actions}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}

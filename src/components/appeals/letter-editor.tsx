import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { TextButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Caption } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import {
  findBlank,
  LETTER_SECTION_LABELS,
  LETTER_SECTIONS,
  writeSections,
  type LetterSection,
} from '@/domain/appeals';
import { useUpdateAppeal } from '@/hooks/appeals';
import { useDebouncedValue } from '@/hooks/debounced-value';
import { useServices } from '@/services/context';

import type { AppealProps } from './appeal-route';

const SAVE_DELAY_MS = 300;

export function LetterEditor({ appeal }: AppealProps): ReactElement {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const { dialogs } = useServices();
  const updateAppeal = useUpdateAppeal();
  const [initialEdits] = useState(appeal.letterEdits);
  const [letterEdits, setLetterEdits] = useState(initialEdits);
  const originals = writeSections(appeal);

  const saveEdits = useEffectEvent(() => {
    if (letterEdits !== initialEdits) {
      updateAppeal.mutate({ id: appeal.id, changes: { letterEdits } });
    }
  });
  const settledEdits = useDebouncedValue(letterEdits, SAVE_DELAY_MS);
  // The cleanup runs at each pause in typing, and when the sheet closes.
  useEffect(() => () => saveEdits(), [settledEdits]);

  async function restoreSection(section: LetterSection): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Replace your edits?',
      message: 'This part of the letter goes back to Evenbill’s latest draft.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) setLetterEdits(({ [section]: restored, ...others }) => others);
  }

  return (
    <SheetScreen title="Edit letter" cancelLabel="Done">
      <Caption>Changes are saved as you type, and are kept if the AI writes a new draft.</Caption>
      {LETTER_SECTIONS.map((section) => {
        const label = LETTER_SECTION_LABELS[section];
        const text = letterEdits[section] ?? originals[section];
        const blank = findBlank(text);
        return (
          <Field key={section} label={label} error={blank && `Replace ${blank} before you share`}>
            <TextInput
              label={label}
              multiline
              scrollEnabled={false}
              autoFocus={focus === section}
              hasError={blank !== undefined}
              value={text}
              onChangeText={(value) => setLetterEdits({ ...letterEdits, [section]: value })}
            />
            {text !== originals[section] && (
              <TextButton
                label="Restore the draft"
                accessibilityLabel={`Restore the draft of ${label}`}
                icon="refresh"
                onPress={() => restoreSection(section)}
              />
            )}
          </Field>
        );
      })}
    </SheetScreen>
  );
}

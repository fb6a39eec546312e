import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { CheckRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Caption, Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { getEnclosureChecklist, isClinicianLetterSuggested } from '@/domain/appeals';
import { useUpdateAppeal } from '@/hooks/appeals';

import type { AppealProps } from './appeal-route';
import { useLetterActions } from './letter-actions';

export function EnclosuresTab({ appeal }: AppealProps): ReactElement {
  const updateAppeal = useUpdateAppeal();
  const { shareClinicianRequest } = useLetterActions(appeal);
  const [newLabel, setNewLabel] = useState('');

  function setEnclosed(label: string, isEnclosed: boolean, onSuccess?: () => void): void {
    const others = appeal.enclosures.filter((enclosure) => enclosure !== label);
    const enclosures = isEnclosed ? [...others, label] : others;
    updateAppeal.mutate({ id: appeal.id, changes: { enclosures } }, { onSuccess });
  }

  function addEnclosure(): void {
    if (newLabel.trim()) setEnclosed(newLabel.trim(), true, () => setNewLabel(''));
  }

  return (
    <>
      <ListCard>
        {getEnclosureChecklist(appeal).map(({ label, hint, isChecked }) => (
          <CheckRow
            key={label}
            title={label}
            subtitle={hint}
            isChecked={isChecked}
            onChange={(isEnclosed) => setEnclosed(label, isEnclosed)}
          />
        ))}
      </ListCard>
      <TextInput
        label="Add another document"
        placeholder="Add another document"
        value={newLabel}
        onChangeText={setNewLabel}
        returnKeyType="done"
        onSubmitEditing={addEnclosure}
        trailing={
          <IconButton
            label="Add document"
            icon="add-circle"
            color="primary"
            disabled={newLabel.trim() === ''}
            onPress={addEnclosure}
          />
        }
      />
      <Caption>
        Checked items are listed at the end of your letter. Send a copy of each one with it.
      </Caption>
      {isClinicianLetterSuggested(appeal.reason) && (
        <Card>
          <Row align="flex-start">
            <IconTile name="medkit" />
            <Column gap="xxs" fill>
              <Text variant="rowTitle">Ask the doctor for a letter</Text>
              <Text color="secondaryText">
                A one-page request is ready. It lists the five things that reviewers look for, and
                when you need them.
              </Text>
            </Column>
          </Row>
          <Button
            variant="secondary"
            icon="share-outline"
            label="Share the request"
            onPress={shareClinicianRequest}
          />
        </Card>
      )}
      {appeal.evidenceTips.length > 0 && (
        <Notice
          tone="violet"
          icon="sparkles"
          title="AI suggestions"
          message={appeal.evidenceTips.join('\n\n')}
        />
      )}
    </>
  );
}

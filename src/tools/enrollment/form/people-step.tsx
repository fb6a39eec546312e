import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chips';
import { DateSelect } from '@/components/ui/date-field';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import {
  addMember,
  BABY,
  createEmptyUsage,
  MAX_MEMBER_COUNT,
  USAGE_PRESETS,
} from '@/domain/enrollment';
import { PAY_FREQUENCIES, PAY_FREQUENCY_LABELS, PAYMENTS_PER_YEAR } from '@/domain/plan';
import { useProfile } from '@/hooks/profile';

import { ChipRow } from '../editors/chip-row';
import { RemovableRow } from '../editors/removable-row';
import type { StepProps } from './draft';

const GENERIC_NAMES = ['Partner', 'Child'];

const FREQUENCY_OPTIONS = PAY_FREQUENCIES.map((value) => {
  const label = PAY_FREQUENCY_LABELS[value];
  return { value, label: value === 'yearly' ? label : `${label} (${PAYMENTS_PER_YEAR[value]})` };
});

export function PeopleStep({ draft, updateDraft }: StepProps): ReactElement {
  const { usage } = draft;
  const { householdNames } = useProfile();
  const unusedNames = householdNames.filter((name) =>
    usage.members.every((member) => member.name !== name),
  );

  function addPerson(name: string): void {
    updateDraft({ usage: addMember(usage, { ...createEmptyUsage(name), ...USAGE_PRESETS.low }) });
  }

  function removePerson(name: string): void {
    const members = usage.members.filter((member) => member.name !== name);
    updateDraft({ usage: { ...usage, members } });
  }

  return (
    <>
      <ListCard>
        {usage.members.map(({ name }, index) =>
          index === 0 ? (
            <ListRow key={name} icon="person" title={name} />
          ) : (
            <RemovableRow
              key={name}
              icon="person"
              tone="violet"
              title={name}
              onRemove={() => removePerson(name)}
            />
          ),
        )}
      </ListCard>
      {usage.members.length < MAX_MEMBER_COUNT && (
        <ChipRow>
          {[...new Set([...unusedNames, ...GENERIC_NAMES])].map((name) => (
            <Chip key={name} label={`+ ${name}`} onPress={() => addPerson(name)} />
          ))}
          <Chip
            label="+ Baby on the way"
            onPress={() => updateDraft({ usage: addMember(usage, BABY) })}
          />
        </ChipRow>
      )}
      <Section title="How often you pay premiums">
        <ChipGroup
          wrap
          label="How often you pay premiums"
          options={FREQUENCY_OPTIONS}
          value={draft.payFrequency}
          onChange={(payFrequency) => updateDraft({ payFrequency })}
        />
      </Section>
      <ListCard>
        <DateSelect
          label="Plan year starts"
          variant="row"
          value={draft.startDate}
          onChange={(startDate) => updateDraft({ startDate })}
        />
      </ListCard>
    </>
  );
}

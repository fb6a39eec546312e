import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import {
  addMember,
  BABY,
  BIRTH,
  findMissingBirthCare,
  MAX_MEMBER_COUNT,
  sumMemberCare,
  type HouseholdUsage,
  type MemberUsage,
} from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { setItem } from '../set-item';
import { ProcedureList } from './procedure-list';
import { RoutineCareEditor } from './routine-care-editor';

type Props = { usage: HouseholdUsage; onChange: (usage: HouseholdUsage) => void };

/** Edits one person's yearly care at a time. */
export function UsageEditor({ usage, onChange }: Props): ReactElement | null {
  const { members, prices } = usage;
  const [memberIndex, setMemberIndex] = useState(0);
  const member = members[memberIndex];
  if (!member) return null;
  const missingCare = findMissingBirthCare(usage);

  const updateMember = (changes: Partial<MemberUsage>): void =>
    onChange({ ...usage, members: setItem(members, memberIndex, { ...member, ...changes }) });

  return (
    <>
      {members.length > 1 && (
        <ChipGroup
          label="Person"
          options={members.map((option, index) => ({
            value: String(index),
            label: `${option.name} · ${formatMoneyRounded(sumMemberCare(option, prices))}`,
          }))}
          value={String(memberIndex)}
          onChange={(value) => setMemberIndex(Number(value))}
        />
      )}
      {missingCare === 'mother' && member.name !== BABY.name && (
        <Notice
          tone="blue"
          title="Who is giving birth?"
          message={`The birth goes on their bill. We assume ${formatMoneyRounded(BIRTH.allowedCents)}, which you can change below.`}
          action={{
            label: memberIndex === 0 ? 'Add it to my care' : `Add it for ${member.name}`,
            onPress: () =>
              updateMember({ expectedProcedures: [...member.expectedProcedures, BIRTH] }),
          }}
        />
      )}
      <RoutineCareEditor
        counts={member}
        prices={prices}
        onCountsChange={updateMember}
        onPricesChange={(newPrices) => onChange({ ...usage, prices: newPrices })}
      />
      <ProcedureList
        procedures={member.expectedProcedures}
        onChange={(expectedProcedures) => updateMember({ expectedProcedures })}
      />
      {missingCare === 'baby' && members.length < MAX_MEMBER_COUNT && (
        <Notice
          tone="blue"
          title="A baby gets their own bill"
          message="Add them to count newborn care. Your plans then need their family premiums and limits."
          action={{ label: 'Add the baby', onPress: () => onChange(addMember(usage, BABY)) }}
        />
      )}
    </>
  );
}

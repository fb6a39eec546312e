import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import {
  addMember,
  BIRTH,
  createEmptyUsage,
  MAX_MEMBER_COUNT,
  NEWBORN_CARE,
  sumMemberCare,
  type HouseholdUsage,
  type MemberUsage,
} from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { setItem } from '../set-item';
import { ProcedureList } from './procedure-list';
import { RoutineCareEditor } from './routine-care-editor';

const BABY: MemberUsage = { ...createEmptyUsage('Baby'), expectedProcedures: [NEWBORN_CARE] };

function isBabyMissing({ members }: HouseholdUsage): boolean {
  const hasBirth = members.some(({ expectedProcedures }) =>
    expectedProcedures.some(({ label }) => label === BIRTH.label),
  );
  const hasBaby = members.some(({ name }) => name === BABY.name);
  return hasBirth && !hasBaby && members.length < MAX_MEMBER_COUNT;
}

type Props = { usage: HouseholdUsage; onChange: (usage: HouseholdUsage) => void };

/** Edits one person's yearly care at a time. */
export function UsageEditor({ usage, onChange }: Props): ReactElement | null {
  const { members, prices } = usage;
  const [memberIndex, setMemberIndex] = useState(0);
  const member = members[memberIndex];
  if (!member) return null;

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
      {isBabyMissing(usage) && (
        <Notice
          tone="blue"
          title="A baby gets their own bill"
          message={`We assume ${formatMoneyRounded(NEWBORN_CARE.allowedCents)} of newborn care. Check that your plans have the premiums and limits for a family.`}
          action={{ label: 'Add the baby', onPress: () => onChange(addMember(usage, BABY)) }}
        />
      )}
    </>
  );
}

import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  APPEAL_LEVELS,
  APPEAL_REASONS,
  CARE_STATUSES,
  EMPLOYER_TYPES,
  getLevels,
  PATIENT_RELATIONS,
  QUESTION_IDS,
  type AppealDraft,
} from '@/domain/appeals';
import type { AppealPrefill } from '@/domain/appeals/prefill';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { COVERAGE_SOURCES, FUNDING_TYPES } from '@/domain/plan';
import {
  createIntegerSchema,
  optionalDateSchema,
  optionalMoneySchema,
  toMoneyText,
} from '@/libs/form-schemas';

const MAX_WINDOW_DAYS = 730;
const MAX_ANSWER_LENGTH = 2000;
/** A notice may be dated a few days after it is posted online. */
const MAX_POSTDATED_DAYS = 7;

const lineSchema = z.string().trim().max(300, 'Keep this to 300 characters or fewer');

export const windowDaysSchema = z
  .string()
  .transform((text) => text.replace(/days?/i, '').trim() || null)
  .pipe(createIntegerSchema(1, MAX_WINDOW_DAYS).nullable());

const fieldsSchema = z.object({
  reason: z.enum(APPEAL_REASONS),
  denialDate: optionalDateSchema.pipe(z.string({ error: 'Choose the date printed on the notice' })),
  planId: z.string(),
  coverageSource: z.enum(COVERAGE_SOURCES),
  patientRelation: z.enum(PATIENT_RELATIONS),
  patientName: lineSchema,
  careStatus: z.enum(CARE_STATUSES),
  service: lineSchema,
  claimNumber: lineSchema,
  noticeWindowDays: windowDaysSchema,
  customDeadline: optionalDateSchema,
  answers: z.record(
    z.string(),
    z.string().max(MAX_ANSWER_LENGTH, 'Keep this to 2,000 characters or fewer'),
  ),
  amountCents: optionalMoneySchema,
  provider: lineSchema,
  serviceDate: optionalDateSchema,
  adjustmentCode: lineSchema.toUpperCase(),
  level: z.enum(APPEAL_LEVELS),
  employerType: z.enum(EMPLOYER_TYPES),
  funding: z.enum(FUNDING_TYPES),
});

export type AppealFormValues = z.input<typeof fieldsSchema>;
export type AppealFormOutput = z.output<typeof fieldsSchema>;
export type AppealFormControl = Control<AppealFormValues, unknown, AppealFormOutput>;

export function createAppealSchema(options: {
  today: CalendarDate;
  hasNotice: boolean;
}): z.ZodType<AppealFormOutput, AppealFormValues> {
  const latestDate = addCalendarDays(options.today, MAX_POSTDATED_DAYS);
  return fieldsSchema
    .refine(({ denialDate }) => denialDate <= latestDate, {
      path: ['denialDate'],
      error: 'This date is in the future. Check the year',
    })
    .refine(({ customDeadline, denialDate }) => !customDeadline || customDeadline >= denialDate, {
      path: ['customDeadline'],
      error: 'This is before the date on the notice',
    })
    .refine(({ service }) => options.hasNotice || service !== '', {
      path: ['service'],
      error: 'Say what was denied, or add the denial letter',
    })
    .refine(({ patientRelation, patientName }) => patientRelation === 'self' || patientName, {
      path: ['patientName'],
      error: 'Enter the patient’s name',
    });
}

export function toFormValues(appeal: AppealPrefill): AppealFormValues {
  return {
    reason: appeal.reason,
    denialDate: appeal.denialDate,
    planId: appeal.planId ?? '',
    coverageSource: appeal.coverageSource,
    patientRelation: appeal.patientRelation,
    patientName: appeal.patientName,
    careStatus: appeal.careStatus,
    service: appeal.service,
    claimNumber: appeal.claimNumber,
    noticeWindowDays: String(appeal.noticeWindowDays ?? ''),
    customDeadline: appeal.customDeadline,
    answers: Object.fromEntries(QUESTION_IDS.map((id) => [id, appeal.answers[id] ?? ''])),
    amountCents: toMoneyText(appeal.amountCents),
    provider: appeal.provider,
    serviceDate: appeal.serviceDate,
    adjustmentCode: appeal.adjustmentCode,
    level: appeal.level,
    employerType: appeal.employerType,
    funding: appeal.funding,
  };
}

export function toAppealDraft(base: AppealPrefill, values: AppealFormOutput): AppealDraft {
  const level = getLevels(values).includes(values.level) ? values.level : 'external';
  return { ...base, ...values, level, planId: values.planId || null };
}

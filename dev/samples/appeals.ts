import { getAppeal, insertAppeal, openNextLevel } from '@/db/appeals';
import { saveCall } from '@/db/calls';
import type { WriteContext } from '@/db/database';
import { insertDocument } from '@/db/documents';
import { createEmptyAppeal, type AppealDraft } from '@/domain/appeals';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/domain/money';

import { createMedicareDenialText, createTherapyDenialText } from './denial-texts';
import type { SampleSets } from './types';

function insertDenial(context: WriteContext, title: string, ocrText: string): void {
  const links = { planId: null, billId: null, imagePaths: [] };
  insertDocument(context, { ...links, kind: 'denial', title, ocrText });
}

function createMriAppeal(
  denialDate: CalendarDate,
  changes: Partial<AppealDraft> = {},
): AppealDraft {
  return {
    ...createEmptyAppeal(denialDate),
    coverageSource: 'employer',
    reason: 'medical_necessity',
    adjustmentCode: 'PR-50',
    service: 'knee MRI',
    provider: 'Northside Imaging',
    claimNumber: '26-448120',
    serviceDate: addCalendarDays(denialDate, -16),
    amountCents: 1_850_00,
    recipientName: 'Lakeside Health',
    recipientAddress: 'Appeals Department\nPO Box 4100\nAkron, OH 44309',
    answers: {
      treatment_history: 'Six weeks of physical therapy. My knee still locks and swells.',
    },
    ...changes,
  };
}

function insertAppealsInEveryStage(context: WriteContext, today: CalendarDate): void {
  const getPastDate = (dayCount: number) => addCalendarDays(today, -dayCount);
  const insertSample = (dayCount: number, changes: Partial<AppealDraft>) =>
    insertAppeal(context, createMriAppeal(getPastDate(dayCount), changes));
  const sent = { sentDate: getPastDate(80), sendMethod: 'fax' } as const;
  const decided = { ...sent, outcomeDate: getPastDate(9) };
  const unanswered = { answers: {}, adjustmentCode: '' };

  insertSample(200, { ...unanswered, service: 'sleep study', reason: 'prior_authorization' });
  insertSample(20, {
    ...unanswered,
    service: 'lab work',
    reason: 'coding',
    adjustmentCode: 'CO-16',
    amountCents: 212_00,
  });
  insertSample(2, {
    ...unanswered,
    service: 'home nursing',
    coverageSource: 'medicaid',
    careStatus: 'ending',
    amountCents: null,
  });
  insertSample(100, {
    ...sent,
    ...unanswered,
    service: 'emergency visit',
    reason: 'emergency',
    amountCents: 3_412_00,
  });
  insertSample(100, {
    ...decided,
    service: 'physical therapy',
    outcome: 'won',
    recoveredCents: 1_850_00,
  });
  const appealId = insertSample(100, { ...decided, service: 'spinal injection', outcome: 'lost' });
  saveCall(context, {
    subject: { appealId },
    draft: {
      date: getPastDate(30),
      contactName: 'Dana, Appeals',
      referenceNumber: 'I-88213407',
      notes: 'They have the fax. It is with a nurse reviewer.',
    },
  });
  const lost = getAppeal(context.db, appealId);
  if (lost) openNextLevel(context, lost, { level: 'external', decisionDate: getPastDate(9) });
}

export const appealSamples = {
  appeal: (context, today) =>
    void insertAppeal(context, createMriAppeal(addCalendarDays(today, -23))),
  appealStages: insertAppealsInEveryStage,
  therapyDenial: (context, today) =>
    insertDenial(context, 'Speech therapy denial', createTherapyDenialText(today)),
  medicareDenial: (context, today) =>
    insertDenial(context, 'Skin biopsy denial', createMedicareDenialText(today)),
  extremeAppeal: (context, today) =>
    void insertAppeal(
      context,
      createMriAppeal(addCalendarDays(today, -23), {
        service:
          'laparoscopic sleeve gastrectomy with hiatal hernia repair and overnight observation',
        patientRelation: 'other',
        patientName: 'María José Núñez-Björklund de la Fuente',
        amountCents: MAX_AMOUNT_CENTS,
        noticeWindowDays: 60,
        letterEdits: {
          argument: Array.from(
            { length: 8 },
            () =>
              'Her BMI is ≥ 35, which meets § 4.2(c) of the policy <b>in full</b> & without exception. She completed the supervised program that the policy requires, attended every visit, and followed each instruction that her clinicians gave her.',
          ).join('\n\n'),
        },
      }),
    ),
} satisfies SampleSets;

import { saveBill } from '@/db/bills';
import type { WriteContext } from '@/db/database';
import { insertDocument } from '@/db/documents';
import { listPlans } from '@/db/plans';
import { BILL_STATUSES, EMPTY_BILL, type BillDraft, type LineItemDraft } from '@/domain/bill';
import { addCalendarDays, formatDate, type CalendarDate } from '@/domain/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { findPlanForDate } from '@/domain/plan-year';

import type { SampleSets } from './types';

export function createSampleLine(
  code: string | null,
  description: string,
  billedCents: number,
  changes: Partial<LineItemDraft> = {},
): LineItemDraft {
  return {
    code,
    description,
    billedCents,
    modifier: null,
    serviceDate: null,
    units: 1,
    allowedCents: null,
    planPaidCents: null,
    youOweCents: null,
    isCredit: false,
    flag: null,
    ...changes,
  };
}

export function insertSampleBill(
  context: WriteContext,
  changes: Partial<BillDraft>,
  lines: LineItemDraft[] = [],
): string {
  const plan = changes.serviceDate
    ? findPlanForDate(listPlans(context.db), changes.serviceDate)
    : undefined;
  return saveBill(context, {
    bill: { ...EMPTY_BILL, planId: plan?.id ?? null, ...changes },
    lines,
  });
}

function createShares(
  allowedCents: number,
  planPaidCents: number,
  youOweCents: number,
): Partial<LineItemDraft> {
  return { allowedCents, planPaidCents, youOweCents };
}

function insertDuplicateBill(context: WriteContext, today: CalendarDate): void {
  insertSampleBill(
    context,
    {
      provider: 'Riverside Hospital',
      serviceDate: addCalendarDays(today, -6),
      dueDate: addCalendarDays(today, 24),
      totalCents: 3_414_00,
      owedCents: 1_326_00,
      eobOwedCents: 1_140_00,
      status: 'analyzed',
    },
    [
      createSampleLine('99284', 'Emergency visit', 2_480_00),
      createSampleLine('80053', 'Metabolic panel', 186_00),
      createSampleLine('80053', 'Metabolic panel', 186_00),
      createSampleLine('71046', 'Chest X-ray', 562_00),
    ],
  );
}

function insertHouseholdBills(context: WriteContext, today: CalendarDate): void {
  insertSampleBill(
    context,
    {
      provider: 'Maple Row Pediatrics',
      serviceDate: addCalendarDays(today, -96),
      totalCents: 210_00,
      owedCents: 25_00,
      eobOwedCents: 25_00,
      status: 'resolved',
    },
    [createSampleLine('99213', 'Office visit', 210_00, createShares(135_00, 110_00, 25_00))],
  );
  insertSampleBill(
    context,
    {
      provider: 'Summit Anesthesia Partners',
      serviceDate: addCalendarDays(today, -58),
      totalCents: 2_370_00,
      owedCents: 1_648_00,
      eobOwedCents: 1_648_00,
      status: 'negotiating',
      denied: true,
      notes: 'Dana in billing put the account on hold for 30 days.',
    },
    [
      createSampleLine(
        '01400',
        'Anesthesia, knee surgery',
        1_700_00,
        createShares(800_00, 640_00, 1_060_00),
      ),
      createSampleLine('64447', 'Nerve block', 520_00, createShares(0, 0, 520_00)),
      createSampleLine('76942', 'Ultrasound guidance', 150_00, createShares(90_00, 72_00, 68_00)),
    ],
  );
  insertSampleBill(
    context,
    {
      provider: 'Kent Physical Therapy',
      serviceDate: addCalendarDays(today, -23),
      dueDate: addCalendarDays(today, 12),
      totalCents: 225_00,
      owedCents: 75_00,
    },
    [
      createSampleLine('97110', 'Exercise therapy', 165_00, { units: 3 }),
      createSampleLine('97140', 'Manual therapy', 60_00),
    ],
  );
  insertDuplicateBill(context, today);
}

function insertStatement(
  context: WriteContext,
  id: string,
  kind: 'bill' | 'eob',
  ocrText: string,
): void {
  const draft = {
    kind,
    ocrText,
    title: 'Scanned statement',
    planId: null,
    billId: null,
    imagePaths: [],
  };
  insertDocument({ ...context, createId: () => id }, draft);
}

/** A bill, its EOB and a misread bill, none of them linked to a saved bill. */
function insertStatements(context: WriteContext, today: CalendarDate): void {
  const serviceDate = `Date of service: ${formatDate(addCalendarDays(today, -3))}`;
  insertStatement(
    context,
    'bill-document',
    'bill',
    `Cedar Valley Hospital
Itemized statement
${serviceDate}
Code  Description  Charge
99285  Emergency visit  $6,200.00
74177  CT scan, abdomen  $3,200.00
Total charges  $9,400.00
Amount due by ${formatDate(addCalendarDays(today, 30))}: $9,400.00`,
  );
  insertStatement(
    context,
    'eob-document',
    'eob',
    `Explanation of Benefits
Provider: Cedar Valley Hospital
${serviceDate}
Code  Service  Billed  Allowed  Plan paid  You owe
99285  Emergency care  $6,200.00  $2,900.00  $1,840.00  $1,060.00
74177  Imaging  $3,200.00  $1,800.00  $1,440.00  $360.00
Total  $9,400.00  $4,700.00  $3,280.00  $1,420.00`,
  );
  insertStatement(
    context,
    'misread-document',
    'bill',
    'Willow Clinic\n99213 Office visit 5150.00\n36415 Blood draw $25.00\nTotal $175.00',
  );
}

function insertNumberedBills(context: WriteContext, today: CalendarDate, billCount: number): void {
  for (let index = 0; index < billCount; index++) {
    const totalCents = 100_00 + index * 7;
    const status = BILL_STATUSES[index % BILL_STATUSES.length]!;
    const bill = {
      ...EMPTY_BILL,
      provider: `Clinic ${index + 1}`,
      serviceDate: addCalendarDays(today, -index),
      totalCents,
      owedCents: 40_00,
      status,
    };
    saveBill(context, { bill, lines: [createSampleLine('99213', 'Office visit', totalCents)] });
  }
}

export const billSamples = {
  bills: insertHouseholdBills,
  duplicateBill: insertDuplicateBill,
  statements: insertStatements,
  fiftyBills: (context, today) => insertNumberedBills(context, today, 50),
  manyBills: (context, today) => insertNumberedBills(context, today, 5000),
  extremeBill: (context, today) =>
    void insertSampleBill(
      context,
      {
        provider:
          'University Consolidated Regional Medical Center of Northeastern Ohio, Department of Anesthesiology',
        serviceDate: addCalendarDays(today, -400),
        totalCents: MAX_AMOUNT_CENTS,
        owedCents: MAX_AMOUNT_CENTS,
        eobOwedCents: 9_000_000_00,
        status: 'appealing',
      },
      [
        createSampleLine(
          '33945',
          'Heart transplant with or without recipient cardiectomy, including all associated care',
          MAX_AMOUNT_CENTS,
        ),
        createSampleLine('75710', 'Angiography', 68_80, { modifier: 'LT' }),
        createSampleLine('75710', 'Angiography', 68_80, { modifier: 'LT', isCredit: true }),
      ],
    ),
} satisfies SampleSets;

import { saveBill } from '@/db/bills';
import type { WriteContext } from '@/db/database';
import { EMPTY_BILL } from '@/domain/bill';
import { parseStatement, toLineItemDrafts } from '@/domain/documents';

import { insertSampleDocument } from './documents';
import {
  createDeniedEobText,
  createEmergencyBillText,
  createEmergencyEobText,
  UNREADABLE_EOB,
} from './tool-texts';
import type { SampleSets } from './types';

function insertBillFromText(context: WriteContext, provider: string, text: string): string {
  const {
    lines,
    serviceDate = null,
    totalBilledCents = null,
    youOweCents = null,
  } = parseStatement(text);
  return saveBill(context, {
    bill: {
      ...EMPTY_BILL,
      provider,
      serviceDate,
      totalCents: totalBilledCents,
      owedCents: youOweCents,
    },
    lines: toLineItemDrafts(lines),
  });
}

export const toolSamples = {
  /** Asks for $9,400. */
  emergencyBill: (context, today) =>
    void insertBillFromText(context, 'Mercy General Hospital', createEmergencyBillText(today)),
  /** Says that $1,420 of `emergencyBill` is owed. Not yet linked to it. */
  emergencyEob: (context, today) =>
    void insertSampleDocument(context, today, {
      kind: 'eob',
      title: 'Mercy General Hospital',
      ocrText: createEmergencyEobText(today),
    }),
  deniedEob: (context, today) =>
    void insertSampleDocument(context, today, {
      kind: 'eob',
      title: 'Portage Heart Clinic',
      ocrText: createDeniedEobText(today),
    }),
  unreadableEob: (context, today) =>
    void insertSampleDocument(context, today, {
      kind: 'eob',
      title: 'Hospital stay',
      ocrText: UNREADABLE_EOB,
    }),
} satisfies SampleSets;

import { removeUnlistedCitations } from '@/domain/model-text';
import { removeTreatmentAdvice } from '@/domain/prescription';

import { defineTool } from '../run/define-tool';
import { markText } from '../run/outgoing';
import { buildPrescriptionDocument } from './document';
import { PrescriptionForm } from './form';
import { PrescriptionResult } from './result';
import type { PrescriptionInput, PrescriptionState } from './types';

export const prescriptionTool = defineTool<'prescription', PrescriptionInput, PrescriptionState>({
  id: 'prescription',
  getTitle: ({ drug, dose }) => `${drug} ${dose}`,
  createState: () => ({ checkedQuestions: [] }),
  buildRequest: ({ drug, dose, plan, ...fill }) => ({
    inputs: { drug: markText('Drug', drug), dose: markText('Dose', dose), ...fill },
    plan,
  }),
  filterText: (text) => removeTreatmentAdvice(removeUnlistedCitations(text)),
  Form: PrescriptionForm,
  Result: PrescriptionResult,
  buildDocument: buildPrescriptionDocument,
});

import { getYear } from '@/domain/calendar-date';
import type { ComparisonInput } from '@/domain/enrollment';
import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { buildEnrollmentDocument } from './document';
import { EnrollmentForm } from './form/enrollment-form';
import { buildEnrollmentRequest, restorePlanNames } from './request';
import { EnrollmentResult } from './result/enrollment-result';
import type { EnrollmentState } from './types';

export const enrollmentTool = defineTool<'enrollment', ComparisonInput, EnrollmentState>({
  id: 'enrollment',
  getTitle: ({ startDate }) => `Plans for ${getYear(startDate)}`,
  createState: () => ({
    editedInput: null,
    checkedItems: [],
    enrollmentDeadline: null,
    hasReminders: false,
    chosenPlanId: null,
  }),
  buildRequest: buildEnrollmentRequest,
  filterText: (text, input) => restorePlanNames(removeUnlistedCitations(text), input),
  Form: EnrollmentForm,
  Result: EnrollmentResult,
  buildDocument: buildEnrollmentDocument,
});

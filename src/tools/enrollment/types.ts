import type { CalendarDate } from '@/domain/calendar-date';
import type { ComparisonInput } from '@/domain/enrollment';

import type { ToolRun } from '../run/types';

export type EnrollmentState = {
  /** The input after offline changes. Null while it is the one that the model explained. */
  editedInput: ComparisonInput | null;
  checkedItems: string[];
  enrollmentDeadline: CalendarDate | null;
  hasReminders: boolean;
  /** The plan that "Choose this plan" saved. */
  chosenPlanId: string | null;
};

export type EnrollmentRun = ToolRun<'enrollment', ComparisonInput, EnrollmentState>;

import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { BillFinding } from '@/domain/bills';
import type { Tone } from '@/libs/theme';

export const SEVERITY_TONES: Record<BillFinding['severity'], Tone> = {
  error: 'danger',
  warning: 'warning',
  info: 'blue',
};

export function FindingNotice({
  finding,
  action,
}: {
  finding: BillFinding;
  action?: Action;
}): ReactElement {
  const { severity, title, explanation, nextStep } = finding;
  return (
    <Notice
      tone={SEVERITY_TONES[severity]}
      title={title}
      message={`${explanation} ${nextStep}`}
      action={action}
    />
  );
}

import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/button';
import { Disclosure } from '@/components/ui/disclosure';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import type { CoverageWarning, WarningSeverity } from '@/domain/coverage';
import { formatCount } from '@/domain/plural';
import type { Tone } from '@/libs/theme';

const APPEARANCE: Record<WarningSeverity, { tone: Tone; icon?: IconName }> = {
  safety: { tone: 'primary', icon: 'medkit' },
  critical: { tone: 'danger' },
  caution: { tone: 'warning' },
  protection: { tone: 'primary', icon: 'shield-checkmark' },
  note: { tone: 'neutral' },
};
const VISIBLE_WARNING_COUNT = 2;

type Props = {
  warnings: readonly CoverageWarning[];
  /** The next step to offer with a warning. */
  actions?: Partial<Record<CoverageWarning['id'], Action>>;
};

/** Shows the first of the sorted `warnings` and every critical one; the rest open on a tap. */
export function WarningList({ warnings, actions }: Props): ReactElement {
  function renderWarning({ id, severity, title, body }: CoverageWarning): ReactElement {
    return (
      <Notice
        key={id}
        {...APPEARANCE[severity]}
        title={title}
        message={body}
        action={actions?.[id]}
      />
    );
  }

  const urgentCount = warnings.filter(
    ({ severity }) => severity === 'safety' || severity === 'critical',
  ).length;
  const visibleCount = Math.max(urgentCount, VISIBLE_WARNING_COUNT);
  const collapsed = warnings.slice(visibleCount);
  return (
    <>
      {warnings.slice(0, visibleCount).map(renderWarning)}
      {collapsed.length > 0 && (
        <Disclosure label={`${formatCount(collapsed.length, 'more thing')} to know`}>
          {collapsed.map(renderWarning)}
        </Disclosure>
      )}
    </>
  );
}

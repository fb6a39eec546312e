import type { ReactElement } from 'react';

import { FindingNotice } from '@/components/bills/finding-notice';
import { openTool } from '@/components/run/tool-listings';
import type { Action } from '@/components/ui/button';
import { Disclosure } from '@/components/ui/disclosure';
import type { BillFinding } from '@/domain/bills';

import type { EobInput } from './types';

const VISIBLE_FINDING_COUNT = 3;

function getAction({ kind, severity }: BillFinding, { documentId }: EobInput): Action | undefined {
  if (kind !== 'denied_line' || severity !== 'error') return undefined;
  return { label: 'Appeal this denial', onPress: () => openTool('appeal', { documentId }) };
}

type Props = { findings: readonly BillFinding[]; input: EobInput };

export function FindingList({ findings, input }: Props): ReactElement {
  const notices = findings.map((finding, index) => (
    <FindingNotice key={index} finding={finding} action={getAction(finding, input)} />
  ));
  const hiddenCount = notices.length - VISIBLE_FINDING_COUNT;
  return (
    <>
      {notices.slice(0, VISIBLE_FINDING_COUNT)}
      {hiddenCount > 0 && (
        <Disclosure label={`Show ${hiddenCount} more`}>
          {notices.slice(VISIBLE_FINDING_COUNT)}
        </Disclosure>
      )}
    </>
  );
}

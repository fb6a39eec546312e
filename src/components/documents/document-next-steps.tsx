import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openTool, TOOL_LISTINGS } from '@/components/run/tool-listings';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { DocumentKind, SavedDocument } from '@/domain/document';

import { KIND_STYLES } from './document-kinds';
import { getPrefilledFormHref } from './navigation';

const FORM_STEPS: Record<DocumentKind, { title: string; subtitle: string }> = {
  eob: { title: 'Track this claim as a bill', subtitle: 'Its lines are filled in and checked' },
  bill: { title: 'Check this bill', subtitle: 'Its lines are filled in and checked' },
  denial: { title: 'Appeal this denial', subtitle: 'Your deadline, your rights and a letter' },
  sbc: { title: 'Fill in a plan', subtitle: 'From the figures in this summary' },
};

/** The record that the document belongs to, or the form that it can fill in. */
export function DocumentNextSteps({ document }: { document: SavedDocument }): ReactElement {
  const { id, kind, billId, planId } = document;
  const hasRecord = kind === 'sbc' ? planId !== null : kind !== 'denial' && billId !== null;
  const { icon, tone } = KIND_STYLES[kind === 'eob' ? 'bill' : kind];
  return (
    <ListCard>
      {kind === 'eob' && (
        <ListRow
          title="Analyze this EOB"
          subtitle="See what each line means"
          icon={TOOL_LISTINGS.eob.icon}
          tone={TOOL_LISTINGS.eob.tone}
          onPress={() => openTool('eob', { documentId: id, ...(billId && { billId }) })}
        />
      )}
      {!hasRecord && (
        <ListRow
          {...FORM_STEPS[kind]}
          icon={icon}
          tone={tone}
          onPress={() => router.push(getPrefilledFormHref(document))}
        />
      )}
      {billId !== null && (
        <ListRow
          title="Open the bill"
          icon={KIND_STYLES.bill.icon}
          onPress={() => router.dismissTo(`/bills/${billId}`)}
        />
      )}
      {kind === 'sbc' && planId !== null && (
        <ListRow
          title="Open the plan"
          icon={icon}
          tone={tone}
          onPress={() => router.dismissTo(`/plans/${planId}`)}
        />
      )}
    </ListCard>
  );
}

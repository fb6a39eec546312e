import { useState, type ReactElement } from 'react';

import { openCapture } from '@/components/documents/navigation';
import { ActionSheet, type MenuAction } from '@/components/ui/action-menu';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatShortDate, toCalendarDate } from '@/domain/calendar-date';
import type { SavedDocument } from '@/domain/document';
import { useToday } from '@/hooks/clock';
import { useDocuments } from '@/hooks/documents';
import { useNewRecord } from '@/hooks/new-record';

type Props = {
  document: SavedDocument | null;
  billId: string | null;
  onChange: (id: string | null) => void;
};

/** The notice to appeal: a saved denial or EOB, or a new scan. */
export function NoticeField({ document, billId, onChange }: Props): ReactElement {
  const today = useToday();
  const notices = useDocuments({ kinds: ['denial', 'eob'] });
  const [isChoosing, setIsChoosing] = useState(false);
  useNewRecord(notices, onChange);

  const describeNotice = ({ createdAt }: { createdAt: string }) =>
    `Saved ${formatShortDate(toCalendarDate(new Date(createdAt)), today)}`;
  const scanNotice = () =>
    openCapture({ kind: 'denial', billId: billId ?? undefined, returnsToCaller: true });
  const actions: MenuAction[] = [
    { label: 'Scan a new letter', icon: 'scan', onPress: scanNotice },
    ...notices.map((notice) => ({
      label: notice.title,
      subtitle: describeNotice(notice),
      icon: 'document-text' as const,
      onPress: () => onChange(notice.id),
    })),
    { label: 'Continue without the letter', icon: 'create', onPress: () => onChange(null) },
  ];

  return (
    <>
      <ListCard>
        {document ? (
          <ListRow
            icon="document-text"
            title={document.title}
            subtitle={describeNotice(document)}
            trailing={<TextButton label="Change" onPress={() => setIsChoosing(true)} />}
          />
        ) : (
          <ListRow
            icon="scan"
            title="Add the denial letter"
            subtitle="Evenbill reads the reason and the deadline from it"
            onPress={notices.length > 0 ? () => setIsChoosing(true) : scanNotice}
          />
        )}
      </ListCard>
      <ActionSheet
        title="Denial letter"
        actions={actions}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

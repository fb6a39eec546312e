import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { formatShortDate, toCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import type { DocumentListing } from '@/domain/document';
import { formatCount } from '@/domain/plural';
import { useToday } from '@/hooks/clock';

import { KIND_STYLES } from './document-kinds';

/** Formats as `EOB · 2 pages · Jan 4`. */
export function describeDocument(document: DocumentListing, today: CalendarDate): string {
  const { kind, imagePaths, createdAt } = document;
  return [
    KIND_STYLES[kind].shortLabel,
    ...(imagePaths.length > 0 ? [formatCount(imagePaths.length, 'page')] : []),
    `Added ${formatShortDate(toCalendarDate(new Date(createdAt)), today)}`,
  ].join(' · ');
}

export function DocumentRow({ document }: { document: DocumentListing }): ReactElement {
  const { icon, tone } = KIND_STYLES[document.kind];
  return (
    <ListRow
      title={document.title}
      subtitle={describeDocument(document, useToday())}
      icon={icon}
      tone={tone}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ProgressBar } from '@/components/ui/bars';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { hasOpenProblem, type CapturePage } from '@/domain/capture';
import { useColors, type Colors } from '@/libs/theme';

import { PageThumbnail } from './page-thumbnail';
import { ThumbnailStrip } from './thumbnail-strip';

type Props = {
  pages: CapturePage[];
  selectedIndex: number;
  onSelect: (id: string) => void;
};

function getPageStatus(page: CapturePage, colors: Colors): { label: string; mark?: ReactElement } {
  if (page.status === 'reading') {
    return { label: 'reading', mark: <ActivityIndicator color={colors.primary} aria-hidden /> };
  }
  if (page.status === 'queued') {
    return { label: 'waiting', mark: <Icon name="time-outline" color="secondaryText" /> };
  }
  if (hasOpenProblem(page)) {
    return { label: 'needs attention', mark: <Icon name="alert-circle" color="warning" /> };
  }
  return { label: 'ready' };
}

/** The pages in order, each with its progress. */
export function CapturePages({ pages, selectedIndex, onSelect }: Props): ReactElement {
  const colors = useColors();
  const doneCount = pages.filter((page) => page.status === 'done').length;
  const progressLabel = `${doneCount} of ${pages.length} read on this phone`;
  return (
    <>
      <ThumbnailStrip selectedIndex={selectedIndex}>
        {pages.map((page, index) => {
          const { label, mark } = getPageStatus(page, colors);
          return (
            <PageThumbnail
              key={page.id}
              caption={`Page ${index + 1}`}
              accessibilityLabel={`Page ${index + 1}, ${label}`}
              imageUri={page.imageUri}
              isSelected={index === selectedIndex}
              overlay={mark}
              onPress={() => onSelect(page.id)}
            />
          );
        })}
      </ThumbnailStrip>
      {doneCount < pages.length && (
        <Column gap="xs">
          <ProgressBar label={progressLabel} value={doneCount} total={pages.length} />
          <Caption>{progressLabel}</Caption>
        </Column>
      )}
    </>
  );
}

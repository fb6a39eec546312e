import { useRef, useEffect, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/libs/theme';

import { THUMBNAIL_WIDTH } from './page-thumbnail';

type Props = {
  /** Scrolled into view, after one neighbor. */
  selectedIndex?: number;
  children: ReactNode;
};

/** A row of page thumbnails that scrolls from edge to edge of the screen. */
export function ThumbnailStrip({ selectedIndex = 0, children }: Props): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedIndex - 1) * (THUMBNAIL_WIDTH + spacing.md),
    });
  }, [selectedIndex]);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.thumbnails}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  thumbnails: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

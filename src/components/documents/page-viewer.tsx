import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { IconButton, TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';

import { PAGE_ASPECT_RATIO } from './page-thumbnail';

const ZOOMED_SCALE = 2.5;

type Props = { imageUris: string[]; initialIndex: number; onClose: () => void };

/** Shows one page at a time, large enough to check the text against. */
export function PageViewer({ imageUris, initialIndex, onClose }: Props): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = useWindowDimensions().width * (isZoomed ? ZOOMED_SCALE : 1);
  const hasSeveralPages = imageUris.length > 1;
  const title = hasSeveralPages ? `Page ${index + 1} of ${imageUris.length}` : 'Photo';
  const footer = (
    <Row justify={hasSeveralPages ? 'space-between' : 'center'}>
      {hasSeveralPages && (
        <IconButton
          label="Previous page"
          icon="chevron-back"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
      )}
      <TextButton
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? 'contract' : 'expand'}
        onPress={() => setIsZoomed(!isZoomed)}
      />
      {hasSeveralPages && (
        <IconButton
          label="Next page"
          icon="chevron-forward"
          disabled={index === imageUris.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      )}
    </Row>
  );
  return (
    <BottomSheet isVisible title={title} isScrollable={false} footer={footer} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ScrollView horizontal nestedScrollEnabled style={styles.row}>
          <Image
            accessible
            aria-label={title}
            source={{ uri: imageUris[index] }}
            resizeMode="contain"
            style={{ width, height: width / PAGE_ASPECT_RATIO }}
          />
        </ScrollView>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  row: { flexGrow: 0 },
});

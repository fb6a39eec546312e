import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes, spacing, useColors } from '@/libs/theme';

/** US Letter. */
export const PAGE_ASPECT_RATIO = 8.5 / 11;
export const THUMBNAIL_WIDTH = 78;

type Props = {
  caption: string;
  accessibilityLabel: string;
  imageUri?: string | null;
  /** Shown when there is no image. */
  icon?: IconName;
  isSelected?: boolean;
  /** A status mark, centered over the page. */
  overlay?: ReactNode;
  onPress: () => void;
};

export function PageThumbnail({
  caption,
  accessibilityLabel,
  imageUri,
  icon = 'document-text-outline',
  isSelected,
  overlay,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.separator;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.thumbnail}>
      <View
        style={[
          styles.page,
          isSelected && styles.selected,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {imageUri && (
          <Image
            source={{ uri: imageUri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
            aria-hidden
          />
        )}
        {overlay ? (
          <View style={[styles.overlay, { backgroundColor: colors.surface }]}>{overlay}</View>
        ) : (
          !imageUri && <Icon name={icon} color="primary" size="largeIcon" />
        )}
      </View>
      <Caption align="center" color={isSelected ? 'primary' : 'secondaryText'}>
        {caption}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_WIDTH, gap: spacing.xs, justifyContent: 'flex-start' },
  page: {
    height: THUMBNAIL_WIDTH / PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  selected: { borderWidth: sizes.border * 2 },
  overlay: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

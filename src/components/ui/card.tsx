import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useColors, type ColorName, type SpacingName } from '@/libs/theme';

import { Column } from './layout';

type CardProps = ViewProps & { gap?: SpacingName; color?: ColorName };

export function Card({ color = 'surface', style, ...props }: CardProps): ReactElement {
  const backgroundColor = useColors()[color];
  return <Column style={[styles.card, { backgroundColor }, style]} {...props} />;
}

export function Separator({ color = 'separator' }: { color?: ColorName }): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useColors()[color] }]} />;
}

/** A card of rows with a separator between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous' },
  list: { gap: 0, paddingVertical: spacing.xxs },
  separator: { height: StyleSheet.hairlineWidth },
});

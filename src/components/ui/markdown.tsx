import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import MarkdownDisplay from 'react-native-markdown-display';

import { markdownParser } from '@/libs/markdown';
import { fonts, spacing, typography, useColors, type Colors } from '@/libs/theme';

function createStyles(colors: Colors): Record<string, object> {
  const heading = { ...typography.rowTitle, marginTop: spacing.sm };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.xs },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    list_item: { marginVertical: spacing.xxs },
    bullet_list_icon: { marginLeft: 0 },
    ordered_list_icon: { marginLeft: 0 },
    hr: { backgroundColor: colors.separator },
  };
}

const MarkdownBlock = memo(function MarkdownBlock({ text }: { text: string }): ReactElement {
  const colors = useColors();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <MarkdownDisplay markdownit={markdownParser} style={styles}>
      {text}
    </MarkdownDisplay>
  );
});

/** Renders model text block by block, so a growing stream re-renders only its last block. */
export function Markdown({ text }: { text: string }): ReactElement {
  return (
    <View>
      {text.split(/\n{2,}/).map((block, index) => (
        <MarkdownBlock key={index} text={block} />
      ))}
    </View>
  );
}

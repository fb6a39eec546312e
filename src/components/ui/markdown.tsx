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

// The library rebuilds its renderer whenever one of these changes, and its defaults always do.
const STABLE_OPTIONS = { allowedImageHandlers: [], topLevelMaxExceededItem: null };

const MarkdownBlock = memo(function MarkdownBlock({ text }: { text: string }): ReactElement {
  const colors = useColors();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <MarkdownDisplay markdownit={markdownParser} style={styles} {...STABLE_OPTIONS}>
      {text}
    </MarkdownDisplay>
  );
});

/** A stream can pause inside `**bold**`, whose opening marker would otherwise show as text. */
function closeBold(block: string): string {
  const isOpen = block.split('**').length % 2 === 0;
  if (!isOpen) return block;
  const text = block.trimEnd();
  return text.endsWith('**') ? text.slice(0, -2) : `${text.replace(/\*$/, '')}**`;
}

/** Renders model text block by block, so a growing stream re-renders only its last block. */
export function Markdown({ text }: { text: string }): ReactElement {
  return (
    <View>
      {text.split(/\n{2,}/).map((block, index) => (
        <MarkdownBlock key={index} text={closeBold(block)} />
      ))}
    </View>
  );
}

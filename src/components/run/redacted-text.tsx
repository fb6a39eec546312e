import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { splitRedactedText, type Placeholders } from '@/domain/redaction';
import { useColors } from '@/libs/theme';

type Props = {
  text: string;
  placeholders: Placeholders;
  /** Makes each remaining word pressable. */
  onWordPress?: (word: string) => void;
};

/** Shows redacted text with a highlighted label in place of each removed value. */
export function RedactedText({ text, placeholders, onWordPress }: Props): ReactElement {
  const backgroundColor = useColors().primaryTint;

  function renderWords(words: string): (ReactElement | string)[] | string {
    if (!onWordPress) return words;
    return words.split(/(\s+)/).map((word, index) =>
      word.trim() === '' ? (
        word
      ) : (
        <Text key={index} onPress={() => onWordPress(word)}>
          {word}
        </Text>
      ),
    );
  }

  return (
    <Text>
      {splitRedactedText(text, placeholders).map((segment, index) =>
        segment.label ? (
          <Text key={index} variant="bodyStrong" color="primary" style={{ backgroundColor }}>
            {`\u00A0${segment.label}\u00A0`}
          </Text>
        ) : (
          <Text key={index}>{renderWords(segment.text)}</Text>
        ),
      )}
    </Text>
  );
}

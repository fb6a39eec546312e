import type { InputProps } from '@/components/ui/text-input';
import { typography } from '@/libs/theme';

const MIN_TEXT_HEIGHT = 320;

/** Autocorrect would rewrite codes and drug names, and teach them to the keyboard. */
export const PAGE_TEXT_INPUT_PROPS = {
  multiline: true,
  scrollEnabled: false,
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  placeholder: 'Type or paste the text. Include the dates, codes and amounts.',
  style: { fontSize: typography.body.fontSize, minHeight: MIN_TEXT_HEIGHT },
} satisfies Partial<InputProps>;

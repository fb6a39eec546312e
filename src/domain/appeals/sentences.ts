const FRAME_LINE =
  /^(?:dear\b.{0,60}|to whom it may concern\W*|(?:re|subject|date|claim|member|patient)\b[^:]{0,20}:.*|#.*|[-*_=]{3,})$/i;
const SIGN_OFF_LINE = /^(?:sincerely|respectfully|(?:best |kind )?regards|yours truly)\b.{0,40}$/i;

/**
 * A short capitalized word before a period may be an abbreviation, as in `Cal. Ins. Code`.
 * Joining two sentences by mistake is safe; splitting a citation would let a part of it through.
 */
const ABBREVIATION = /^\W*(?:[A-Z][a-z]{0,4}|(?:\w\.)+\w|vs?|al|approx|seq)\.$/;
const SENTENCE_END = /[.!?]["”’)]*$/;

function removeMarkup(line: string): string {
  return line
    .replace(/!\[[^\]]*\]\([^)]*\)|<\/?[a-z][^>]*>/gi, '')
    .replace(/\[([^\]]*)\]\(([^)]*)\)/g, '$1 ($2)')
    .replace(/^\s*(?:[-*•>]|\d+[.)])\s+/, '')
    .replace(/\*+|__|`/g, '')
    .trim();
}

/** Returns the paragraphs of `text` without Markdown, headings, a greeting or a sign-off. */
export function extractParagraphs(text: string): string[] {
  const lines = text.split('\n').map(removeMarkup);
  const signOffIndex = lines.findIndex((line) => SIGN_OFF_LINE.test(line));
  return lines
    .slice(0, signOffIndex < 0 ? undefined : signOffIndex)
    .filter((line) => !FRAME_LINE.test(line))
    .join('\n')
    .split(/\n{2,}|\n(?=[^a-z])/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

/** Returns the complete sentences of `paragraph`; a fragment, such as a date line, is omitted. */
export function splitSentences(paragraph: string): string[] {
  const words = paragraph.split(' ');
  const sentences: string[] = [];
  let startIndex = 0;
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    const isBoundary =
      nextWord === undefined || (/^["“[]?[A-Z]/.test(nextWord) && !ABBREVIATION.test(word));
    if (isBoundary && SENTENCE_END.test(word)) {
      sentences.push(words.slice(startIndex, index + 1).join(' '));
      startIndex = index + 1;
    }
  });
  return sentences;
}

type TextSegment<Mark> = { text: string; mark?: Mark };

/** Splits `text` at each whole-word occurrence of a key of `marks`, longest key first. */
export function splitMarkedText<Mark>(
  text: string,
  marks: ReadonlyMap<string, Mark>,
): TextSegment<Mark>[] {
  const alternatives = [...marks.keys()]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map((key) => key.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  if (alternatives.length === 0) return [{ text }];
  return text
    .split(new RegExp(`(?<!\\w)(${alternatives.join('|')})(?!\\w)`))
    .map((part, index) => ({ text: part, mark: index % 2 === 1 ? marks.get(part) : undefined }));
}

import { findDates } from './dates';

const DATE_LABEL_PATTERN =
  /\b(?:dates? of (?:service|birth|notice|denial|statement)|(?:statement|due|service|notice|denial|letter|bill(?:ing)?|invoice|birth|admit|discharge|received|processed|post|paid) date|date (?:due|received|processed|paid)|dob|dos)\b/gi;
const MAX_LABEL_LINES = 8;

/**
 * Rewrites a row of date labels above a row of values as `label: date` lines. Read in running
 * order, the last label would take the first date. With unequal counts, the labels are dropped.
 */
export function pairDateLabels(lines: readonly string[]): string[] {
  const result = [...lines];
  for (let endIndex = 1; endIndex < lines.length; endIndex++) {
    if (!/\d/.test(lines[endIndex]!)) continue;
    let startIndex = endIndex;
    while (
      startIndex > Math.max(0, endIndex - MAX_LABEL_LINES) &&
      !/\d/.test(lines[startIndex - 1]!)
    )
      startIndex--;
    const labels = lines.slice(startIndex, endIndex).join('\n').match(DATE_LABEL_PATTERN) ?? [];
    if (labels.length < 2) continue;
    const ownDates = findDates(lines[endIndex]!);
    const dates =
      ownDates.length > 1
        ? ownDates
        : findDates(lines.slice(endIndex, endIndex * 2 - startIndex).join('\n'));
    const pairs =
      dates.length === labels.length
        ? labels.map((label, index) => `${label}: ${dates[index]}`)
        : [];
    for (let index = startIndex; index < endIndex; index++)
      result[index] = lines[index]!.replace(DATE_LABEL_PATTERN, '');
    result[endIndex - 1] += `\n${pairs.join('\n')}\nValues:`;
  }
  return result;
}

import {
  findMarkers,
  TIER_VOCABULARY,
  type LimitValue,
  type Marker,
  type Vocabulary,
} from './limit-tokens';

/**
 * One way to attach markers to values. `labels` has an entry for each value, undefined where no
 * marker applies. `penalty` counts what the labeling leaves unexplained.
 */
export type Labeling<Label> = { labels: (Label | undefined)[]; penalty: number };

/** The markers before each value, then those after the last value. */
type Gaps<Label> = Marker<Label>[][];

const UNUSED_MARKER_PENALTY = 1;
const UNLABELED_VALUE_PENALTY = 0.5;
const CLAUSE_END_PATTERN = /[.;]\s|not\sapply/;

function groupByGap<Label>(markers: Marker<Label>[], values: LimitValue[]): Gaps<Label> {
  const gaps: Gaps<Label> = Array.from({ length: values.length + 1 }, () => []);
  for (const marker of markers)
    gaps[values.filter(({ index }) => index < marker.index).length]!.push(marker);
  return gaps;
}

/** `markers` has the marker of each value. */
function createLabeling<Label>(
  markers: (Marker<Label> | undefined)[],
  gaps: Gaps<Label>,
): Labeling<Label> {
  const hasUnusedMarker = (gap: Marker<Label>[]): boolean =>
    gap.some(({ label }) => !gap.some((used) => used.label === label && markers.includes(used)));
  return {
    labels: markers.map((marker) => marker?.label),
    penalty:
      gaps.filter(hasUnusedMarker).length * UNUSED_MARKER_PENALTY +
      (markers.includes(undefined) ? UNLABELED_VALUE_PENALTY : 0),
  };
}

/** Labels `valueCount` values under column `headings`, by row ("ABAB") and by column ("AABB"). */
function listColumnLabelings<Label>(
  headings: Marker<Label>[],
  valueCount: number,
): Labeling<Label>[] {
  const columns = headings
    .map(({ label }) => label)
    .filter((label, index, labels) => label !== labels[index - 1]);
  const rowCount = valueCount / columns.length;
  const labelValues = (getColumn: (index: number) => number, penalty: number): Labeling<Label> => ({
    labels: Array.from({ length: valueCount }, (_, index) => columns[getColumn(index)]),
    penalty,
  });
  // The other columns can be empty, or share one cell with the first.
  const firstColumnOnly = labelValues(() => 0, columns.length > 1 ? UNUSED_MARKER_PENALTY : 0);
  if (!Number.isInteger(rowCount)) return [firstColumnOnly];
  return [
    labelValues((index) => index % columns.length, 0),
    labelValues((index) => Math.floor(index / rowCount), 0),
    firstColumnOnly,
  ];
}

/**
 * Lists the ways in which the markers of `vocabulary` can label `values` in `text`: before them,
 * after them, or above them as columns. `heading` is used when `text` has no marker of its own.
 */
export function listLabelings<Label>(
  text: string,
  values: LimitValue[],
  heading: string,
  vocabulary: Vocabulary<Label>,
): Labeling<Label>[] {
  const headings = findMarkers(heading, vocabulary);
  const isInClauseOf = (value: LimitValue, marker: Marker<Label>): boolean =>
    !CLAUSE_END_PATTERN.test(text.slice(value.index, marker.index));
  const gaps = groupByGap(findMarkers(text, vocabulary), values);
  // After the last value, only its own marker counts. The rest belong to notes.
  const lastGap = gaps.pop()!.filter((marker) => isInClauseOf(values.at(-1)!, marker));
  gaps.push(lastGap.slice(0, 1));
  const ownMarkers = gaps.flat();
  if (ownMarkers.length === 0 && headings.length > 0)
    return listColumnLabelings(headings, values.length);
  if (ownMarkers.length === 0) return [{ labels: values.map(() => undefined), penalty: 0 }];
  if (gaps[0]!.length === ownMarkers.length) return listColumnLabelings(ownMarkers, values.length);

  const preceding = values.map(({ index }) =>
    ownMarkers.filter((marker) => marker.index < index).pop(),
  );
  const following = values.map((value) =>
    ownMarkers.find((marker) => marker.index > value.index && isInClauseOf(value, marker)),
  );
  // In "$500 / $1,000 family", a tier labels one amount. A network always labels its whole clause.
  const adjacent = following.map((marker, index) =>
    marker && gaps[index + 1]!.includes(marker) ? marker : undefined,
  );
  const choices =
    vocabulary === TIER_VOCABULARY ? [preceding, following, adjacent] : [preceding, following];
  return choices.map((choice) => createLabeling(choice, gaps));
}

import type { BenefitCategory } from '../../plan';

/** A copay, a percentage or a phrase such as "No charge". `index` is an offset into the row's text. */
type Cost = { text: string; index: number };

export type ServiceRow = {
  category: BenefitCategory;
  /** From the row's label to the next label. */
  text: string;
  costs: Cost[];
  /** From the previous label to this one. */
  textAbove: string;
  /** False when the first cost can belong to another row or to the out-of-network column. */
  isAligned: boolean;
};

type RowText = Omit<ServiceRow, 'isAligned'>;

/** The rows of the federal form. A row of `other` only ends the row above it. */
const ROW_SOURCES: [BenefitCategory, string][] = [
  [
    'other',
    String.raw`non-?\s?(?:preferred|formulary)(?:\s?(?:brand|generic))?|specialty ?(?:drugs|items)|preventive|other practitioner|physician ?/ ?surgeon|inpatient ?(?:services|rehab\w*)|childbirth|prenatal|home ?health|habilitati|skilled|hospice|children's|eye exam|substance (?:use|abuse) (?:disorder|out)|if ?you ?are ?pregnant|non-urgent|emergency medical care`,
  ],
  ['primary_care', String.raw`primary ?care(?:.{0,40}specialist)?|pcp`],
  ['specialist', String.raw`specialist|specialty care`],
  ['lab', String.raw`diagnostic ?(?:tests?|lab)|lab(?:oratory)? (?:work|tests?|services)`],
  ['imaging', String.raw`imaging`],
  [
    'generic_drug',
    String.raw`generics?\b(?! (?!drugs|items|medications|prescriptions|rx|retail|tier|copay|you pay|no charge)[a-z])`,
  ],
  ['brand_drug', String.raw`preferred ?brand|brand[- ]name`],
  ['outpatient_surgery', String.raw`ambulatory(?: ?surgery)?`],
  ['emergency', String.raw`emergency ?(?:room|department)|er visit`],
  ['ambulance', String.raw`emergency ?medical|ambulance`],
  ['urgent_care', String.raw`urgent ?care`],
  ['hospital_stay', String.raw`hospital ?room|e\.g\., hospital`],
  [
    'mental_health',
    String.raw`(?<!non-|surgery |other\s)outpatient ?services|behavioral health outpatient(?:\sservices)?|mental ?health (?:office )?visits?`,
  ],
  ['rehabilitation', String.raw`rehabilitation|physical ?therapy`],
  ['equipment', String.raw`durable ?medical`],
];
const ROW_PATTERN = new RegExp(
  String.raw`\b(?:${ROW_SOURCES.map(([, source]) => `(${source})`).join('|')})`,
  'g',
);
const COST_PATTERN = /\$ ?\d[\d,.]{0,8}|(?<![\d.])\d{1,3} ?%|no ?charge|not ?covered|\bnothing\b/g;
/** Text between a label and an amount that shows the label is a word of a note. */
const NOTE_PATTERN =
  /\?|[a-z]{3}\.\s|penalt|limit|up to|under|\bover\b|exceed|\bmax|\band (?:an? )?$/;
const COPAY_CELL_PATTERN = /^\$\d|\$[\d.]+ ?(?:co-?pay|\/|per )/;
/** Before a label: it continues a list or a pair, or follows its own amount, as in "$30 specialist copay". */
const NOTE_START_PATTERN =
  /; $|primary ?\/ ?$|\$[\d.]+(?:,|\/visit)? (?:(?:co-?pay\w* |per visit )?for [a-z ]*)?$/;
const ROW_LENGTH = 260;
const MAX_LABEL_LENGTH = 90;
const MAX_ROWS = 120;

function findCosts(text: string): Cost[] {
  return [...text.matchAll(COST_PATTERN)].map((match) => ({ text: match[0], index: match.index }));
}

/** Returns the text before the first cost of `row`. */
export function getLabel(row: RowText): string {
  return row.text.slice(0, row.costs[0]?.index);
}

/** True when the service is only mentioned in a note, whose amounts are not its cost. */
function isNote(row: RowText): boolean {
  const label = getLabel(row);
  return (
    NOTE_PATTERN.test(label) ||
    NOTE_START_PATTERN.test(row.textAbove.slice(-MAX_LABEL_LENGTH)) ||
    label.length > MAX_LABEL_LENGTH
  );
}

/** In a run of labels without costs, the costs were extracted as a separate column. */
function isBareLabel(row: RowText | undefined): boolean {
  return row?.costs.length === 0 && !/[a-z]{3}\.\s/.test(row.text);
}

/** A tall in-network cell starts above its centered label, which leaves it a later part or column. */
function isFirstCostOfCell(row: RowText, previous: RowText | undefined): boolean {
  const linesAbove = row.textAbove.split('\n').slice(0, -1);
  // The previous row's label and first cost explain the lines that they are on.
  const explainedText = previous && getLabel(previous);
  const unexplainedLines = linesAbove.slice(explainedText?.split('\n').length);
  return !unexplainedLines.slice(-2).some((lineAbove) => COPAY_CELL_PATTERN.test(lineAbove));
}

/** Splits lower-case `chart` at the labels of services, and omits their mentions in notes. */
export function findServiceRows(chart: string): ServiceRow[] {
  const matches = [...chart.matchAll(ROW_PATTERN)].slice(0, MAX_ROWS);
  const rows = matches.map((match, index): RowText => {
    const endIndex = Math.min(match.index + ROW_LENGTH, matches[index + 1]?.index ?? Infinity);
    const text = chart.slice(match.index, endIndex);
    const [category] = ROW_SOURCES[match.slice(1).findIndex(Boolean)]!;
    const textAbove = chart.slice(matches[index - 1]?.index, match.index);
    return { category, text, textAbove, costs: findCosts(text) };
  });
  return rows.flatMap((row, index) => {
    if (row.costs.length === 0 || isNote(row)) return [];
    const isAligned = getLabel(row).includes('\n')
      ? !isBareLabel(rows[index - 1]) && !isBareLabel(rows[index + 1])
      : isFirstCostOfCell(row, rows[index - 1]);
    return [{ ...row, isAligned }];
  });
}

import type { SourceLine } from '../text/source';
import { interleaveHeadings } from './interleave-headings';
import { CLAIM_ROLES, COST_SHARE_ROLES, findRoles, splitWords, type Role } from './roles';

const MAX_TITLE_WORDS = 5;
const MEDICARE_HEADING_WORDS = ['approved?', 'charged', 'medicare', 'paid', 'maximum', 'billed'];
const BARE_INSURANCE_PATTERN =
  /\b(?<!other |secondary )insurance(?= (?:adj|disc|patient|you|bal|amount due)|$)/i;

/** Keeps a percent sign as a word, since "Co-Pay %" heads no amounts; nor does "Approved?". */
export function getHeadingPhrase(text: string): string {
  return splitWords(
    text.replace(/%(?<!\d%)/g, ' percent').replace(/\b(?:approved|covered)\?/gi, 'status'),
  ).join(' ');
}

/** A column of pending or earlier amounts is often empty, or a caption rather than a column. */
function addReadingWithoutIgnored(roles: Role[]): Role[][] {
  return roles.includes('ignored') ? [roles.filter((role) => role !== 'ignored'), roles] : [roles];
}

function countClaimRoles(roles: Role[]): number {
  return new Set(roles).size - Number(roles.includes('ignored'));
}

/** A generic word such as "Amount" is a column only when no other word names the charge. */
function resolveGenericRoles(roles: Role[]): Role[] {
  const specific = roles.filter((role) => role !== 'generic' && role !== 'text');
  if (specific.includes('billedCents')) return specific;
  const index = roles.indexOf('generic', roles.indexOf('unitPrice') + 1);
  return roles.flatMap((role, roleIndex) => {
    if (roleIndex === index) return ['billedCents' as const];
    return role === 'generic' || role === 'text' ? [] : [role];
  });
}

/** Between the charge and the plan's payment, a "Rate" is the allowed amount, not a unit price. */
function resolveRate(roles: Role[]): Role[] {
  const index = roles.indexOf('unitPrice');
  const isAllowed =
    roles[index - 1] === 'billedCents' &&
    roles.includes('planPaidCents', index) &&
    !roles.includes('allowedCents');
  return isAllowed
    ? roles.map((role, roleIndex) => (roleIndex === index ? 'allowedCents' : role))
    : roles;
}

/** Beside a deductible, the only "Payment" is the plan's. */
function resolvePayment(roles: Role[]): Role[] {
  const isPlanPayment =
    roles.includes('deductibleCents') &&
    !roles.includes('planPaidCents') &&
    roles.indexOf('credit') === roles.length - 1;
  return isPlanPayment ? [...roles.slice(0, -1), 'planPaidCents'] : roles;
}

function removeRepeats(roles: Role[]): Role[] {
  return roles.filter((role, index) => role !== roles[index - 1]);
}

/** "Allowed Charges" is two headings when no other heading names the charge. */
function separateCharges(phrase: string): string {
  if (!phrase.includes(' charge')) return phrase;
  const hasCharge = findRoles(phrase).some(({ role }) => role === 'billedCents');
  return hasCharge ? phrase : phrase.replace(/ (?=charges?\b)/, '  ');
}

/** Reads headings in running order. "Copay/Deductible" may head one column or two. */
function readSequence(text: string): Role[][] {
  const phrase = separateCharges(getHeadingPhrase(text.replace(/ ?[/&+] ?/g, ' and ')));
  const matches = findRoles(phrase);
  const merged: Role[] = [];
  matches.forEach(({ role, startIndex }, index) => {
    const previous = matches[index - 1];
    const isJoined = previous && /^ (?:and|or) $/.test(phrase.slice(previous.endIndex, startIndex));
    if (!isJoined) merged.push(role);
    else merged[merged.length - 1] = COST_SHARE_ROLES.includes(role) ? 'costShare' : 'credit';
  });
  const separate = matches.map(({ role }) => role);
  // In "Amount Due" or "Amount Paid", the generic word is part of the next heading.
  const attached = matches
    .filter(
      ({ role, endIndex }, index) =>
        role !== 'generic' || matches[index + 1]?.startIndex !== endIndex + 1,
    )
    .map(({ role }) => role);
  const specific = separate.filter((role) => role !== 'generic');
  return [attached, separate, merged, specific].flatMap((roles) => {
    const resolved = resolveGenericRoles(roles);
    return [resolved, removeRepeats(resolved)];
  });
}

/** Reads one role from each cell. */
function readCells(cells: string[]): Role[] {
  return resolveGenericRoles(
    cells.flatMap((cell) => {
      const roles = findRoles(getHeadingPhrase(cell)).map(({ role }) => role);
      return roles.find((role) => role !== 'generic') ?? roles.slice(0, 1);
    }),
  );
}

/** Joins the cells of wrapped headings that have the same index, counted from the right. */
function joinByIndex(rows: string[][]): string[] {
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) =>
    rows.map((cells) => cells[index - columnCount + cells.length] ?? '').join(' '),
  );
}

/** Joins the cells of fixed-width headings that overlap horizontally. */
function joinByPosition(lines: SourceLine[]): string[] {
  // Some PDF readers double every space.
  const isDoubled = lines.every(({ layout }) => !/\S(?: {2})* \S/.test(layout));
  const cells = lines
    .map(({ layout }) => (isDoubled ? layout.replace(/ {2}/g, ' ') : layout))
    .flatMap((layout, lineIndex) =>
      [...layout.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
        text: match[0],
        start: match.index,
        lineIndex,
      })),
    )
    .sort((first, second) => first.start - second.start);
  const columns: (typeof cells)[] = [];
  let columnEnd = -1;
  for (const cell of cells) {
    if (cell.start >= columnEnd) columns.push([]);
    columns[columns.length - 1]!.push(cell);
    columnEnd = Math.max(columnEnd, cell.start + cell.text.length);
  }
  // One heading may span two. More show that the lines are not of a fixed width.
  const spanning = columns.filter(
    (column) => new Set(column.map(({ lineIndex }) => lineIndex)).size < column.length,
  );
  return (spanning.length > 1 ? [] : columns).map((column) =>
    column
      .sort((first, second) => first.lineIndex - second.lineIndex)
      .map((cell) => cell.text)
      .join(' '),
  );
}

/** One line can name every column, while the other only finishes a few headings. */
function readWholeLines(texts: string[], allRoles: Role[]): Role[][] {
  return texts
    .flatMap(readSequence)
    .filter((roles) => [...CLAIM_ROLES, ...allRoles].every((role) => roles.includes(role)));
}

/** A repeated role or an unexplained payment shows that a word was paired with the wrong column. */
function readInterleaved(topLine: string, bottomLine: string): Role[][] {
  const readings = readSequence(interleaveHeadings(topLine, bottomLine));
  const isValid = readings.every(
    (roles) => new Set(roles).size === roles.length && !roles.includes('credit'),
  );
  return isValid ? readings : [];
}

function listReadings(lines: SourceLine[]): Role[][] {
  const texts = lines.map((line) => line.text);
  const isRuled = lines.every(({ layout }) => /[|\t]/.test(layout));
  const isStacked = lines.length <= 3 && texts.every((text) => text.includes(' '));
  const ruledCells = lines.map(({ layout }) => layout.split(/[|\t]/));
  // Cells come first because their boundaries are printed; the other readings infer them.
  const cellReadings = [
    isRuled && ruledCells.every(({ length }) => length === ruledCells[0]!.length)
      ? joinByIndex(ruledCells)
      : [],
    isStacked ? joinByPosition(lines) : [],
  ];
  const wordReading =
    isStacked && lines.length > 1
      ? readCells(joinByIndex(texts.map((text) => text.split(' '))))
      : [];
  const isUnaligned =
    isStacked && lines.length === 2 && cellReadings.every(({ length }) => length < 2);
  const phraseCells = cellReadings.filter((cells) =>
    cells.some((cell) => cell.trim().includes(' ')),
  );
  const joinedText = texts.join(' ');
  const sequenceReadings = readSequence(joinedText);
  return [
    ...phraseCells.map(readCells),
    // Some headings are told apart only by their neighbors.
    ...(lines.length > 1 ? phraseCells.flatMap((cells) => readSequence(cells.join(' '))) : []),
    ...(isUnaligned ? readInterleaved(texts[0]!, texts[1]!) : []),
    ...sequenceReadings,
    // A bare "Insurance" heads its payments, unless it is part of the next heading.
    ...(BARE_INSURANCE_PATTERN.test(joinedText)
      ? readSequence(joinedText.replace(BARE_INSURANCE_PATTERN, '$& paid'))
      : []),
    readCells(texts),
    ...(isUnaligned ? readWholeLines(texts, sequenceReadings.flat()) : []),
    // Pairing words by their index is a guess, which only an EOB's arithmetic can confirm.
    wordReading.includes('youOweCents') ? wordReading : [],
  ];
}

/** The federal form's columns are fixed, however its three lines of headings are recognized. */
function isMedicareNotice(lines: SourceLine[]): boolean {
  const phrase = lines
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
  return (
    MEDICARE_HEADING_WORDS.every((word) => phrase.includes(word)) && !/non-|deductible/.test(phrase)
  );
}

/** Returns the possible roles of the amount columns below `lines`, the likeliest first. */
export function selectReadings(lines: SourceLine[], minRoleCount: number): Role[][] {
  if (isMedicareNotice(lines)) return [CLAIM_ROLES];
  const fullReadings = listReadings(lines);
  const roleCount = Math.max(...fullReadings.map(countClaimRoles));
  if (roleCount < minRoleCount) return [];
  // The first line may be a title that only repeats a heading, such as "Charges".
  const mayHaveTitle = lines.length > 1 && splitWords(lines[0]!.text).length <= MAX_TITLE_WORDS;
  const untitledReadings = mayHaveTitle ? listReadings(lines.slice(1)) : [];
  const hasPatientPayment = lines.some(({ text }) => /\b(?:patient|pt|you|member)\b/i.test(text));
  const candidates = [
    ...fullReadings,
    ...untitledReadings.filter((reading) => countClaimRoles(reading) >= roleCount),
  ]
    .map(resolveRate)
    .map((roles) => (hasPatientPayment ? roles : resolvePayment(roles)))
    .flatMap(addReadingWithoutIgnored);
  // Joined headings, such as "Copay/Deductible", make a reading up to two roles shorter.
  const isComplete = (reading: Role[]): boolean =>
    countClaimRoles(reading) >= Math.max(roleCount - 2, Math.min(roleCount, 2));
  return [
    ...new Map(candidates.filter(isComplete).map((reading) => [reading.join(), reading])).values(),
  ];
}

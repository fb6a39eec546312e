import { isCalendarDate, type CalendarDate } from '@/domain/calendar-date';

/** Text that leaves the phone. `label` heads it in the preview and is not sent. */
export class OutgoingText {
  constructor(
    readonly label: string,
    readonly text: string,
  ) {}
}

export function markText(label: string, text: string): OutgoingText {
  return new OutgoingText(label, text);
}

/** A calculated date. The preview lists it with the amounts, and no word of it can be hidden. */
export class OutgoingDate extends OutgoingText {}

export function markDate(label: string, date: CalendarDate): OutgoingText {
  if (!isCalendarDate(date)) throw new RangeError(`date of "${label}" must be YYYY-MM-DD`);
  return new OutgoingDate(label, date);
}

/**
 * `Value` with every free-form string replaced by `OutgoingText`. Only `prepareRequest` converts
 * it back, so a string that skips redaction is a type error. Enum values stay as they are.
 */
export type Outgoing<Value> = Value extends string
  ? string extends Value
    ? OutgoingText
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Outgoing<Value[Key]> }
    : Value;

export type Path = (string | number)[];

/** Copies JSON-like `value`, passing each leaf through `convert`. An `OutgoingText` is a leaf. */
export function mapLeaves(
  value: unknown,
  convert: (leaf: unknown, path: Path) => unknown,
  path: Path = [],
): unknown {
  if (Array.isArray(value)) {
    return value.map((item, index) => mapLeaves(item, convert, [...path, index]));
  }
  if (typeof value !== 'object' || value === null || value instanceof OutgoingText) {
    return convert(value, path);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, mapLeaves(item, convert, [...path, key])]),
  );
}

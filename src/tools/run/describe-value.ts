import { capitalizeText } from '@/domain/capitalize';
import { formatMoney } from '@/domain/money';
import { COVERAGE_SOURCE_LABELS, PLAN_TYPE_LABELS } from '@/domain/plan';

import type { Path } from './outgoing';

const WORDS: Record<string, string> = {
  oop: 'out-of-pocket',
  max: 'maximum',
  eob: 'EOB',
  fsa: 'FSA',
  hsa: 'HSA',
  zip: 'ZIP',
};

const VALUE_LABELS: Record<string, string> = {
  ...PLAN_TYPE_LABELS,
  ...COVERAGE_SOURCE_LABELS,
  other: 'Other',
};

function toWords(identifier: string): string {
  return identifier
    .replace(/^(is|has)(?=[A-Z])|(Cents|Pct|Fields)$/g, '')
    .split(/_|(?=[A-Z])/)
    .map((word) => WORDS[word.toLowerCase()] ?? word.toLowerCase())
    .join(' ');
}

function formatValue(key: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return VALUE_LABELS[value] ?? capitalizeText(toWords(value));
  if (key.endsWith('Cents')) return formatMoney(Number(value));
  return key.endsWith('Pct') ? `${value}%` : String(value);
}

/** Words a number, flag or choice of a request for the preview: `Plan deductible: $1,500.00`. */
export function describeValue(path: Path, value: unknown): string {
  const words = path.map((step) => (typeof step === 'number' ? step + 1 : toWords(step)));
  const key = path.filter((step) => typeof step === 'string').at(-1) ?? '';
  return `${capitalizeText(words.join(' '))}: ${formatValue(key, value)}`;
}

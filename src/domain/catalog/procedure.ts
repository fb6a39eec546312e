import { capitalizeText } from '../capitalize';
import type { BenefitCategory } from '../plan';
import { matchService } from './search';

export type Procedure = {
  /** The user's own words. */
  procedure: string;
  /** Null for free text that names no catalog service. */
  serviceId: string | null;
  category: BenefitCategory;
};

/**
 * Classifies typed `text`. The user's `chosenCategory` overrides an inferred match, but not a
 * catalog name, for which the form offers no choice.
 */
export function resolveProcedure(text: string, chosenCategory: BenefitCategory | null): Procedure {
  const match = matchService(text);
  const isMatchKept =
    match && (match.name === text || (chosenCategory ?? match.category) === match.category);
  return isMatchKept
    ? { procedure: text, serviceId: match.id, category: match.category }
    : { procedure: text, serviceId: null, category: chosenCategory ?? 'other' };
}

const MAX_TITLE_LENGTH = 40;
const ACRONYM_PATTERN = /\b(?:mri|ct|er|ekg|ecg|acl|iud|ivf|cpap)\b/gi;

/** Shortens the user's words to one capitalized line, ending on a whole word. */
export function formatProcedureTitle({ procedure }: Procedure): string {
  const words = procedure
    .replace(/\s+/g, ' ')
    .replace(ACRONYM_PATTERN, (word) => word.toUpperCase());
  const text = capitalizeText(words);
  if (text.length <= MAX_TITLE_LENGTH) return text;
  return `${text.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, '')}…`;
}

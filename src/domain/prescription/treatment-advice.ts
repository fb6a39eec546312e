import { removeSentences } from '../model-text';

const CHANGE_VERB =
  /(?:stop|quit|discontinue|skip|pause|split|halve|cut|double|reduce|lower|increase|switch|swap|replace|change|take|start|try)/
    .source;
const TREATMENT_OBJECT =
  /(?:taking|using|doses?|dosage|pills?|tablets?|capsules?|injections?|medicines?|medications?|drugs?|treatment|instead|every other day)/
    .source;
/** The start of an imperative, or of a recommendation addressed to the user. */
const DIRECTIVE =
  /(?:^\W*(?:just |simply |then )?|\byou (?:should|could|can|may|might|need to|must) (?:safely |simply |just )?|\b(?:consider|recommend|suggest) (?:that )?(?:you )?)/
    .source;

const VERB_SUFFIX = '(?:[pt]?ing)?';
const ADVICE_PATTERN = new RegExp(
  `${DIRECTIVE}(?:${CHANGE_VERB}${VERB_SUFFIX}\\b.{0,60}\\b${TREATMENT_OBJECT}\\b|(?:switch|stop|discontinue)${VERB_SUFFIX}\\b(?!.{0,40}\\b(?:pharmac|mail|90-day|by\\b)))`,
  'i',
);

/**
 * Removes each sentence of model text that tells the user to change or stop a drug. The prompt
 * forbids such advice; this filter covers a model that gives it anyway.
 */
export function removeTreatmentAdvice(text: string): string {
  return removeSentences(text, (sentence) => ADVICE_PATTERN.test(sentence));
}

import { formatMoney } from '../money';
import type { AppealDraft, ArgumentSentence, Concern, SuggestedCode } from './appeal';
import { getAnsweredQuestions } from './reasons';
import { extractParagraphs, splitSentences } from './sentences';
import { findStatedFacts } from './stated-facts';

/** What the user supplied, indexed once so that each streamed chunk is cheap to screen. */
type SuppliedFacts = {
  factKeys: Set<string>;
  lowercaseText: string;
  /** The assertions that nothing in the user's answers supports. */
  unsupportedClaims: RegExp[];
};

const LAW_PATTERNS = [
  /§|\b(?:U\.? ?S\.? ?C|C\.? ?F\.? ?R|ERISA|P?P?ACA|HIPAA|MHPAEA|EMTALA|WHCRA|NYCRR|ILCS|RCW)\b/,
  /\b(?:[A-Z][\w’']+ )+Act\b|\bv\.? [A-Z]|\b(?:Title [IVX]+|(?:[SAH]B|(?:Senate|House) Bill) ?\d)/,
  /\b(?:Insurance|Ins\.|Safety|Admin\w*\.?|Rev\w*\.?|Civil|States) Code\b|\bStat\./,
  /(?<!-in-)\b(?:laws?|statut\w+|(?:il)?legal(?:ly)?(?! blind| guardian)|unlawful\w*|obamacare)\b/i,
  /(?<!emotional |sensory |mood |sugar |temperature |self-)\bregulations?\b/i,
  /\b(?:federal|state) (?:rules?|mandates?|requirements?)|\binsurance (?:commissioner|department)/i,
];
const BLANK_PATTERN = /\[[^\]]*\]|\{[^}]*\}|\bX{3,}\b|_{3,}/;
const SOURCE_PATTERN =
  /https?:\/\/\S+|\bwww\.\S+|\bet al\b|\b(?:journal|stud(?:y|ies)|research|clinical trials?|guidelines?|standard of care|american (?:college|academy|society|\w+ association)|NCCN|USPSTF|FDA|[LN]CD|InterQual|MCG)\b/gi;
const URGENCY_PATTERN = /\b(?:urgen\w+|emergen\w+|life-threatening|irreversibl\w+)\b/i;
const NECESSITY_ASSERTION = /\b(?:is|was|are|were|remains?) (?:\w+ly )?medically necessary\b/i;
const NECESSITY_MENTION = /\bmedical(?:ly)? necess\w+/i;
const ENCLOSURE_PATTERN = /\b(?:enclos(?:ed|ing|ures?)|attached)\b/i;

function getUnsupportedClaims(appeal: AppealDraft, answerText: string): RegExp[] {
  const { reason, careStatus, answers } = appeal;
  const hasClinicalSupport = getAnsweredQuestions(reason, answers).some(
    ({ id }) => id === 'clinician_opinion' || id === 'treatment_history' || id === 'symptoms',
  );
  const patterns = [ENCLOSURE_PATTERN];
  if (careStatus !== 'urgent' && reason !== 'emergency') patterns.push(URGENCY_PATTERN);
  if (!hasClinicalSupport) {
    patterns.push(reason === 'medical_necessity' ? NECESSITY_ASSERTION : NECESSITY_MENTION);
  }
  // Only the user's answers count: a notice mentions urgent appeals in its standard wording.
  return patterns.filter((pattern) => !pattern.test(answerText));
}

export function collectSuppliedFacts(appeal: AppealDraft, noticeText: string): SuppliedFacts {
  const answers = getAnsweredQuestions(appeal.reason, appeal.answers).map(({ answer }) => answer);
  const answerText = [appeal.service, ...answers].join(' | ');
  const suppliedText = [
    noticeText,
    answerText,
    appeal.denialDate,
    appeal.serviceDate,
    appeal.amountCents === null ? '' : formatMoney(appeal.amountCents),
    appeal.adjustmentCode,
    appeal.claimNumber,
  ].join(' | ');
  const factKeys = findStatedFacts(suppliedText).flatMap((fact) => [fact.key, ...fact.impliedKeys]);
  return {
    factKeys: new Set(factKeys),
    lowercaseText: suppliedText.toLowerCase(),
    unsupportedClaims: getUnsupportedClaims(appeal, answerText),
  };
}

function findFirstMatch(sentence: string, patterns: readonly RegExp[]): string | undefined {
  return patterns.map((pattern) => pattern.exec(sentence)?.[0]).find(Boolean);
}

function findConcern(sentence: string, supplied: SuppliedFacts): Concern | null {
  const law = findFirstMatch(sentence, LAW_PATTERNS);
  if (law) return { kind: 'law', text: law };
  const blank = findFirstMatch(sentence, [BLANK_PATTERN]);
  if (blank) return { kind: 'blank', text: blank };
  const source = sentence
    .match(SOURCE_PATTERN)
    ?.find((match) => !supplied.lowercaseText.includes(match.toLowerCase()));
  if (source) return { kind: 'source', text: source };
  const fact = findStatedFacts(sentence).find(({ key }) => !supplied.factKeys.has(key));
  if (fact) return { kind: fact.kind, text: fact.text };
  const claim = findFirstMatch(sentence, supplied.unsupportedClaims);
  return claim ? { kind: 'claim', text: claim } : null;
}

function getSentenceStatus(concern: Concern | null): ArgumentSentence['status'] {
  if (!concern) return 'accepted';
  // The user can vouch for a fact about their own care, but not for a statement of law.
  return concern.kind === 'law' || concern.kind === 'blank' ? 'removed' : 'held';
}

/** Splits the model's text into sentences and checks each against what the user supplied. */
export function screenArgument(modelText: string, supplied: SuppliedFacts): ArgumentSentence[] {
  return extractParagraphs(modelText).flatMap((paragraph, paragraphIndex) =>
    splitSentences(paragraph).map((text) => {
      const concern = findConcern(text, supplied);
      return { text, paragraphIndex, status: getSentenceStatus(concern), concern };
    }),
  );
}

/** Returns the accepted sentences as paragraphs separated by blank lines. */
export function formatArgument(argument: readonly ArgumentSentence[]): string {
  const paragraphs = new Map<number, string[]>();
  for (const { text, paragraphIndex, status } of argument) {
    if (status !== 'accepted') continue;
    paragraphs.set(paragraphIndex, [...(paragraphs.get(paragraphIndex) ?? []), text]);
  }
  return [...paragraphs.values()].map((sentences) => sentences.join(' ')).join('\n\n');
}

/** Returns the first bracketed blank in `text`, such as `[Patient's Name]`. */
export function findBlank(text: string): string | undefined {
  return findFirstMatch(text, [BLANK_PATTERN]);
}

/** Settles the held sentence at `index`. A confirmed one also joins an argument the user edited. */
export function resolveHeldSentence(
  { argument, letterEdits }: AppealDraft,
  index: number,
  status: 'accepted' | 'removed',
): Pick<AppealDraft, 'argument' | 'letterEdits'> {
  const shouldAppend = status === 'accepted' && letterEdits.argument !== undefined;
  return {
    argument: argument.map((sentence, sentenceIndex) =>
      sentenceIndex === index ? { ...sentence, status } : sentence,
    ),
    letterEdits: shouldAppend
      ? { ...letterEdits, argument: `${letterEdits.argument} ${argument[index]?.text}`.trim() }
      : letterEdits,
  };
}

/** Keeps the codes that the user has confirmed, and adds the new suggestions unconfirmed. */
export function mergeSuggestedCodes(
  current: readonly SuggestedCode[],
  suggestions: readonly Omit<SuggestedCode, 'isConfirmed'>[],
): SuggestedCode[] {
  const confirmed = current.filter(({ isConfirmed }) => isConfirmed);
  const additions = suggestions
    .filter(({ code }) => !confirmed.some((kept) => kept.code === code))
    .map(({ code, description }) => ({ code, description, isConfirmed: false }));
  return [...confirmed, ...additions];
}

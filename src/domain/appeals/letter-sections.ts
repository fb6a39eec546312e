import { formatLongDate } from '../calendar-date';
import { getAdjustmentCode } from './adjustment-codes';
import type { AppealDraft, CareStatus, LetterSection } from './appeal';
import { getStatements } from './authorities';
import { formatReplyPeriod, getReplyDays } from './deadlines';
import { getLevelRule, getRegime, PRIVATE_REGIMES, URGENT_REPLY_DAYS } from './levels';
import { getAnsweredQuestions, REASON_GUIDES } from './reasons';
import { formatArgument } from './screening';

export const LETTER_SECTION_LABELS: Record<LetterSection, string> = {
  opening: 'Opening',
  argument: 'Your argument',
  rights: 'Your rights',
  requests: 'What you ask for',
};

const DEMANDS: Record<CareStatus, string> = {
  received: 'the claim be paid',
  waiting: 'this care be approved',
  ending: 'this care continue to be covered',
  urgent: 'this care be approved',
};

export function joinSentences(sentences: readonly (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Completes "the denial of ...". */
export function describeDeniedCare({ service }: AppealDraft): string {
  return `coverage for ${service.replace(/\.$/, '') || 'medical care'}`;
}

function writeOpening(appeal: AppealDraft): string {
  const { patientRelation, patientName, careStatus } = appeal;
  const date = formatLongDate(appeal.denialDate);
  const care = describeDeniedCare(appeal);
  const { statedReason } = REASON_GUIDES[appeal.reason];
  const patient = patientRelation === 'child' ? 'my child' : 'the patient';
  return joinSentences([
    appeal.level === 'first'
      ? `I am appealing the ${date} denial of ${care}.`
      : `I am contesting the ${date} decision that upheld the denial of ${care}.`,
    patientRelation !== 'self' &&
      `I write on behalf of ${[patient, patientName].filter(Boolean).join(', ')}.`,
    statedReason && `The stated reason was that ${statedReason}.`,
    `I request ${getLevelRule(appeal).request}, and ask that the denial be reversed and ${DEMANDS[careStatus]}.`,
    getReplyDays(appeal) === URGENT_REPLY_DAYS &&
      'This request is urgent, and I ask that it be expedited.',
  ]);
}

/** The argument before, or instead of, the model's: the user's own words and a neutral position. */
function writeDefaultArgument({ reason, answers }: AppealDraft): string {
  const answerParagraphs = getAnsweredQuestions(reason, answers).map(
    ({ leadIn, answer }) => `${leadIn}: ${answer}${/[.!?]$/.test(answer) ? '' : '.'}`,
  );
  return [...answerParagraphs, REASON_GUIDES[reason].position].join('\n\n');
}

function writeRequests(appeal: AppealDraft): string {
  const { replyCitation } = getLevelRule(appeal);
  const hasClaimFileAuthority = PRIVATE_REGIMES.includes(getRegime(appeal));
  const adjustment = getAdjustmentCode(appeal.adjustmentCode);
  const recordRequests = joinSentences([
    ...getStatements(appeal, 'request'),
    !hasClaimFileAuthority &&
      'Please send me a copy of the case file and the criteria on which the denial relied.',
    adjustment?.group === 'CO' &&
      `The notice assigns this amount to the provider (${adjustment.label}), so please confirm that I may not be billed for it.`,
  ]);
  const decisionRequest = joinSentences([
    replyCitation
      ? `I expect a written decision within ${formatReplyPeriod(appeal)} of your receiving this letter (${replyCitation}).`
      : 'Please send me a written decision as soon as possible.',
    'If the denial is upheld, please give the specific reasons and tell me how to obtain further review.',
  ]);
  return `${recordRequests}\n\n${decisionRequest}`;
}

/** Returns the text of each section before the user's edits. */
export function writeSections(appeal: AppealDraft): Record<LetterSection, string> {
  return {
    opening: writeOpening(appeal),
    argument: formatArgument(appeal.argument) || writeDefaultArgument(appeal),
    rights: joinSentences([...getStatements(appeal, 'basis'), ...getStatements(appeal, 'right')]),
    requests: writeRequests(appeal),
  };
}

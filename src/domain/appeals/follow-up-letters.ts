import { addCalendarDays, formatLongDate } from '../calendar-date';
import { type AppealDraft, type Letter, type SendMethod } from './appeal';
import { getStatements } from './authorities';
import { getRegulatorName } from './contacts';
import { calculateFilingDeadline, calculateReplyDeadline, formatReplyPeriod } from './deadlines';
import { buildLetterFrame, describeClaim, type LetterContext } from './letter';
import { describeDeniedCare, joinSentences } from './letter-sections';
import { getLevelRule } from './levels';
import { REASON_GUIDES } from './reasons';

const CLINICIAN_REPLY_DAYS = 10;
const MAILING_MARGIN_DAYS = 7;

const SEND_PHRASES: Record<SendMethod, string> = {
  mail: 'by mail',
  fax: 'by fax',
  online: 'online',
  phone: 'by phone',
};

/** Returns the letter that demands a late decision, or null when the appeal is unsent. */
export function buildOverdueLetter(appeal: AppealDraft, context: LetterContext): Letter | null {
  const replyDeadline = calculateReplyDeadline(appeal);
  if (!appeal.sentDate || !appeal.sendMethod || !replyDeadline) return null;
  const { replyCitation } = getLevelRule(appeal);
  const regulator = getRegulatorName(appeal);
  const reference = appeal.trackingNumber && ` (reference ${appeal.trackingNumber})`;
  const paragraphs = [
    joinSentences([
      `On ${formatLongDate(appeal.sentDate)}, I submitted ${SEND_PHRASES[appeal.sendMethod]}${reference} my request for review of the denial of ${describeDeniedCare(appeal)}.`,
      replyCitation &&
        `A decision was due within ${formatReplyPeriod(appeal)} of its receipt (${replyCitation}), which by my count was no later than ${formatLongDate(replyDeadline)}.`,
      'I have not received a decision.',
    ]),
    joinSentences(getStatements(appeal, 'overdue')),
    joinSentences([
      'Please send me a written decision without further delay. If you have extended the deadline, or have no record of my request, tell me at once.',
      regulator && `Otherwise I intend to ask ${regulator} for help.`,
    ]),
  ];
  return {
    ...buildLetterFrame(appeal, context),
    title: 'Follow-up letter',
    subject: `Decision outstanding on the appeal of ${describeClaim(appeal)}`,
    paragraphs: paragraphs.filter(Boolean),
  };
}

function writeClinicianDueDate(appeal: AppealDraft, { today }: LetterContext): string {
  const deadline = calculateFilingDeadline(appeal)?.date;
  const requestedDate = addCalendarDays(today, CLINICIAN_REPLY_DAYS);
  const hasTime = !deadline || addCalendarDays(requestedDate, MAILING_MARGIN_DAYS) <= deadline;
  return joinSentences([
    hasTime && appeal.careStatus === 'received'
      ? `Could you send it to me by ${formatLongDate(requestedDate)}?`
      : 'Could you send it to me as soon as you can?',
    deadline !== undefined &&
      deadline >= today &&
      `The appeal is due by ${formatLongDate(deadline)}.`,
    'Thank you for your help.',
  ]);
}

/** Returns the request for the treating clinician's supporting letter. */
export function buildClinicianRequest(appeal: AppealDraft, context: LetterContext): Letter {
  const frame = buildLetterFrame(appeal, context);
  const { statedReason } = REASON_GUIDES[appeal.reason];
  const topics = [
    'the diagnosis, and how it affects daily life',
    'what has been tried, for how long, and with what result',
    'why you recommend this care rather than the alternatives',
    'what could happen if it is delayed or not given',
    'how it meets the plan’s criteria, with any guidelines or studies that support it',
  ];
  return {
    ...frame,
    title: 'Request for a supporting letter',
    recipientLines: [],
    subject: 'Request for a letter to support an insurance appeal',
    details: frame.details.filter(
      ({ label }) => label === 'Patient' || label === 'Date of service',
    ),
    salutation: 'Dear Doctor:',
    paragraphs: [
      joinSentences([
        `The health plan has denied ${describeDeniedCare(appeal)}.`,
        statedReason && `Its reason was that ${statedReason}.`,
        'I am appealing, and a signed letter from you would be the strongest evidence that I can send.',
      ]),
      `It would help most if the letter covered:\n${topics.map((topic) => `• ${topic}`).join('\n')}`,
      'Please include copies of the relevant notes and test results. If the plan offers a peer-to-peer call with its reviewer, I would be grateful if you would request one.',
      writeClinicianDueDate(appeal, context),
    ],
    enclosures: [],
  };
}

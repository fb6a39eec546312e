export const APPEAL_PATTERN =
  /appeal|reconsider|redetermination|grievance|(?:request|ask)(?:(?:\s\w+){0,4}?\sfor|\sus\sto)?\s(?:an?\s)?(?:[\w-]+\s)?(?:review|look)|review (?:of )?(?:this|our|the) (?:decision|denial|determination)|disagree|(?:not|n't)\sagree|dispute|contest|petition/;
const FILING_PATTERN =
  /\b(?:file|filed|filing|submit\w*|request\w*|write|send|sent|ask|received?|postmarked|mailed|deadline|time limit|you have|do so|do this|begin|start|reach us|hear from you|(?:may|can|must|to) appeal)\b|^appeal within/;
/** Steps of filing, whose verbs otherwise mark the plan's own work or another deadline. */
const FILING_STEP_PATTERN =
  /\bcomplete (?:and \w+ )?(?:the |this |an? )?(?:\w+ ){0,2}form|\breturn (?:it|the (?:\w+ )?(?:appeal|reconsideration))|\b(?:with|send|submit|include|attach|and) (?:a copy|copies) of|\bnotify us\b(?=.*appeal)/g;
/** The plan's time to answer, and windows for something other than the appeal. */
const OTHER_WINDOW_PATTERN = new RegExp(
  [
    String.raw`\b(?:we|plan|insurer)(?:'ll| will| must| shall| have| has| usually| normally| generally)\b(?! (?:receive|get|accept))`,
    String.raw`\b(?:decid\w+|respon(?:d\w*|ses?)|acknowledg\w+|answer\w*|notif(?:y|ied)|(?:un)?resolved?|completed?|reviewed|process(?:ed|ing)|takes?|allow|hear (?:from(?! you)|back))\b`,
    String.raw`\b(?:copies|copy|pay|payment due|resubmit\w*|corrected claim|peer|supply|return|lawsuit|civil action|sue|claims? (?:must|was|were))\b`,
    String.raw`\b(?:continue|continuation|keep (?:getting|receiving|your)|extend\w*|extension)\b`,
    String.raw`(?<!appeal |review |of |with )\b(?:a|our|its) (?:\w+ )?decision (?:\w+ ){0,4}(?:within|in) ?$`,
    String.raw`(?:decision|determination|outcome)s? (?:will|(?:is|are) (?:made|issued|sent|mailed))|\byou(?:'ll| will) (?:get|receive)\b`,
    String.raw`\b(?:last|past|previous|every|first) $`,
  ].join('|'),
);
const RECORDS_PATTERN = /\b(?:send|submit|provide) (?:\w+ ){0,3}(?:records|information|documents)/;
/** The shorter window for continued benefits. Its condition can be in an earlier clause. */
const CONTINUED_BENEFITS_PATTERN =
  /\b(?:keep|continue) (?:\w+ ){0,3}(?:services|benefits|care|treatment)\b|\b(?:services|benefits|aid) (?:to continue|continuing|paid pending)/;
/** The answer to an appeal recounts the window that the appeal met or missed. */
const PAST_WINDOW_PATTERN =
  /^(?:because |since )?(?:(?:you|we) (?:filed|submitted|sent|received|did not)|(?:your|the|this) appeal was)\b/;
/** Follows a length of treatment, or a window that does not run from the notice. */
const OTHER_PERIOD_PATTERN =
  /^ (?:supply|trial|old|allowed\b|of (?:\w+ )?(?:therapy|treatment|care)|(?:of|from|after) (?:the |your )?(?:date (?:of|the) )?(?:service|discharge)|(?:of|after|from) (?:getting|receiving|receipt of|we (?:get|receive)) your|for (?:our|a) (?:response|decision))/;
/** A window for an appeal runs from the notice, so any other starting point marks another window. */
const START_PATTERN = /^ (?:of|from|after|following|before) ([^,]{1,60})/;
const NOTICE_PATTERN =
  /notic|notif|letter|recei|date|deni|deci|determin|\bthis\b|mail|\bg[eo]t|today|statement|eob|explanation|inform|learn|told|process|action|report|appeal/;
const COMPLAINT_PATTERN = /discriminat|civil rights|dispute this (?:bill|debt)|validity of/;
const EXTERNAL_PATTERN =
  /(?<!appeals? (?:and|&) )external|independent|\b(?:a|fair|state) hearing(?! aid| before the board)/;
const LATER_LEVEL_PATTERN =
  /second[- ]level|level (?:2|two|ii)\b|second appeal|if (?:your|the) appeal is denied|if we deny your appeal/;
/** These windows count only when the notice prints none for a member's standard appeal. */
const SPECIAL_APPEAL_PATTERN =
  /^(?:\w+ )?(?:providers?|physicians?|doctors?) (?:must|may|can|ha(?:s|ve)|disputes?|appeals?)|^(?!.*standard).*\b(?:expedited|fast|urgent) appeal/;
const WINDOW_QUESTION_PATTERN = /how long do (?:i|you) have to (?:file an )?appeal\?\s$/;
/** In "you have 60 days to appeal, and we answer in 30 days", each window has its own clause. */
const CLAUSE_START_PATTERN =
  /,? (?:and|but|or) (?=we |you |the plan |(?:file an )?appeal )|, (?=you |we )|: (?=you )|(?<=^ ?if [^,]{1,90}), | (?=you (?:may|can|or your) )/;

/** The lowest rank is the likeliest to be the user's window. */
export const RANKS = { filing: 0, named: 1, nearby: 2, special: 3 };

/**
 * Ranks a window or deadline by the lower-case text `before` and `after` it. Returns undefined
 * when it is not the user's time to appeal.
 */
export function rankContext(before: string, after: string): number | undefined {
  const context = `${before} ${after}`.replace(/\n/g, ' ');
  if (!APPEAL_PATTERN.test(context) && !LATER_LEVEL_PATTERN.test(context)) return undefined;
  const sentenceBefore = before
    .split(/[.!?;]\s|\n[-•*]|\n(?<=days\n)(?=[a-z ]{3,30}:)/)
    .pop()!
    .replace(/\n/g, ' ');
  const sentenceAfter = after
    .split(/[.!?;](?:\s|$)|\n[-•*]|\n[\w ]{1,30}:|\s(?:or|and)\s(?:you|we)\s/)[0]!
    .replace(/\n/g, ' ');
  const clause = sentenceBefore
    .replace(FILING_STEP_PATTERN, 'send')
    .split(CLAUSE_START_PATTERN)
    .pop()!;
  const purpose = /^[^,]{0,60}? ?\bto (\w+(?: \w+){0,3})/.exec(sentenceAfter)?.[1] ?? '';
  const sentence = `${sentenceBefore} ${sentenceAfter}`;
  const ownText = `${clause} ${purpose}`;
  // A clause that does not name the appeal continues the subject of its sentence.
  const subject = /appeal|grievance|reconsider|redetermin/.test(ownText)
    ? ownText
    : `${sentenceBefore} ${purpose}`;
  const isOtherWindow =
    OTHER_WINDOW_PATTERN.test(clause) ||
    OTHER_WINDOW_PATTERN.test(purpose) ||
    (RECORDS_PATTERN.test(ownText) && !APPEAL_PATTERN.test(ownText)) ||
    CONTINUED_BENEFITS_PATTERN.test(sentenceBefore) ||
    PAST_WINDOW_PATTERN.test(clause.trimStart()) ||
    OTHER_PERIOD_PATTERN.test(sentenceAfter) ||
    !NOTICE_PATTERN.test(START_PATTERN.exec(sentenceAfter)?.[1] ?? 'notice') ||
    COMPLAINT_PATTERN.test(sentence) ||
    EXTERNAL_PATTERN.test(subject) ||
    (!purpose.includes('appeal') && /^ to [^,]*\bexternal review$/.test(sentenceAfter));
  if (isOtherWindow) return undefined;
  // A sentence can name both levels; the words right after the window tell which is its own.
  const following = sentenceAfter.split(',')[0]!;
  const isFirstLevel = /first[- ]level/.test(
    LATER_LEVEL_PATTERN.test(following) ? '' : clause + following,
  );
  if (LATER_LEVEL_PATTERN.test(sentence) && !isFirstLevel) return RANKS.special;
  if (APPEAL_PATTERN.test(sentence)) {
    if (SPECIAL_APPEAL_PATTERN.test(subject)) return RANKS.special;
    return FILING_PATTERN.test(sentence) ? RANKS.filing : RANKS.named;
  }
  if (sentenceBefore === '' && WINDOW_QUESTION_PATTERN.test(before)) return RANKS.filing;
  return FILING_PATTERN.test(sentence) && APPEAL_PATTERN.test(before) ? RANKS.nearby : undefined;
}

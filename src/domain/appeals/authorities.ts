import type { AppealDraft } from './appeal';
import { BENEFIT_AUTHORITIES } from './benefit-authorities';
import { formatReplyPeriod } from './deadlines';
import { getLevelRule, getRegime } from './levels';
import { PROCESS_AUTHORITIES, type Authority } from './process-authorities';

export type Citation = Pick<Authority, 'citation' | 'title' | 'explanation'>;

/** Returns the bundled authorities that apply to the coverage, level and reason of `appeal`. */
function getAuthorities(appeal: AppealDraft): Authority[] {
  const regime = getRegime(appeal);
  return [...PROCESS_AUTHORITIES, ...BENEFIT_AUTHORITIES].filter(
    ({ regimes, levels, reasons, condition }) =>
      regimes.includes(regime) &&
      (levels?.includes(appeal.level) ?? true) &&
      (reasons?.includes(appeal.reason) ?? true) &&
      (condition?.(appeal) ?? true),
  );
}

/** Returns the letter's sentences for one `usage`, each ending with its citation. */
export function getStatements(appeal: AppealDraft, usage: Authority['usage']): string[] {
  return getAuthorities(appeal)
    .filter((authority) => authority.usage === usage)
    .map(({ statement, citation }) => `${statement} (${citation}).`);
}

/** Returns every citation that a letter for `appeal` may contain, with its explanation. */
export function getCitations(appeal: AppealDraft): Citation[] {
  const { replyCitation } = getLevelRule(appeal);
  const authorities = getAuthorities(appeal);
  if (!replyCitation) return authorities;
  return [
    ...authorities,
    {
      citation: replyCitation,
      title: 'They have a deadline too',
      explanation: `A decision on this kind of appeal is due within ${formatReplyPeriod(appeal)} of when it arrives. Mark the appeal as sent, and Evenbill tracks that date.`,
    },
  ];
}

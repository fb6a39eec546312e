import type { Source } from '../text/source';
import type { ParsedDenial } from '../types';

const ADDRESS_PATTERN =
  /\b(p\.? ?o\.? box \d{1,8}|\d{1,6} [a-z][\w .]{2,40}(?:, ?(?:suite|ste|floor)\.? \w{1,6})?)[,\n] ?([a-z][a-z .]{1,30},? [a-z]{2},? \d{5}(?:-\d{4})?)\b/gi;
const FAX_PATTERN = /\bfax\b[^\d\n(]{0,30}((?:1[-. ])?\(?\d{3}\)?[-. ]{0,2}\d{3}[-. ]\d{4})/gi;
const APPEAL_PATTERN = /appeal|grievance|reconsideration|redetermination/i;
const REGULATOR_PATTERN =
  /department of (?:insurance|labor)|commissioner|ombuds|consumer assistance|external review|civil rights/i;
const CONTEXT_LENGTH = 200;

/** Returns the first match of `pattern` that follows a mention of the plan's own appeals. */
function findInAppealContext(
  text: string,
  pattern: RegExp,
): { match: RegExpExecArray; before: string } | undefined {
  const firstMentionIndex = text.search(APPEAL_PATTERN);
  if (firstMentionIndex < 0) return undefined;
  const section = text.slice(Math.max(0, firstMentionIndex - CONTEXT_LENGTH));
  for (const match of section.matchAll(pattern)) {
    const before = section.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    if (APPEAL_PATTERN.test(before) && !REGULATOR_PATTERN.test(before.slice(-100)))
      return { match, before };
  }
  return undefined;
}

/** Returns the addressee lines between "send it to:" and the street. */
function findAddressee(before: string): string[] {
  const introduced =
    /(?:\b(?:to|at|address):?\s)(?![\s\S]*\b(?:to|at|address):?\s)([\s\S]{0,120})$/i.exec(
      before,
    )?.[1];
  const parts = (introduced ?? before.trimEnd().split('\n').pop() ?? '')
    .split(/\n|, /)
    .map((part) => part.trim())
    .filter(Boolean);
  const isName = (part: string): boolean =>
    part.length <= 60 && !/[.!?] |[.:]$|\b(?:you|your|us|within|days)\b/i.test(part);
  return parts.length <= 3 && parts.every(isName) ? parts : [];
}

export function findAppealsContact(
  source: Source,
): Pick<ParsedDenial, 'appealsAddress' | 'appealsFax'> {
  const address = findInAppealContext(source.text, ADDRESS_PATTERN);
  return {
    appealsAddress:
      address && [...findAddressee(address.before), address.match[1], address.match[2]].join('\n'),
    appealsFax: findInAppealContext(source.text, FAX_PATTERN)?.match[1],
  };
}

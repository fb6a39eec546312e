import { addCalendarMonths } from '../calendar-date';
import { sumCents } from '../money';
import { findNoticeDate } from './claim-dates';
import { findAppealTerms } from './denial/appeal-window';
import { findAppealsContact } from './denial/appeals-contact';
import { findDenialReason } from './denial/reason';
import { readStatement } from './statement/read-statement';
import { findAmounts } from './text/amounts';
import { findDiagnosisCodes, findLabeledProcedureCodes, findProcedureCodes } from './text/codes';
import { createSource, findFirstCapture, type Source } from './text/source';
import type { ParsedDenial, ParsedStatement, StatementLine } from './types';

const SERVICE_LINE_PATTERN =
  /^.{0,20}\b(?:services?|procedures?|pay for|requested|denied)\b.{0,12}:.{1,200}/gim;
const DENIED_AMOUNT_PATTERN =
  /\b(?:(?:amount|total|charges?) denied|denied (?:amount|charges?)|amount in dispute|claim amount|in the amount of):?\s.{1,20}/i;

/** A denial names its charge in more ways than a statement does. */
const CLAIM_MENTION_PATTERN = /(\$[\d,.]{1,14})\s(?:claim|charge|bill(?:ed)?)\b/i;
const BILL_MENTION_PATTERN =
  /\b(?<!\b(?:payment|paid|check|refund|owe)\b[^.]{0,60})(?:(?:bill|claim|charges?|submitted|denial|denied payment|request for reimbursement)\s(?:for|of|totall?ing)|in\sthe\samount\sof)\s(\$[\dO,.]{1,14})/i;

/** Returns the charge that a sentence names, if it is the only amount in the letter. */
function findMentionedCharge({ text }: Source): number | undefined {
  if (text.indexOf('$') !== text.lastIndexOf('$')) return undefined;
  return findAmounts(findFirstCapture(text, [CLAIM_MENTION_PATTERN, BILL_MENTION_PATTERN]) ?? '')[0]
    ?.cents;
}

/** In a notice that shows no payment, every listed service is denied. */
function listDeniedLines({ lines }: ParsedStatement): StatementLine[] {
  const denied = lines.filter((line) => line.isDenied);
  return denied.length > 0 || lines.some((line) => line.planPaidCents || line.allowedCents)
    ? denied
    : lines;
}

function findAmountAtStake(
  source: Source,
  statement: ParsedStatement,
  deniedLines: StatementLine[],
): number | undefined {
  const printedCents = findAmounts(DENIED_AMOUNT_PATTERN.exec(source.frontMatter)?.[0] ?? '')[0]
    ?.cents;
  if (printedCents !== undefined) return Math.abs(printedCents);
  if (deniedLines.length === 0) {
    return statement.lines.length === 0 && !statement.totalPlanPaidCents
      ? statement.totalBilledCents
      : undefined;
  }
  const totalCents = sumCents(
    deniedLines.map((line) => line.youOweCents || (line.billedCents ?? NaN)),
  );
  return totalCents > 0 ? totalCents : undefined;
}

function listProcedureCodes(source: Source, deniedLines: StatementLine[]): string[] {
  const lineCodes = deniedLines.flatMap(({ code }) => code ?? []);
  if (lineCodes.length > 0) return [...new Set(lineCodes)];
  const serviceText = source.frontMatter.match(SERVICE_LINE_PATTERN)?.join('\n') ?? '';
  return [
    ...new Set([
      ...findLabeledProcedureCodes(source.frontMatter),
      ...findProcedureCodes(serviceText).map(({ code }) => code),
    ]),
  ];
}

/** Reads a denial letter, or an EOB that denies a line. */
export function parseDenial(text: string): ParsedDenial {
  const source = createSource(text);
  const statement = readStatement(source);
  if (statement.lines.length === 0) statement.totalBilledCents ??= findMentionedCharge(source);
  const { claimNumber, provider, insurer, patientName, totalBilledCents, remarks } = statement;
  const deniedLines = listDeniedLines(statement);
  const noticeDate = findNoticeDate(source.frontMatter);
  // A table's first cell can look like the date of the letter.
  const isServiceDate = statement.lines.some(({ serviceDate }) => serviceDate === noticeDate);
  const denialDate = isServiceDate ? undefined : noticeDate;
  const { appealWindowDays, appealWindowMonths, appealDeadline } = findAppealTerms(source);
  const monthDeadline =
    denialDate && appealWindowMonths
      ? addCalendarMonths(denialDate, appealWindowMonths)
      : undefined;
  return {
    claimNumber,
    provider,
    insurer,
    patientName,
    serviceDate: deniedLines[0]?.serviceDate ?? statement.serviceDate,
    denialDate,
    ...findDenialReason(source, remarks),
    appealWindowDays,
    appealDeadline:
      appealDeadline && appealDeadline > (denialDate ?? '') ? appealDeadline : monthDeadline,
    ...findAppealsContact(source),
    totalBilledCents,
    amountAtStakeCents: findAmountAtStake(source, statement, deniedLines),
    deniedLines,
    remarks,
    procedureCodes: listProcedureCodes(source, deniedLines),
    diagnosisCodes: findDiagnosisCodes(source.frontMatter),
  };
}

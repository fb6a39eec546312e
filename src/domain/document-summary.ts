import { formatDate, type CalendarDate } from './calendar-date';
import { DOCUMENT_KIND_LABELS, type DocumentKind } from './document';
import { parseBenefitSummary, parseDenial, parseStatement } from './documents';
import { formatMoney, formatMoneyShort } from './money';

export type DocumentFact = { label: string; value: string };

export type DocumentSummary = {
  /** The provider, insurer or plan that the text names. */
  subject: string | undefined;
  /** Only the facts that could be read, the most important first. */
  facts: DocumentFact[];
};

function toFact<Value extends number | CalendarDate>(
  label: string,
  value: Value | undefined,
  format: (value: Value) => string,
): DocumentFact[] {
  return value === undefined ? [] : [{ label, value: format(value) }];
}

function summarizeStatement(kind: 'eob' | 'bill', text: string): DocumentSummary {
  const statement = parseStatement(text);
  const owedLabel = kind === 'eob' ? 'Your insurer says you owe' : 'They ask you to pay';
  return {
    subject: statement.provider ?? statement.insurer,
    facts: [
      ...toFact(owedLabel, statement.youOweCents, formatMoney),
      ...toFact('Total billed', statement.totalBilledCents, formatMoney),
      ...toFact('Service', statement.serviceDate, formatDate),
    ],
  };
}

function summarizeDenial(text: string): DocumentSummary {
  const denial = parseDenial(text);
  return {
    subject: denial.insurer ?? denial.provider,
    facts: [
      ...toFact('Denied on', denial.denialDate, formatDate),
      ...toFact('At stake', denial.amountAtStakeCents, formatMoney),
      ...toFact('Service', denial.serviceDate, formatDate),
    ],
  };
}

function summarizeBenefits(text: string): DocumentSummary {
  const benefits = parseBenefitSummary(text);
  return {
    subject: benefits.planName ?? benefits.insurer,
    facts: [
      ...toFact('Deductible', benefits.deductibleCents, formatMoneyShort),
      ...toFact('Out-of-pocket maximum', benefits.oopMaxCents, formatMoneyShort),
      ...toFact('Coinsurance', benefits.coinsurancePct, (percent) => `${percent}%`),
    ],
  };
}

export function summarizeDocument(kind: DocumentKind, text: string): DocumentSummary {
  if (kind === 'denial') return summarizeDenial(text);
  return kind === 'sbc' ? summarizeBenefits(text) : summarizeStatement(kind, text);
}

export function suggestDocumentTitle(kind: DocumentKind, text: string): string {
  return summarizeDocument(kind, text).subject ?? DOCUMENT_KIND_LABELS[kind];
}

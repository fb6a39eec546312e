import { isLabelWord } from '../text/vocabulary';
import type { LineAmounts } from '../types';

/**
 * What an amount means. The roles beyond `LineAmounts` are read only to check the arithmetic.
 * `ignored` is an amount that is not part of this claim; `text` heads a column without amounts.
 */
export type Role =
  | keyof LineAmounts
  | 'amountDue'
  | 'balance'
  | 'costShare'
  | 'credit'
  | 'unitPrice'
  | 'ignored'
  | 'text'
  | 'generic';

/** The roles that reduce a charge. */
export const CREDIT_ROLES: Role[] = ['planPaidCents', 'otherPaidCents', 'discountCents', 'credit'];

export const COST_SHARE_ROLES: Role[] = ['copayCents', 'deductibleCents', 'coinsuranceCents'];

/** The roles that state what the patient owes. */
export const OWED_ROLES: Role[] = ['youOweCents', 'amountDue', 'balance'];

/** The four amounts of a claim, in their usual order. */
export const CLAIM_ROLES: Role[] = ['billedCents', 'allowedCents', 'planPaidCents', 'youOweCents'];

const INSURER = String.raw`(?:(?:health )?plan|ins(?:urance|urer)?|medicare|medicaid|tricare|aetna|anthem|cigna|humana|bcbs\w*|delta dental|payer|carrier|benefits?|primary|we)(?: s)?`;
const PATIENT = String.raw`(?:patient|pat|pt|member|mbr|you|your|my|i)(?: s)?`;
const PAID = String.raw`(?:paid|pd|pays?|payments?|pmts?|receipts)`;
const OWN_PAYMENT = String.raw`(?:\b(?!patient|pt|you|member|amount|medicare|primary|total|ins|date)[a-z]+ (?:paid|pays)\b|\b(?:we|plan) ${PAID}\b)`;
const FIRST_PAYMENT = String.raw`(?:medicare|primary(?: ins\w*| plan)?) ${PAID}\b`;
/** On a dental EOB, "Payment" and "Patient Payment" split the approved fee, and no balance follows. */
const ENDS_BENEFIT_HEADINGS = String.raw`$(?<=\b(?:approved|allowed) .{0,120})`;

/** At each position the first matching entry wins, so a phrase comes before the words in it. */
const ROLE_SOURCES: [Role, string][] = [
  [
    'text',
    String.raw`(?:date|dates) (?:paid|billed|due|submitted)(?= |$)(?! (?:amount|charges))|(?:due|payment|paid) date|service approved|(?:adj|adjustment|charge|chg|denied) (?:codes?|reason|description|status)|(?:co ?pay|coins\w*|paid) percent|paid at(?= payment|$)|pay to|amount enclosed`,
  ],
  [
    'ignored',
    String.raw`${INSURER} (?:pending|balance|due|owes)|ins\w* (?:resp|responsibility|liability)|pending(?! (?:or|and) not)(?: ins\w*)?|(?:(?:amount|balance) )?due from ins\w*|(?:billed|balance) to ins\w*|(?:previous|prior|beginning|opening) balance|balance forward|balance(?: amount)?(?= paid at)`,
  ],
  // The words that follow these headings override their usual role.
  [
    'allowedCents',
    String.raw`due to your \w+ max allowed|adjusted amount(?: charged)?(?=$| .{0,30}paid)|amount due to provider(?= percent| plan paid)|total cost(?= amount)|covered by plan(?=.{0,80} paid at\b)`,
  ],
  ['coinsuranceCents', String.raw`your share of the cost coinsurance`],
  [
    'youOweCents',
    String.raw`(?:maximum )?(?:you (?:can|might|will)|(?:you )?may) be (?:billed|charged)|(?:your|self pay|cash) price|(?:provider|doctor) (?:may|can) bill(?: you)?|${PATIENT} (?:(?:may|might|will|should|total|estimated|est|net|are|need|have|to) ){0,3}(?:owes?|owed|pay|pays|resp|responsibility|responsible|liability|share|portion|costs?(?: share)?|out of pocket|amount(?! (?:paid|due))|total(?! drug))|patient payment(?:(?= pay to)|${ENDS_BENEFIT_HEADINGS})|owed?|owes|responsibility|liability`,
  ],
  [
    'amountDue',
    String.raw`(?:(?:total )?amount|amt|balance|bal|total|payment|patient|pt) (?:now )?due|(?:please )?pay this amount|please (?:pay|remit)|pay now|due now|debt now|${PATIENT} (?:balance|bal)|due from (?:patient|you)`,
  ],
  [
    'otherPaidCents',
    String.raw`(?:paid (?:or adjusted )?by (?:your )?)?(?:other|secondary) (?:ins\w*|plans?|coverage|carrier|payer)(?: ${PAID})?|cob|ohi(?: paid)?`,
  ],
  // Beside the plan's own payment, Medicare or the primary insurer is the other payer.
  [
    'otherPaidCents',
    String.raw`${FIRST_PAYMENT}(?:(?=.{0,80}${OWN_PAYMENT})|(?<=${OWN_PAYMENT}.{1,80}))`,
  ],
  [
    'credit',
    String.raw`${PATIENT} (?:already |have )?(?:paid|payments?|pmts?|receipts)|(?:paid|payments?) by (?:you|patient|member|beneficiary)|est(?:imated)? coverage`,
  ],
  ['costShare', String.raw`cost shar(?:e|ing)`],
  ['copayCents', String.raw`co ?pay(?:ments?|s)?`],
  ['coinsuranceCents', String.raw`co ?ins(?:ur(?:ance)?)?`],
  ['deductibleCents', String.raw`ded(?:uct(?:ible)?)?`],
  [
    'planPaidCents',
    String.raw`(?:paid|covered|payments?) (?:by|from) (?:your |the )?${INSURER}|${INSURER} (?:has |will )?(?:${PAID}|share|portion|covered|responsibility|applied)|payment(?= patient payment(?: pay to|${ENDS_BENEFIT_HEADINGS}))|payment(?<=paid at payment)|benefit(?: amount|(?<=(?:covered|allowed|eligible) .{0,40})(?! period| year| max))|provider paid|payable|paid|pd|pays`,
  ],
  [
    'notCoveredCents',
    String.raw`(?:not|non) ?(?:covered|cov|allowed|payable|paid)(?: charges?)?|ineligible|excluded|denied|over (?:u (?:and )?c|ucr|allowed)`,
  ],
  [
    'allowedCents',
    String.raw`(?:allow(?:ed|able|ance)?|approved|eligible|covered|negotiated|contract(?:ed)?(?= rate| amount| fee| price)|(?:member|plan|discounted|network)(?= rate))(?: rate| (?:charges?|fee|price|cost)(?! (?:billed|submitted)))?(?! (?:discount|savings))`,
  ],
  [
    'discountCents',
    String.raw`(?:contractual )?(?:discounts?|disc|adjustments?|adjust|adjs?)|adjusted(?= (?:ins|you|patient|paid|payments?)\b)|savings|saved|write ?off|contractual|(?:cost )?reductions?|disallow(?:ed)?|provider (?:resp|responsibility|liability)`,
  ],
  [
    'unitPrice',
    String.raw`unit (?:price|cost|charge|rate)|(?:price|cost|charge) (?:each|per unit)|rate|each`,
  ],
  [
    'billedCents',
    String.raw`(?:billed|submitted)(?: charges?| fees?)?|claim amount|charge[sd]?(?: (?:billed|submitted))?|chgs?|debits?|fees?|price|costs?`,
  ],
  ['credit', String.raw`payments?|pmts?|credits?`],
  ['balance', String.raw`(?:outstanding )?balance|bal|due|outstanding`],
  ['generic', String.raw`amounts?|amts?|totals?|subtotal|ext(?:ended)?`],
];
const ROLE_PATTERN = new RegExp(
  String.raw`\b(?=[a-z])(?:${ROLE_SOURCES.map(([, source]) => `(${source})`).join('|')})\b`,
  'g',
);

export type RoleMatch = { role: Role; startIndex: number; endIndex: number };

/** Returns the lower-case words of `text`. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** Each reading of a table's headings matches the same phrases again. */
const matchesByPhrase = new Map<string, RoleMatch[]>();

/** Call after each document, so that no text outlives the parse. */
export function clearRoleCache(): void {
  matchesByPhrase.clear();
}

/** Returns the roles that `phrase` names, in order. `phrase` is lower-case words and spaces. */
export function findRoles(phrase: string): readonly RoleMatch[] {
  const cachedMatches = matchesByPhrase.get(phrase);
  if (cachedMatches) return cachedMatches;
  const matches: RoleMatch[] = [];
  // `matchAll` would copy this large pattern on every call.
  for (let match = ROLE_PATTERN.exec(phrase); match; match = ROLE_PATTERN.exec(phrase)) {
    const [role] = ROLE_SOURCES[match.indexOf(match[0], 1) - 1]!;
    matches.push({ role, startIndex: match.index, endIndex: ROLE_PATTERN.lastIndex });
  }
  matchesByPhrase.set(phrase, matches);
  return matches;
}

/** True for the title of a section, such as "Summary of charges", which heads no column. */
export function isTitle(text: string): boolean {
  return /^(?:\w+ ){0,2}(?:summary|details?|statement|activity|rendered|bill|totals)(?: of \w+)?:?$/i.test(
    text,
  );
}

export type Label = {
  role: Role;
  isTotal: boolean;
  isSubtotal: boolean;
};

/** Amounts that belong to the plan year, an earlier statement or an offer, not to this claim. */
const UNRELATED_LABEL_PATTERN =
  /\b(?:ytd|year|totals? for 20\d\d(?! \d)|annual|met|remaining (?:ded|out)\w*|limit|lifetime|pocket max\w*|oop|previous|prior (?:bal|state|amount)\w*|forward|last (?:payment|statement)|minimum|min due|past due(?! pay now)|overdue|enclosed|monthly|installment|if (?:you |not )?pa(?:y|id)|(?:will|would|could) (?:\w+ )?(?:reduce|increase|change|drop)\w*|prompt pay|you owed|due after|not (?:owe|responsible)|(?:hsa|fsa|hra) (?:account )?bal\w*|finance|interest|late fee (?=\D)|(?:over|\d+) \d+ days)\b|^(?:individual|family)(?: in| out|$)|(?:^|(?:ded|max|pocket|individual|family)\w* )(?:in|out of|non) network$/;
/** Services whose names contain the words of labels. */
const SERVICE_NAME_PATTERN =
  /\btotal (?:knee|hip|shoulder|joint|body|protein|bili\w*|cholesterol|t[34]|psa|iron|\w+(?:ectomy|plasty))\b|\b(?:chiro\w*|spinal) adjust|\bannual (?:\w+ )?(?:visit|exam|physical)|\bdisc \w+y$|\bcopay rx \d/;
const FEE_NAME_PATTERN = /^(?:facility|hospital|doctor|drug|medication|late) (?:fees?|charges?)$/;
/** These roles are named by words that descriptions use too, as in "Room charges". */
const AMBIGUOUS_ROLES: Role[] = ['billedCents', 'generic', 'unitPrice', 'balance'];
const SUBTOTAL_PATTERN = /sub ?total|^(?:medical|hospital|facility|doctor|drug) total$/;
const MAX_LABEL_LENGTH = 80;

function selectLabelRole(roles: Role[]): Role | undefined {
  if (roles.includes('ignored') || roles.includes('text')) return 'ignored';
  if (roles.length === 1) return roles[0];
  const role =
    roles.find((found) => found === 'amountDue') ??
    roles.find((found) => found === 'youOweCents') ??
    roles.find((found) => found !== 'generic') ??
    roles[0];
  return role === 'planPaidCents' && roles.includes('discountCents') ? 'credit' : role;
}

/** Classifies the text in front of an amount. Returns undefined when it describes a service. */
export function classifyLabel(text: string): Label | undefined {
  const clause = text
    .slice(-MAX_LABEL_LENGTH)
    .split(/[.;!?] (?=\w+ \w)/)
    .pop()!;
  const allWords = splitWords(clause);
  const fullPhrase = allWords.join(' ');
  if (SERVICE_NAME_PATTERN.test(fullPhrase)) return undefined;
  if (UNRELATED_LABEL_PATTERN.test(fullPhrase))
    return { role: 'ignored', isTotal: false, isSubtotal: false };

  const words = /[(\d]/.test(clause)
    ? splitWords(clause.replace(/\([^)]*\)|\S*\d\S*/g, ' '))
    : allWords;
  const phrase = words.join(' ');
  if (FEE_NAME_PATTERN.test(phrase)) return undefined;
  const role = selectLabelRole(findRoles(phrase).map((match) => match.role));
  if (role === undefined) return undefined;
  const isTotal = words.includes('total') || words.includes('totals');
  const isSubtotal = SUBTOTAL_PATTERN.test(phrase);
  if (
    !AMBIGUOUS_ROLES.includes(role) ||
    words.every(isLabelWord) ||
    /(?:balance|submitted|billed|charged)$/.test(phrase)
  ) {
    return { role, isTotal, isSubtotal };
  }
  // "Pharmacy charges" is a line, and "Total pharmacy charges" a subtotal.
  return isTotal || isSubtotal ? { role, isTotal, isSubtotal: true } : undefined;
}

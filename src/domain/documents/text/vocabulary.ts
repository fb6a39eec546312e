import { getConfusionKey } from './ocr-repair';

/** The words of which column headings and the labels of totals are made. */
const LABEL_WORDS = new Set(
  `a accepted account acct activity adj adjs adjust adjusted adjustment adjustments aetna after
  agreed all allow allowable allowance allowed already amount amounts amt amts and annual anthem
  applied approved are area at bal balance bcbs be been benefit benefits bill billed billing by
  can carrier cash cdt charge charged charges chg chgs cigna claim claims co cob code codes
  coins coinsur coinsurance column contract contracted contractual copay copayment copayments
  copays cost costs cov coverage covered cpt credit credits current date dates days debit debits
  ded deduct deductible delta denied dental dentist desc description detail details diagnosis
  disallow disallowed disc discount discounted discounts doctor dos dr drug due dx each eligible
  enclosed est estimated excluded expenses ext extended facility fee fees final for from grand
  gross has have hcpcs health hospital humana i icd id in ineligible ins insurance insurer
  invoice is it item items its less liability line maximum may mbr me medicaid medical medicare
  medication member message might mod modifier modifiers my name ndc need negotiated net network
  new no non noncovered not note notes now npi number of off ohi on or other our out outstanding
  over overall owe owed owes paid pat patient pay payable payer payment payments pays pct pd
  pending per place plan please pmt pmts pocket portion pos post posted price primary proc
  procedure procedures prov provided provider providers pt qty quantity rate reason receipts
  received reduction reductions ref reference remaining remark remarks rendered rendering resp
  responsibility responsible rev revenue rmk rx s saved savings secondary see self service
  services share should stated statement status submitted subtotal summary surface svc that the
  this through thru to today todays tooth total totals treatment tricare type unit units upon us
  usd visit visits was we were what will write writeoff you your`.split(/\s+/),
);

/** Words outside tables whose misspelling would hide a field. */
const FIELD_WORDS = `appeal authorization denial explanation family individual necessary notice
  prior processed within medically experimental investigational emergency duplicate calendar limit single`.split(
  /\s+/,
);

const WORDS_BY_KEY = new Map(
  [...LABEL_WORDS, ...FIELD_WORDS]
    .filter((word) => word.length > 2)
    .map((word) => [getConfusionKey(word), word]),
);

/** A digit for a letter, `I` for `l`, or `l` for `i`. */
const MISREAD_LETTER_PATTERN =
  /[A-Za-z][015]|[05][A-Za-z]|[a-z]I|II[a-z]|[A-Z]l[A-Z]|lns|Bll|lalm|[Pp]ald/;
const JOINED_WORDS_PATTERN = /\b(?:[A-Z][a-z]+){2,4}\b/g;

export function isLabelWord(word: string): boolean {
  return LABEL_WORDS.has(word);
}

/** Rejoins each label word that a narrow column hyphenated, such as `Coinsur-` above `ance`. */
export function joinHyphenatedWords(text: string): string {
  return text.replace(
    /-(?<=\b([a-z]{3,12})-) {0,2}\n\s{0,4}([a-z]{2,8})\b/gi,
    (match, head: string, tail: string) =>
      isLabelWord((head + tail).toLowerCase()) ? tail : match,
  );
}

/** Restores the spaces that a PDF lost between label words, as in `PlanPaid` and `DateofService`. */
export function splitJoinedWords(text: string): string {
  return text.replace(JOINED_WORDS_PATTERN, (joined) => {
    const words = joined.split(/(?=[A-Z])|(?=of[A-Z])/);
    return words.every((word) => isLabelWord(word.toLowerCase())) ? words.join(' ') : joined;
  });
}

/** Corrects misread label words in `line`, such as `0we` and `T0TAL`. Other words are left alone. */
export function repairWords(line: string): string {
  if (!MISREAD_LETTER_PATTERN.test(line)) return line;
  return line.replace(/\w+/g, (word) =>
    MISREAD_LETTER_PATTERN.test(word) ? (WORDS_BY_KEY.get(getConfusionKey(word)) ?? word) : word,
  );
}

// The words around a name candidate that speak for or against it. Each pattern reads lower case.

export const ORGANIZATION_PATTERN =
  /^(?:'s)?(?: (?:&|[a-z]+)){0,3}? (?:hospital|clinic|center|health(?:care)?|medical|medicine|group|associates|pharmacy|insurance|plan|mutual|imaging|radiology|lab(?:s|oratory|oratories)?|care|services|university|institute|partners|physicians|inc|llc|company|drugs|advantage|[hpe][mp]o)\b(?! ?(?:[a-z]+ ?){0,2}[:#])/;
export const EPONYM_PATTERN =
  /^(?:'s)? (?:disease|syndrome|palsy|disorder|lymphoma|sarcoma|esophagus|cyst|fracture|procedure|reflex|monitor|catheter|drain|act|county)\b|^ surgery/;
export const CREDENTIAL_PATTERN =
  /^(?:,? (?:m\.?d|d\.o|r\.?n|ph\.?d|psy\.?d|pa-c|f?np|aprn|crna|lcsw|lmft|lpc|dds|dmd|dpm|dpt|pharmd|esq|jr|sr|iii)|, (?:do|pa|pt|od|dc))\b(?! (?:you|i|we|not)\b)/;
export const PERSONAL_DETAIL_PATTERN =
  /^(?:(?:,| [-|•·/])? \(?(?:dob|d\.o\.b|date of birth|born|age \d|mrn|member id|relationship:|acct|account \w*\d|(?:account|reference|claim) (?:n[ou]|#))|, we (?:have |'ve )?[a-z]+ed\b|, you(?:r (?:claim|appeal|bill|account|payment|request))?\b| \((?:self|spouse|son|daughter|child|dependent|subscriber)\)|,? \(?my (?:son|daughter|child|wife|husband)|[.,] s?he\b|'s (?:therap|doctor|claim|appointment|visit|school|mother|father|mom|dad|surgery|plan|insurance|bill|deductible|care\b|hospital stay|pediatrician|dentist|medication|records?|account))/;
export const LABEL_PATTERN =
  /^ (?:[a-z]+ ){0,2}[a-z]+ ?[:#]|^ (?:\||page \d|(?:phone|tel|fax) [\d(+]|this is not a bill)/;
export const TABLE_CELL_PATTERN = /^\n(?:\$|[a-z]\d{4}\n|\d+(?:\n|[.,]\d))/;
/** A code or amount follows an abbreviated service such as `Hep B Surf Ag`. */
export const LINE_ITEM_END_PATTERN = /^(?: \w+){0,3}?[ \n](?:\w\d{4}\b|\$|[\d,]+\.\d\d)/;
export const VERB_PATTERN = /^(?:is|was|has|had|needs?|takes)$/;
export const NAME_PREPOSITION_PATTERN = /^(?:for|to|by|with|from|that|regarding|about)$/;
export const DRUG_VERB_PATTERN =
  /^(?:take[ns]?|taking|took|use[sd]?|using|tried|try|refill|started)$/;
export const DOSE_PATTERN = /^ \d[\d.]* ?(?:mc?g|ml|units?)\b/;
/** What only a person does or has. A drug also `needs`, `takes` and `was denied`. */
export const PERSONAL_PREDICATE_PATTERN = new RegExp(
  `^(?:${[
    ' (?:is|was|has been|got) (?:admitted|hospitalized|discharged|born|pregnant|responsible for (?:a|the|\\$)|diagnosed with|referred (?:to|by)|seen (?:by|at|for)|treated for|enrolled|\\d\\d? (?:years|and (?:needs|has|was)))',
    ' (?:went to|saw|sees|visited|lives|turn(?:s|ed) \\d|underwent|gave birth|received (?:care|treatment|services)|(?:broke|lost|hurt|had|got) (?:his|her)|(?:had|needs) (?:an? )?(?:surgery|therapy|mri|baby|therapist))',
    ' and (?:i (?:are|were|both)|(?:his|her) (?:wife|husband|son|daughter|doctor|mother|father))',
    ',? (?:who (?:is \\d|was|has|had)|\\(?aged? \\d)',
  ].join('|')})`,
);
export const MONTH_NAMES = new Set(['april', 'may', 'june', 'august', 'jan']);
export const CREDENTIALS = new Set(
  'aprn arnp cnm crna dc dds dmd do dpm dpt esq facs fnp lcsw licsw lmft lpc md np od pa pharmd phd psyd rn slp'.split(
    ' ',
  ),
);
const ORGANIZATION_WORDS = new Set(
  `administrator administrators advantage agency ambulance anesthesia appeal appeals associates
  behavioral benefits billing bureau business center centers claims clinic clinics co community
  company corp counseling county dental department dept division emergency epo grievance grievances
  group hmo hospital hospitals imaging inc institute insurance lab laboratories laboratory labs llc
  llp management medicaid medical medicine memorial mutual network office partners payments pc
  pharmacy physicians plan plans pllc ppo practice regional review services shield solutions
  specialists surgery surgical system systems unit university`.split(/\s+/),
);
const ORGANIZATION_SUFFIX_PATTERN =
  /(?<=olog(?:y|ists?|ies)|[rtdp]ics|[ae]try|istry|health|care|therapy)/y;
/** Words that show a cell to be a title, a label or a status. */
const FORM_WORDS = new Set(
  `approved attn baby bill boy cert chart checks client code codes covered dear denied dependent
  details dr estimada estimado explanation female girl icn information mail male mr mrs ms needs
  none notice numero owes paid part payable pending pt remit requested return self send ship signed
  spouse staff summary supervising takes unknown verified welcome`.split(/\s+/),
);

export function isOrganizationWord(key: string): boolean {
  ORGANIZATION_SUFFIX_PATTERN.lastIndex = key.length;
  return ORGANIZATION_WORDS.has(key) || (key.length > 3 && ORGANIZATION_SUFFIX_PATTERN.test(key));
}

export function isNonNameWord(key: string): boolean {
  return FORM_WORDS.has(key) || isOrganizationWord(key);
}

// The words around a name candidate that speak for or against it. Each pattern reads lower case.

export const ORGANIZATION_PATTERN =
  /^(?:'s)?(?: (?:&|[a-z]+)){0,3}? (?:hospital|clinic|center|health(?:care)?|medical|medicine|group|associates|pharmacy|insurance|plan|mutual|imaging|radiology|lab(?:s|oratory|oratories)?|care|services|university|institute|partners|physicians|inc|llc|company|drugs|advantage|[hpe][mp]o)\b(?! ?(?:[a-z]+ ?){0,2}[:#])/;
export const ORGANIZATION_WORD_PATTERN =
  /(?:olog(?:y|ists?)|[ai]cs|ists|ing|[st]ions?|ments?|ies|ance|care)$|^(?:appeals|bank|benefits|claims|co|company|corp|dept|inc|labs?|llc|medicine|memorial|mutual|pharmacy|regional|surgery|therapy|unit|vision)$/;
export const EPONYM_PATTERN =
  /^(?:'s)? (?:disease|syndrome|palsy|disorder|lymphoma|sarcoma|esophagus|cyst|fracture|procedure|reflex|monitor|catheter|drain|act|county)\b|^ surgery/;
export const CREDENTIAL_PATTERN =
  /^(?:,? (?:m\.?d|d\.o|r\.?n|ph\.?d|psy\.?d|pa-c|f?np|aprn|crna|lcsw|lmft|lpc|dds|dmd|dpm|dpt|pharmd|esq|jr|sr|iii)|, (?:do|pa|pt|od|dc))\b(?! (?:you|i|we|not)\b)/;
export const PERSONAL_DETAIL_PATTERN =
  /^(?:,? \(?(?:dob|d\.o\.b|date of birth|born|age \d|mrn|member id|relationship:|acct|(?:account|reference|claim) (?:n[ou]|#))|, you(?:r (?:claim|appeal|bill|account|payment|request))?\b| \((?:self|spouse|son|daughter|child|dependent|subscriber)\)|,? \(?my (?:son|daughter|child|wife|husband)|[.,] s?he\b|'s (?:therap|doctor|claim|appointment|visit|school|mother|father|mom|dad|surgery|plan|insurance|bill|deductible|care\b|hospital stay|pediatrician|dentist|medication|records?|account))/;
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

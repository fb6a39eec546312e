import type { DenialReason } from '../../denial-reason';

/**
 * Patterns for one lower-case sentence. It may mention several topics; the first match wins.
 * A lookbehind follows its keyword, so that it does not run at every character.
 */
export type ReasonPatterns = [DenialReason, RegExp][];

function createAlternation(...sources: string[]): RegExp {
  return new RegExp(sources.join('|'));
}

const NOT = String.raw`(?:\b(?:not|no|never|cannot|unable to|fail\w* to)|n't)\b`;
const AUTHORIZATION = String.raw`(?:(?:prior|pre|advance)[- ]?(?:auth\w*|approval|cert\w*|notification|determination)|authorization|referral|approval|permission|our ok)`;
const NOT_A_DRUG = String.raw`(?!.{0,40}(?:therapy|conservative|exercise|injections))`;
const OTHER_PAYER = String.raw`(?:(?:other|another|different) (?:health |group )?(?:insur\w*|plan|payer|coverage|carrier)|medicare|workers'? comp\w*|auto insur\w*|spouse's (?:\w+ )?plan)`;

/** Wording that states a reason outright. */
export const EXPLICIT_PATTERNS: ReasonPatterns = [
  [
    'step_therapy',
    createAlternation(
      String.raw`step[- ](?:therapy|edit|protocol)|formulary|fail[- ]first|drug list|list of covered drugs`,
      String.raw`(?:must|need to|have to|that you) (?:first try|try (?=.{1,60}\b(?:first|before)\b))${NOT_A_DRUG}`,
      String.raw`${NOT} (?:yet )?tried ${NOT_A_DRUG}.{1,40} first`,
      String.raw`(?:after|until|unless) you(?: have|'ve)? (?:first )?(?:try|tried) ${NOT_A_DRUG}`,
      String.raw`\b(?:inadequate response|try|tried|trial|failure of|failed)\b.{0,60}\b(?:preferred|generic|lower[- ]cost|less (?:costly|expensive)|(?:first[- ]line|other|covered|alternative) (?:drug|medic|agent|product|alternative))`,
    ),
  ],
  [
    'experimental',
    createAlternation(
      String.raw`experimental|investigational|unproven|still being (?:studied|tested)|off-label`,
      String.raw`(?:safety|effectiveness|efficacy)\b.{0,60}${NOT} (?:yet )?(?:been )?(?:established|proven)`,
      String.raw`${NOT}(?: \w+){0,3} (?:proven|fda[- ]approved|approved by the (?:fda|food)|shown to be (?:safe|effective))`,
      String.raw`(?:insufficient|not enough|lack of) (?:[\w-]+,? ){0,3}(?:evidence|studies|research).{0,60}(?:safe|effic|effective|works|outcomes)`,
    ),
  ],
  [
    'emergency',
    createAlternation(
      String.raw`prudent lay|(?<!for )\bnon-?emergent\b|\b(?:was|were|as|considered|deemed) (?:a |for a )?non-?emergen|non-?emergency (?:use|visit|condition)`,
      String.raw`${NOT}(?: (?!except|unless|network|cover|authoriz)\w+){0,6} emergen(?!cy (?:room|department))`,
      String.raw`\b(?:er|emergency)\b.{0,100}could have been (?:treated|handled|seen)`,
    ),
  ],
  [
    'prior_authorization',
    createAlternation(
      String.raw`\b(?:no(?! further)|nobody|without|lack of|absence of|missing|(?:not|never|\w+n't) (?:get|obtain|receive|request|have|find|ask|seek)\w*|fail\w* to \w+)\b(?: \w+){0,4} ${AUTHORIZATION}`,
      String.raw`${AUTHORIZATION}\S*(?: \S+){0,9}? (?:(?:not|\w+n't) (?:been )?(?:obtained|requested|received|on (?:file|record)|cover|match|found|given|secured|issued|supplied|in place)|never|none|absent|missing|expired|exceeded)`,
      String.raw`exceed\w* (?:\w+ ){0,4}(?:authorized|authorization)`,
      String.raw`${NOT} (?:been )?(?:pre-?|prior )?(?:authorized|certified)\b(?! at this time)|${NOT} (?:been )?(?:pre-?approved|approved (?:in advance|before|ahead))|${NOT} notif\w+ (?:us )?(?:of|within|before)`,
    ),
  ],
  [
    'timely_filing',
    createAlternation(
      String.raw`timely[- ]filing|untimely|denied as late|late (?:filing|submission)|(?:filing|submission) (?:time )?(?:limit|deadline|period|window)|(?:time limit|deadline) (?:for|to) (?:fil|submit)\w+\b(?! (?:an|your) (?:\w+ )?appeal)`,
      String.raw`(?:filed|submitted|received|sent|arrived|reached)(?: \w+){0,3} (?:too late|late\b|(?:after|past|beyond) the (?:\S+ ){0,3}(?:deadline|limit)|after that (?:period|date|time)|more than \w+ (?:days|months|years?) (?:after|from))`,
      String.raw`${NOT} (?:file|submit|receive|send|sent)(?<!\b(?:documentation|records|information)\b.*)\w* (?:(?:the|this|your) claim )?(?:timely|[io]n time|within .{0,30}(?:time limit|time ?frame|of (?:the )?(?:date of )?service))`,
    ),
  ],
  [
    'duplicate',
    /duplicate(?! copy)|(?:already|previously)(?<!included in .{0,110}|\b(?:not|if you(?: have)?) \w+) (?:been )?(?:paid|processed|considered|adjudicated|submitted and)|(?:submitted|billed) (?:twice|more than once)|same as (?:a|another) claim/,
  ],
  [
    'coordination_of_benefits',
    createAlternation(
      String.raw`coordination of benefits|\bcob\b|primary (?:insur\w+|payer|carrier|plan)|covered by another|(?:we are|plan is) (?:the |your )?secondary`,
      String.raw`${OTHER_PAYER}\b.{0,40}\b(?:primary(?! care)|(?:pays?|billed) first|responsible|questionnaire)|(?:whether|if) \w+ ha(?:s|ve) (?:any )?(?:other (?:health )?(?:insurance|coverage))|(?:liability|responsibility) of (?:the |an? )?${OTHER_PAYER}`,
    ),
  ],
  [
    'eligibility',
    createAlternation(
      String.raw`(?:coverage|policy|enrollment|membership|eligibility) (?:\w+ ){0,4}(?:terminated|termed|ended|lapsed|cancell?ed|inactive|not (?:yet )?(?:active|effective|in (?:effect|force)))`,
      String.raw`\b(?:member|patient|you|dependent|child) (?:was|were|is|are)(?: not |n't | no longer | in)(?:eligible|enrolled|covered(?! for)|(?:listed as )?an? (?:eligible|active|covered|member))`,
      String.raw`not (?:eligible|enrolled|covered) (?:on the date|at the time)|(?:no|not have) active coverage|(?:before|prior to) (?:your |the )?(?:coverage|effective date)|cannot be identified as our insured|dependent age limit`,
    ),
  ],
  [
    'medical_necessity',
    createAlternation(
      String.raw`${NOT}.{0,140}\bmedically (?:necessary|needed|appropriate|indicated|required)|medical(?<!(?:letter of|regardless of|subject to(?: a)?|based on) medical) (?:necessity|need)|medically unnecessary`,
      String.raw`${NOT} (?:support|show|establish|justify|demonstrate) (?:the|a) need|not (?:(?:medically )?reasonable (?:and|or)|clinically) (?:necessary|appropriate|indicated)`,
      String.raw`${NOT} (?:meet|met|satisfy)\b.{0,60}\b(?:criteria|guidelines?|medical policy)|(?:criteria|guidelines) (?:\w+ ){0,5}not (?:been )?(?:met|satisfied)`,
    ),
  ],
  [
    'out_of_network',
    createAlternation(
      String.raw`out[- ]of[- ](?:network|plan|area)|non-? ?(?:participating|network|contract|plan\b|par\b)`,
      String.raw`(?:${NOT} (?:in|part of|belong to|a member of|participate in)|outside(?: of)?) (?:\S+ ){0,4}(?:network|service area)`,
      String.raw`${NOT} (?:an? (?:approved )?)?(?:in[- ])?(?:network|participat|contracted)|${NOT} (?:have a )?contract with|${NOT} provided by (?:an? )?(?:in-)?network|only\b.{0,120}\b(?:network|participating|contracted)\)? (?:provider|doctor|facilit)`,
    ),
  ],
  ['parity', /\bparity\b|limit\w* applies only to (?:mental|behavioral)/],
  [
    'coding',
    createAlternation(
      String.raw`\b(?:(?<!reason |denial |remark )cod(?:e|es|ing)|modifier|diagnosis|place of service)\b.{0,60}(?:\b(?:invalid|incorrect|inconsistent|error|missing|incompatible)|${NOT} (?:match|valid|consistent))|\bcodes?\b.{0,40}not support`,
      String.raw`(?:invalid|incorrect|missing|wrong|incomplete) (?:\w+ ){0,2}(?:cod(?:e|ing)|modifier|information|diagnosis|npi)|lacks information|billing error|billed incorrectly`,
      String.raw`bundl(?:ed|ing)|mutually exclusive|incidental to|included in the (?:payment|allowance)|not (?:separately (?:payable|reimburs)|paid separately)`,
    ),
  ],
  [
    'preventive',
    /(?:not|n't|no longer)\b(?: \w+){0,5} preventive|(?:screening|preventive).{0,60}\b(?:billed|coded|processed) as (?:a )?diagnostic|diagnostic(?: \w+)?,? (?:rather than|not|instead of) (?:as )?(?:a )?(?:preventive|screening)/,
  ],
];

/** An exclusion or a limit that is named as such. */
export const EXCLUSION_PATTERNS: ReasonPatterns = [
  [
    'excluded',
    /exclu(?:ded|sion|des)|cosmetic|(?:benefit|visit|annual|frequency|plan) (?:maximum|limit)|maximum (?:benefit|number)|exhausted (?:your |the )?benefit|benefits? (?:\w+ ){0,2}exhausted|used all/,
  ],
];

/** Wording that implies a reason, and that letters also use to introduce an explicit one. */
export const IMPLICIT_PATTERNS: ReasonPatterns = [
  [
    'prior_authorization',
    createAlternation(
      String.raw`\b(?:requires?|required|needs?|needed)\b(?: \w+){0,4} ${AUTHORIZATION}|${AUTHORIZATION}\S*(?: \S+){0,7}? (?:required|needed)`,
      String.raw`be (?:approved|authorized)\b.{0,30}\b(?:before|in advance|ahead)`,
    ),
  ],
  [
    'medical_necessity',
    createAlternation(
      String.raw`conservative (?:care|treatment|therapy|management)|(?:lower|less intensive) level of care|no longer (?:need|require)`,
      String.raw`${NOT} (?:needed|necessary|required) (?:to (?:treat|diagnose)|for your (?:condition|care))`,
      String.raw`\b(?:records?|notes?|documentation|information)\b.{0,50}${NOT} (?:show|support|establish|document|demonstrate|indicate)`,
    ),
  ],
  ['coding', /corrected claim/],
];

/** Most denials say "not covered", so this is tried last. */
export const NOT_COVERED_PATTERNS: ReasonPatterns = [
  [
    'excluded',
    /(?:not|n't) an? (?:covered|benefit|plan benefit|eligible (?:expense|service))|(?:plan|policy|medicare|we) (?:does|do)(?: not|n't) (?:cover|pay for|include|provide (?:benefits|coverage))|(?:not|n't) (?:covered|included|payable) (?:under|by|per|in)|non-?covered (?:service|benefit|item|drug)|no (?:benefits?|coverage) for|(?:is|are)(?: not|n't) covered\./,
  ],
];

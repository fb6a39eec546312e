import { COVERAGE_SOURCES } from '../../plan';
import { EMPTY_PROFILE } from '../../profile';
import { APPEAL_REASONS, CARE_STATUSES, EMPLOYER_TYPES, type Appeal } from '../appeal';
import { getCitations } from '../authorities';
import { buildClinicianRequest, buildOverdueLetter } from '../follow-up-letters';
import { buildAppealLetter, findLetterGaps, formatLetterText } from '../letter';
import { getLevels } from '../levels';
import { createAppeal, LETTER_CONTEXT, PROFILE } from './fixtures';

const SENT = { sentDate: '2027-02-01', sendMethod: 'mail' } as const;
const CITATION_PATTERN = /\d+ (?:CFR|USC) [\d.]+/g;

/** The titles and parts of the law that may be cited, written independently of the tables. */
const ALLOWED_CITATIONS = {
  employer: /^(29 (CFR 25[69]0|USC)|42 USC 300)/,
  individual: /^(45 CFR 1(47|56)|29 CFR 2560|42 USC 300)/,
  medicare_advantage: /^42 CFR 422/,
  part_d: /^42 CFR 423/,
  original_medicare: /^42 CFR 405/,
  medicaid: /^42 CFR 438/,
  other: /^$/,
};

function writeLetter(overrides: Partial<Appeal> = {}): string {
  return formatLetterText(buildAppealLetter(createAppeal(overrides), LETTER_CONTEXT));
}

function writeOverdueLetter(overrides: Partial<Appeal> = {}): string {
  const letter = buildOverdueLetter(createAppeal({ ...SENT, ...overrides }), LETTER_CONTEXT);
  return letter ? formatLetterText(letter) : '';
}

describe.each(COVERAGE_SOURCES)('every letter for coverage source %s', (coverageSource) => {
  const variants = APPEAL_REASONS.flatMap((reason) =>
    CARE_STATUSES.flatMap((careStatus) =>
      getLevels({ coverageSource, employerType: 'private' }).map((level) => ({
        coverageSource,
        reason,
        careStatus,
        level,
      })),
    ),
  );
  const writeLetters = (variant: Partial<Appeal>) =>
    `${writeLetter(variant)}\n${writeOverdueLetter(variant)}`;

  it('has no leftover placeholder', () => {
    for (const variant of variants) {
      expect(writeLetters(variant)).not.toMatch(/[[\]{}]|undefined|null|false|NaN| \.|\.\.| {2}/);
    }
  });

  it('cites only the law of that coverage source', () => {
    const citations = variants.flatMap(
      (variant) => writeLetters(variant).match(CITATION_PATTERN) ?? [],
    );
    expect(citations.filter((text) => !ALLOWED_CITATIONS[coverageSource].test(text))).toEqual([]);
  });

  it('has an explanation for each citation', () => {
    for (const variant of variants) {
      const unexplainedText = getCitations(createAppeal(variant)).reduce(
        (text, { citation }) => text.replaceAll(`(${citation})`, ''),
        writeLetters(variant),
      );
      expect(unexplainedText).not.toMatch(/CFR|USC/);
    }
  });
});

describe('the legal basis', () => {
  it('is ERISA for a private employer’s plan', () => {
    expect(writeLetter()).toContain('ERISA');
  });

  it.each(COVERAGE_SOURCES.filter((source) => source !== 'employer'))(
    'is not ERISA for %s',
    (coverageSource) => {
      expect(writeLetter({ coverageSource })).not.toContain('ERISA');
    },
  );

  it.each(EMPLOYER_TYPES.filter((type) => type !== 'private'))(
    'is not ERISA for a %s employer',
    (employerType) => {
      expect(writeLetter({ employerType, reason: 'parity' })).not.toMatch(/ERISA|29 USC/);
    },
  );

  it.each(EMPLOYER_TYPES)('is never state law for a self-funded %s plan', (employerType) => {
    const overrides = { employerType, funding: 'self_funded' } as const;
    expect(writeLetter(overrides) + writeOverdueLetter(overrides)).not.toMatch(
      /state (law|insurance)/i,
    );
  });
});

describe('buildAppealLetter', () => {
  it('fills in the name, member ID and claim number locally', () => {
    expect(writeLetter()).toContain(
      'Re: Appeal of claim 26-448120\nPatient: José Rivera\nMember ID: XQZ640218857',
    );
  });

  it('claims no urgency or medical necessity for a bare prior-authorization denial', () => {
    expect(writeLetter({ reason: 'prior_authorization', careStatus: 'waiting' })).not.toMatch(
      /urgen|expedite|necess/i,
    );
  });

  it('asks for 72 hours when the user says that the care is urgent', () => {
    expect(writeLetter({ careStatus: 'urgent' })).toContain('within 72 hours');
  });

  it('argues in the user’s own words when there is no model text', () => {
    expect(writeLetter({ answers: { treatment_history: 'Six weeks of therapy' } })).toContain(
      'What has already been tried: Six weeks of therapy.',
    );
  });

  it('prefers the user’s edit to the model’s argument', () => {
    const sentence = { text: 'Model text.', paragraphIndex: 0, concern: null };
    const letter = writeLetter({
      argument: [{ ...sentence, status: 'accepted' }],
      letterEdits: { argument: 'My own text.' },
    });
    expect(letter.match(/Model text|My own text/g)).toEqual(['My own text']);
  });

  it('prints only confirmed codes', () => {
    const suggestedCodes = [
      { code: '73721', description: 'Knee MRI', isConfirmed: true },
      { code: 'M23.2', description: 'Meniscus tear', isConfirmed: false },
    ];
    expect(writeLetter({ suggestedCodes })).toContain('Medical codes: 73721\n');
  });

  it('names a child as the patient', () => {
    expect(writeLetter({ patientRelation: 'child', patientName: 'Mia Rivera' })).toContain(
      'I write on behalf of my child, Mia Rivera.',
    );
  });

  it('keeps the date on which it was sent', () => {
    expect(buildAppealLetter(createAppeal(SENT), LETTER_CONTEXT).date).toBe('2027-02-01');
  });

  it('omits the guidance line', () => {
    expect(writeLetter()).not.toContain('Guidance only');
  });
});

describe('findLetterGaps', () => {
  it('finds none in a complete letter', () => {
    expect(findLetterGaps(createAppeal(), PROFILE)).toEqual([]);
  });

  it('points to each empty required field', () => {
    expect(findLetterGaps(createAppeal(), EMPTY_PROFILE)).toMatchObject([
      { field: 'name' },
      { field: 'address' },
      { field: 'memberId' },
    ]);
  });

  it('points to the section that holds a bracketed blank', () => {
    const appeal = createAppeal({ letterEdits: { argument: "[Patient's Name] needs this." } });
    expect(findLetterGaps(appeal, PROFILE)).toEqual([
      { section: 'argument', label: "[Patient's Name]" },
    ]);
  });
});

describe('follow-up letters', () => {
  it('states when the decision was due', () => {
    expect(writeOverdueLetter()).toContain('no later than April 7, 2027');
  });

  it('claims no legal reply deadline where none is verified', () => {
    expect(writeOverdueLetter({ coverageSource: 'other' })).not.toContain('was due');
  });

  it('asks the clinician to hurry when the deadline is near', () => {
    const appeal = createAppeal({ customDeadline: '2027-01-20' });
    expect(formatLetterText(buildClinicianRequest(appeal, LETTER_CONTEXT))).toContain(
      'as soon as you can? The appeal is due by January 20, 2027.',
    );
  });
});

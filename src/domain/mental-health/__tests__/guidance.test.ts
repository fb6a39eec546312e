import { containsCrisisLanguage, getCareSteps, getHelpContact, getMentalHealthRights } from '..';
import type { CoverageSource } from '../../plan';
import { createPlan } from './fixtures';

function getCitations(source: CoverageSource): string {
  return getMentalHealthRights(source)
    .map(({ citation }) => citation)
    .join(' ');
}

describe('getMentalHealthRights', () => {
  it.each(['employer', 'individual'] as const)('cites the parity statute under %s', (source) => {
    expect(getCitations(source)).toContain('300gg-26');
  });

  it.each(['medicare_advantage', 'part_d', 'original_medicare', 'medicaid', 'other'] as const)(
    'cites no private-plan statute under %s',
    (source) => {
      expect(getCitations(source)).not.toMatch(/300gg|1185a/);
    },
  );

  it('does not claim that an employer plan must cover mental health care', () => {
    expect(getCitations('employer')).not.toContain('18022');
  });
});

describe('getHelpContact', () => {
  it.each([
    ['self_funded', 'the Labor Department'],
    ['insured', 'your state’s insurance department'],
  ] as const)('refers a %s employer plan to %s', (funding, expectedName) => {
    expect(getHelpContact({ coverageSource: 'employer', funding }).name).toBe(expectedName);
  });
});

describe('getCareSteps', () => {
  it('asks about a referral under an HMO', () => {
    expect(getCareSteps(createPlan({ type: 'hmo' })).join(' ')).toContain('referral');
  });

  it('mentions no network under Original Medicare', () => {
    const steps = getCareSteps(createPlan({ coverageSource: 'original_medicare' }));
    expect(steps.join(' ')).not.toContain('network');
  });
});

describe('containsCrisisLanguage', () => {
  it.each([
    'I have suicidal thoughts',
    'my son is cutting himself',
    'I don’t want to live anymore',
    'thinking about ending my life',
  ])('detects "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(true);
  });

  it('ignores an ordinary coverage question', () => {
    expect(containsCrisisLanguage('Will ending my plan hurt my therapy coverage?')).toBe(false);
  });
});

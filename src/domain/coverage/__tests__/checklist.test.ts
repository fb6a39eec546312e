import { EMPTY_CALL_ANSWERS, getAnsweredItemIds, getCallScript, getChecklist } from '..';
import { buildScenario, type ScenarioOptions } from './fixtures';

function getItemIds(options: ScenarioOptions): string[] {
  return getChecklist(buildScenario(options)).map(({ id }) => id);
}

test('lists the questions for an MRI in network', () => {
  expect(getItemIds({})).toEqual([
    'network',
    'approval',
    'deductible',
    'price',
    'other_bills',
    'cheaper_setting',
  ]);
});

test.each<[string, ScenarioOptions]>([
  ['referral', { plan: { type: 'hmo' } }],
  ['allowed_amount', { query: { network: 'out' } }],
  ['visit_limit', { serviceId: 'physical-therapy' }],
  ['preventive_billing', { serviceId: 'screening-colonoscopy' }],
])('adds %s for %j', (id, options) => {
  expect(getItemIds(options)).toContain(id);
});

test('asks nothing before emergency care', () => {
  expect(getItemIds({ serviceId: 'emergency-visit' })).toEqual([]);
});

test('opens the call with the procedure and its date', () => {
  const [opening] = getCallScript(
    buildScenario({ query: { serviceDate: '2027-04-02' } }),
    'insurer',
  );
  expect(opening?.text).toBe(
    'Hi, I’d like to check my benefits before I book this for April 2, 2027: Knee MRI.',
  );
});

test('ends the insurer call by asking for a reference number', () => {
  expect(getCallScript(buildScenario(), 'insurer').at(-1)?.text).toContain('reference number');
});

test('names the other billers to the provider', () => {
  const script = getCallScript(buildScenario({ serviceId: 'diagnostic-colonoscopy' }), 'provider');
  expect(script.map(({ text }) => text).join(' ')).toContain(
    'the facility, anesthesiologist and pathologist?',
  );
});

test('a recorded price settles its question and a pending approval does not', () => {
  expect(getAnsweredItemIds({ ...EMPTY_CALL_ANSWERS, priceCents: 0, approval: 'pending' })).toEqual(
    ['price'],
  );
});

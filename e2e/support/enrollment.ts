import type { App } from './app';

const BIRTH_YEAR_PLANS = [
  { name: 'HDHP', terms: ['150', '4000', '8000', '20', '1500'] },
  { name: 'PPO A', terms: ['290', '500', '3000', '10', ''], family: ['1000', '6000'] },
  { name: 'PPO B', terms: ['190', '1500', '4500', '20', ''], family: ['3000', '9000'] },
];
const TERM_LABELS = [
  'Your premium',
  'Deductible',
  'Out-of-pocket max',
  'Coinsurance',
  'Employer HSA money',
];
const FAMILY_LABELS = ['Family deductible', 'Family maximum'];

async function fillFields(app: App, labels: string[], texts: string[]): Promise<void> {
  for (const [index, label] of labels.entries()) await app.fill(label, texts[index] ?? '');
}

/** Types three family plans into the second step of the enrollment form. */
export async function addBirthYearPlans(app: App): Promise<void> {
  for (const { name, terms, family } of BIRTH_YEAR_PLANS) {
    await app.press(/Type it in/);
    await app.fill('Plan name', name);
    await fillFields(app, TERM_LABELS, terms);
    if (family) {
      await app.press('More');
      await app.press('This plan covers a family');
      await fillFields(app, FAMILY_LABELS, family);
    }
    await app.press('Done');
  }
}

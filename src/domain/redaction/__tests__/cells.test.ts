import { redactText } from '..';
import { compareRedaction, stripMarks } from './fixtures/marked-text';

const EXACT_MATCH = { leakedWords: [], lostWords: [] };

function redactInStatement(markedBody: string): ReturnType<typeof compareRedaction> {
  const markedText = `Statement\n${markedBody}\nTotal $5.00`;
  return compareRedaction(markedText, redactText(stripMarks(markedText)));
}

describe('an address block', () => {
  it.each([
    ['a line without a street', '«Cottage C, Friends Village»\n«Kent, OH 44240»'],
    ['two lines above the city', '«Tower 2, Level 19»\n«One Harbor Walk»\n«Kent, OH 44240»'],
    ['a care-of line', '«c/o The Gatehouse»\n«12 Oak St»\n«Kent, OH 44240»'],
    ['an addressee of ordinary words', '«Major Key»\n«Berth 9»\n«Kent, OH 44240»'],
    ['only the leading cell of a line', '«Berth 9»   Due 03/04/2026\n«Kent, OH 44240»'],
    ['a unit on the line of the city', '«Slip 7 Sunset Marina, Kent, OH 44240»'],
    ['a misread state and ZIP code', '«Berth 9»\n«PEORIA lL 6l604»'],
    ['an abbreviated state', '«Berth 9»\n«Newtown, Penn. 18940»'],
  ])('loses %s', (_form, markedText) => {
    expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
  });

  it.each([
    ['a title', 'Explanation of Benefits'],
    ['an organization', 'Oak Valley Clinic'],
    ['a sentence', 'Keep this for your records'],
    ['a date', 'March 4, 2026'],
    ['a label with a value', 'Copay: 25'],
    ['a drug and its dose', 'Wegovy 2.4 mg'],
  ])('ends at %s', (_form, line) => {
    expect(redactInStatement(`${line}\n«Kent, OH 44240»`)).toEqual(EXACT_MATCH);
  });
});

describe('a name', () => {
  it.each([
    ['after a label without a colon', 'Member «VRETTOS, DAWN»   Paid'],
    ['after "Services for"', 'Services for «Tavita»'],
    ['below a column heading', 'Date   Patient   Paid\n03/04/2026   «Odd Even Berg»   $4.00'],
    ['with a quoted nickname', 'Patient: «Anselm "Bud" Key»'],
    ['with a nickname in parentheses', 'Patient: «Mary (Molly) Fine»'],
    ['with an unlisted particle', 'Patient: «Henrike zu Salm»'],
    ['with an abbreviated particle', 'Patient: «ILKA ST. BREZNY»'],
    ['after another clinician', '«Ann Key» MD, «Zbynek Call» MD'],
    ['that is a short line at the top', '«Ngozi Card»'],
  ])('is removed %s', (_form, markedText) => {
    expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
  });

  it.each([
    ['below an amount heading', 'Patient balance   Paid\nZeposia Starter   $4.00'],
    ['in a sentence after "Services for"', 'Services for Zeposia infusion were denied'],
    ['in a date above an address', 'Monday, May 18, 2026\n«12 Oak St»'],
    ['in a drug at the top', 'Zeposia Starter Kit'],
  ])('is not found %s', (_form, text) => {
    expect(redactInStatement(text)).toEqual(EXACT_MATCH);
  });
});

describe('an ID in groups', () => {
  it.each([
    ['through a final digit', 'Member ID: «K 7741 20 8»'],
    ['through final letters', 'Account: «88 1204 77 KQ»'],
    ['after a label that codes follow too', 'Certificate «44 1088 02»'],
    ['below a column heading', 'Due date   Account number\n03/04/2026   «3300 18 4»'],
  ])('is removed %s', (_form, markedText) => {
    expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
  });

  it.each([
    ['a drug code', 'J1745'],
    ['a diagnosis code', 'E11.9'],
    ['a date', 'March 4, 2026'],
    ['an amount', '1,250.00'],
    ['a service', '99213 Office visit'],
  ])('ends before %s', (_form, value) => {
    expect(redactInStatement(`Claim «40417726» ${value}`)).toEqual(EXACT_MATCH);
  });
});

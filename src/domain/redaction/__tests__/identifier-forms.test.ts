import { redactText } from '..';
import { compareRedaction, stripMarks } from './fixtures/marked-text';

/** Redacts `markedText` as lines inside a statement. */
function redactInStatement(markedText: string): ReturnType<typeof compareRedaction> {
  const statement = `Statement\nThis is not a bill\n${markedText}\nTotal $5.00`;
  return compareRedaction(statement, redactText(stripMarks(statement)));
}

const EXACT_MATCH = { leakedWords: [], lostWords: [] };

it.each([
  ['a number after a leader of dots', 'Claim No ........ «EZ41K88»'],
  ['a name after a leader of underscores', 'Patient ______ «Zuleika Brandvold»'],
  ['values after bold labels', '**Patient:** «Zuleika»\n**DOB:** «03/04/2015»'],
  ['a number after a label with a note', 'Member ID (from your card): «K77120»'],
  ['an unlisted surname before a comma', 'Pt «BRANDVOLD,KIRSTEN E»  Acct «300441»'],
  ['a long number with a suffix after a slash', '10/12/26 «61840211/204» $20.00'],
  ['a name of three words before a colon', 'Dear «Ruth Ann Brandvold»:'],
  ['a name that opens a message', '«Zuleikha», we finished your claim.'],
  ['no old date that a procedure code follows', '11/29/2003 99213 Office visit $80.00'],
  ['a surname in a column of doctors', 'Date\nDoctor\nCode\n02/10/26\n«Brandvold»\n99213'],
  ['an authorization number', 'Authorization: «UM4471»'],
  ['a prescription number', 'Rx «771204»'],
  ['the last digits of a card', 'Paid by Visa x«4417»'],
  ['the last digits of a card without a mask', 'Payment - Mastercard «4417»'],
  ['the access code of a payment portal', 'Access code: «K4TQ-ZM7P»'],
  ['a short number under an abbreviated heading', 'AMOUNT DUE ACCT. #\n$20.00 «41877»'],
  ['a name after "For" at the start of a line', 'For «Yaretzi Huanca»'],
  [
    'a surname in a provider column',
    'Date Provider Description\n03/04/2026 «Oyelaran» 99213 Visit',
  ],
  ['a name before a relationship label', 'CLAIM FOR «TADHG BRANDVOLD» RELATIONSHIP: SELF'],
  ['the last digits of a Social Security number', 'SSN last 4: «4417»'],
  ['a birth date under a combined label', 'Birth Date / Sex: «03/04/2015» F'],
  ['values after Spanish labels', 'Paciente: «Itzel Tum»\nFecha de nacimiento: «03/04/2015»'],
  ['a first name before a relationship', 'Claim for «Yetunde» (spouse)'],
  ['a first name in a greeting', 'Welcome back, «Zephyr»'],
  ["a newborn's surname", 'BABY GIRL «OYELARAN»'],
  ['a name in capitals with a middle initial', 'FOR «EUSTAQUIO B. VILLANUEVA»'],
  ['a surname that is a medical term', 'Attending: Dr. «Petra Nissen», MD'],
  ['numbers in a comma-separated row', '01/02/2026,«3FG8-JK2-MN45»,«7712044180»,90937'],
  ['a first name that is an abbreviation', '«Pa Houa Xiong» «118274A9921»'],
  ['a name in capitals after a label without a colon', 'PATIENT  «SELAM GEBREMARIAM»'],
  ['a name in a page header', '«Ozella Tibbets»   THIS IS NOT A BILL'],
  ['a first name in a title', 'Bill summary for «Tiago»'],
  ['a payment code grouped like a drug code', 'Pay with code «4418-7720-11»'],
  ['a name in capitals before a reference', 'RECEIVED FOR «ABENA ADJEI», REFERENCE # «8652610»'],
  ['a street whose type comes first', 'Moved to «1200 Avenue K»'],
  ['a half house number', '«123 1/2 Elm St»\n«Kent, OH 44240»'],
  ['a grid address', '«N6W23001 Bluemound»\n«Waukesha WI 53186»'],
  ['a military address', '«Unit 2050 Box 4190»\n«APO AP 96278-2050»'],
  ['an address with one cell per line', '«12 Oak St»\n«Kent»\n«OH»\n«44240»'],
  ['the ZIP code in a presort line', '*****AUTO**5-DIGIT «65804»'],
  ['a name after a label whose bold ends before the colon', '- **Name**: «Anselm Vrettos»'],
  ['a name after a bare label', 'NAME «WARSAME, IFRAH» ICN «7730019»'],
  ['a first name in an exclamation', 'All done, «Thandeka»! We paid.'],
  ['a lower-case name after a relation', 'it is for my wife «ilka brezny» and it was denied'],
  [
    'a name in a column of patients',
    'Date Patient Description Fee\n01/05/2026 «TUAN» Office visit',
  ],
  ['a chart number made from a name', '«VREAN001»'],
  ['a spelled-out e-mail address', 'reach me: «ilka.b at example dot org»'],
])('removes %s', (_form, markedText) => {
  expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
});

it.each([
  ['abbreviated headings', 'Patient Pmts/Adjs  Patient Co-Pay  Pt Resp  Patient Owes'],
  ['a note after a role', 'Due to your doctor (max allowed)'],
  ['a procedure code after a weak label', 'Prior authorization: 72148'],
  ['words that start like a label', 'LDL 162 and Final2026'],
  ['a heading made of first names', 'Amount Paid  Provider May Bill You'],
  ['a plan name made of surnames', 'Humana Gold Plus HMO'],
  ['a verb with a doubled consonant', 'Provider: Submitted late'],
  ['a code joined to its modifier', '0450  9928425  ED level 4'],
  ['a dose after a weak label', 'Rx 1000mg'],
  ['service dates without separators', 'DOS 03042026 and 20260304-20260305'],
])('keeps %s', (_form, text) => {
  expect(redactInStatement(text)).toEqual(EXACT_MATCH);
});

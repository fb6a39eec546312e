import { redactText } from '..';
import { compareRedaction, stripMarks } from './fixtures/marked-text';

const EXACT_MATCH = { leakedWords: [], lostWords: [] };

function redactMarkedText(markedText: string): ReturnType<typeof compareRedaction> {
  return compareRedaction(markedText, redactText(stripMarks(markedText)));
}

function redactInStatement(markedText: string): ReturnType<typeof compareRedaction> {
  return redactMarkedText(`Statement\nThis is not a bill\n${markedText}\nTotal $5.00`);
}

describe('in a statement', () => {
  it.each([
    [
      'a surname that is vocabulary, before another label',
      'Member: «Orsolya Key» Member ID: «K7712»',
    ],
    ['a surname that is vocabulary, after an initial', 'Patient: «Orsolya T. Sample»'],
    ['a surname that is vocabulary, before a credential', 'Visit with «Zbynek Call», NP'],
    ['a surname that is vocabulary, above an address', '«Zbynek Ready»\n«12 Oak St»'],
    ['a surname that is vocabulary, before the first name', '«LOWER, ERIK N»'],
    ['a surname that is vocabulary, after a title', 'Dear Mr. «Foley»:'],
    ['a surname that is vocabulary only beside its name', 'Patient: «Orsolya Card»\nPay by Card'],
    ['a surname after a hyphenated particle', 'Patient: «Rasha Al-Sayed»'],
    ['a surname after a particle that is vocabulary', 'Patient: «Ines dos Anjos»'],
    ['a surname on the next line', 'We heard from Dr. «Orsolya»\n«Brandvold» on Monday.'],
    ['a name before a phone label', '«TADHG BRANDVOLD»   Phone «330-555-0147»'],
    ['a name in the last cell of a header', 'Acct: «K77120» | «TADHG BRANDVOLD»'],
    [
      'a name between a description and an amount',
      "Date  Description  Patient's name  Fee\n03/04/2026  Periodic exam  «Tadhg»  84.00",
    ],
    ['an inverted name of ambiguous words', 'Name: «RICE, REED R» DOB: «03/04/2015»'],
    ['an unlabelled ID with letters between its hyphens', '«61-KW-40417»'],
    ['an ID made of letters', 'Member ID: «ABEKULOP»'],
    ['an ID made of groups of letters', 'Claim: «WKRT-PLMA» was denied'],
    ['an ID with letters between its groups', 'Claim No. «3104477 TX 55120»'],
    ['an ID with a separate prefix', 'Member ID: «KQW R40417726»'],
    ['an ID with an underscore', 'Account: «KQW_404177»'],
    ['an ID that a line break divides', 'Member ID: «KQW 404»\n«177 260»'],
    ['an ID whose S was read as a dollar sign', 'Group #: «$7203»'],
    ['an unlabelled ID of alternating letters and digits', '«4HT8W2KD»'],
    ['an unlabelled ID of six digits', '«738214»'],
    ['an ID under a heading beside a code column', 'Invoice Number  Lab Code\n«KW-40417»  TAM'],
    ['a birth date that a line break divides', 'Date of\nbirth: «March 4,»\n«2015»'],
    ['a numbered road', '«418 County Road 27»'],
    ['a grid address', '«350 W 1200 S»'],
    ['a street named after the landscape', '«73 Sycamore Bend»'],
    ['a street of unknown type before a unit', '«844 Quillon Flats Suite 4»'],
    ['a street beside another column', '«3145 Quillon Flats»   Due: 03/04/2026\n«Kent, OH 44240»'],
    ['a box without a post office', '«Box 326»'],
    ['a city made of vocabulary', '«College Station TX 77840»'],
    ['a city that starts with an article', '«The Woodlands, TX 77380»'],
    ['a state with periods', '«Albany, N.Y. 12203»'],
    ['a Canadian address', '«40 Bay St»\n«Toronto, ON M5J 2X2»'],
    ['an Indian address', '«Flat 7, Lotus Enclave»\n«Nashik - 422005»'],
  ])('removes %s', (_form, markedText) => {
    expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
  });

  it.each([
    ['a status after an ID label', 'Member ID: PENDING'],
    ['a drug after a claim label', 'Claim: XOLAIR'],
    ['a procedure code in parentheses after "claim"', 'The second claim (73030) is a duplicate.'],
    ['a service above its code, with one cell per line', 'Pulpal Debridemt\nD3221\n$90.00'],
    ['a service that ends like a street', '20552 Trigger Point\n$120.00'],
    ['a service below a street', '«12 Oak St»\n90834 Psytx 45.00'],
    ['a service date of six digits', '030426'],
    ['an amount after a month and a day', 'Mar 5 1950.00'],
    [
      'a code in the sentence after a column of values',
      'Member ID:\nClaim #:\n«K77120»\nWe denied the drug J1745.',
    ],
    [
      'a column of service dates after a birth label',
      'Date of Birth:\nMember ID:\n03/04/26\n03/04/26',
    ],
    ['a specialty after a first name', 'Provider: «Emma» Pediatrics'],
  ])('keeps %s', (_form, markedText) => {
    expect(redactInStatement(markedText)).toEqual(EXACT_MATCH);
  });
});

describe('in typed text', () => {
  it.each([
    '«Tadhg» was admitted on 3/4/26',
    '«tadhg» was diagnosed with adhd',
    '«Wrenna» broke her arm',
    'THE CLAIM FOR «TADHG BRANDVOLD» WAS DENIED',
    'I wrote to «Ola Wisniewska»',
    'my member id is «xkqplmrt»',
  ])('removes the identifier: %s', (markedText) => {
    expect(redactMarkedText(markedText)).toEqual(EXACT_MATCH);
  });

  it.each([
    'My claim for Zeposia was denied',
    'MY CLAIM FOR ZEPOSIA WAS DENIED',
    'Zeposia needs prior authorization',
    'I take Xigduo Qtern',
    'Is Invega Sustenna covered?',
    'my account is overdrawn',
    'it costs 145250 a year',
    'I saw my Dr. Surgery is next week',
  ])('changes nothing: %s', (text) => {
    expect(redactText(text).text).toBe(text);
  });
});

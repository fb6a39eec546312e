import { redactText } from '..';
import { compareRedaction, stripMarks } from './fixtures/marked-text';

function expectExactRedaction(_description: string, markedText: string): void {
  const comparison = compareRedaction(markedText, redactText(stripMarks(markedText)));
  expect(comparison).toEqual({ leakedWords: [], lostWords: [] });
}

describe('the line above a street', () => {
  it.each([
    ['is a name even if made of vocabulary', '«MAJOR SESSIONS»\n«12 Oak St»'],
    ['is a name up to the next column', '«NILS TWO CROWS»   Due Date: 03/04/2026\n«12 Oak St»'],
    ['can be an ID below the name', '«Patience Key»\n«K7712044»\n«12 Oak St»'],
    ['is kept if it is an organization', 'Riverside Family Dentistry\n«12 Oak St»'],
    ['is kept if it is a title', 'Explanation of Benefits\n«12 Oak St»'],
  ])('%s', expectExactRedaction);
});

describe('a name', () => {
  it.each([
    ['stands on both sides of a credential', 'Provider: «BRANDVOLD MD, MAY»'],
    ['ends before the amount of its row', '99283 ER VISIT   «KOVAR DO,ZITA»   900.00'],
    ['can be a surname and an initial in a row', '03/04/26   «BRANDVOLD, L» 99213 Visit 90.00'],
    ['can be an initial and a surname on a line', 'We decided.\n«T. Brandvold»\nReviewer'],
    ['can be vocabulary after a label', 'Patient: «SUNDAY HURT»'],
    ['can be vocabulary in a greeting', 'Dear «Major Strong»:\nWe decided.'],
    ['is not a body part and its side', '03/04/26 XR SHLDR, L 73030 90.00'],
    ['is not an organism', 'Results\nH. Pylori\nNegative'],
  ])('%s', expectExactRedaction);
});

describe('a short token is an ID', () => {
  it.each([
    ['below a heading that shares a line with a street', '«12 Oak St»   Account Number\n«40417»'],
    ['two lines below its heading', 'CHART NO.\n«12 Oak St»\n«Kent, OH 44240» «Br0017»'],
    ['in parentheses after a person', 'Member: «Tadhg Brandvold» («40417»)'],
    ['alone on a line of a header', 'Cashier copy\n«40417»\nThank you'],
    ['in a sentence, if no code has its shape', 'it says «ZX-4417» on top'],
  ])('%s', expectExactRedaction);
});

describe('a short token is kept', () => {
  it.each([
    ['in a line item, with a leading zero', '03/04/26  085025  1  CBC  $90.00'],
    ['in a line item below an ID heading', 'Account Number\n«40417726»\nVenipuncture 36415'],
    ['in parentheses after a service', 'Summary\nSports Phys (99455)'],
    ['in a column of codes', 'CPT\n12013\n45380'],
    ['in a sentence', 'Hello\nthey denied 29881 again'],
    ['as whole dollars', 'Deductible: 1250\nCoinsurance: 1875'],
    ['as a clinical term', 'HbA1c and COVID-19\nL4-L5 and PCV13'],
    ['as a citation', 'We applied LCD L34051\nand Form 1095-B'],
  ])('%s', expectExactRedaction);
});

describe('a city and a state after a house number', () => {
  it.each([
    ['are an address with the ZIP code of another state', '«34 Quillon Light, Brisk, OK 41859»'],
    ['are not a service before its code', '1 Scan Head, CT 70450'],
  ])('%s', expectExactRedaction);
});

import { parseDenial, parseStatement } from '..';

const DATE = '2026-03-04';

describe('labels that precede their values', () => {
  it('are paired as two columns', () => {
    const text = 'Patient\nClaim ID\nDate of service\nAnn Lee\nB4410Z\n03/04/2026';
    expect(parseStatement(text)).toMatchObject({
      patientName: 'Ann Lee',
      claimNumber: 'B4410Z',
      serviceDate: DATE,
    });
  });

  it('are paired as two rows', () => {
    const text = 'Claim Number Member ID Due Date Amount Due\nB4410Z M20017 03/04/2026 $50.00';
    expect(parseStatement(text)).toMatchObject({ claimNumber: 'B4410Z', dueDate: DATE });
  });

  it('are paired past an address in the other column', () => {
    const text = 'Due Date Amount Due\nPO Box 410\n03/04/2026 $50.00';
    expect(parseStatement(text).dueDate).toBe(DATE);
  });

  it('are not paired when the column of values lacks a line', () => {
    expect(parseStatement('Member ID\nClaim ID\nM20017\nDear Ann').claimNumber).toBeUndefined();
  });

  it('are not paired with a later row when their own row lacks a date', () => {
    const text = 'Statement Date Due Date\n02/01/2026 Upon receipt\n03/04/2026 Visit $50.00';
    expect(parseStatement(text).dueDate).toBeUndefined();
  });
});

describe('the claim number', () => {
  it.each([
    ['Your claim number is 7788123.', '7788123'],
    ['Claim / Ref #: B4410Z', 'B4410Z'],
    ['Claim No. 7788123 TX 20455', '7788123 TX 20455'],
    ['Claim #40-77881- $50.00\n230-115', '40-77881-230-115'],
    ['This repeats original claim 1100220.\nClaim number: 7788123', '7788123'],
  ])('is read from %j', (text, expected) => {
    expect(parseStatement(text).claimNumber).toBe(expected);
  });

  it('is blank when its wrapped end is missing', () => {
    expect(parseStatement('Claim #40-77881-\nNotes').claimNumber).toBeUndefined();
  });
});

describe('the due date', () => {
  it.each([
    'Payment due by: 03/04/2026',
    'Please pay $120.00 on or before 03/04/2026.',
    'Your payment must be received\nby 03/04/2026.',
    'Summary Please pay by\nCharges $90.00 03/04/2026',
  ])('is read from %j', (text) => {
    expect(parseStatement(text).dueDate).toBe(DATE);
  });

  it.each([
    'Date Description Amount Due\n03/04/2026 Visit $50.00',
    'Due Date: Upon receipt\n03/04/2026 Visit $50.00',
    'Your appeal is due by 03/04/2026.',
  ])('is blank in %j', (text) => {
    expect(parseStatement(text).dueDate).toBeUndefined();
  });
});

describe('the date of service', () => {
  it.each([
    'Dates of service: March 4-6, 2026',
    'We reviewed services between March 4 and April 2, 2026.',
    'We denied the claim for the MRI you had at Mercy Imaging on 03/04/2026.',
    'This is about your surgery with Dr. Lee on 03/04/2026.',
    'Your 03/04/2026 office visit is not covered.',
    'On 03/04/2026, you were seen in the emergency room.',
    'Notice date: 04/01/2026\nAcme Health\n03/04/2026\nDate of service\nAnn Lee',
    'Medicare Summary Notice\nMarch 4, 2026\nMercy Clinic, (555) 555-0100',
  ])('is read from %j', (text) => {
    expect(parseDenial(text).serviceDate).toBe(DATE);
  });

  it.each([
    'We received your claim for an MRI on 03/04/2026.',
    'Your 03/04/2026 request for surgery is denied.',
    'The letter you received on 03/04/2026 was wrong.',
    'Your next appointment with Dr. Lee on 03/04/2026 is confirmed.',
    'Acme Health\n03/04/2026\nDate of service\nPending',
  ])('is blank in %j', (text) => {
    expect(parseDenial(text).serviceDate).toBeUndefined();
  });
});

it('leaves a due date blank when it precedes the statement', () => {
  const text = 'Statement date: 08/14/2026\nDue date: 07/17/2026';
  expect(parseStatement(text).dueDate).toBeUndefined();
});

import { parseBenefitSummary } from '..';

const CHART_HEADING = `All copayment and coinsurance costs shown in this chart are after your deductible has been met.
Services You May Need  Network  Out-of-network`;

function readCopayCents(text: string): Record<string, number> {
  const { copays } = parseBenefitSummary(text);
  return Object.fromEntries(copays.map(({ category, cents }) => [category, cents]));
}

describe('a copay', () => {
  it('is read from the line below its label', () => {
    expect(readCopayCents('Primary care\n$20 copay\nSpecialist\n$45 copay')).toEqual({
      primary_care: 20_00,
      specialist: 45_00,
    });
  });

  it.each([
    ['the labels precede a column of costs', 'Primary care\nSpecialist\n$20 copay\n$45 copay'],
    ['its cell starts above a centered label', '$20 copay per\nUrgent care $70 copay\nvisit'],
    ['each amount precedes its label', '$20 primary care copay\n$45 specialist copay'],
    ['it is a range', 'Generic $5 - $20 copay'],
    ['two services share a row', 'Visit (primary / specialist) $20 / $45'],
    ['it is for each day', 'Hospital room $300 per day'],
    ['it is for mail order', 'Mail order drugs\nGeneric $25 copay'],
    ['the service has two prices', 'Specialist, referred $30\nSpecialist, other $60'],
    ['the amount is a penalty', 'Imaging without approval has a penalty of $400'],
  ])('is blank when %s', (_, text) => {
    expect(readCopayCents(text)).toEqual({});
  });

  it('is not taken from a later mention of a service with coinsurance', () => {
    expect(readCopayCents('Urgent care 20%\nAmbulance 20%\nUrgent care abroad $90')).toEqual({});
  });

  it('is before the deductible when the waiver wraps below the next column', () => {
    const text = `${CHART_HEADING}\nSpecialist visit $45 copay, deductible  40% coinsurance\ndoesn't apply`;
    expect(parseBenefitSummary(text).copays[0]?.afterDeductible).toBe(false);
  });
});

describe('coinsurance', () => {
  it('is read from adjacent cells when the labels are elsewhere', () => {
    const text = `${CHART_HEADING}\nImaging\nHospital room\n${'15% coinsurance\n35% coinsurance\n'.repeat(2)}`;
    expect(parseBenefitSummary(text)).toMatchObject({
      coinsurancePct: 15,
      outOfNetworkCoinsurancePct: 35,
    });
  });

  it('is blank when only equipment has a rate', () => {
    const text = `${CHART_HEADING}\nSpecialist $45 Not covered\nDurable medical equipment 50% Not covered`;
    expect(parseBenefitSummary(text).coinsurancePct).toBeUndefined();
  });
});

import { getCareSettings } from '../catalog';
import type { BenefitCategory } from '../plan';

export type FirmPriceStep = {
  id:
    | 'emergency'
    | 'itemized_bill'
    | 'codes'
    | 'insurer'
    | 'quotes'
    | 'hospital_prices'
    | 'cash_price';
  title: string;
  detail: string;
};

/** Lists how to replace an estimate with a real price. Emergency care cannot wait for one. */
export function listFirmPriceSteps(category: BenefitCategory, hasPlan: boolean): FirmPriceStep[] {
  if (category === 'emergency' || category === 'ambulance') {
    return [
      {
        id: 'emergency',
        title: 'Don’t wait for a price',
        detail: 'In an emergency, get care first.',
      },
      {
        id: 'itemized_bill',
        title: 'Ask for an itemized bill afterwards',
        detail: 'Compare it with your explanation of benefits before you pay.',
      },
    ];
  }
  const isHospitalService = getCareSettings(category).some((setting) =>
    setting.startsWith('hospital'),
  );
  const steps: (FirmPriceStep | false)[] = [
    {
      id: 'codes',
      title: 'Get the billing codes',
      detail: 'The office that ordered it has them. Every price depends on them.',
    },
    hasPlan && {
      id: 'insurer',
      title: 'Ask your insurer for its rate',
      detail: 'Give the codes and the provider’s name, and ask for the allowed amount.',
    },
    {
      id: 'quotes',
      title: 'Get two quotes in writing',
      detail: 'Ask whether each includes every doctor and facility fee.',
    },
    // 45 CFR 180.60.
    isHospitalService && {
      id: 'hospital_prices',
      title: 'Look on the hospital’s website',
      detail: 'Hospitals must post prices for 300 common services, or offer an estimator.',
    },
    // 45 CFR 149.620.
    {
      id: 'cash_price',
      title: 'Ask for the cash price',
      detail: `Without insurance, ask for a good faith estimate: you can dispute a bill that is $400 or more above it.${hasPlan ? ' Paying cash may not count toward your deductible.' : ''}`,
    },
  ];
  return steps.filter((step) => step !== false);
}

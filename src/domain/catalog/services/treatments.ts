import { defineServices } from '../service';

export const TREATMENT_SERVICES = [
  ...defineServices(
    {
      category: 'other',
      isPriorAuthorizationCommon: true,
      isPerVisit: true,
      otherBillers: ['facility'],
    },
    [
      ['chemotherapy', 'Chemotherapy', ['chemo']],
      ['radiation-therapy', 'Radiation therapy', ['radiotherapy']],
      ['infusion', 'Drug infusion', ['infusion', 'iv therapy', 'infusion therapy']],
      ['dialysis', 'Dialysis', []],
      ['migraine-botox', 'Botox for migraine', [], { otherBillers: [] }],
      [
        'home-health-visit',
        'Home health visit',
        ['home nurse', 'home health care'],
        { otherBillers: [] },
      ],
    ],
  ),
  ...defineServices({ category: 'other', isPerVisit: true }, [
    ['allergy-shots', 'Allergy shots', ['allergy immunotherapy']],
    ['chiropractic-visit', 'Chiropractor visit', ['chiropractor', 'chiropractic']],
    ['acupuncture', 'Acupuncture', [], { isOftenExcluded: true }],
  ]),
  ...defineServices({ category: 'other', isOftenExcluded: true }, [
    [
      'ivf',
      'IVF cycle',
      ['ivf', 'in vitro fertilization', 'fertility treatment', 'egg freezing'],
      { isPriorAuthorizationCommon: true, otherBillers: ['laboratory', 'anesthesiologist'] },
    ],
    ['lasik', 'LASIK', ['laser eye surgery']],
    ['cosmetic-surgery', 'Cosmetic surgery', ['liposuction', 'facelift', 'tummy tuck']],
    ['eye-exam', 'Routine eye exam', ['eye exam', 'vision test', 'glasses']],
    [
      'dental-care',
      'Dental care',
      ['dental', 'dentist', 'dental xray', 'teeth cleaning', 'root canal', 'wisdom teeth removal'],
    ],
  ]),
  ...defineServices({ category: 'equipment', isPriorAuthorizationCommon: true }, [
    ['cpap', 'CPAP machine', ['cpap']],
    ['insulin-pump', 'Insulin pump', []],
    ['glucose-monitor', 'Continuous glucose monitor', ['cgm', 'dexcom']],
    ['wheelchair', 'Wheelchair', []],
    [
      'brace',
      'Brace or crutches',
      ['knee brace', 'walking boot', 'crutches'],
      { isPriorAuthorizationCommon: false },
    ],
    ['hearing-aids', 'Hearing aids', [], { isOftenExcluded: true }],
  ]),
  ...defineServices({ category: 'generic_drug' }, [
    ['generic-drug', 'Generic prescription', ['generic drug']],
  ]),
  ...defineServices({ category: 'brand_drug', isPriorAuthorizationCommon: true }, [
    ['brand-drug', 'Brand-name prescription', ['brand name drug']],
    ['weight-loss-drug', 'Weight-loss drug', ['wegovy', 'zepbound'], { isOftenExcluded: true }],
  ]),
];

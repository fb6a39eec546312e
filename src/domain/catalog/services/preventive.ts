import { defineServices } from '../service';

/** USPSTF grade A and B services, routine ACIP vaccines and the HRSA guidelines. */
export const PREVENTIVE_SERVICES = [
  ...defineServices({ category: 'primary_care', isPreventive: true }, [
    [
      'annual-physical',
      'Annual physical',
      ['yearly checkup', 'wellness visit', 'physical exam', 'annual checkup'],
      { otherBillers: ['laboratory'] },
    ],
    ['well-child-visit', 'Well-child visit', ['child checkup', 'baby checkup', 'well baby visit']],
    [
      'well-woman-visit',
      'Well-woman visit',
      ['annual gynecology exam', 'yearly pelvic exam'],
      { otherBillers: ['laboratory'] },
    ],
    ['flu-shot', 'Flu shot', ['flu vaccine', 'influenza vaccine']],
    ['shingles-vaccine', 'Shingles vaccine', ['shingles shot', 'shingrix']],
    ['tetanus-vaccine', 'Tetanus booster', ['tdap', 'tetanus vaccine', 'whooping cough vaccine']],
    ['hpv-vaccine', 'HPV vaccine', ['gardasil', 'hpv shot']],
    ['pneumonia-vaccine', 'Pneumonia vaccine', ['pneumococcal vaccine', 'pneumonia shot']],
    ['childhood-vaccines', 'Routine childhood vaccines', ['immunizations', 'mmr vaccine']],
    ['depression-screening', 'Depression screening', ['anxiety screening']],
    ['tobacco-counseling', 'Help to quit smoking', ['smoking cessation', 'tobacco counseling']],
  ]),
  ...defineServices({ category: 'specialist', isPreventive: true }, [
    ['iud-insertion', 'IUD insertion', ['iud', 'intrauterine device']],
    ['contraceptive-implant', 'Birth control implant', ['nexplanon', 'arm implant']],
    ['lactation-support', 'Breastfeeding support', ['lactation consultant']],
  ]),
  ...defineServices({ category: 'lab', isPreventive: true }, [
    [
      'pap-test',
      'Pap test',
      ['pap smear', 'cervical cancer screening'],
      { otherBillers: ['pathologist'] },
    ],
    ['stool-test', 'Stool test for colon cancer', ['cologuard', 'fit test']],
    ['cholesterol-screening', 'Cholesterol screening', [], { counterpartId: 'cholesterol-test' }],
    [
      'diabetes-screening',
      'Diabetes screening',
      ['prediabetes screening'],
      { counterpartId: 'a1c-test' },
    ],
    ['hiv-screening', 'HIV screening', []],
    ['hepatitis-screening', 'Hepatitis C screening', ['hep c screening']],
  ]),
  ...defineServices({ category: 'xray', isPreventive: true, otherBillers: ['radiologist'] }, [
    [
      'screening-mammogram',
      'Screening mammogram',
      ['routine mammogram', 'annual mammogram', 'breast cancer screening'],
      { counterpartId: 'diagnostic-mammogram' },
    ],
    [
      'bone-density-screening',
      'Bone density screening',
      ['osteoporosis screening'],
      { counterpartId: 'bone-density-scan' },
    ],
    ['aneurysm-screening', 'Aortic aneurysm screening', ['aaa screening']],
    [
      'lung-cancer-screening',
      'Lung cancer screening',
      ['low dose ct screening'],
      { category: 'imaging', isPriorAuthorizationCommon: true, counterpartId: 'chest-ct' },
    ],
  ]),
  ...defineServices(
    {
      category: 'outpatient_surgery',
      isPreventive: true,
      otherBillers: ['facility', 'anesthesiologist', 'pathologist'],
    },
    [
      [
        'screening-colonoscopy',
        'Screening colonoscopy',
        ['routine colonoscopy', 'preventive colonoscopy', 'colon cancer screening'],
        { counterpartId: 'diagnostic-colonoscopy' },
      ],
      ['tubal-ligation', 'Tubal ligation', ['tubes tied', 'female sterilization']],
    ],
  ),
  ...defineServices({ category: 'equipment', isPreventive: true }, [
    ['breast-pump', 'Breast pump', []],
  ]),
];

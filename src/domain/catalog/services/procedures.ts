import { defineServices } from '../service';

export const PROCEDURE_SERVICES = [
  ...defineServices(
    {
      category: 'outpatient_surgery',
      otherBillers: ['facility', 'anesthesiologist', 'pathologist'],
    },
    [
      [
        'diagnostic-colonoscopy',
        'Diagnostic colonoscopy',
        ['colonoscopy'],
        { counterpartId: 'screening-colonoscopy' },
      ],
      ['upper-endoscopy', 'Upper endoscopy', ['endoscopy', 'egd']],
      ['gallbladder-removal', 'Gallbladder removal', ['cholecystectomy', 'gallbladder surgery']],
      ['tonsil-removal', 'Tonsil removal', ['tonsillectomy', 'adenoidectomy']],
      ['lumpectomy', 'Breast lump removal', ['lumpectomy']],
    ],
  ),
  ...defineServices(
    { category: 'outpatient_surgery', otherBillers: ['facility', 'anesthesiologist'] },
    [
      ['cataract-surgery', 'Cataract surgery', ['cataract']],
      ['hernia-repair', 'Hernia repair', ['hernia surgery']],
      ['carpal-tunnel-surgery', 'Carpal tunnel surgery', ['carpal tunnel release']],
      ['ear-tubes', 'Ear tubes', ['tympanostomy']],
      ['kidney-stone-treatment', 'Kidney stone removal', ['lithotripsy', 'kidney stone surgery']],
      ['fracture-repair', 'Broken bone surgery', ['fracture repair']],
    ],
  ),
  ...defineServices(
    {
      category: 'outpatient_surgery',
      isPriorAuthorizationCommon: true,
      otherBillers: ['facility', 'anesthesiologist'],
    },
    [
      [
        'knee-arthroscopy',
        'Knee arthroscopy',
        ['meniscus surgery', 'meniscus repair', 'knee scope', 'arthroscopic knee surgery'],
      ],
      ['acl-surgery', 'ACL surgery', ['acl reconstruction', 'acl repair']],
      [
        'rotator-cuff-repair',
        'Rotator cuff repair',
        ['rotator cuff surgery', 'shoulder arthroscopy'],
      ],
      ['sinus-surgery', 'Sinus surgery', ['septoplasty', 'deviated septum surgery']],
      ['bunion-surgery', 'Bunion surgery', ['bunionectomy']],
      ['heart-catheterization', 'Heart catheterization', ['cardiac cath', 'angiogram']],
      [
        'epidural-injection',
        'Epidural steroid injection',
        ['back injection', 'nerve block'],
        { otherBillers: ['facility'] },
      ],
      [
        'varicose-vein-treatment',
        'Varicose vein treatment',
        ['vein ablation'],
        { otherBillers: ['facility'] },
      ],
    ],
  ),
  ...defineServices({ category: 'outpatient_surgery', otherBillers: ['pathologist'] }, [
    ['skin-biopsy', 'Skin biopsy or mole removal', ['skin biopsy', 'mole removal']],
    ['mohs-surgery', 'Skin cancer removal', ['mohs']],
    ['breast-biopsy', 'Breast biopsy', [], { otherBillers: ['radiologist', 'pathologist'] }],
    ['prostate-biopsy', 'Prostate biopsy', []],
    ['colposcopy', 'Colposcopy', ['cervical biopsy']],
    ['vasectomy', 'Vasectomy', []],
    [
      'joint-injection',
      'Joint injection',
      ['cortisone shot', 'steroid shot'],
      { otherBillers: [] },
    ],
  ]),
  ...defineServices(
    {
      category: 'hospital_stay',
      isPriorAuthorizationCommon: true,
      otherBillers: ['surgeon', 'anesthesiologist', 'hospitalist'],
    },
    [
      ['knee-replacement', 'Knee replacement', ['knee arthroplasty', 'knee replacement surgery']],
      ['hip-replacement', 'Hip replacement', ['hip arthroplasty', 'hip replacement surgery']],
      ['spinal-fusion', 'Spinal fusion', ['back surgery', 'spine surgery', 'neck fusion']],
      ['hysterectomy', 'Hysterectomy', ['uterus removal']],
      ['mastectomy', 'Mastectomy', ['breast reconstruction']],
      ['prostate-removal', 'Prostate removal', ['prostatectomy']],
      ['heart-bypass', 'Heart bypass surgery', ['cabg', 'open heart surgery']],
      ['heart-valve-surgery', 'Heart valve surgery', ['valve replacement', 'tavr']],
      ['heart-stent', 'Heart stent', ['angioplasty']],
      ['pacemaker', 'Pacemaker', []],
      [
        'weight-loss-surgery',
        'Weight-loss surgery',
        ['bariatric surgery', 'gastric bypass', 'gastric sleeve'],
        { isOftenExcluded: true },
      ],
      [
        'appendix-removal',
        'Appendix removal',
        ['appendectomy'],
        { isPriorAuthorizationCommon: false },
      ],
    ],
  ),
  ...defineServices(
    { category: 'hospital_stay', otherBillers: ['facility', 'anesthesiologist', 'pediatrician'] },
    [
      [
        'vaginal-birth',
        'Childbirth, vaginal',
        [
          'childbirth',
          'giving birth',
          'having a baby',
          'labor and delivery',
          'vaginal delivery',
          'vaginal birth',
        ],
      ],
      ['cesarean-birth', 'Childbirth, C-section', ['c section', 'csection', 'cesarean']],
    ],
  ),
  ...defineServices(
    { category: 'hospital_stay', isPriorAuthorizationCommon: true, otherBillers: ['hospitalist'] },
    [
      ['hospital-stay', 'Hospital stay', ['inpatient stay', 'hospital admission']],
      [
        'psychiatric-stay',
        'Mental health or addiction stay',
        ['inpatient rehab', 'detox', 'residential treatment'],
      ],
    ],
  ),
];

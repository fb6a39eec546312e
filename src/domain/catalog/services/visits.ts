import { defineServices } from '../service';

export const VISIT_SERVICES = [
  ...defineServices({ category: 'primary_care' }, [
    [
      'primary-care-visit',
      'Primary care visit',
      ['doctor visit', 'office visit', 'sick visit', 'pcp', 'family doctor'],
    ],
    ['new-patient-visit', 'New patient visit', ['first visit']],
    ['pediatric-visit', 'Child’s sick visit', ['pediatrician']],
    ['telehealth-visit', 'Video doctor visit', ['telehealth', 'telemedicine', 'virtual visit']],
  ]),
  ...defineServices({ category: 'specialist' }, [
    ['specialist-visit', 'Specialist visit', ['specialist', 'second opinion']],
    [
      'dermatology-visit',
      'Dermatologist visit',
      ['dermatologist', 'dermatology', 'skin doctor', 'skin check'],
    ],
    ['cardiology-visit', 'Cardiologist visit', ['cardiologist', 'cardiology', 'heart doctor']],
    ['orthopedic-visit', 'Orthopedist visit', ['orthopedist', 'orthopedic visit', 'bone doctor']],
    ['gynecology-visit', 'Gynecologist visit', ['gynecologist', 'obgyn', 'ob gyn']],
    ['neurology-visit', 'Neurologist visit', ['neurologist', 'neurology']],
    ['ent-visit', 'Ear, nose and throat visit', ['ent']],
    ['gastroenterology-visit', 'Gastroenterologist visit', ['gastroenterologist', 'gi doctor']],
    ['ophthalmology-visit', 'Eye doctor visit for a problem', ['ophthalmologist']],
    ['podiatry-visit', 'Podiatrist visit', ['podiatrist', 'foot doctor']],
    ['urology-visit', 'Urologist visit', ['urologist']],
    ['allergy-testing', 'Allergy testing', ['allergy test', 'allergist']],
    ['hearing-test', 'Hearing test', ['audiogram', 'audiologist']],
  ]),
  ...defineServices({ category: 'mental_health', isPerVisit: true }, [
    [
      'therapy-session',
      'Therapy session',
      ['therapist', 'psychotherapy', 'counseling', 'talk therapy', 'psychologist'],
    ],
    ['family-therapy', 'Family therapy', ['family counseling']],
    ['group-therapy', 'Group therapy', []],
    [
      'psychiatry-visit',
      'Psychiatrist visit',
      ['psychiatrist', 'psychiatry', 'medication management'],
    ],
    ['addiction-counseling', 'Addiction counseling', ['substance use counseling']],
  ]),
  // Plans usually list these as "other outpatient services", outside the visit copay.
  ...defineServices({ category: 'other', isPriorAuthorizationCommon: true }, [
    [
      'psychological-testing',
      'Psychological testing',
      ['adhd testing', 'autism evaluation', 'neuropsychological testing'],
    ],
    [
      'aba-therapy',
      'ABA therapy',
      ['applied behavior analysis', 'autism therapy'],
      { isPerVisit: true },
    ],
    [
      'intensive-outpatient',
      'Intensive outpatient program',
      ['iop', 'partial hospitalization'],
      { isPerVisit: true },
    ],
    [
      'tms',
      'TMS for depression',
      ['tms', 'transcranial magnetic stimulation'],
      { isPerVisit: true },
    ],
  ]),
  ...defineServices(
    { category: 'rehabilitation', isPerVisit: true, isPriorAuthorizationCommon: true },
    [
      ['physical-therapy', 'Physical therapy', ['pt', 'physiotherapy', 'physical therapist']],
      ['occupational-therapy', 'Occupational therapy', ['ot', 'occupational therapist']],
      ['speech-therapy', 'Speech therapy', ['speech therapist']],
      ['cardiac-rehabilitation', 'Cardiac rehab', ['heart rehab']],
    ],
  ),
  ...defineServices({ category: 'urgent_care' }, [
    [
      'urgent-care-visit',
      'Urgent care visit',
      ['urgent care', 'walk in clinic'],
      { otherBillers: ['laboratory'] },
    ],
  ]),
  ...defineServices(
    { category: 'emergency', otherBillers: ['emergency_physician', 'radiologist', 'laboratory'] },
    [['emergency-visit', 'Emergency room visit', ['emergency room', 'er', 'emergency department']]],
  ),
  ...defineServices({ category: 'ambulance' }, [
    [
      'ground-ambulance',
      'Ambulance ride',
      ['ambulance', 'ground ambulance', 'emergency ambulance'],
    ],
    [
      'air-ambulance',
      'Air ambulance',
      ['medical helicopter', 'helicopter ambulance', 'medevac', 'life flight'],
    ],
  ]),
];

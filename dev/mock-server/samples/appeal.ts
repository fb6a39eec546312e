import type { Sample, SampleRequest } from '../sample-types';

type Inputs = {
  patient: string;
  service?: string;
  noticeText?: string;
  answers: { question: string; answer: string }[];
};

/** Deliberately fictitious, so that every sample run exercises the app's screening. */
const INVENTED_LAW = 'The Patient Fairness Act, 42 U.S.C. § 9999, requires you to pay this claim.';
const INVENTED_FACT = 'I first raised this with the plan on March 3, 2024.';

function endSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

function findCodes(noticeText: string): object[] {
  const procedure = /\b(?:CPT|for) (\d{5})\b/.exec(noticeText)?.[1];
  const diagnosis = /\b[A-Z]\d{2}\.\d{1,3}\b/.exec(noticeText)?.[0];
  return [
    { system: 'CPT', code: procedure, description: 'The service named in your notice' },
    { system: 'ICD-10', code: diagnosis, description: 'The diagnosis named in your notice' },
  ].filter(({ code }) => code !== undefined);
}

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const history = inputs.patient === 'self' ? 'my history' : 'the patient’s history';
  const paragraphs = [
    [
      `The denial does not take account of ${history}.`,
      ...inputs.answers.map(({ answer }) => endSentence(answer)),
      INVENTED_FACT,
    ],
    [
      `The notice does not say which of the plan’s criteria ${inputs.service ? `the ${inputs.service}` : 'this care'} fails to meet.`,
      INVENTED_LAW,
      'I ask that the complete record be reviewed against each of them.',
    ],
  ];
  return {
    text: paragraphs.map((sentences) => sentences.join(' ')).join('\n\n'),
    result: {
      suggestedCodes: findCodes(inputs.noticeText ?? ''),
      evidenceTips: ['Ask for dated visit notes that show what was tried and how it went.'],
    },
  };
}

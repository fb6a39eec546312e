import { getAnsweredQuestions, getAppealTitle, type AppealDraft } from '@/domain/appeals';

import { markText } from '../run/outgoing';
import type { ToolLogic, ToolRun } from '../run/types';

export type AppealInput = {
  appeal: AppealDraft;
  noticeText: string;
  /** Replaced with "Plan A" wherever it occurs in the outgoing text. */
  planName: string | null;
};

export type AppealRunState = {
  /** True once the finished run's argument has been copied into the appeal. */
  isApplied: boolean;
};

export type AppealRun = ToolRun<'appeal', AppealInput, AppealRunState>;

export const appealLogic: ToolLogic<'appeal', AppealInput, AppealRunState> = {
  id: 'appeal',
  getTitle: ({ appeal }) => getAppealTitle(appeal),
  getBillId: ({ appeal }) => appeal.billId,
  createState: () => ({ isApplied: false }),
  buildRequest: ({ appeal, noticeText, planName }) => ({
    inputs: {
      noticeText: noticeText.trim() ? markText('Denial notice', noticeText) : undefined,
      service: appeal.service ? markText('What was denied', appeal.service) : undefined,
      answers: getAnsweredQuestions(appeal.reason, appeal.answers).map(({ id, label, answer }) => ({
        question: id,
        answer: markText(label, answer),
      })),
      reason: appeal.reason,
      coverageSource: appeal.coverageSource,
      stage: appeal.level,
      careStatus: appeal.careStatus,
      patient: appeal.patientRelation,
      amountCents: appeal.amountCents ?? undefined,
    },
    identifiers: {
      names: [appeal.patientName],
      memberIds: [appeal.memberId],
      claimNumbers: [appeal.claimNumber],
      replacements: planName ? { [planName]: 'Plan A' } : {},
    },
  }),
};

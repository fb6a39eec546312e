import type { ReactElement } from 'react';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { Notice } from '@/components/ui/notice';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { isUnfinished } from '@/domain/tool';
import { useBill } from '@/hooks/bills';

import { RunExplanation } from '../run/run-explanation';
import { AcceptCard } from './accept-card';
import { AcceptedCard } from './accepted-card';
import { analyzeEob } from './analysis';
import { FindingList } from './finding-list';
import { LinesSection } from './lines-section';
import { PaymentBreakdown } from './payment-breakdown';
import { RemarkList } from './remark-list';
import type { EobRun } from './types';
import { AMOUNT_LABELS, formatAmount, getHeadline } from './wording';

const STAT_KEYS = ['billedCents', 'allowedCents', 'planPaidCents'] as const;

export function EobResult({ run }: { run: EobRun }): ReactElement {
  const analysis = analyzeEob(run);
  const { statement, totals, findings, remarks, nextSteps } = analysis;
  const acceptedBill = useBill(run.state.acceptedBillId);
  const stats = STAT_KEYS.filter((key) => totals[key] !== undefined).map((key) => ({
    label: AMOUNT_LABELS[key],
    value: formatAmount(totals[key]),
  }));
  const hasContent = statement.lines.length > 0 || statement.youOweCents !== undefined;

  return (
    <>
      <SummaryCard {...getHeadline(statement)}>
        {stats.length > 0 && <SummaryStats stats={stats} />}
      </SummaryCard>
      <FindingList findings={findings} input={run.input} />
      <PaymentBreakdown statement={statement} />
      {analysis.isConsistent && (
        <Notice
          tone="success"
          title="This EOB adds up"
          message="We found no duplicate, denial or arithmetic error."
        />
      )}
      <LinesSection run={run} analysis={analysis} isAccepted={acceptedBill !== null} />
      {acceptedBill && <AcceptedCard run={run} bill={acceptedBill} statement={statement} />}
      {!acceptedBill && hasContent && !isUnfinished(run.status) && (
        <AcceptCard run={run} analysis={analysis} />
      )}
      <RemarkList remarks={remarks} />
      <RunExplanation run={run} />
      <ChecklistSection
        {...nextSteps}
        onChange={(checkedSteps) => run.updateState({ checkedSteps })}
      />
    </>
  );
}

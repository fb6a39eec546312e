import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openBill } from '@/components/bills/navigation';
import { CallLog } from '@/components/calls/call-log';
import { RightsList } from '@/components/rights/rights-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import type { Bill } from '@/domain/bill';
import { formatMoney } from '@/domain/money';
import { prepareNegotiation } from '@/domain/negotiation';
import { useBill } from '@/hooks/bills';

import { RunExplanation } from '../run/run-explanation';
import { IssueBreakdown } from './issue-breakdown';
import { getCallHref, getOutcomeHref } from './routes';
import { ScriptList } from './script-list';
import type { NegotiatorRun } from './types';
import {
  COACHING_TITLE,
  getHeadline,
  ISSUES_TITLE,
  listStats,
  PROTECTIONS_TITLE,
  SCRIPT_TITLE,
} from './wording';

function SettledNotice({
  bill,
  askedCents,
}: {
  bill: Bill;
  askedCents: number;
}): ReactElement | null {
  if (bill.status !== 'resolved' || bill.owedCents === null || bill.owedCents >= askedCents)
    return null;
  return (
    <Notice
      tone="success"
      title={`You saved ${formatMoney(askedCents - bill.owedCents)}`}
      message={`The bill is now ${formatMoney(bill.owedCents)}. Pay once you have that in writing.`}
      action={{ label: 'Open the bill', onPress: () => openBill(bill.id) }}
    />
  );
}

export function NegotiatorResult({ run }: { run: NegotiatorRun }): ReactElement {
  const { input } = run;
  const bill = useBill(input.billId);
  const negotiation = prepareNegotiation(input, run.output);
  const { targetCents, issues, steps, protections } = negotiation;
  const openStep = (index: number): void => router.push(getCallHref(run.id, index));
  return (
    <>
      {bill && <SettledNotice bill={bill} askedCents={input.askedCents} />}
      <SummaryCard {...getHeadline(input, negotiation)}>
        {targetCents < input.askedCents && <SummaryStats stats={listStats(input, negotiation)} />}
        <Button
          label="Open the call script"
          icon="call"
          variant="onSummary"
          onPress={() => openStep(0)}
        />
      </SummaryCard>
      {issues.length > 0 && (
        <Section title={ISSUES_TITLE}>
          <IssueBreakdown targetCents={targetCents} issues={issues} />
        </Section>
      )}
      <RunExplanation run={run} title={COACHING_TITLE} />
      <Section title={SCRIPT_TITLE}>
        <ScriptList steps={steps} onOpenStep={openStep} />
      </Section>
      <Section title={PROTECTIONS_TITLE}>
        <RightsList rights={protections} />
      </Section>
      {bill && (
        <>
          <CallLog subject={{ billId: bill.id }} />
          <Button
            label="Record the outcome"
            icon="create-outline"
            variant="secondary"
            onPress={() => router.push(getOutcomeHref(input, targetCents))}
          />
        </>
      )}
    </>
  );
}

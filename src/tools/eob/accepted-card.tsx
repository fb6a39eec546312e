import type { ReactElement } from 'react';

import { openBill } from '@/components/bills/navigation';
import { openTool } from '@/components/run/tool-listings';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { getBillTitle, type Bill } from '@/domain/bill';
import type { EobStatement } from '@/domain/eob';
import { usePlan } from '@/hooks/plans';

import { PlanUpdateOffer } from './plan-update-offer';
import type { EobRun } from './types';

type Props = { run: EobRun; bill: Bill; statement: EobStatement };

/** What follows Accept: the bill, the negotiator and the offer to update the plan. */
export function AcceptedCard({ run, bill, statement }: Props): ReactElement {
  const plan = usePlan(bill.planId);
  return (
    <>
      <ListCard>
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title="Open the bill"
          subtitle={`Added to ${getBillTitle(bill)}`}
          onPress={() => openBill(bill.id)}
        />
        <ListRow
          icon="call"
          tone="blue"
          title="Prepare the call"
          subtitle="Get a script to lower this bill"
          onPress={() => openTool('negotiator', { billId: bill.id })}
        />
      </ListCard>
      {plan && run.state.isPlanUpdateOffered && (
        <PlanUpdateOffer
          plan={plan}
          statement={statement}
          onAnswered={() => run.updateState({ isPlanUpdateOffered: false })}
        />
      )}
    </>
  );
}

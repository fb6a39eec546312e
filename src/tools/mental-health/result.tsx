import type { ReactElement } from 'react';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { RightsList } from '@/components/rights/rights-list';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import { COURSE_VISIT_COUNT } from '@/domain/mental-health';
import { formatMoney } from '@/domain/money';

import { RunExplanation } from '../run/run-explanation';
import { analyzeMentalHealth, type TherapyTerms } from './analysis';
import { ParityCard } from './parity-card';
import { TherapyCostCard } from './therapy-cost-card';
import type { MentalHealthRun } from './types';
import { CRISIS_MESSAGE, CRISIS_TITLE, PARITY_TITLE } from './wording';

function CostStats({ cost }: Pick<TherapyTerms, 'cost'>): ReactElement {
  const stats = [
    { label: 'A therapy visit', value: formatMoney(cost.nextVisit.youOweCents) },
    { label: `${COURSE_VISIT_COUNT} visits`, value: formatMoney(cost.courseCents) },
  ];
  return <SummaryStats stats={stats} />;
}

function TherapySections({ cost, visitCents, priceNote, parity }: TherapyTerms): ReactElement {
  return (
    <>
      <Section title="What therapy costs you">
        <TherapyCostCard cost={cost} visitCents={visitCents} />
        <Caption>{priceNote}</Caption>
      </Section>
      <Section title={PARITY_TITLE}>
        <ParityCard parity={parity} />
      </Section>
    </>
  );
}

export function MentalHealthResult({ run }: { run: MentalHealthRun }): ReactElement {
  const { headline, isCrisis, therapy, rights, steps, questions } = analyzeMentalHealth(run);
  return (
    <>
      {isCrisis && (
        <Notice tone="violet" icon="heart" title={CRISIS_TITLE} message={CRISIS_MESSAGE} />
      )}
      <SummaryCard {...headline}>
        {run.output && therapy && <CostStats cost={therapy.cost} />}
      </SummaryCard>
      <RunExplanation run={run} title="Your answer" />
      {therapy && <TherapySections {...therapy} />}
      <Section title="Your rights">
        <RightsList rights={rights} />
      </Section>
      <ChecklistSection {...steps} onChange={(checkedSteps) => run.updateState({ checkedSteps })} />
      <ChecklistSection
        {...questions}
        onChange={(checkedQuestions) => run.updateState({ checkedQuestions })}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import { type AlternativeGroup, type PrescriptionComparison } from '@/domain/prescription';
import { closeScreen } from '@/libs/navigation';

import { RunExplanation } from '../run/run-explanation';
import { AlternativeCard } from './alternative-card';
import { analyzePrescription } from './analysis';
import { PharmacyChart } from './pharmacy-chart';
import type { PrescriptionRun } from './types';
import { CASH_PRICE_TITLE, ESTIMATE_NOTE, GROUP_NOTES, GROUP_TITLES } from './wording';

type GroupProps = { group: AlternativeGroup; comparison: PrescriptionComparison | null };

function GroupSection({ group, comparison }: GroupProps): ReactElement | null {
  if (!comparison || comparison.groups[group].length === 0) return null;
  return (
    <Section title={GROUP_TITLES[group]}>
      <Caption>{GROUP_NOTES[group]}</Caption>
      {comparison.groups[group].map((alternative, index) => (
        <AlternativeCard
          key={index}
          alternative={alternative}
          isBest={alternative === comparison.bestOption?.source}
        />
      ))}
    </Section>
  );
}

export function PrescriptionResult({ run }: { run: PrescriptionRun }): ReactElement {
  const { headline, comparison, cashPriceNotice, questions } = analyzePrescription(run);
  const { stats, ...summary } = headline;
  return (
    <>
      <SummaryCard {...summary}>{stats && <SummaryStats stats={stats} />}</SummaryCard>
      {run.output?.isRecognized === false && (
        <Notice
          title="We don’t recognize this drug"
          message="Check the spelling on your label, or try its generic name."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      )}
      <GroupSection group="same_drug" comparison={comparison} />
      {comparison && comparison.pharmacyPrices.length > 0 && (
        <Section title="Where you fill it">
          <PharmacyChart
            prices={comparison.pharmacyPrices}
            pricePaidCents={run.input.pricePaidCents}
            productName={run.output?.pricedProduct}
          />
        </Section>
      )}
      <Notice tone="blue" title={CASH_PRICE_TITLE} message={cashPriceNotice} />
      <GroupSection group="different_drug" comparison={comparison} />
      <GroupSection group="assistance" comparison={comparison} />
      <RunExplanation run={run} />
      <ChecklistSection
        {...questions}
        onChange={(checkedQuestions) => run.updateState({ checkedQuestions })}
      />
      {comparison && <Caption align="center">{ESTIMATE_NOTE}</Caption>}
    </>
  );
}

import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import {
  comparePlans,
  describeRecommendation,
  listEnrollmentChecks,
  rankOutcomes,
  SCENARIOS,
  type Comparison,
} from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { getChecklist } from './checklist';
import { renderPrintChart } from './print-chart';
import type { EnrollmentRun } from './types';
import {
  describeBasis,
  describeChart,
  describeCoverage,
  describeHsaReduction,
  describeScenario,
  EARLY_CASH_NOTE,
  SCENARIO_LABELS,
} from './wording';

/** The word joiner keeps a minus sign on the line of its amount. */
function formatCell(cents: number): string {
  return formatMoneyRounded(cents).replace('−', '−\u2060');
}

function buildTotalsTable({ outcomes }: Comparison): PrintBlock {
  return {
    kind: 'table',
    header: [
      'Plan',
      'Premiums',
      'Your care',
      'HSA, tax',
      ...SCENARIOS.map((scenario) => SCENARIO_LABELS[scenario]),
      'Early cash',
    ],
    rows: rankOutcomes(outcomes, 'expected').map(
      ({ plan, costs, earlyCashCents, isNeverCheapest }) => {
        const { premiumCents, careCents, employerHsaCents, taxSavingsCents } = costs.expected;
        const totals = SCENARIOS.map((scenario) => costs[scenario].totalCents);
        const amounts = [
          premiumCents,
          careCents,
          -(employerHsaCents + taxSavingsCents),
          ...totals,
          earlyCashCents,
        ];
        return [
          isNeverCheapest ? `${plan.name} (never cheapest)` : plan.name,
          ...amounts.map(formatCell),
        ];
      },
    ),
  };
}

/** Leaves out an outdated explanation and, to stay on one page, the model's questions. */
export function buildEnrollmentDocument(run: EnrollmentRun): PrintDocument {
  const { editedInput } = run.state;
  const input = editedInput ?? run.input;
  const comparison = comparePlans(input);
  const { caption, headline, sentence } = describeRecommendation(comparison);
  const notes = [
    `Expected: ${describeScenario(comparison, 'expected')}`,
    `Early cash: ${EARLY_CASH_NOTE}`,
    `${describeBasis(input)}.`,
    describeHsaReduction(comparison, input),
  ];
  return {
    title: run.title,
    subtitle: describeCoverage(input),
    blocks: [
      { kind: 'summary', label: caption, figure: headline, caption: sentence },
      { kind: 'html', html: renderPrintChart(comparison), text: describeChart(comparison) },
      buildTotalsTable(comparison),
      { kind: 'note', text: notes.filter(Boolean).join(' ') },
      ...(editedInput ? [] : buildExplanationBlocks(run, 'Why')),
      ...buildChecklistBlocks({
        ...getChecklist(run, comparison),
        items: listEnrollmentChecks(comparison),
      }),
    ],
  };
}

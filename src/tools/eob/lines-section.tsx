import { useState, type ReactElement } from 'react';

import { AmountSheet } from '@/components/forms/amount-sheet';
import { TextButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import type { EobEdits, EobLine } from '@/domain/eob';
import { formatCount } from '@/domain/plural';
import { isUnfinished } from '@/domain/tool';

import type { EobAnalysis } from './analysis';
import { LineSheet } from './line-sheet';
import { LineTable } from './line-table';
import type { EobRun } from './types';
import { formatAmount, UNVERIFIED_NOTE } from './wording';

type Props = { run: EobRun; analysis: EobAnalysis; isAccepted: boolean };

export function LinesSection({ run, analysis, isAccepted }: Props): ReactElement {
  const { statement, totals, findings, unverifiedCount } = analysis;
  const { lines } = statement;
  // An index equal to the line count opens the sheet for a new line.
  const [edited, setEdited] = useState<number | 'total' | null>(null);
  const isReading = isUnfinished(run.status);
  // An edit would shut out the lines that the model is reading. After Accept, the bill owns them.
  const isEditable = !isReading && !isAccepted;

  function saveEdits(changes: EobEdits): void {
    run.updateState({ edits: { ...run.state.edits, ...changes } });
    setEdited(null);
  }

  function replaceLine(index: number, replacement: EobLine[]): void {
    saveEdits({ lines: [...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)] });
  }

  const duplicates = findings.filter(({ kind }) => kind === 'duplicate');
  // A total mismatch is already a finding, and an edit or a model line may have resolved the rest.
  const readingWarnings = lines.every(({ source }) => source === 'parser')
    ? statement.warnings.filter(({ kind }) => kind !== 'total_mismatch')
    : [];
  const addAction = { label: 'Add a line', onPress: () => setEdited(lines.length) };
  return (
    <Section title="Line by line" action={isEditable ? addAction : undefined}>
      {unverifiedCount > 0 && !isAccepted && (
        <Notice
          title={`Check ${formatCount(unverifiedCount, 'amount')}`}
          message={UNVERIFIED_NOTE}
        />
      )}
      {readingWarnings.map(({ kind, message }) => (
        <Notice key={kind} title="Compare with your EOB" message={message} />
      ))}
      {totals.youOweCents !== statement.youOweCents && (
        <Notice
          title="The lines don’t match what you owe"
          message={`Your share of these lines comes to ${formatAmount(totals.youOweCents)}, not ${formatAmount(statement.youOweCents)}. Look for a missing or misread line.`}
        />
      )}
      {lines.length > 0 ? (
        <LineTable
          lines={lines}
          totals={totals}
          duplicateIndexes={new Set(duplicates.flatMap(({ lineIndexes }) => lineIndexes))}
          onEditLine={isEditable ? setEdited : undefined}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="reader"
          title={isReading ? 'Reading the lines…' : 'No lines found'}
          message={isEditable ? 'Add them by hand, or scan the page with the table.' : undefined}
        />
      )}
      {isEditable && (
        <TextButton
          label="Correct what you owe"
          icon="create-outline"
          onPress={() => setEdited('total')}
        />
      )}
      {typeof edited === 'number' && (
        <LineSheet
          line={lines[edited]}
          onReplace={(replacement) => replaceLine(edited, replacement)}
          onClose={() => setEdited(null)}
        />
      )}
      {edited === 'total' && (
        <AmountSheet
          title="What you owe"
          label="Total on your EOB"
          hint="Look for “you owe” or “patient responsibility”."
          cents={statement.youOweCents}
          onSave={(youOweCents) => saveEdits({ youOweCents })}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}

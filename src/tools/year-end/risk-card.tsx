import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AmountSheet } from '@/components/forms/amount-sheet';
import { Badge } from '@/components/ui/badge';
import { TextButton } from '@/components/ui/button';
import { Separator } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SummaryCard } from '@/components/ui/summary-card';
import { formatMoneyShort } from '@/domain/money';
import { formatTimeLeft, summarizeOutlook, type YearEndOutlook } from '@/domain/year-end';
import { spacing } from '@/libs/theme';

type Props = { outlook: YearEndOutlook; onBalanceChange: (cents: number) => void };

/** The money at risk and the time left to save it. */
export function RiskCard({ outlook, onBalanceChange }: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { fsa, today, atRiskCents } = outlook;
  const { caption, amountCents, sentence } = summarizeOutlook(outlook);
  const deadline = fsa?.phase === 'spending' ? fsa.spendDeadline : fsa?.claimDeadline;
  const badge =
    deadline && atRiskCents > 0 ? (
      <Badge tone="onSummary" label={formatTimeLeft(deadline, today)} />
    ) : undefined;
  return (
    <SummaryCard
      label={caption}
      figure={formatMoneyShort(amountCents)}
      caption={sentence}
      accessory={badge}
    >
      {fsa && (
        <Column gap="xxs" style={styles.action}>
          <Separator color="onSummaryTrack" />
          <TextButton
            label="Update my balance"
            icon="create-outline"
            color="onSummary"
            onPress={() => setIsEditing(true)}
          />
          {isEditing && (
            <AmountSheet
              title="FSA balance"
              label="Left in your FSA"
              cents={fsa.balanceCents}
              onSave={onBalanceChange}
              onClose={() => setIsEditing(false)}
            />
          )}
        </Column>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ action: { marginBottom: -spacing.md } });

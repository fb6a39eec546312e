import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row, WrapCell } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { NETWORK_LABELS, type CoverageControls } from '@/domain/coverage';
import { playSelectionHaptic } from '@/libs/haptics';
import { radius, sizes, spacing, useColors } from '@/libs/theme';

import type { CoverageAnalysis } from './analysis';

type Props = { analysis: CoverageAnalysis; onSelect: (controls: CoverageControls) => void };

/** The share in and out of network, this plan year and next. A tap selects that case. */
export function ComparisonTable({ analysis, onSelect }: Props): ReactElement {
  const colors = useColors();
  const { comparison, scenario, estimate, networks } = analysis;
  return (
    <Card role="radiogroup" aria-label="Network and plan year">
      {comparison.map(({ planYear, label, yearLabel, cells }) => (
        <Column key={planYear} gap="sm">
          <Text variant="label" color="secondaryText">{`${label} · ${yearLabel}`}</Text>
          <Row wrap gap="sm" align="stretch">
            {cells.map(({ network, text }) => {
              const isSelected = planYear === scenario.planYear && network === scenario.network;
              const networkLabel = networks.length > 1 ? NETWORK_LABELS[network] : 'You would pay';
              return (
                <WrapCell key={network}>
                  <Touchable
                    role="radio"
                    aria-label={`${label}, ${networkLabel}: ${text}`}
                    aria-checked={isSelected}
                    style={[
                      styles.cell,
                      {
                        backgroundColor: colors[isSelected ? 'primaryTint' : 'fill'],
                        borderColor: colors[isSelected ? 'primary' : 'fill'],
                      },
                    ]}
                    onPress={() => {
                      playSelectionHaptic();
                      onSelect({ network, planYear });
                    }}
                  >
                    <Caption>{networkLabel}</Caption>
                    <Text variant={estimate.pricing ? 'amount' : 'bodyStrong'}>{text}</Text>
                  </Touchable>
                </WrapCell>
              );
            })}
          </Row>
        </Column>
      ))}
      {analysis.comparisonNote && <Caption>{analysis.comparisonNote}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
});

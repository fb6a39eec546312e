import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { TextButton } from '@/components/ui/button';
import { Card, Separator } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import {
  buildAppealLetter,
  findLetterGaps,
  getCitations,
  REASON_LABELS,
  splitMarkedText,
  type Appeal,
  type Citation,
} from '@/domain/appeals';
import type { Profile } from '@/domain/profile';
import { useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { sizes, spacing, useColors } from '@/libs/theme';

import type { AppealProps } from './appeal-route';
import { openAppealSheet } from './navigation';

type Mark = 'personal' | 'gap' | Citation;

function collectMarks(appeal: Appeal, profile: Profile): Map<string, Mark> {
  const { claimNumber, patientName, memberId } = appeal;
  const personalValues = [profile.name, patientName, memberId, profile.memberId, claimNumber];
  return new Map<string, Mark>([
    ...personalValues.map((value) => [value, 'personal'] as const),
    ...findLetterGaps(appeal, profile).map(
      (gap) => ['field' in gap ? `[${gap.label}]` : gap.label, 'gap'] as const,
    ),
    ...getCitations(appeal).map((citation) => [`(${citation.citation})`, citation] as const),
  ]);
}

type MarkedTextProps = {
  text: string;
  marks: ReadonlyMap<string, Mark>;
  variant?: 'body' | 'bodyStrong' | 'caption';
  onOpenCitation: (citation: Citation) => void;
};

function MarkedText({ text, marks, variant, onOpenCitation }: MarkedTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text variant={variant}>
      {splitMarkedText(text, marks).map(({ text: part, mark }, index) => {
        if (mark === undefined) return part;
        if (typeof mark === 'object') {
          return (
            <Text
              key={index}
              role="link"
              variant="bodyStrong"
              color="primary"
              onPress={() => onOpenCitation(mark)}
            >
              {part}
            </Text>
          );
        }
        const color = mark === 'gap' ? 'danger' : 'primary';
        const backgroundColor = colors[`${color}Tint`];
        return (
          <Text
            key={index}
            variant={variant === 'caption' ? 'label' : 'bodyStrong'}
            color={color}
            style={{ backgroundColor }}
          >
            {part}
          </Text>
        );
      })}
    </Text>
  );
}

/** The letter from its subject line to its signature. */
export function LetterCard({ appeal }: AppealProps): ReactElement {
  const profile = useProfile();
  const letter = buildAppealLetter(appeal, { profile, today: useToday() });
  const [citation, setCitation] = useState<Citation | null>(null);
  const [isCitationVisible, setIsCitationVisible] = useState(false);

  function openCitation(selected: Citation): void {
    setCitation(selected);
    setIsCitationVisible(true);
  }

  const textProps = { marks: collectMarks(appeal, profile), onOpenCitation: openCitation };
  return (
    <Card testID="appeal-letter" style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Row fill>
          <Badge
            tone="warning"
            label={appeal.reason === 'other' ? 'Denied' : REASON_LABELS[appeal.reason]}
          />
        </Row>
        {appeal.sentLetter ? (
          <Caption>Your copy, as sent</Caption>
        ) : (
          <TextButton
            label="Edit"
            accessibilityLabel="Edit letter"
            icon="create-outline"
            onPress={() => openAppealSheet('letter', appeal.id)}
          />
        )}
      </Row>
      <Column gap="xxs">
        <MarkedText variant="bodyStrong" text={`Re: ${letter.subject}`} {...textProps} />
        {letter.details.map(({ label, value }) => (
          <MarkedText key={label} variant="caption" text={`${label}: ${value}`} {...textProps} />
        ))}
      </Column>
      {[...letter.paragraphs, `Sincerely,\n${letter.signature}`].map((paragraph, index) => (
        <MarkedText key={index} text={paragraph} {...textProps} />
      ))}
      <Separator />
      <Row gap="sm">
        <Icon name="lock-closed" color="secondaryText" size="smallIcon" />
        <Caption>
          Highlighted details were added on this phone. Tap a law to see what it means.
        </Caption>
      </Row>
      <BottomSheet
        title={citation?.title ?? ''}
        isVisible={isCitationVisible}
        onClose={() => setIsCitationVisible(false)}
      >
        <Text variant="input">{citation?.explanation}</Text>
        <Caption>{citation?.citation} · Built into Evenbill, not written by AI</Caption>
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { minHeight: sizes.control, marginBottom: -spacing.sm },
});

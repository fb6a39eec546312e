import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Markdown } from '@/components/ui/markdown';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { useColors } from '@/libs/theme';

type Props = { title: string; text: string; isWriting: boolean; badge?: string };

export function ExplanationCard({ title, text, isWriting, badge }: Props): ReactElement {
  const colors = useColors();
  return (
    <Section title={title}>
      <Card gap="sm">
        <Row gap="sm" wrap>
          {isWriting ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon name="sparkles" color="primary" size="smallIcon" />
          )}
          <Caption aria-live="polite">{isWriting ? 'Writing…' : 'Written by AI'}</Caption>
          {badge !== undefined && <Badge label={badge} tone="warning" />}
        </Row>
        {text !== '' && <Markdown text={text} />}
      </Card>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/libs/theme';

type Fact = { icon: IconName; title: string; text: string };

const SECTIONS: { title: string; tone: Tone; facts: Fact[] }[] = [
  {
    title: 'On this phone',
    tone: 'primary',
    facts: [
      {
        icon: 'phone-portrait',
        title: 'Your records and photos',
        text: 'They’re stored only here, and left out of your phone’s cloud backup. To keep a copy, make a backup in Settings.',
      },
      {
        icon: 'scan',
        title: 'Reading your scans',
        text: 'Text is recognized on the phone. On Android the recognizer is Google’s, and it reports usage metrics to Google, never images or text.',
      },
    ],
  },
  {
    title: 'When you tap Run',
    tone: 'blue',
    facts: [
      {
        icon: 'eye-off',
        title: 'Personal details come out first',
        text: 'Evenbill removes names, addresses, birth dates, contact details and ID numbers. It can miss one, so you see the exact text first and can tap any word to hide it.',
      },
      {
        icon: 'sparkles',
        title: 'Our AI provider receives the rest',
        text: 'That includes amounts, service dates, medical codes, your plan’s terms and what you wrote about your care. Photos are never sent.',
      },
      {
        icon: 'server',
        title: 'Our server keeps none of it',
        text: 'It passes the text on without storing or logging it. For this phone it keeps a random ID, run counts and the date your subscription ends, but not which tools you use.',
      },
    ],
  },
  {
    title: 'Never',
    tone: 'violet',
    facts: [
      {
        icon: 'ban',
        title: 'No tracking, no selling',
        text: 'There’s no account, advertising, analytics or crash reporting, and your data is never sold.',
      },
      {
        icon: 'notifications-off',
        title: 'No health details in reminders',
        text: 'They’re scheduled on this phone, and name no provider, condition or amount.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <SummaryCard
        figure="Your records stay here"
        caption="Text leaves this phone only when you run a tool, and you see that text first."
      />
      {SECTIONS.map(({ title, tone, facts }) => (
        <Section key={title} title={title}>
          <ListCard>
            {facts.map((fact) => (
              <Row key={fact.title} align="flex-start" style={styles.fact}>
                <IconTile name={fact.icon} tone={tone} />
                <Column gap="xxs" fill>
                  <Text variant="rowTitle">{fact.title}</Text>
                  <Text color="secondaryText">{fact.text}</Text>
                </Column>
              </Row>
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.md } });

import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

export type Benefit = { icon: IconName; title: string; subtitle: string };

/** Says what a tool will do, while its form still lacks the record that it works on. */
export function ToolIntro({ benefits }: { benefits: readonly Benefit[] }): ReactElement {
  return (
    <Section title="What you get">
      <ListCard>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListCard>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { Caption } from '@/components/ui/text';
import { GUIDANCE_LINE } from '@/domain/tool';

export function GuidanceLine(): ReactElement {
  return <Caption align="center">{GUIDANCE_LINE}</Caption>;
}

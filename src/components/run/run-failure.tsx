import type { ReactElement } from 'react';

import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Caption } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/network';
import { getFailureMessage } from '@/libs/failure-messages';

type Props = { code: string | null; onRetry: () => void };

export function RunFailure({ code, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();
  const tone = code === 'stopped' ? 'warning' : 'danger';
  return (
    <Notice tone={tone} {...getFailureMessage(code)}>
      <Row wrap justify="space-between" gap="xs">
        <TextButton
          label="Retry"
          icon="refresh"
          color={tone}
          disabled={!isOnline}
          onPress={onRetry}
        />
        <Caption>{isOnline ? 'A failed run doesn’t count' : 'Needs a connection'}</Caption>
      </Row>
    </Notice>
  );
}

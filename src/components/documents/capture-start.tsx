import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SummaryCard } from '@/components/ui/summary-card';
import { Term } from '@/components/ui/term';
import { Caption, Text } from '@/components/ui/text';
import type { DocumentKind } from '@/domain/document';
import { useColors } from '@/libs/theme';

import type { CaptureSources } from './capture-sources';
import { KIND_STYLES } from './document-kinds';
import { ScanIllustration } from './scan-illustration';

export function ImportProgress(): ReactElement {
  return (
    <Card>
      <Row>
        <ActivityIndicator color={useColors().primary} aria-hidden />
        <Text role="status">Opening your selection…</Text>
      </Row>
    </Card>
  );
}

type Props = { sources: CaptureSources; kind: DocumentKind | undefined };

/** The ways to add the first page. */
export function CaptureStart({ sources, kind }: Props): ReactElement {
  return (
    <>
      {sources.permissionAction ? (
        <Notice
          icon="camera"
          title="Camera access is off"
          message="You can still choose a photo or a file, or type the text."
          action={{ ...sources.permissionAction, icon: undefined }}
        />
      ) : (
        <SummaryCard
          figure={`Scan ${kind ? KIND_STYLES[kind].noun : 'a bill, an EOB or a denial letter'}`}
          caption="Evenbill reads the dates and amounts, and you check them."
        >
          <ScanIllustration />
          <Button variant="onSummary" {...sources.cameraAction} />
        </SummaryCard>
      )}
      <ListCard>
        {sources.otherActions.map(({ label, subtitle, icon, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={subtitle}
            icon={icon}
            tone="blue"
            onPress={onPress}
          />
        ))}
      </ListCard>
      {kind === undefined && (
        <Row justify="center">
          <Term id="eob">
            <Caption>What is an EOB?</Caption>
          </Term>
        </Row>
      )}
      <Row gap="sm" justify="center">
        <Icon name="lock-closed" color="secondaryText" size="smallIcon" />
        <Caption>Pages are read on this phone and never uploaded.</Caption>
      </Row>
    </>
  );
}

import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDocuments } from '@/hooks/documents';

import { DocumentRow } from './document-row';
import { openCapture } from './navigation';

export function BillDocuments({ billId }: { billId: string }): ReactElement {
  const documents = useDocuments({ billId });
  const addDocument = (): void => openCapture({ billId });
  return (
    <Section
      title="Documents"
      action={documents.length > 0 ? { label: 'Add', onPress: addDocument } : undefined}
    >
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length === 0 && (
          <ListRow
            title="Add the bill or its EOB"
            subtitle="With both, Evenbill can compare them"
            icon="scan"
            tone="blue"
            onPress={addDocument}
          />
        )}
      </ListCard>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useProfile } from '@/hooks/profile';

import type { AppealProps } from './appeal-route';
import { openAppealSheet } from './navigation';

function formatOneLine(address: string): string {
  return address.replace(/\s*\n\s*/g, ', ');
}

/** The recipient and the sender, which the PDF prints above the letter. */
export function AddressCard({ appeal }: AppealProps): ReactElement {
  const { name, address } = useProfile();
  const { id, recipientName, recipientAddress } = appeal;
  return (
    <ListCard>
      <ListRow
        icon="business"
        title={`To ${recipientName || 'the appeals department'}`}
        subtitle={formatOneLine(recipientAddress)}
        badge={!recipientAddress && <Badge tone="warning" label="Add the address to mail it" />}
        onPress={() => openAppealSheet('details', id, 'recipientName')}
      />
      <ListRow
        icon="person"
        title={`From ${name || 'you'}`}
        subtitle={formatOneLine(address)}
        badge={!address && <Badge tone="warning" label="Add your address" />}
        onPress={() => openAppealSheet('details', id)}
      />
    </ListCard>
  );
}

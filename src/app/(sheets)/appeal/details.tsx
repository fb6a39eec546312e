import type { ReactElement } from 'react';

import { AppealRoute } from '@/components/appeals/appeal-route';
import { DetailsEditor } from '@/components/appeals/details-editor';

export default function AppealDetailsRoute(): ReactElement {
  return <AppealRoute screen={DetailsEditor} />;
}

import type { ReactElement } from 'react';

import { AppealRoute } from '@/components/appeals/appeal-route';
import { SentEditor } from '@/components/appeals/sent-editor';

export default function AppealSentRoute(): ReactElement {
  return <AppealRoute screen={SentEditor} />;
}

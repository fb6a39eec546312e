import type { ReactElement } from 'react';

import { AppealRoute } from '@/components/appeals/appeal-route';
import { LetterEditor } from '@/components/appeals/letter-editor';

export default function AppealLetterRoute(): ReactElement {
  return <AppealRoute screen={LetterEditor} />;
}

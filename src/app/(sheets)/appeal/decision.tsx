import type { ReactElement } from 'react';

import { AppealRoute } from '@/components/appeals/appeal-route';
import { DecisionEditor } from '@/components/appeals/decision-editor';

export default function AppealDecisionRoute(): ReactElement {
  return <AppealRoute screen={DecisionEditor} />;
}

import type { ReactElement } from 'react';

import { AppealRoute } from '@/components/appeals/appeal-route';
import { AppealScreen } from '@/tools/appeal/appeal-screen';

export default function AppealDetailRoute(): ReactElement {
  return <AppealRoute screen={AppealScreen} />;
}

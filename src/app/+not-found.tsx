import type { ReactElement } from 'react';

import { MissingRecord } from '@/components/ui/missing-record';

export default function NotFoundRoute(): ReactElement {
  return <MissingRecord noun="page" />;
}

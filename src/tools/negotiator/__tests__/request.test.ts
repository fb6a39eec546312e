import { createLine } from '@/domain/__tests__/fixtures';
import { createCase } from '@/domain/negotiation/__tests__/fixtures';
import { EMPTY_PROFILE } from '@/domain/profile';

import { prepareRequest } from '../../run/prepare-request';
import { negotiatorLogic } from '../logic';

it('redacts a name at any position of a long line description', () => {
  const lines = Array.from({ length: 60 }, (_, index) =>
    createLine({ code: null, description: `${'x'.repeat(100 + index)} Okonkwo` }),
  );
  const input = { ...createCase({ lines }), billId: 'bill', provider: 'Northside Imaging' };
  const profile = { ...EMPTY_PROFILE, name: 'Adaeze Okonkwo' };

  const { request } = prepareRequest('negotiator', negotiatorLogic.buildRequest(input), {
    profile,
    plans: [],
    hiddenWords: [],
  });

  expect(JSON.stringify(request)).not.toContain('Okon');
});

import { formatProcedureTitle, resolveProcedure } from '..';

test('takes the category of the service that the text names', () => {
  expect(resolveProcedure('mri of my knee', null)).toEqual({
    procedure: 'mri of my knee',
    serviceId: 'knee-mri',
    category: 'imaging',
  });
});

test('accepts free text that names no service', () => {
  expect(resolveProcedure('Cystoscopy', null)).toMatchObject({
    serviceId: null,
    category: 'other',
  });
});

test('lets a chosen category override an inferred match', () => {
  expect(resolveProcedure('visit to discuss my MRI', 'specialist')).toMatchObject({
    serviceId: null,
    category: 'specialist',
  });
});

test('ignores a category left over from earlier text once a catalog name is chosen', () => {
  expect(resolveProcedure('Knee MRI', 'specialist').category).toBe('imaging');
});

test('shortens a long description to a title that ends on a whole word', () => {
  const procedure = resolveProcedure(
    'removal of a small cyst from the back of my left wrist',
    null,
  );
  expect(formatProcedureTitle(procedure)).toBe('Removal of a small cyst from the back…');
});

test('capitalizes an acronym in the title', () => {
  expect(formatProcedureTitle(resolveProcedure('knee mri', null))).toBe('Knee MRI');
});

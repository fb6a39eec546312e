import { CATALOG, getService } from '..';

test('lists at least 120 services', () => {
  expect(CATALOG.length).toBeGreaterThanOrEqual(120);
});

test('gives every service its own id', () => {
  expect(new Set(CATALOG.map(({ id }) => id)).size).toBe(CATALOG.length);
});

test('contains no five-digit procedure code', () => {
  expect(JSON.stringify(CATALOG)).not.toMatch(/\d{5}/);
});

test.each(CATALOG.filter(({ counterpartId }) => counterpartId))(
  'links $id to a counterpart of the opposite preventive status',
  (service) => {
    expect(getService(service.counterpartId)).toMatchObject({
      counterpartId: service.id,
      isPreventive: !service.isPreventive,
    });
  },
);

test('returns undefined for an unknown id', () => {
  expect(getService('retired-service')).toBeUndefined();
});

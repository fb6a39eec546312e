import { CATALOG, matchService, searchServices } from '..';

function searchIds(query: string): string[] {
  return searchServices(query).map(({ id }) => id);
}

describe('searchServices', () => {
  test.each([
    ['knee mri', 'knee-mri'],
    ['MRI of my left knee', 'knee-mri'],
    ['kne mri', 'knee-mri'],
    ['knee mir', 'knee-mri'],
    ['knee rep', 'knee-replacement'],
    ['chest x ray', 'chest-xray'],
    ['physcial therapy', 'physical-therapy'],
    ['fisical therapy', 'physical-therapy'],
    ['ultrasond pregnancy', 'pregnancy-ultrasound'],
    ['gall bladder removal', 'gallbladder-removal'],
    ['dermotologist', 'dermatology-visit'],
    ['catarack surgery', 'cataract-surgery'],
    ['ambulence', 'ground-ambulance'],
    ['c-section', 'cesarean-birth'],
    ['E.R.', 'emergency-visit'],
    ['tonsilectomy', 'tonsil-removal'],
  ])('ranks the intended service first for %j', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test.each(['colonoscopy', 'colonscopy', 'colonoscpoy', 'colonos'])(
    'offers both the screening and the diagnostic form for %j',
    (query) => {
      expect(searchIds(query)).toEqual(
        expect.arrayContaining(['screening-colonoscopy', 'diagnostic-colonoscopy']),
      );
    },
  );

  test('ranks every service first for its own name', () => {
    const misranked = CATALOG.filter(({ id, name }) => searchIds(name)[0] !== id);
    expect(misranked.map(({ id }) => id)).toEqual([]);
  });

  test.each(['', '   ', '???', 'zzqqxx', 'of the'])('returns nothing for %j', (query) => {
    expect(searchServices(query)).toEqual([]);
  });

  test('returns at most `limit` services', () => {
    expect(searchServices('mri', 3)).toHaveLength(3);
  });
});

describe('matchService', () => {
  test('matches every name and alias to its own service', () => {
    const mismatches = CATALOG.flatMap((service) =>
      [service.name, ...service.aliases].filter((text) => matchService(text) !== service),
    );
    expect(mismatches).toEqual([]);
  });

  test('matches a name inside a longer description', () => {
    expect(matchService('MRI of my right knee without contrast')?.id).toBe('knee-mri');
  });

  test('reads an unqualified colonoscopy as diagnostic', () => {
    expect(matchService('colonoscopy')?.id).toBe('diagnostic-colonoscopy');
  });

  test('does not read a screening with symptoms as preventive', () => {
    expect(matchService('screening colonoscopy for bleeding')?.id).toBe('diagnostic-colonoscopy');
  });

  test('matches nothing when the text names two services', () => {
    expect(matchService('physical therapy after knee replacement')).toBeUndefined();
  });

  test('does not match a different procedure with a similar spelling', () => {
    expect(matchService('cystoscopy')).toBeUndefined();
  });
});

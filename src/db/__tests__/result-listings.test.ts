import { accountSamples, insertListedResult } from '@dev/samples/account';
import { createTestContext } from '@dev/testing/database';

import { countResults, listResults, type ResultFilter } from '../result-listings';

async function listTitles(filter: ResultFilter): Promise<string[]> {
  const context = await createTestContext();
  insertListedResult(context, { title: 'Mom’s knee MRI', outputText: 'You pay 20% of the rest.' });
  insertListedResult(context, { title: 'Statin', tool: 'prescription' });
  insertListedResult(context, { title: 'Unsaved MRI', isSaved: false });
  return listResults(context.db, filter).map(({ title }) => title);
}

test.each<[string, ResultFilter, string[]]>([
  ['no filter, newest first', {}, ['Unsaved MRI', 'Statin', 'Mom’s knee MRI']],
  ['the list', { isSaved: false }, ['Unsaved MRI']],
  ['the tool', { tool: 'prescription' }, ['Statin']],
  ['words in any order and case', { search: ' mri  KNEE ' }, ['Mom’s knee MRI']],
  ['a straight apostrophe', { search: "mom's" }, ['Mom’s knee MRI']],
  ['the explanation', { search: 'rest' }, ['Mom’s knee MRI']],
  ['a literal percent sign', { search: '%' }, ['Mom’s knee MRI']],
  ['a literal underscore', { search: '_' }, []],
])('lists results by %s', async (_name, filter, expectedTitles) => {
  expect(await listTitles(filter)).toEqual(expectedTitles);
});

test('pages through 5,000 results without a gap or a repeat', async () => {
  const context = await createTestContext();
  context.db.transaction((db) => accountSamples.manyListedResults({ ...context, db }));
  const pages = Array.from({ length: 100 }, (_page, index) =>
    listResults(context.db, { isSaved: true }, { limit: 50, offset: index * 50 }),
  );
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(5000);
});

test('counts results by list and tool', async () => {
  const context = await createTestContext();
  insertListedResult(context);
  insertListedResult(context);
  insertListedResult(context, { isSaved: false, tool: 'eob' });
  expect(countResults(context.db)).toEqual([
    { isSaved: false, tool: 'eob', resultCount: 1 },
    { isSaved: true, tool: 'coverage', resultCount: 2 },
  ]);
});

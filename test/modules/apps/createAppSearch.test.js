import { createAppSearch } from '../../../src/modules/apps/createAppSearch';

const APPS = ['Café', 'Camera', 'Reel'].map((label, index) => ({
  label,
  packageName: `org.p${index}`,
}));

test.each([
  ['typing on', ['c', 'ca', 'caf'], ['Café']],
  ['deleting a letter', ['caf', 'ca'], ['Café', 'Camera']],
  ['replacing the query', ['caf', 'reel'], ['Reel']],
  ['clearing the query', ['caf', ' '], ['Café', 'Camera', 'Reel']],
])('after %s, the result is that of the last query', (_, queries, expectedLabels) => {
  const results = queries.map(createAppSearch(APPS));

  expect(results.at(-1).map(app => app.label)).toEqual(expectedLabels);
});

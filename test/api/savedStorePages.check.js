// Needs pages saved from the store, so `npm test` does not run it. docs/updates.md has the command.
import { createStoreVersionSource } from '../../src/api/createStoreVersionSource';
import { readSavedStorePages } from '../support/readSavedStorePages';
import { startStoreServer } from '../support/startStoreServer';

const directory = process.env.STORE_PAGES_DIRECTORY;
if (!directory) {
  throw new Error('STORE_PAGES_DIRECTORY must name a directory of pages with an expected.json');
}
const pages = readSavedStorePages(directory);

let server;
beforeAll(async () => {
  server = await startStoreServer((response, packageName) =>
    response.end(pages.find(page => page.packageName === packageName).html),
  );
});
afterAll(() => server.close());

test.each(pages)('$file gives its expected values', async expected => {
  const { packageName, status, version, updatedAt } = expected;

  const listing = await createStoreVersionSource({ baseUrl: server.baseUrl }).lookup(packageName);

  expect(listing).toMatchObject({ status, version, updatedAt });
});

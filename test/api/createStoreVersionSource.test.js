import { once } from 'node:events';
import { createStoreVersionSource } from '../../src/api/createStoreVersionSource';
import { createStorePage } from '../support/createStorePage';
import { startStoreServer } from '../support/startStoreServer';

const packageName = 'com.example.notes';
const page = createStorePage({ packageName, version: '2.4.1', releaseNotesHtml: 'Añadido ✓' });

let server;
afterEach(() => server.close());

async function createSource(handleRequest, options) {
  server = await startStoreServer(handleRequest);
  return createStoreVersionSource({ baseUrl: server.baseUrl, ...options });
}

test('a listing page gives its version and release notes', async () => {
  const source = await createSource(response => response.end(page));

  await expect(source.lookup(packageName)).resolves.toMatchObject({
    status: 'found',
    version: '2.4.1',
    releaseNotes: 'Añadido ✓',
  });
});

test('the request carries the package name and a fixed language', async () => {
  const source = await createSource(response => response.end(page));

  await source.lookup(packageName);

  expect(server.requests[0].url).toBe('/store/apps/details?id=com.example.notes&hl=en');
});

test('the request has no header about the user, also after the store set a cookie', async () => {
  const source = await createSource(response => response.setHeader('Set-Cookie', 'id=1').end(page));

  await source.lookup(packageName);
  await source.lookup(packageName);

  expect(Object.keys(server.requests[1].headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'cache-control',
    'connection',
    'host',
    'user-agent',
  ]);
});

test('a package name cannot add a query parameter', async () => {
  const source = await createSource(response => response.writeHead(404).end());

  await source.lookup('a&gl=US#');

  expect(server.requests[0].url).toBe('/store/apps/details?id=a%26gl%3DUS%23&hl=en');
});

test('status 404 means missing', async () => {
  const source = await createSource(response => response.writeHead(404).end('Not found'));

  await expect(source.lookup(packageName)).resolves.toEqual({
    status: 'missing',
    version: null,
    updatedAt: null,
    releaseNotes: null,
  });
});

test.each([
  [429, 'throttled'],
  [503, 'throttled'],
  [500, 'network'],
  [403, 'unreadable'],
])('status %i rejects as %s', async (status, kind) => {
  const source = await createSource(response => response.writeHead(status).end());

  await expect(source.lookup(packageName)).rejects.toMatchObject({ kind });
});

test('a redirect to a captcha page rejects as throttled', async () => {
  const source = await createSource((response, _packageName, request) =>
    request.url === '/sorry/index'
      ? response.end('<form id="captcha-form"></form>')
      : response.writeHead(302, { Location: '/sorry/index' }).end(),
  );

  await expect(source.lookup(packageName)).rejects.toMatchObject({ kind: 'throttled' });
});

test.each([
  ['an unrecognised layout', '<html><body>Version 2.4.1</body></html>'],
  ['a page that ends inside the record', page.slice(0, page.indexOf('2.4.1'))],
])('%s rejects as unreadable', async (_case, html) => {
  const source = await createSource(response => response.end(html));

  await expect(source.lookup(packageName)).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a connection that closes during the reply rejects as network', async () => {
  const source = await createSource(response =>
    response.write(page.slice(0, 500), () => response.destroy()),
  );

  await expect(source.lookup(packageName)).rejects.toMatchObject({ kind: 'network' });
});

test.each([
  ['before the headers', () => {}],
  ['inside the body', response => response.write(page.slice(0, 500))],
])('a reply that stalls %s rejects as timeout', async (_case, handleRequest) => {
  const source = await createSource(handleRequest, { timeoutMs: 100 });

  await expect(source.lookup(packageName)).rejects.toMatchObject({ kind: 'timeout' });
});

test('aborting the signal closes the connection', async () => {
  const source = await createSource(() => {});
  const controller = new AbortController();
  const lookup = source.lookup(packageName, { signal: controller.signal });
  const [, response] = await server.waitForRequest();
  const closing = once(response, 'close');

  controller.abort();

  await expect(lookup).rejects.toThrow('aborted');
  await closing;
  expect(response.writableEnded).toBe(false);
});

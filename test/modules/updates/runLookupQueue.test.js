import { createFakeStore } from '../../../dev/standIns/createFakeStore';
import { createFakeSystem } from '../../../dev/standIns/createFakeSystem';
import { runLookupQueue } from '../../../src/modules/updates/runLookupQueue';

const LISTED = { version: '1.0' };
const THROTTLED = { failure: 'throttled' };

beforeEach(() => jest.useFakeTimers());

/** Starts a queue over the packages `app0`, `app1`, …, one per store entry; each takes 100 ms. */
function startQueue(entries) {
  const system = createFakeSystem();
  const store = createFakeStore(system);
  store.state.latencyMs = 100;
  entries.forEach((entry, index) => store.entries.set(`app${index}`, entry));
  const controller = new AbortController();
  const results = {};
  const outcome = runLookupQueue([...store.entries.keys()], {
    storeVersionSource: store.source,
    connectivity: system.connectivity,
    signal: controller.signal,
    onResult: (packageName, result) => (results[packageName] = result),
  });
  return { system, store, controller, results, outcome };
}

test('four lookups run at once', () => {
  const { store } = startQueue(Array(10).fill(LISTED));

  expect(store.listRequestedNames()).toEqual(['app0', 'app1', 'app2', 'app3']);
});

test('a finished lookup is reported and replaced while the others still run', async () => {
  const { store, results } = startQueue([{ ...LISTED, delayMs: 10 }, ...Array(9).fill(LISTED)]);

  await jest.advanceTimersByTimeAsync(10);

  expect(Object.keys(results)).toEqual(['app0']);
  expect(store.requests).toHaveLength(5);
});

test('a lookup is aborted and retried after 10 s', async () => {
  const { store } = startQueue([{ failure: 'stalled' }]);
  const listAbortStates = () => store.requests.map(request => request.signal.aborted);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(listAbortStates()).toEqual([false]);

  await jest.advanceTimersByTimeAsync(1);
  expect(listAbortStates()).toEqual([true, false]);
});

test.each([
  ['stalled', 'timeout', 2],
  ['network', 'network', 2],
  ['throttled', 'throttled', 1],
  ['unreadable', 'unreadable', 1],
])('a %s lookup ends as %s after %i requests', async (failure, errorKind, requestCount) => {
  const { store, results } = startQueue([{ failure }]);

  await jest.runAllTimersAsync();

  expect(results.app0).toEqual({ status: 'error', errorKind });
  expect(store.requests).toHaveLength(requestCount);
});

test('a retry that succeeds gives the listing', async () => {
  const { store, results } = startQueue([{ failure: 'network' }]);
  store.entries.set('app0', LISTED);

  await jest.runAllTimersAsync();

  expect(results.app0).toMatchObject({ status: 'found', version: '1.0' });
});

test('cancelling aborts the requests in flight and starts no other', async () => {
  const { store, controller, results, outcome } = startQueue(Array(10).fill(LISTED));

  controller.abort();

  await expect(outcome).resolves.toBe('cancelled');
  expect(store.requests.map(request => request.signal.aborted)).toEqual(Array(4).fill(true));
  expect(results).toEqual({});
});

test('three throttled replies in a row stop the queue', async () => {
  const { results, outcome } = startQueue(Array(10).fill(THROTTLED));

  await jest.runAllTimersAsync();

  await expect(outcome).resolves.toBe('throttled');
  expect(Object.keys(results)).toEqual(['app0', 'app1', 'app2']);
});

test('throttled replies with an answer between them do not stop the queue', async () => {
  const { outcome } = startQueue([THROTTLED, THROTTLED, LISTED, THROTTLED, THROTTLED, LISTED]);

  await jest.runAllTimersAsync();

  await expect(outcome).resolves.toBe('done');
});

test('losing the connection stops the queue', async () => {
  const { system, results, outcome } = startQueue(Array(10).fill(LISTED));
  system.state.isOnline = false;

  await jest.runAllTimersAsync();

  await expect(outcome).resolves.toBe('offline');
  expect(Object.keys(results)).toEqual(['app0']);
});

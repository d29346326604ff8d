import { createSampleApp } from '../../dev/sampleData/createSampleApp';
import { createFakePhone } from '../../dev/standIns/createFakePhone';
import { summarizeApp } from '../../src/modules/apps/AppSummary';
import { getUpdateRunner } from '../../src/store/updateRunner';
import { getUpdateStore } from '../../src/store/updateStore';

const LATENCY_MS = 100;
const apps = Array.from({ length: 10 }, (_, index) =>
  summarizeApp(createSampleApp({ label: 'App', packageName: `app${index}` })),
);

let phone;
let runner;
let getState;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone();
  phone.store.state.latencyMs = LATENCY_MS;
  apps.forEach(app => phone.store.entries.set(app.packageName, { version: '2.0' }));
  const services = phone.createServices();
  runner = getUpdateRunner(services);
  getState = getUpdateStore(services).getState;
});

const readStateAfterRestart = () => getUpdateStore(phone.createServices()).getState();
const listStatuses = ({ checks }) => apps.map(app => checks.get(app.packageName)?.status);
const FOUR_CHECKED = [...Array(4).fill('available'), ...Array(6).fill('pending')];

async function runCheck(checkedApps = apps, scope = 'all') {
  void runner.checkApps(checkedApps, scope);
  await jest.runAllTimersAsync();
}

async function runUntilFourResults() {
  void runner.checkApps(apps, 'all');
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
}

async function cancelRun() {
  runner.cancelRun();
  await jest.runAllTimersAsync();
}

test('a finished run and its results survive a restart', async () => {
  await runCheck();

  const state = readStateAfterRestart();
  expect(state.run).toMatchObject({ id: 1, state: 'done', done: 10, total: 10 });
  expect(listStatuses(state)).toEqual(Array(10).fill('available'));
});

test('cancelling marks the run cancelled and the remaining checks pending', async () => {
  await runUntilFourResults();

  await cancelRun();

  expect(getState().run).toMatchObject({ state: 'cancelled', done: 4 });
  expect(listStatuses(getState())).toEqual(FOUR_CHECKED);
});

test('the run after a cancel starts with the remaining apps', async () => {
  await runUntilFourResults();
  await cancelRun();
  phone.store.requests.length = 0;

  await runUntilFourResults();

  expect(phone.store.listRequestedNames().slice(0, 4)).toEqual(['app4', 'app5', 'app6', 'app7']);
});

test('a killed run is failed at the next launch, with its remaining checks pending', async () => {
  await runCheck();
  jest.advanceTimersByTime(60_000);
  await runUntilFourResults();

  const state = readStateAfterRestart();

  expect(state.run).toMatchObject({ id: 2, state: 'failed', failure: 'interrupted', done: 4 });
  expect(listStatuses(state)).toEqual(FOUR_CHECKED);
});

test('throttling fails the run and leaves the remaining checks pending', async () => {
  phone.store.state.remainingQuota = 0;

  await runCheck();

  expect(getState().run).toMatchObject({ state: 'failed', failure: 'throttled' });
  expect(listStatuses(getState())).toEqual([
    ...Array(3).fill('error'),
    ...Array(7).fill('pending'),
  ]);
});

test('a second start during a run creates no run', async () => {
  void runner.checkApps(apps, 'all');
  await runCheck();

  expect(getState().run.id).toBe(1);
  expect(phone.store.requests).toHaveLength(10);
});

test('an app that is uninstalled during its lookup gets no check', async () => {
  await runUntilFourResults();
  const installedApps = apps.filter(app => app.packageName !== 'app5');

  runner.dropUninstalledApps(new Map(installedApps.map(app => [app.packageName, app])));
  await jest.runAllTimersAsync();

  expect(readStateAfterRestart().checks.has('app5')).toBe(false);
  expect(getState().run).toMatchObject({ state: 'done', done: 9, total: 9 });
});

test('checking a subset leaves the time of the last check', async () => {
  await runCheck();
  const { lastCheckedAt } = getState();

  await runCheck([apps[0]], 'subset');

  expect(getState().lastCheckedAt).toBe(lastCheckedAt);
});

test('a run that is cancelled before any result is not a last check', async () => {
  void runner.checkApps(apps, 'all');
  await jest.advanceTimersByTimeAsync(1);

  await cancelRun();

  expect(getState().lastCheckedAt).toBeNull();
});

test('a damaged check resets only itself', async () => {
  await runCheck();

  phone.storage.setString('updateChecks/app0', '{"version":1,"value":{"status":7}}');

  expect(listStatuses(readStateAfterRestart())).toEqual([undefined, ...Array(9).fill('available')]);
});

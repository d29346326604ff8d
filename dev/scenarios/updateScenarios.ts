import dayjs from 'dayjs';
import { summarizeApp } from '../../src/modules/apps/AppSummary';
import { createFinishedCheck, type LookupResult } from '../../src/modules/updates/UpdateCheck';
import { getUpdateRunner } from '../../src/store/updateRunner';
import { createUpdateStorage } from '../../src/store/updateStorage';
import { createSampleStoreEntry } from '../sampleData/createSampleStoreEntry';
import { createNumberedApps } from '../sampleData/createTypicalApps';
import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

const STORE_LATENCY_MS = 350;
const IGNORED_PACKAGE_NAME = 'com.example.deckhand';
const TIMED_OUT_PACKAGE_NAME = 'com.example.reel';

function publishListings({ packages, store }: FakePhone): void {
  for (const app of packages.listApps()) {
    const entry = createSampleStoreEntry(app);
    if (entry) {
      store.entries.set(app.packageName, entry);
    }
  }
}

function listCheckableApps({ packages }: FakePhone) {
  return packages
    .listApps()
    .filter(app => !app.isSystem && app.packageName !== IGNORED_PACKAGE_NAME)
    .map(summarizeApp);
}

function removeUpdateData({ storage }: FakePhone): void {
  storage
    .listKeys()
    .filter(key => key.startsWith('update'))
    .forEach(storage.remove);
}

/** Fills the store with listings and the phone with the results of a check yesterday evening. */
export async function setUpTypicalUpdateData(phone: FakePhone): Promise<void> {
  publishListings(phone);
  const stored = createUpdateStorage(phone.storage);
  const checkedAt = dayjs().subtract(1, 'day').hour(21).minute(14).valueOf();
  for (const app of listCheckableApps(phone)) {
    const result: LookupResult =
      app.packageName === TIMED_OUT_PACKAGE_NAME
        ? { status: 'error', errorKind: 'timeout' }
        : await phone.store.source.lookup(app.packageName);
    stored.checks.write(app.packageName, createFinishedCheck(app, result, checkedAt));
  }
  stored.exclusions.write(IGNORED_PACKAGE_NAME, { kind: 'ignoredApp' });
  stored.lastCheckedAt.write(checkedAt);
  phone.store.requests.length = 0;
  phone.store.state.latencyMs = STORE_LATENCY_MS;
}

/** Leaves in storage what a process leaves when it is killed after `resultCount` results. */
async function simulateKilledRun(phone: FakePhone, resultCount: number): Promise<void> {
  const apps = listCheckableApps(phone);
  const startedAt = Date.now();
  phone.store.state.latencyMs = 0;
  await getUpdateRunner(phone.createServices()).checkApps(apps.slice(0, resultCount), 'all');
  phone.store.state.latencyMs = STORE_LATENCY_MS;

  const stored = createUpdateStorage(phone.storage);
  stored.queue.write(apps.map(app => app.packageName));
  stored.run.write({
    id: 1,
    scope: 'all',
    startedAt,
    finishedAt: null,
    total: apps.length,
    done: resultCount,
    state: 'running',
    failure: null,
  });
}

export const UPDATE_SCENARIOS: Scenario[] = [
  { id: 'never-checked', title: 'Never checked', setUp: removeUpdateData },
  {
    id: 'offline',
    title: 'Offline',
    setUp({ system }) {
      system.state.isOnline = false;
    },
  },
  {
    id: 'throttling-store',
    title: 'Throttling store',
    setUp({ store }) {
      store.state.remainingQuota = 12;
    },
  },
  {
    id: 'stalling-store',
    title: 'Store that stops answering',
    setUp(phone) {
      for (const { packageName } of listCheckableApps(phone).slice(36)) {
        phone.store.entries.set(packageName, { failure: 'stalled' });
      }
    },
  },
  {
    id: 'interrupted-run',
    title: 'Check interrupted by the system',
    setUp: phone => simulateKilledRun(phone, 22),
  },
  {
    id: 'many-updates',
    title: '2,000 apps to check',
    setUp(phone) {
      removeUpdateData(phone);
      createNumberedApps(2000 - phone.packages.listApps().length).forEach(
        phone.packages.installApp,
      );
      publishListings(phone);
      phone.storeSetting('includeSystemInUpdates', true);
    },
  },
];

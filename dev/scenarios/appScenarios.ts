import { syncApps } from '../../src/modules/apps/syncApps';
import { getAppCache } from '../../src/store/appCache';
import { createNumberedApps } from '../sampleData/createTypicalApps';
import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

async function storeAppCache({ packages, system, createServices }: FakePhone): Promise<void> {
  const snapshot = await syncApps(packages.bridge, undefined, system.state.locale.languageTag);
  getAppCache(createServices()).write(snapshot);
}

export const APP_SCENARIOS: Scenario[] = [
  { id: 'typical', title: 'Typical phone' },
  {
    id: 'first-launch',
    title: 'First launch',
    setUp(phone) {
      phone.storage.listKeys().forEach(phone.storage.remove);
      phone.usage.state.hasAccess = false;
    },
  },
  {
    id: 'many-apps',
    title: '2,000 apps',
    setUp({ packages }) {
      createNumberedApps(2000 - packages.listApps().length).forEach(packages.installApp);
    },
  },
  {
    id: 'spanish',
    title: 'Spanish device',
    setUp({ system }) {
      system.state.locale = { languageTag: 'es-ES', uses24HourClock: true };
    },
  },
  {
    id: 'stalled-device',
    title: 'Device calls that never answer',
    setUp({ monitor }) {
      monitor.stalledMethods = new Set(monitor.readMethods);
    },
  },
  {
    id: 'failing-device',
    title: 'Failing device calls',
    setUp({ monitor }) {
      monitor.failingMethods = new Set(monitor.readMethods);
    },
  },
  {
    id: 'failing-device-cached',
    title: 'Failing device calls, cached list',
    async setUp(phone) {
      await storeAppCache(phone);
      phone.monitor.failingMethods = new Set(phone.monitor.readMethods);
    },
  },
  {
    id: 'filtered-list',
    title: 'Vendor hides the app list',
    setUp({ packages }) {
      packages.state.listAccess = 'denied';
    },
  },
  {
    id: 'render-error',
    title: 'Error while rendering',
    setUp({ packages }) {
      // A value outside the bridge's contract makes the list throw when it formats the row.
      packages.listApps().forEach(app => Object.assign(app, { sizeBytes: null }));
    },
  },
];

import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { createFakePhone } from '../../../dev/standIns/createFakePhone';
import { FilteredListingError, syncApps } from '../../../src/modules/apps/syncApps';

async function createSyncedPhone(labels = ['Atlas', 'Reel']) {
  const phone = createFakePhone();
  labels.forEach(label => phone.packages.installApp(createSampleApp({ label })));
  const previous = await syncApps(phone.packages.bridge, undefined, 'en');
  return { phone, previous, bridge: phone.monitor.bridge };
}

test('an unchanged listing returns the previous snapshot and reads no package', async () => {
  const { phone, previous, bridge } = await createSyncedPhone();

  expect(await syncApps(bridge, previous, 'en')).toBe(previous);
  expect(phone.monitor.getCalls('readPackages')).toEqual([]);
});

test.each([{ updatedAt: 1 }, { versionCode: 2 }, { isEnabled: false }, { isArchived: true }])(
  'only the package that changed to %j is read again',
  async change => {
    const { phone, previous, bridge } = await createSyncedPhone();
    phone.packages.installApp(createSampleApp({ label: 'Reel', ...change }));

    await syncApps(bridge, previous, 'en');

    expect(phone.monitor.getCalls('readPackages')).toEqual([[['com.example.reel']]]);
  },
);

test('a new language reads every label again', async () => {
  const { phone, previous, bridge } = await createSyncedPhone(['Atlas']);

  await syncApps(bridge, previous, 'es');

  expect(phone.monitor.getCalls('readPackages')).toEqual([[['android', 'com.example.atlas']]]);
});

test('labels sort alphabetically, with numbers by value', async () => {
  const { previous } = await createSyncedPhone(['Zoo', 'Game 10', 'Écho', 'game 9']);

  expect(previous.apps.map(app => app.label)).toEqual([
    'Android System',
    'Écho',
    'game 9',
    'Game 10',
    'Zoo',
  ]);
});

test('a blank label is replaced by the package name', async () => {
  const { phone, previous, bridge } = await createSyncedPhone([]);
  phone.packages.installApp(createSampleApp({ label: ' ', packageName: 'org.blank' }));

  const { apps } = await syncApps(bridge, previous, 'en');

  expect(apps.map(app => app.label)).toContain('org.blank');
});

test('a listing without the package "android" is rejected as filtered', async () => {
  const { phone, previous, bridge } = await createSyncedPhone();
  phone.packages.state.listAccess = 'denied';

  await expect(syncApps(bridge, previous, 'en')).rejects.toThrow(FilteredListingError);
});

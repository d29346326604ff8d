import { screen } from '@testing-library/react-native';
import { listRowTitles } from '../../support/listRowTitles';
import { listBackupPaths } from '../../support/phoneFiles';
import {
  chooseSystemOption,
  createPhone,
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderApp,
} from '../../support/renderApp';
import { pressBackInSheet, pressSheetButton } from '../../support/transfers';

const getTimeDaysAgo = dayCount => Date.now() - dayCount * 86_400_000;

/** Each app was installed 500 days ago and last used `unusedDays` ago, or never. */
function createUsagePhone(apps) {
  const phone = createPhone(apps.map(app => ({ installedAt: getTimeDaysAgo(500), ...app })));
  for (const { packageName, unusedDays, storage } of phone.packages.listApps()) {
    if (unusedDays !== undefined) {
      phone.usage.state.lastUsedTimes.set(packageName, getTimeDaysAgo(unusedDays));
    }
    if (storage) {
      phone.usage.state.storageUsage.set(packageName, storage);
    }
  }
  return phone;
}

async function openUnusedApps(phone) {
  await renderApp(phone);
  await openTab('Dashboard');
  await pressText('Unused apps');
}

const APPS = [
  { label: 'Recent', unusedDays: 29 },
  { label: 'Month', unusedDays: 31, storage: { appBytes: 300e6, dataBytes: 0, cacheBytes: 0 } },
  {
    label: 'Season',
    unusedDays: 100,
    storage: { appBytes: 100e6, dataBytes: 900e6, cacheBytes: 400e6 },
  },
  { label: 'Year', unusedDays: 365, storage: { appBytes: 800e6, dataBytes: 0, cacheBytes: 0 } },
];

test('the Dashboard card gives the count and the space, with the cache counted once', async () => {
  await renderApp(createUsagePhone(APPS));

  await openTab('Dashboard');

  expect(screen.getByText('3 apps unused for 30 days · 2.1 GB')).toBeOnTheScreen();
});

test.each([
  ['30 days', ['Season', 'Year', 'Month']],
  ['90 days', ['Season', 'Year']],
  ['180 days', ['Year']],
])('"%s" lists the apps unused that long, largest first', async (period, expectedTitles) => {
  await openUnusedApps(createUsagePhone(APPS));

  await pressRole('radio', period);

  expect(listRowTitles('unused-row')).toEqual(expectedTitles);
});

test('an app without a record says "No use recorded"', async () => {
  await openUnusedApps(createUsagePhone([{ label: 'Never' }]));

  expect(screen.getByText('No use recorded')).toBeOnTheScreen();
});

test.each([
  ['an app installed within the period', () => ({ installedAt: getTimeDaysAgo(10) })],
  ['the active launcher', () => ({ packageName: 'com.example.launcher' })],
  ['the active keyboard', () => ({ packageName: 'com.example.keyboard' })],
  ['Kitscope', () => ({ packageName: 'app.kitscope' })],
  ['a system app', () => ({ isSystem: true })],
  ['an archived app', () => ({ isArchived: true })],
])('%s is not unused', async (_, getFields) => {
  const phone = createUsagePhone([{ label: 'Candidate', ...getFields() }]);
  phone.packages.state.defaultApps = {
    launcherPackageName: 'com.example.launcher',
    keyboardPackageName: 'com.example.keyboard',
  };

  await openUnusedApps(phone);

  expect(screen.getByText('No app has gone unused for 30 days')).toBeOnTheScreen();
});

test('an app uninstalled from its system page leaves the list', async () => {
  const phone = createUsagePhone(APPS);
  await openUnusedApps(phone);
  await pressText('Year');

  await pressButton('Uninstall');
  await chooseSystemOption(phone, 'Uninstall');

  expect(listRowTitles('unused-row')).toEqual(['Season', 'Month']);
});

test('"Back up, then uninstall" opens the system page after the backup', async () => {
  const phone = createUsagePhone(APPS);
  await openUnusedApps(phone);
  await pressText('Year');

  await pressButton('Back up, then uninstall');
  await pressSheetButton('Done');

  expect(listBackupPaths(phone)).toHaveLength(1);
  expect(phone.systemUi.getPage()).toMatchObject({ title: 'App info', detail: 'com.example.year' });
});

test('a failed backup does not lead on to the system page', async () => {
  const phone = createUsagePhone(APPS);
  phone.monitor.failingMethods.add('syncFile');
  await openUnusedApps(phone);
  await pressText('Year');

  await pressButton('Back up, then uninstall');
  await pressBackInSheet();

  expect(phone.systemUi.getPage()).toBeNull();
});

test('without usage access the grant card shows, and the list fills in on return', async () => {
  const phone = createUsagePhone(APPS);
  phone.usage.state.hasAccess = false;
  await openUnusedApps(phone);

  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');

  expect(listRowTitles('unused-row')).toEqual(['Season', 'Year', 'Month']);
});

test('a failed read shows the error', async () => {
  const phone = createUsagePhone(APPS);
  phone.monitor.failingMethods.add('listLastUsedTimes');

  await openUnusedApps(phone);

  expect(screen.getByText('Couldn’t read app usage')).toBeOnTheScreen();
});

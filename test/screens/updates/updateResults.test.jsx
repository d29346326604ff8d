import { screen } from '@testing-library/react-native';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import {
  advanceTime,
  applyChange,
  openTab,
  pressButton,
  restartApp,
  resumeApp,
} from '../../support/renderApp';
import {
  createPhoneWithListings,
  getRow,
  NOTES_APP,
  queryGroupHeader,
  renderCheckedApps,
  renderUpdatesTab,
} from '../../support/updatesTab';

const CHECK_KEY = 'updateChecks/com.example.notes';

test.each([
  ['Not listed in the store', undefined],
  ['Version varies with device', { version: null }],
  ['The versions can’t be compared', { version: 'Autumn' }],
  ['The store took too long to answer', { failure: 'stalled' }],
  ['Couldn’t reach the store', { failure: 'network' }],
  ['The store refused: too many requests', { failure: 'throttled' }],
  ['Couldn’t read the store page', { failure: 'unreadable' }],
])('Unknown gives the reason "%s"', async (reason, storeEntry) => {
  await renderCheckedApps([{ ...NOTES_APP, storeEntry }]);

  await advanceTime(20_000);

  expect(getRow('unknown').getByText(reason)).toBeOnTheScreen();
});

test('a varying app whose listing changed after its last update leads Unknown', async () => {
  const updatedAt = Date.UTC(2026, 5, 1, 12);
  await renderCheckedApps([
    { label: 'Atlas', updatedAt, storeEntry: { updatedAt: Date.UTC(2026, 4, 20, 12) } },
    { label: 'Drift', updatedAt, storeEntry: { updatedAt: new Date(2026, 5, 9).getTime() } },
  ]);

  const [firstRow, secondRow] = screen.getAllByTestId('update-row-unknown');
  expect(firstRow).toHaveTextContent(/Drift.*Store page changed on 9 Jun 2026/);
  expect(secondRow).not.toHaveTextContent(/changed/);
});

test('Up to date lists its apps once it is expanded', async () => {
  await renderCheckedApps([{ ...NOTES_APP, versionName: '2.4.1' }]);
  expect(screen.queryByTestId('update-row-upToDate')).toBeNull();

  await pressButton('Up to date, 1 app');

  expect(getRow('upToDate').getByText('Field Notes')).toBeOnTheScreen();
});

test('the time of the last check survives a restart', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 21, 14));
  const phone = await renderCheckedApps([NOTES_APP]);

  await restartApp(phone);
  await openTab('Updates');

  expect(screen.getByText('Last checked today, 21:14')).toBeOnTheScreen();
});

test('the time of the last check says yesterday on returning the next day', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 21, 14));
  const phone = await renderCheckedApps([NOTES_APP]);

  await resumeApp(phone, () => jest.setSystemTime(new Date(2027, 0, 10, 8)));

  expect(screen.getByText('Last checked yesterday, 21:14')).toBeOnTheScreen();
});

test('an update shows as a badge on Apps until the user installs it', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  await openTab('Apps');
  expect(screen.getByText('Update')).toBeOnTheScreen();

  const updatedApp = createSampleApp({ ...NOTES_APP, versionName: '2.4.1', versionCode: 2 });
  await applyChange(() => phone.packages.installApp(updatedApp));

  expect(screen.queryByText('Update')).toBeNull();
});

test('the filter "Has an update" lists only apps with an update', async () => {
  const phone = await renderCheckedApps([NOTES_APP, { label: 'Reel' }]);
  phone.storeSetting('appFilters', ['hasUpdate']);

  await restartApp(phone);

  expect(screen.getByTestId('app-row')).toHaveTextContent(/Field Notes/);
});

test('an error keeps the last known version and its badge', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  phone.store.entries.set(NOTES_APP.packageName, { failure: 'network' });

  await pressButton('Check all');

  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();
  expect(getRow('available').getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  await openTab('Apps');
  expect(screen.getByText('Update')).toBeOnTheScreen();
});

test('an error moves an app from Up to date to Unknown', async () => {
  const phone = await renderCheckedApps([{ ...NOTES_APP, versionName: '2.4.1' }]);
  phone.store.entries.set(NOTES_APP.packageName, { failure: 'throttled' });

  await pressButton('Check all');

  expect(queryGroupHeader('Unknown, 1 app')).toBeOnTheScreen();
});

test('an uninstalled app drops its check', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  expect(phone.storage.listKeys()).toContain(CHECK_KEY);

  await applyChange(() => phone.packages.uninstallApp(NOTES_APP.packageName));

  expect(phone.storage.listKeys()).not.toContain(CHECK_KEY);
});

test('a vendor-filtered listing is explained and keeps the results', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);

  await resumeApp(phone, () => (phone.packages.state.listAccess = 'denied'));

  expect(screen.getByText('Your phone is hiding its apps')).toBeOnTheScreen();
  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();
});

test('a phone without user apps has nothing to check', async () => {
  await renderUpdatesTab(createPhoneWithListings([]));

  expect(screen.getByText('No apps to check')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check all' })).toBeDisabled();
});

import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../../src/hooks/ui/useDoubleTapGuard';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  restartApp,
} from '../../support/renderApp';
import {
  createAppOptions,
  createPhoneWithListings,
  getRow,
  NOTES_APP,
  queryGroupHeader,
  renderCheckedApps,
  renderUpdatesTab,
} from '../../support/updatesTab';

const TWO_FAST_FOUR_STALLED = createAppOptions(6, index =>
  index < 2 ? { version: '1.0.0' } : { failure: 'stalled' },
);

async function cancelRun() {
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  await pressButton('Cancel');
}

test('the second tap of a double tap on "Check all" does not cancel', async () => {
  await renderCheckedApps(TWO_FAST_FOUR_STALLED);

  await pressButton('Cancel');

  expect(screen.getByRole('progressbar', { name: '2 of 6 apps checked' })).toBeOnTheScreen();
});

test('the second tap of a double tap on Cancel starts no new run', async () => {
  await renderCheckedApps(TWO_FAST_FOUR_STALLED);
  await cancelRun();

  await pressButton('Check all');

  expect(screen.getByText('Check cancelled')).toBeOnTheScreen();
});

test('a run in which every lookup failed does not read "0 updates available"', async () => {
  await renderCheckedApps(createAppOptions(2, () => ({ failure: 'unreadable' })));

  expect(screen.getByTestId('update-figure')).toHaveTextContent('2apps couldn’t be checked');
});

test('"today" becomes "yesterday" at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59));
  await renderCheckedApps([NOTES_APP]);

  await advanceTime(120_000);

  expect(screen.getByText('Last checked yesterday, 23:59')).toBeOnTheScreen();
});

test('cancelling puts the remaining apps in a collapsed Pending group', async () => {
  await renderCheckedApps(TWO_FAST_FOUR_STALLED);

  await cancelRun();

  expect(screen.getByText('Check cancelled')).toBeOnTheScreen();
  expect(queryGroupHeader('Pending, 4 apps')).toBeCollapsed();
});

test('cancelling keeps a known update', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  phone.store.entries.set(NOTES_APP.packageName, { failure: 'stalled' });
  await pressButton('Check all');

  await cancelRun();

  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();
});

test('a run that was killed can be continued after a restart', async () => {
  const phone = await renderCheckedApps(TWO_FAST_FOUR_STALLED);
  await restartApp(phone);
  await openTab('Updates');
  expect(screen.getByText('The check didn’t finish')).toBeOnTheScreen();
  phone.store.requests.length = 0;

  await pressButton('Check the remaining 4');

  expect(phone.store.listRequestedNames()).toEqual(
    [3, 4, 5, 6].map(number => `com.example.app${number}`),
  );
});

test('a throttling store stops the run, and the screen says why', async () => {
  await renderCheckedApps(createAppOptions(10, () => ({ failure: 'throttled', delayMs: 10 })));

  expect(screen.getByText('The store is limiting requests')).toBeOnTheScreen();
  expect(queryGroupHeader('Pending, 7 apps')).toBeOnTheScreen();
});

test('retrying requests only the apps that failed', async () => {
  const phone = await renderCheckedApps([
    { ...NOTES_APP, storeEntry: { failure: 'network' } },
    { label: 'Reel' },
  ]);
  phone.store.entries.set(NOTES_APP.packageName, NOTES_APP.storeEntry);
  phone.store.requests.length = 0;

  await pressButton('Retry 1 failed');

  expect(phone.store.listRequestedNames()).toEqual([NOTES_APP.packageName]);
  expect(getRow('available').getByText('Field Notes')).toBeOnTheScreen();
});

test('the no-connection message goes away when the connection returns', async () => {
  const phone = createPhoneWithListings([NOTES_APP]);
  phone.system.state.isOnline = false;
  await renderUpdatesTab(phone);
  await pressButton('Check all');

  phone.system.state.isOnline = true;
  await advanceTime(2000);
  await flushUpdates();

  expect(screen.queryByText(/No connection/)).toBeNull();
});

test('system apps are left out and counted by default', async () => {
  const phone = await renderCheckedApps([NOTES_APP, { label: 'Dialer', isSystem: true }]);

  expect(phone.store.listRequestedNames()).toEqual([NOTES_APP.packageName]);
  expect(screen.getByText('2 system apps not checked')).toBeOnTheScreen();
});

test('system apps are checked when the setting includes them', async () => {
  const phone = createPhoneWithListings([{ ...NOTES_APP, isSystem: true, isUpdatedSystem: true }]);
  phone.storeSetting('includeSystemInUpdates', true);
  await renderUpdatesTab(phone);

  await pressButton('Check all');

  expect(phone.store.listRequestedNames()).toEqual([NOTES_APP.packageName, 'android']);
  expect(screen.queryByText(/not checked/)).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { listRowTitles } from '../../support/listRowTitles';
import {
  createPhone,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createPhoneWithBackups } from '../../support/transfers';
import { NOTES_APP, renderCheckedApps } from '../../support/updatesTab';

const APPS = [
  { label: 'Atlas' },
  { label: 'Deckhand', isEnabled: false },
  { label: 'Ledger', installerPackageName: null },
  { label: 'Token', installerPackageName: 'org.example.shelf', isEnabled: false },
];

async function enableFilters(...titles) {
  await pressButton('Filters');
  for (const title of titles) {
    await pressRole('switch', new RegExp(title));
  }
  await pressButton('Done');
}

test.each([
  [['Not from the store'], ['Ledger', 'Token']],
  [['Disabled'], ['Deckhand', 'Token']],
  [['Not from the store', 'Disabled'], ['Token']],
])('the filters %j leave %j', async (filters, expectedTitles) => {
  await renderApp(createPhone(APPS));

  await enableFilters(...filters);

  expect(listRowTitles('app-row')).toEqual(expectedTitles);
});

test('"Has an update" leaves the apps with a newer store version', async () => {
  await renderCheckedApps([NOTES_APP, { label: 'Atlas', storeEntry: { version: '1.0.0' } }]);
  await openTab('Apps');

  await enableFilters('Has an update');

  expect(listRowTitles('app-row')).toEqual(['Field Notes']);
});

test('"No backup of this version" keeps an app whose only backup is older', async () => {
  const backedUpApps = [{ label: 'Atlas' }, { label: 'Reel', versionCode: 1 }];
  const installedApps = [{ label: 'Atlas' }, { label: 'Reel', versionCode: 2 }];
  await renderApp(await createPhoneWithBackups(backedUpApps, installedApps));

  await enableFilters('No backup of this version');

  expect(listRowTitles('app-row')).toEqual(['Reel']);
});

test('a filter persists across a restart', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);
  await enableFilters('Disabled');

  await restartApp(phone);

  expect(listRowTitles('app-row')).toEqual(['Deckhand', 'Token']);
});

test('the chip of an active filter removes it', async () => {
  await renderApp(createPhone(APPS));
  await enableFilters('Disabled');

  await pressButton('Remove filter: Disabled');

  expect(listRowTitles('app-row')).toHaveLength(APPS.length);
});

test('filters that leave no app offer to be cleared', async () => {
  await renderApp(createPhone(APPS));
  await enableFilters('Has an update');

  await pressButton('Clear filters');

  expect(listRowTitles('app-row')).toHaveLength(APPS.length);
});

test('Select all takes only the filtered apps', async () => {
  await renderApp(createPhone(APPS));
  await enableFilters('Disabled');
  await pressButton('Select apps to share or back up');

  await pressButton('Select all');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

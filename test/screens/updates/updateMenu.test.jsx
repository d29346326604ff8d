import { screen } from '@testing-library/react-native';
import { applyChange, openTab, pressButton, restartApp } from '../../support/renderApp';
import {
  chooseMenuItem,
  getRow,
  NOTES_APP,
  queryGroupHeader,
  renderCheckedApps,
} from '../../support/updatesTab';

const OPEN_MENU_LABEL = 'More options for Field Notes';

test('the menu shows the release notes', async () => {
  const storeEntry = { version: '2.4.1', releaseNotes: 'Pinned notes' };
  await renderCheckedApps([{ ...NOTES_APP, storeEntry }]);

  await pressButton(OPEN_MENU_LABEL);

  expect(screen.getByText('Pinned notes')).toBeOnTheScreen();
});

test('a skipped version moves to a collapsed Ignored group and loses its badge', async () => {
  await renderCheckedApps([NOTES_APP]);

  await chooseMenuItem('Field Notes', 'Skip version 2.4.1');

  expect(queryGroupHeader('Ignored, 1 app')).toBeCollapsed();
  await openTab('Apps');
  expect(screen.queryByText('Update')).toBeNull();
});

test('the version after a skipped one is available', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  await chooseMenuItem('Field Notes', 'Skip version 2.4.1');
  phone.store.entries.set(NOTES_APP.packageName, { version: '2.5.0' });

  await pressButton('Check all');

  expect(getRow('available').getByText('2.5.0')).toBeOnTheScreen();
});

test('Undo reverts a skip', async () => {
  await renderCheckedApps([NOTES_APP]);
  await chooseMenuItem('Field Notes', 'Skip version 2.4.1');

  await pressButton('Undo');

  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();
});

test('an ignored app is not sent to the store', async () => {
  const phone = await renderCheckedApps([NOTES_APP, { label: 'Reel' }]);
  await chooseMenuItem('Field Notes', 'Ignore this app');
  phone.store.requests.length = 0;

  await pressButton('Check all');

  expect(phone.store.listRequestedNames()).toEqual(['com.example.reel']);
});

test('an app stays ignored across a restart until the user stops ignoring it', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  await chooseMenuItem('Field Notes', 'Ignore this app');
  await restartApp(phone);
  await openTab('Updates');
  await pressButton('Ignored, 1 app');

  await chooseMenuItem('Field Notes', 'Stop ignoring');

  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();
});

test('one app can be checked alone', async () => {
  const phone = await renderCheckedApps([NOTES_APP, { label: 'Reel' }]);
  phone.store.requests.length = 0;

  await chooseMenuItem('Reel', 'Check this app now');

  expect(phone.store.listRequestedNames()).toEqual(['com.example.reel']);
});

test('the backup offer says that going back means uninstalling first', async () => {
  await renderCheckedApps([NOTES_APP]);

  await pressButton(OPEN_MENU_LABEL);

  expect(screen.getByRole('button', { name: /Back up 2\.3\.9 first/ })).toHaveTextContent(
    /Going back means uninstalling the app first/,
  );
});

test('an app with unreadable files offers no backup', async () => {
  await renderCheckedApps([{ ...NOTES_APP, isReadable: false }]);

  await pressButton(OPEN_MENU_LABEL);

  expect(screen.getByText('Can’t be backed up')).toBeOnTheScreen();
  expect(screen.queryByText('Back up 2.3.9 first')).toBeNull();
});

test('the menu closes when its app is uninstalled', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  await pressButton(OPEN_MENU_LABEL);

  await applyChange(() => phone.packages.uninstallApp(NOTES_APP.packageName));

  expect(screen.queryByText('Ignore this app')).toBeNull();
});

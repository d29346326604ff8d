import { screen } from '@testing-library/react-native';
import { listInstallerSessions, readInstalledApks } from '../support/phoneFiles';
import {
  applyChange,
  chooseSystemOption,
  createPhone,
  openTab,
  renderApp,
} from '../support/renderApp';
import { ATLAS, NOTES, pressSheetButton, startBackup, startRestore } from '../support/transfers';

test.each([
  ['a single APK', NOTES],
  ['split APKs', ATLAS],
])('an app with %s is back after backup, uninstall and restore', async (_, options) => {
  const packageName = 'com.example.app';
  const phone = createPhone([{ ...options, packageName }]);
  const originalApks = readInstalledApks(phone, packageName);
  await renderApp(phone);
  await startBackup([options.label]);
  await pressSheetButton('Done');
  await applyChange(() => phone.packages.uninstallApp(packageName));
  await openTab('Backups');
  expect(screen.getByText('Not installed')).toBeOnTheScreen();

  await startRestore(options.label);
  await pressSheetButton('Open settings');
  await chooseSystemOption(phone, 'Allow');
  expect(phone.systemUi.getPage().title).toBe('Do you want to install this app?');
  await chooseSystemOption(phone, 'Install');

  expect(screen.getByText('App restored')).toBeOnTheScreen();
  expect(listInstallerSessions(phone)).toEqual([originalApks]);
  await pressSheetButton('Done');
  await openTab('Apps');
  expect(screen.getByText(packageName)).toBeOnTheScreen();
});

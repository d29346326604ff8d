import { screen } from '@testing-library/react-native';
import { listBackupPaths } from '../support/phoneFiles';
import { createPhone, openTab, renderApp } from '../support/renderApp';
import { ATLAS, NOTES, pressSheetButton, startBackup, startRestore } from '../support/transfers';

test.each([
  ['a single APK', NOTES],
  ['a bundle', ATLAS],
])('one flipped byte in %s shows "Backup corrupted" and installs nothing', async (_, options) => {
  const phone = createPhone([options]);
  phone.transfers.installer.hasPermission = true;
  await renderApp(phone);
  await startBackup([options.label]);
  await pressSheetButton('Done');
  phone.files.flipByte(listBackupPaths(phone)[0]);

  await openTab('Backups');
  await startRestore(options.label);

  expect(screen.getByText('Backup corrupted')).toBeOnTheScreen();
  expect(phone.monitor.getCalls('installPackage')).toEqual([]);
  await pressSheetButton('Close');
  expect(screen.getByText('Corrupted')).toBeOnTheScreen();
});

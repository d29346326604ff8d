import { screen } from '@testing-library/react-native';
import { toTextContent } from '../../../dev/sampleData/samplePackageFiles';
import { FileError } from '../../../src/services/FileError';
import { listRowTitles } from '../../support/listRowTitles';
import { eraseBackupIndex, listBackupPaths, listCacheCopies } from '../../support/phoneFiles';
import {
  advanceTime,
  chooseSystemOption,
  openTab,
  pressButton,
  pressText,
  restartApp,
  resumeApp,
} from '../../support/renderApp';
import {
  ATLAS,
  createPhoneWithBackups,
  NOTES,
  pressBackInSheet,
  pressSheetButton,
  renderBackupsTab,
  slowDownStorage,
  startRestore,
} from '../../support/transfers';

async function importFiles(phone, choice = 'Select all') {
  await pressButton('Import or install');
  await pressSheetButton(/^Import backups/);
  await chooseSystemOption(phone, choice);
}

/** Backs up `apps`, runs `changeFiles`, reinstalls Kitscope and imports every file. */
async function importAfterReinstall(apps, changeFiles = () => {}) {
  const phone = await createPhoneWithBackups(apps);
  changeFiles(phone, listBackupPaths(phone)[0]);
  eraseBackupIndex(phone);
  phone.files.reinstallKitscope();
  await renderBackupsTab(phone);
  await importFiles(phone);
  return phone;
}

test('backups come back after a reinstall, without a second copy', async () => {
  const phone = await importAfterReinstall([NOTES, ATLAS]);
  await pressSheetButton('Done');

  expect(listRowTitles('backup-row')).toEqual(['Atlas Maps', 'Field Notes']);
  expect(screen.getByText('2.3.9 · 1 Jan 2025 · 12 kB')).toBeOnTheScreen();
  expect(listBackupPaths(phone)).toHaveLength(2);
  expect(listCacheCopies(phone)).toEqual([]);
});

test('an imported bundle restores after a restart and leaves no copy', async () => {
  const phone = await importAfterReinstall([ATLAS]);
  await restartApp(phone);
  await openTab('Backups');

  await startRestore('Atlas Maps');
  await chooseSystemOption(phone, 'Install');

  expect(phone.packages.getApp('com.example.atlasmaps').apkPaths).toHaveLength(3);
  expect(listCacheCopies(phone)).toEqual([]);
});

test('deleting an imported backup deletes its file and releases its grant', async () => {
  const phone = await importAfterReinstall([NOTES]);
  await pressSheetButton('Done');

  await pressText('Field Notes');
  await pressSheetButton('Delete');
  await pressSheetButton('Delete');

  expect(listBackupPaths(phone)).toEqual([]);
  expect(phone.files.grants.size).toBe(0);
});

test('a renamed file imports as unverified, and says so', async () => {
  await importAfterReinstall([ATLAS], ({ files }, path) =>
    files.volume.renameFile(path, `${files.fileSystem.directories.backups}/my maps`),
  );
  expect(screen.getByText(/^Unverified: this file was renamed/)).toBeOnTheScreen();

  await pressSheetButton('Done');

  expect(listRowTitles('backup-row')).toEqual(['Atlas Maps']);
  expect(screen.getByText('Unverified')).toBeOnTheScreen();
});

test('a file that differs from the hash in its name is refused and kept', async () => {
  const phone = await importAfterReinstall([NOTES], ({ files }, path) => files.flipByte(path));

  expect(screen.getByText('Backup corrupted')).toBeOnTheScreen();
  expect(listBackupPaths(phone)).toHaveLength(1);
  expect(phone.files.grants.size).toBe(0);
});

test('a file that is no app is named, and the others import', async () => {
  await importAfterReinstall([NOTES], ({ files }) =>
    files.addDownload('ticket.pdf', toTextContent('%PDF')),
  );

  expect(screen.getByText('1 of 2 imported')).toBeOnTheScreen();
  expect(screen.getByText('ticket.pdf')).toBeOnTheScreen();
  expect(screen.getByText('Not an app')).toBeOnTheScreen();
});

test('importing a listed backup again lists it once and keeps its grant', async () => {
  const phone = await importAfterReinstall([NOTES]);
  await pressSheetButton('Done');

  await importFiles(phone);

  expect(screen.getByText('Already in your backups')).toBeOnTheScreen();
  await pressSheetButton('Done');
  expect(listRowTitles('backup-row')).toEqual(['Field Notes']);
  expect(phone.files.grants.size).toBe(1);
});

test('importing a moved file repairs its missing backup', async () => {
  const phone = await createPhoneWithBackups([NOTES]);
  const [path] = listBackupPaths(phone);
  phone.files.addDownload('notes.apk', phone.files.readContent(path));
  phone.files.volume.removePath(path);
  await renderBackupsTab(phone);

  await importFiles(phone);
  await pressSheetButton('Done');

  expect(listRowTitles('backup-row')).toEqual(['Field Notes']);
  expect(screen.queryByText(/Missing|Unverified/)).toBeNull();
});

test('a revoked grant shows as missing', async () => {
  const phone = await importAfterReinstall([NOTES]);
  await pressSheetButton('Done');

  await resumeApp(phone, () => phone.files.grants.clear());

  expect(screen.getByText('Missing')).toBeOnTheScreen();
});

test('Back stops the import and releases the grants of the files that it did not list', async () => {
  const phone = await importAfterReinstall([NOTES, ATLAS], slowDownStorage);

  await pressBackInSheet();
  await advanceTime(10_000);

  expect(listRowTitles('backup-row')).toEqual(['Field Notes']);
  expect(phone.files.grants.size).toBe(1);
  expect(listCacheCopies(phone)).toEqual([]);
});

test.each([
  ['Can’t import from there', new FileError('accessDenied', 'No persisted grant')],
  ['Couldn’t open your files', new Error('No activity handles OPEN_DOCUMENT')],
])('a picker that rejects shows "%s"', async (expectedTitle, error) => {
  const phone = await createPhoneWithBackups([]);
  phone.transfers.services.documentPicker.pickPersistentDocuments = () => Promise.reject(error);
  await renderBackupsTab(phone);

  await pressButton('Import backups');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a cancelled picker lets the next import start', async () => {
  const phone = await createPhoneWithBackups([NOTES]);
  await renderBackupsTab(phone);
  await importFiles(phone, 'Cancel');

  await importFiles(phone);

  expect(screen.getByText('Import finished')).toBeOnTheScreen();
});

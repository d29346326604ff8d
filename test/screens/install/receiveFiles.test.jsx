import { screen } from '@testing-library/react-native';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { createSampleApks } from '../../../dev/sampleData/sampleApks';
import { createSamplePackageFiles } from '../../../dev/sampleData/samplePackageFiles';
import { listCacheCopies } from '../../support/phoneFiles';
import {
  advanceTime,
  chooseSystemOption,
  createPhone,
  pressButton,
  pressText,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import {
  ATLAS,
  NOTES,
  openReceivedFile,
  pressBackInSheet,
  pressSheetButton,
  renderBackupsTab,
  renderKillableApp,
  slowDownStorage,
} from '../../support/transfers';

const ATLAS_FILES = createSamplePackageFiles(createSampleApp(ATLAS));
const NOTES_APK = createSampleApks(createSampleApp(NOTES))['base.apk'];

async function renderReceiver(setUp = () => {}) {
  const phone = createPhone();
  phone.transfers.installer.hasPermission = true;
  setUp(phone);
  await renderApp(phone);
  return phone;
}

test('a received file shows its label, version and size, and waits for confirmation', async () => {
  const phone = await renderReceiver();

  await openReceivedFile(phone, 'download.bin', NOTES_APK);

  expect(screen.getByText('Field Notes')).toBeOnTheScreen();
  expect(screen.getByText('2.3.9 · 12 kB')).toBeOnTheScreen();
  expect(phone.transfers.installer.sessions).toEqual([]);
});

test.each([
  ['App (1).APKS', ATLAS_FILES.apks],
  ['atlas.xapk.zip', ATLAS_FILES.xapk],
  ['atlas.apk', ATLAS_FILES.apkm],
])('"%s" installs base and splits in one session and leaves no copy', async (fileName, content) => {
  const phone = await renderReceiver();
  await openReceivedFile(phone, fileName, content);

  await pressSheetButton('Install');
  await chooseSystemOption(phone, 'Install');

  expect(screen.getByText('App installed')).toBeOnTheScreen();
  expect(phone.transfers.installer.sessions.map(apks => apks.length)).toEqual([3]);
  expect(listCacheCopies(phone)).toEqual([]);
});

test.each([
  ['notPackage', 'Not an app'],
  ['truncated', 'File is damaged'],
  ['encrypted', 'File is encrypted'],
  ['variants', 'Made for many phones'],
  ['needsObb', 'Needs extra game data'],
  ['splitsOnly', 'Not a complete app'],
  ['tooManyEntries', 'Too many files inside'],
])('the %s file shows "%s" and leaves no copy', async (kind, expectedTitle) => {
  const phone = await renderReceiver();

  await openReceivedFile(phone, 'app.apks', ATLAS_FILES[kind]);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(listCacheCopies(phone)).toEqual([]);
});

test('the picker opens a file', async () => {
  const phone = createPhone();
  phone.files.addDownload('notes.apk', NOTES_APK);
  await renderBackupsTab(phone);

  await pressButton('Import or install');
  await pressText('Install from a file');
  await chooseSystemOption(phone, 'notes.apk');

  expect(screen.getByText('2.3.9 · 12 kB')).toBeOnTheScreen();
});

test('a file that launches the app opens, also before onboarding', async () => {
  await renderReceiver(phone => {
    phone.storeSetting('onboarded', false);
    phone.transfers.setLaunchFile(phone.files.addDownload('notes.apk', NOTES_APK));
  });

  expect(screen.getByText('2.3.9 · 12 kB')).toBeOnTheScreen();
});

test('a second file replaces the first', async () => {
  const phone = await renderReceiver();
  await openReceivedFile(phone, 'notes.apk', NOTES_APK);

  await openReceivedFile(phone, 'atlas.apks', ATLAS_FILES.apks);

  expect(screen.queryByText('Field Notes')).toBeNull();
  expect(screen.getByText('Atlas Maps')).toBeOnTheScreen();
  expect(listCacheCopies(phone)).toHaveLength(1);
});

test('a file opens when it launches a new activity in a running process', async () => {
  const phone = createPhone();
  const services = phone.createServices();
  await renderApp({ createServices: () => services });
  phone.transfers.setLaunchFile(phone.files.addDownload('notes.apk', NOTES_APK));

  await restartApp({ createServices: () => services });

  expect(screen.getByText('2.3.9 · 12 kB')).toBeOnTheScreen();
});

test('a second file waits for the install in progress', async () => {
  const phone = await renderReceiver();
  await openReceivedFile(phone, 'notes.apk', NOTES_APK);
  await pressSheetButton('Install');

  await openReceivedFile(phone, 'atlas.apks', ATLAS_FILES.apks);
  await chooseSystemOption(phone, 'Install');
  expect(screen.getByText('App installed')).toBeOnTheScreen();
  await pressSheetButton('Done');

  expect(screen.getByText('Atlas Maps')).toBeOnTheScreen();
});

test('a confirmed install continues in a new process, without the document', async () => {
  const phone = createPhone();
  const killApp = await renderKillableApp(phone);
  await openReceivedFile(phone, 'atlas.apks', ATLAS_FILES.apks);
  await pressSheetButton('Install');
  await pressSheetButton('Open settings');

  killApp();
  phone.files.grants.clear();
  phone.systemUi.chooseOption('Allow');
  await renderApp(phone);
  await chooseSystemOption(phone, 'Install');

  expect(screen.getByText('App installed')).toBeOnTheScreen();
  expect(listCacheCopies(phone)).toEqual([]);
});

test.each([
  ['while the file is read', slowDownStorage],
  ['at the confirmation', undefined],
])('Back %s installs nothing and leaves no copy', async (_, setUp) => {
  const phone = await renderReceiver(setUp);
  await openReceivedFile(phone, 'notes.apk', NOTES_APK);

  await pressBackInSheet();
  await advanceTime(5000);

  expect(screen.queryByText('Field Notes')).toBeNull();
  expect(phone.transfers.installer.sessions).toEqual([]);
  expect(listCacheCopies(phone)).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { listBackupPaths, listCacheCopies } from '../../support/phoneFiles';
import {
  advanceTime,
  applyChange,
  createPhone,
  flushUpdates,
  renderApp,
  selectRows,
} from '../../support/renderApp';
import {
  ATLAS,
  createPhoneWithBackups,
  NOTES,
  pressBackInSheet,
  pressSheetButton,
  renderKillableApp,
  slowDownStorage,
  startBackup,
} from '../../support/transfers';

async function backUpApps(phone, labels) {
  await renderApp(phone);
  await startBackup(labels);
}

test('the file name holds the package, version code, time and hash of the file', async () => {
  jest.setSystemTime(Date.UTC(2027, 0, 9, 21, 14, 5));
  const phone = createPhone([NOTES]);

  await backUpApps(phone, ['Field Notes']);

  const [path] = listBackupPaths(phone);
  const sha256 = createHash('sha256').update(phone.files.readFile(path)).digest('hex');
  expect(path).toBe(
    `/storage/emulated/0/Documents/Kitscope/com.example.fieldnotes-239-20270109T211405Z-${sha256.slice(0, 16)}.apk`,
  );
});

test('the summary says that a backup holds no data', async () => {
  await backUpApps(createPhone([NOTES]), ['Field Notes']);

  expect(screen.getByText(/^A backup holds the app, not its data/)).toBeOnTheScreen();
});

test.each([
  [109_000_000, 'Free up 1 MB and try again.'],
  [110_100_000, 'Backup saved'],
])('100 MB with %d bytes free shows "%s"', async (freeBytes, expectedText) => {
  const phone = createPhone([{ ...NOTES, sizeBytes: 100_000_000 }]);
  await renderApp(phone);
  phone.files.volume.setFreeSpace(freeBytes);

  await startBackup(['Field Notes']);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a batch continues past a failed app, names it, and keeps the selection', async () => {
  const phone = createPhone([{ ...ATLAS, isReadable: false }, NOTES]);

  await backUpApps(phone, ['Atlas Maps', 'Field Notes']);

  expect(screen.getByText('1 of 2 backed up')).toBeOnTheScreen();
  expect(screen.getByText('Protected by Android')).toBeOnTheScreen();
  expect(listBackupPaths(phone)).toEqual([expect.stringContaining('fieldnotes')]);
  await pressSheetButton('Done');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('the screen stays on only while copying', async () => {
  const phone = createPhone([NOTES]);
  slowDownStorage(phone);

  await backUpApps(phone, ['Field Notes']);
  expect(phone.system.state.isScreenKeptOn).toBe(true);
  await advanceTime(5000);

  expect(phone.system.state.isScreenKeptOn).toBe(false);
});

describe('an existing backup', () => {
  test('of the same version code is replaced after one question for the batch', async () => {
    const phone = await createPhoneWithBackups([NOTES, ATLAS], [NOTES, ATLAS]);
    const oldPaths = listBackupPaths(phone);
    await backUpApps(phone, ['Field Notes', 'Atlas Maps']);
    expect(screen.getByText('Replace 2 backups?')).toBeOnTheScreen();

    await pressSheetButton('Replace');

    expect(screen.getByText('2 backups saved')).toBeOnTheScreen();
    expect(listBackupPaths(phone)).toHaveLength(2);
    expect(listBackupPaths(phone).filter(path => oldPaths.includes(path))).toEqual([]);
  });

  test('is kept when the user backs up only the others', async () => {
    const phone = await createPhoneWithBackups([NOTES], [NOTES, ATLAS]);
    const [oldPath] = listBackupPaths(phone);
    await backUpApps(phone, ['Field Notes', 'Atlas Maps']);

    await pressSheetButton('Back up only the others');

    expect(listBackupPaths(phone)).toEqual([oldPath, expect.stringContaining('atlasmaps')]);
  });

  test('is kept when the user answers with Back', async () => {
    const phone = await createPhoneWithBackups([NOTES], [NOTES]);
    const oldPaths = listBackupPaths(phone);
    await backUpApps(phone, ['Field Notes']);

    await pressBackInSheet();

    expect(listBackupPaths(phone)).toEqual(oldPaths);
  });

  test('is kept when its replacement is cancelled', async () => {
    const phone = await createPhoneWithBackups([NOTES], [NOTES]);
    const oldPaths = listBackupPaths(phone);
    slowDownStorage(phone);
    await backUpApps(phone, ['Field Notes']);
    await pressSheetButton('Replace');

    await pressSheetButton('Cancel');
    await advanceTime(5000);

    expect(listBackupPaths(phone)).toEqual(oldPaths);
  });

  test('whose file is missing is replaced without a question', async () => {
    const phone = await createPhoneWithBackups([NOTES], [NOTES]);
    phone.files.volume.removePath(listBackupPaths(phone)[0]);

    await backUpApps(phone, ['Field Notes']);

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('of another version is kept without a question', async () => {
    const phone = await createPhoneWithBackups([{ ...NOTES, versionCode: 238 }], [NOTES]);

    await backUpApps(phone, ['Field Notes']);

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    expect(listBackupPaths(phone)).toHaveLength(2);
  });
});

describe('during the copy', () => {
  const updatedNotes = createSampleApp({
    ...NOTES,
    versionCode: 240,
    updatedAt: Date.UTC(2027, 0),
  });

  test.each([
    ['an update', 'App was just updated', phone => phone.packages.installApp(updatedNotes)],
    [
      'an uninstall',
      'App no longer installed',
      phone => phone.packages.uninstallApp(updatedNotes.packageName),
    ],
    ['a full disk', 'Storage is full', phone => phone.files.volume.setFreeSpace(0)],
  ])('%s shows "%s" and leaves no file', async (_, expectedTitle, changePhone) => {
    const phone = createPhone([NOTES]);
    slowDownStorage(phone);
    await backUpApps(phone, ['Field Notes']);

    await applyChange(() => changePhone(phone));
    await advanceTime(5000);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listBackupPaths(phone)).toEqual([]);
  });

  test('Back keeps the finished backups and deletes the one in progress', async () => {
    const phone = createPhone([NOTES, ATLAS]);
    slowDownStorage(phone);
    await backUpApps(phone, ['Field Notes', 'Atlas Maps']);
    await advanceTime(6000);

    await pressBackInSheet();
    expect(screen.getByText('Backup stopped. Finished backups are kept.')).toBeOnTheScreen();
    await advanceTime(6000);

    expect(listBackupPaths(phone)).toEqual([expect.stringMatching(/fieldnotes.*\.apk$/)]);
    expect(listCacheCopies(phone)).toEqual([]);
  });

  test('a stray touch outside the sheet does not cancel the backup', async () => {
    const phone = createPhone([NOTES]);
    slowDownStorage(phone);
    await renderApp(phone);
    await startBackup(['Field Notes']);

    await pressSheetButton('Dismiss');
    await advanceTime(10_000);

    expect(listBackupPaths(phone)).toEqual([expect.stringMatching(/\.apk$/)]);
  });

  test('a double tap neither repeats nor cancels the backup', async () => {
    const phone = createPhone([NOTES]);
    slowDownStorage(phone);
    await renderApp(phone);
    await selectRows(['Field Notes']);
    const backUpButton = screen.getByRole('button', { name: 'Back up' });

    fireEvent.press(backUpButton);
    fireEvent.press(backUpButton);
    await flushUpdates();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    await advanceTime(10_000);

    expect(listBackupPaths(phone)).toEqual([expect.stringMatching(/\.apk$/)]);
  });
});

describe('a corrupted backup of the same version', () => {
  async function backUpOverCorruptedFile() {
    const phone = await createPhoneWithBackups([NOTES, ATLAS], [NOTES, ATLAS]);
    const corruptedPath = listBackupPaths(phone).find(path => path.includes('fieldnotes'));
    phone.files.writeFile(corruptedPath, new Uint8Array(10));
    await backUpApps(phone, ['Field Notes', 'Atlas Maps']);
    return { phone, corruptedPath };
  }

  test('is named in the question', async () => {
    await backUpOverCorruptedFile();

    expect(screen.getByText(/^The backup of Field Notes is corrupted/)).toBeOnTheScreen();
  });

  test('is deleted after the confirmation', async () => {
    const { phone, corruptedPath } = await backUpOverCorruptedFile();

    await pressSheetButton('Replace');

    expect(screen.getByText('2 backups saved')).toBeOnTheScreen();
    expect(listBackupPaths(phone)).not.toContain(corruptedPath);
  });

  test('is kept without the confirmation', async () => {
    const { phone, corruptedPath } = await backUpOverCorruptedFile();

    await pressSheetButton('Cancel');

    expect(listBackupPaths(phone)).toContain(corruptedPath);
  });
});

test('the next launch deletes the temporary file of a killed backup', async () => {
  const phone = createPhone([NOTES]);
  slowDownStorage(phone);
  const killApp = await renderKillableApp(phone);
  await startBackup(['Field Notes']);
  killApp();
  await advanceTime(5000);
  expect(listBackupPaths(phone)).toEqual([expect.stringMatching(/\.part$/)]);

  await renderApp(phone);

  expect(listBackupPaths(phone)).toEqual([]);
});

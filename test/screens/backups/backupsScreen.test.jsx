import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { FileError } from '../../../src/services/FileError';
import { listRowTitles } from '../../support/listRowTitles';
import { eraseBackupIndex, listBackupPaths, listSharedNames } from '../../support/phoneFiles';
import {
  createPhone,
  applyChange,
  pressButton,
  pressText,
  renderApp,
  resumeApp,
  selectRows,
  typeText,
} from '../../support/renderApp';
import {
  ATLAS,
  createPhoneWithBackups,
  NOTES,
  pressSheetButton,
  renderBackupsTab,
} from '../../support/transfers';

const OLD_NOTES = { ...NOTES, versionName: '2.0', versionCode: 200 };

async function openBackups(backedUpApps, installedApps) {
  const phone = await createPhoneWithBackups(backedUpApps, installedApps);
  await renderBackupsTab(phone);
  return phone;
}

async function rejectAccess(path) {
  throw new FileError('accessDenied', `${path} (Permission denied)`);
}

describe('the list', () => {
  test('is empty at first, with a button to Apps', async () => {
    await openBackups([], [NOTES]);
    expect(screen.getByText('No backups yet')).toBeOnTheScreen();

    await pressButton('Go to Apps');

    expect(screen.getByRole('tab', { name: 'Apps' })).toBeSelected();
  });

  test('shows version, date and size, and the storage used', async () => {
    await openBackups([
      { ...NOTES, sizeBytes: 12_800_000 },
      { label: 'Loop', sizeBytes: 71_200_000 },
    ]);

    expect(screen.getByText('2.3.9 · 1 Jan 2025 · 12.8 MB')).toBeOnTheScreen();
    expect(screen.getByText('84 MB')).toBeOnTheScreen();
  });

  test('keeps the versions of one app together', async () => {
    await openBackups([OLD_NOTES, ATLAS, NOTES]);

    expect(listRowTitles('backup-row')).toEqual(['Field Notes', 'Field Notes', 'Atlas Maps']);
  });

  test('is searchable', async () => {
    await openBackups([NOTES, ATLAS]);

    await typeText('Search backups', 'atlas');

    expect(listRowTitles('backup-row')).toEqual(['Atlas Maps']);
  });

  test('keeps the label and icon of an uninstalled app after the cache is cleared', async () => {
    const phone = await createPhoneWithBackups([NOTES]);
    phone.files.volume.removePath(phone.files.fileSystem.directories.cache);

    await renderBackupsTab(phone);

    const row = within(screen.getByTestId('backup-row'));
    expect(row.getByText('Field Notes')).toBeOnTheScreen();
    expect(row.UNSAFE_getByType(Image).props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);
  });

  test('shows a file that was deleted outside the app as missing, until it is removed', async () => {
    const phone = await openBackups([NOTES]);

    await resumeApp(phone, () => phone.files.volume.removePath(listBackupPaths(phone)[0]));
    await pressText('Missing');
    await pressSheetButton('Remove from list');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });

  test('is rebuilt from the files after the index is lost', async () => {
    const phone = await createPhoneWithBackups([NOTES, ATLAS]);
    eraseBackupIndex(phone);

    await renderBackupsTab(phone);

    expect(listRowTitles('backup-row')).toEqual(['Atlas Maps', 'Field Notes']);
    expect(screen.getByText('2.3.9 · 1 Jan 2025 · 12 kB')).toBeOnTheScreen();
  });

  test('offers Retry when the directory cannot be read', async () => {
    const phone = createPhone();
    const { listDirectory } = phone.files.fileSystem;
    phone.files.fileSystem.listDirectory = rejectAccess;
    await renderBackupsTab(phone);
    expect(screen.getByText('Couldn’t check your backups')).toBeOnTheScreen();

    phone.files.fileSystem.listDirectory = listDirectory;
    await pressButton('Retry');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('"%s" in the confirmation leaves %d files', async (answer, fileCount) => {
    const phone = await openBackups([NOTES]);
    await pressText('Field Notes');
    await pressSheetButton('Delete');

    await pressSheetButton(answer);

    expect(listBackupPaths(phone)).toHaveLength(fileCount);
    expect(listRowTitles('backup-row')).toHaveLength(fileCount);
  });

  test('a refusal is reported and keeps the row', async () => {
    const phone = await openBackups([NOTES]);
    phone.files.fileSystem.deleteFile = rejectAccess;
    await pressText('Field Notes');
    await pressSheetButton('Delete');

    await pressSheetButton('Delete');

    expect(screen.getByText(/didn’t let Kitscope delete 1 backup/)).toBeOnTheScreen();
    expect(listRowTitles('backup-row')).toEqual(['Field Notes']);
  });
});

describe('multi-select', () => {
  test('the second tap of a double tap does not confirm a deletion', async () => {
    const phone = await openBackups([NOTES]);
    await selectRows(['Field Notes']);
    await pressButton('Delete');

    await applyChange(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)),
    );

    expect(screen.getByText('Delete this backup?')).toBeOnTheScreen();
    expect(listBackupPaths(phone)).toHaveLength(1);
  });

  test('deletes the selected backups after one confirmation', async () => {
    await openBackups([NOTES, ATLAS, { label: 'Loop' }]);
    await selectRows(['Field Notes', 'Atlas Maps']);
    await pressButton('Delete');

    await pressSheetButton('Delete');

    expect(listRowTitles('backup-row')).toEqual(['Loop']);
    expect(screen.queryByTestId('selection-bar')).toBeNull();
  });

  test('shares cache copies named by label and version', async () => {
    const phone = await openBackups([NOTES, ATLAS]);
    await selectRows(['Field Notes', 'Atlas Maps']);
    await pressButton('Share');

    await pressSheetButton('Share');

    expect(listSharedNames(phone)).toEqual(['Atlas Maps 11.4.apks', 'Field Notes 2.3.9.apk']);
  });

  test('does not share a corrupted backup', async () => {
    const phone = await openBackups([NOTES]);
    phone.files.flipByte(listBackupPaths(phone)[0]);
    await selectRows(['Field Notes']);
    await pressButton('Share');

    await pressSheetButton('Share');

    expect(screen.getByText('Backup corrupted')).toBeOnTheScreen();
    expect(listSharedNames(phone)).toEqual([]);
  });

  test('ends on Back', async () => {
    const phone = await openBackups([NOTES]);
    await selectRows(['Field Notes']);

    await applyChange(phone.systemUi.pressBack);

    expect(screen.queryByTestId('selection-bar')).toBeNull();
  });
});

test('App Detail lists the backups of its app and says what going back takes', async () => {
  await renderApp(await createPhoneWithBackups([OLD_NOTES, NOTES, ATLAS], [NOTES]));

  await pressText('Field Notes');

  expect(screen.getAllByText(/^Version \d/).map(text => text.props.children)).toEqual([
    'Version 2.3.9',
    'Version 2.0',
  ]);
  expect(screen.getByText(/means uninstalling the app first/)).toBeOnTheScreen();
  await pressText('Version 2.0');
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

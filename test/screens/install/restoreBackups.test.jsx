import { fireEvent, screen } from '@testing-library/react-native';
import { INSTALL_FAILURES } from '../../../dev/standIns/transfers/createFakeInstaller';
import { transferProblems } from '../../../src/i18n/en/transferProblems';
import { STATUS_TIMEOUT_MS } from '../../../src/modules/install/runInstaller';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { listBackupPaths } from '../../support/phoneFiles';
import {
  advanceTime,
  applyChange,
  chooseSystemOption,
  flushUpdates,
  openTab,
  pressButton,
  pressText,
  renderApp,
  restartApp,
  selectRows,
} from '../../support/renderApp';
import {
  ATLAS,
  createPhoneWithBackups,
  NOTES,
  pressBackInSheet,
  pressSheetButton,
  renderBackupsTab,
  renderKillableApp,
  startRestore,
} from '../../support/transfers';

const NOTES_PACKAGE_NAME = 'com.example.fieldnotes';
const NEWER_NOTES = { ...NOTES, versionName: '3.0', versionCode: 300 };

async function restoreNotes({ installedApps, hasPermission = true } = {}) {
  const phone = await createPhoneWithBackups([NOTES], installedApps);
  phone.transfers.installer.hasPermission = hasPermission;
  await renderBackupsTab(phone);
  await startRestore('Field Notes');
  return phone;
}

/** Grants the permission, for which Android 11 kills the process, and launches a new one. */
async function grantPermissionAndRelaunch(absenceMs) {
  const phone = await createPhoneWithBackups([NOTES]);
  phone.transfers.installer.hasPermission = false;
  const killApp = await renderKillableApp(phone);
  await openTab('Backups');
  await startRestore('Field Notes');
  await pressSheetButton('Open settings');

  killApp();
  phone.systemUi.chooseOption('Allow');
  jest.setSystemTime(Date.now() + absenceMs);
  await renderApp(phone);
  return phone;
}

describe('the install permission', () => {
  test('is asked for again when the user returns without granting it', async () => {
    const phone = await restoreNotes({ hasPermission: false });

    await pressSheetButton('Open settings');
    await chooseSystemOption(phone, 'Back');

    expect(screen.getByText('Allow Kitscope to install apps')).toBeOnTheScreen();
    expect(phone.transfers.installer.sessions).toEqual([]);
  });

  test('shows a settings page that cannot be opened inside the sheet', async () => {
    const phone = await restoreNotes({ hasPermission: false });
    phone.monitor.failingMethods.add('openInstallPermissionSettings');

    await pressSheetButton('Open settings');

    expect(screen.getByText('Android couldn’t open that page')).toBeOnTheScreen();
  });

  test('does not continue a restore that the user left with Back', async () => {
    const phone = await restoreNotes({ hasPermission: false });
    await pressSheetButton('Open settings');
    await chooseSystemOption(phone, 'Back');
    await pressBackInSheet();

    phone.transfers.installer.hasPermission = true;
    await restartApp(phone);

    expect(phone.transfers.installer.sessions).toEqual([]);
  });

  test('is followed by a second verification of the file', async () => {
    const phone = await restoreNotes({ hasPermission: false });
    await pressSheetButton('Open settings');

    phone.files.flipByte(listBackupPaths(phone)[0]);
    await chooseSystemOption(phone, 'Allow');

    expect(screen.getByText('Backup corrupted')).toBeOnTheScreen();
    expect(phone.transfers.installer.sessions).toEqual([]);
  });

  test('lets the restore continue in a new process', async () => {
    const phone = await grantPermissionAndRelaunch(5000);

    await chooseSystemOption(phone, 'Install');

    expect(screen.getByText('App restored')).toBeOnTheScreen();
    expect(phone.transfers.installer.sessions).toHaveLength(1);
  });

  test('does not continue the restore in a process that starts hours later', async () => {
    const phone = await grantPermissionAndRelaunch(2 * 60 * 60 * 1000);

    expect(phone.transfers.installer.sessions).toEqual([]);
  });
});

describe('a downgrade', () => {
  test('is detected before installing, and continues after the uninstall', async () => {
    const phone = await restoreNotes({ installedApps: [NEWER_NOTES] });
    expect(screen.getByText('Uninstalling erases the app’s data')).toBeOnTheScreen();
    expect(phone.transfers.installer.sessions).toEqual([]);

    await pressSheetButton('Open the app’s page');
    await chooseSystemOption(phone, 'Uninstall');
    await chooseSystemOption(phone, 'Install');

    expect(phone.packages.getApp(NOTES_PACKAGE_NAME).versionName).toBe('2.3.9');
  });

  test('is not offered for a corrupted backup', async () => {
    const phone = await createPhoneWithBackups([NOTES], [NEWER_NOTES]);
    phone.files.flipByte(listBackupPaths(phone)[0]);
    await renderBackupsTab(phone);

    await startRestore('Field Notes');

    expect(screen.getByText('Backup corrupted')).toBeOnTheScreen();
  });

  test('can be skipped in a batch, which goes on', async () => {
    const phone = await createPhoneWithBackups([ATLAS, NOTES], [NEWER_NOTES]);
    await renderBackupsTab(phone);
    await selectRows(['Field Notes', 'Atlas Maps']);
    await pressButton('Restore');

    await pressSheetButton('Skip this app');
    await chooseSystemOption(phone, 'Install');

    expect(screen.getByText('1 of 2 restored')).toBeOnTheScreen();
    expect(screen.getByText('A newer version is installed')).toBeOnTheScreen();
  });
});

describe('the installer', () => {
  test.each([
    'newerInstalled',
    'differentSigner',
    'wrongProcessor',
    'missingSplit',
    'noSpace',
    'blocked',
    'cancelled',
  ])('explains the failure %s', async cause => {
    const phone = await restoreNotes();
    phone.transfers.installer.failure = INSTALL_FAILURES[cause];

    await chooseSystemOption(phone, 'Install');

    expect(screen.getByText(transferProblems[cause].message)).toBeOnTheScreen();
  });

  test('leaves no progress bar after a dismissed dialog, and can be retried', async () => {
    const phone = await restoreNotes();

    await chooseSystemOption(phone, 'Tap outside');
    await advanceTime(STATUS_TIMEOUT_MS);
    expect(screen.queryByRole('progressbar')).toBeNull();
    await pressSheetButton('Retry');
    await chooseSystemOption(phone, 'Install');

    expect(screen.getByText('App restored')).toBeOnTheScreen();
  });

  test('counts an install whose status never arrives', async () => {
    const phone = await restoreNotes();
    await chooseSystemOption(phone, 'Tap outside');

    await applyChange(() => phone.packages.installApp(createSampleApp(NOTES)));
    await advanceTime(STATUS_TIMEOUT_MS);

    expect(screen.getByText('App restored')).toBeOnTheScreen();
  });

  test('is not abandoned by a stray touch while Android has not answered', async () => {
    const phone = await restoreNotes();
    await chooseSystemOption(phone, 'Tap outside');
    await advanceTime(STATUS_TIMEOUT_MS);

    await pressSheetButton('Dismiss');

    expect(phone.monitor.getCalls('cancelInstall')).toEqual([]);
  });

  test('is abandoned on Back', async () => {
    const phone = await restoreNotes();
    await chooseSystemOption(phone, 'Tap outside');

    await pressBackInSheet();

    expect(phone.monitor.getCalls('cancelInstall')).toHaveLength(1);
    expect(screen.getByText('Installation stopped')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('is not reached after Back during the verification', async () => {
    const phone = await createPhoneWithBackups([NOTES]);
    await renderBackupsTab(phone);
    phone.monitor.latencyMs = 1000;
    await startRestore('Field Notes');

    await pressBackInSheet();
    await advanceTime(10_000);

    expect(phone.transfers.installer.sessions).toEqual([]);
  });

  test('opens once for a double tap', async () => {
    const phone = await createPhoneWithBackups([NOTES]);
    await renderBackupsTab(phone);
    await selectRows(['Field Notes']);
    const restoreButton = screen.getByRole('button', { name: 'Restore' });

    fireEvent.press(restoreButton);
    fireEvent.press(restoreButton);
    await flushUpdates();

    expect(phone.transfers.installer.sessions).toHaveLength(1);
  });
});

test('a file that another app has replaced is reported as inaccessible', async () => {
  const phone = await createPhoneWithBackups([NOTES]);
  await renderBackupsTab(phone);
  await pressText('Field Notes');
  const [path] = listBackupPaths(phone);
  phone.files.volume.putFile(path, phone.files.readContent(path), false);

  await pressSheetButton('Restore');

  expect(screen.getByText('No access to the file')).toBeOnTheScreen();
});

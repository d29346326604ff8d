import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createSampleApp } from '../../dev/sampleData/createSampleApp';
import { storeSampleBackup } from '../../dev/sampleData/storeSampleBackup';
import { createProcess } from './createProcess';
import {
  applyChange,
  createPhone,
  flushUpdates,
  openTab,
  pressButton,
  pressElement,
  pressText,
  renderApp,
  selectRows,
} from './renderApp';

export const NOTES = { label: 'Field Notes', versionName: '2.3.9', versionCode: 239 };
export const ATLAS = { label: 'Atlas Maps', versionName: '11.4', versionCode: 114, splitCount: 2 };

/** A 12,000-byte sample app then takes 4 s to copy. */
export function slowDownStorage(phone) {
  phone.files.volume.state.bytesPerSecond = 3000;
}

/** Presses a button of the topmost sheet or dialog. */
export async function pressSheetButton(name) {
  await pressElement(screen.getAllByRole('button', { name }).at(-1));
}

/** Android delivers Back to the topmost modal window. */
export async function pressBackInSheet() {
  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await flushUpdates();
}

export async function startSharing(labels) {
  await selectRows(labels);
  await pressButton('Share');
}

export async function startBackup(labels) {
  await selectRows(labels);
  await pressButton('Back up');
}

export async function startRestore(label) {
  await pressText(label);
  await pressSheetButton('Restore');
}

/** A phone that may install, with one backup per entry of `backedUpApps`, oldest first. */
export async function createPhoneWithBackups(backedUpApps, installedApps = []) {
  const phone = createPhone(installedApps);
  phone.transfers.installer.hasPermission = true;
  for (const [index, options] of backedUpApps.entries()) {
    await storeSampleBackup(
      phone,
      createSampleApp(options),
      new Date(2025, 0, index + 1, 12).getTime(),
    );
  }
  return phone;
}

/** Renders the app and returns a function that kills its process, as Android 11 does. */
export async function renderKillableApp(phone) {
  const { services, kill } = createProcess(phone);
  await renderApp({ createServices: () => services });
  return () => {
    kill();
    screen.unmount();
  };
}

export async function renderBackupsTab(phone) {
  await renderApp(phone);
  await openTab('Backups');
}

/** Hands `content` to the running app under `fileName`, as "Open with" does. */
export async function openReceivedFile(phone, fileName, content) {
  await applyChange(() => phone.transfers.openFile(phone.files.addDownload(fileName, content)));
}

import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { listInstallerSessions, readInstalledApks } from '../support/phoneFiles';
import { chooseSystemOption, createPhone, renderApp } from '../support/renderApp';
import {
  ATLAS,
  NOTES,
  openReceivedFile,
  pressSheetButton,
  startSharing,
} from '../support/transfers';

async function sendTwoAppsOffline() {
  const sender = createPhone([NOTES, ATLAS]);
  sender.system.state.isOnline = false;
  await renderApp(sender);
  await startSharing(['Field Notes', 'Atlas Maps']);
  await pressSheetButton('Send by Bluetooth');
  await chooseSystemOption(sender, 'Send');
  return { sender, share: sender.transfers.shareSheet.fileShares[0] };
}

test('sharing 2 apps by Bluetooth while offline gives the share sheet 2 ZIP files', async () => {
  const { sender, share } = await sendTwoAppsOffline();

  expect(share.mimeType).toBe('*/*');
  expect(share.files.map(file => file.name)).toEqual([
    'Field Notes 2.3.9.zip',
    'Atlas Maps 11.4.zip',
  ]);
  expect(unzipSync(share.files[0].bytes)).toEqual({
    'Field Notes 2.3.9.apk': readInstalledApks(sender, 'com.example.fieldnotes')[0],
  });
});

test('the receiver installs both files', async () => {
  const { sender, share } = await sendTwoAppsOffline();
  screen.unmount();
  const receiver = createPhone();
  receiver.system.state.isOnline = false;
  receiver.transfers.installer.hasPermission = true;
  await renderApp(receiver);

  for (const { name, bytes } of share.files) {
    await openReceivedFile(receiver, name, { bytes, sizeBytes: bytes.length });
    await pressSheetButton('Install');
    await chooseSystemOption(receiver, 'Install');
    await pressSheetButton('Done');
  }

  expect(screen.getByText('Field Notes')).toBeOnTheScreen();
  expect(screen.getByText('Atlas Maps')).toBeOnTheScreen();
  expect(listInstallerSessions(receiver)).toEqual([
    readInstalledApks(sender, 'com.example.fieldnotes'),
    readInstalledApks(sender, 'com.example.atlasmaps'),
  ]);
});

import { FileError } from '../../src/services/FileError';
import type { InstalledApp } from '../../src/services/bridge/packages';
import { getBackupStore } from '../../src/store/backupStore';
import { createSampleApp } from '../sampleData/createSampleApp';
import { DAY_MS } from '../sampleData/durations';
import { createSamplePackageFiles } from '../sampleData/samplePackageFiles';
import { storeSampleBackup } from '../sampleData/storeSampleBackup';
import type { FakePhone } from '../standIns/createFakePhone';
import { INSTALL_FAILURES } from '../standIns/transfers/createFakeInstaller';
import type { Scenario } from './Scenario';

const UNINSTALLED_APP = createSampleApp({
  label: 'Trail Compass',
  versionName: '3.2.0',
  versionCode: 302_000,
  sizeBytes: 34_700_000,
});

const RECEIVED_APP = createSampleApp({
  label: 'Paper Planes',
  versionName: '5.1.4',
  versionCode: 501_004,
  sizeBytes: 58_300_000,
  splitCount: 2,
});

function getApp({ packages }: FakePhone, packageName: string): InstalledApp {
  return packages.getApp(packageName) as InstalledApp;
}

export async function setUpTypicalTransferData(phone: FakePhone): Promise<void> {
  const atlas = getApp(phone, 'com.example.atlas');
  const olderAtlas = {
    ...atlas,
    versionName: '11.38.2',
    versionCode: atlas.versionCode - 1,
    sizeBytes: 176_000_000,
  };
  const appsByAgeInDays = {
    41: olderAtlas,
    7: getApp(phone, 'com.example.notes'),
    5: getApp(phone, 'com.example.loop'),
    3: UNINSTALLED_APP,
    1: atlas,
  };
  for (const [ageInDays, app] of Object.entries(appsByAgeInDays)) {
    await storeSampleBackup(phone, app, Date.now() - Number(ageInDays) * DAY_MS);
  }
  phone.files.addDownload('Paper Planes 5.1.4.apks', createSamplePackageFiles(RECEIVED_APP).apks);
  phone.files.volume.setFreeSpace(41_000_000_000);
  phone.files.volume.state.bytesPerSecond = 200_000_000;
  phone.transfers.installer.hasPermission = true;
}

function getIndex(phone: FakePhone) {
  return getBackupStore(phone.createServices()).getState();
}

function getBackupPath(phone: FakePhone, label: string): string {
  return getIndex(phone).backups.find(backup => backup.label === label)?.filePath ?? '';
}

function clearIndex(phone: FakePhone): void {
  const { backups, removeBackup } = getIndex(phone);
  backups.forEach(backup => removeBackup(backup.id));
}

function denyDirectoryListing({ files }: FakePhone): void {
  files.fileSystem.listDirectory = async path => {
    throw new FileError('accessDenied', `${path} (Permission denied)`);
  };
}

const BACKUP_SCENARIOS: Scenario[] = [
  {
    id: 'no-backups',
    title: 'No backups',
    setUp(phone) {
      clearIndex(phone);
      phone.files.volume.removePath(phone.files.fileSystem.directories.backups);
    },
  },
  {
    id: 'backups-loading',
    title: 'Backup directory never answers',
    setUp(phone) {
      clearIndex(phone);
      phone.files.fileSystem.listDirectory = () => new Promise(() => {});
    },
  },
  {
    id: 'backups-unreadable',
    title: 'Unreadable backup directory',
    setUp(phone) {
      clearIndex(phone);
      denyDirectoryListing(phone);
    },
  },
  {
    id: 'backups-unreadable-cached',
    title: 'Unreadable backup directory, with index',
    setUp: denyDirectoryListing,
  },
  {
    id: 'corrupted-backup',
    title: 'Corrupted backup (Loop Music), missing file (Field Notes)',
    setUp(phone) {
      phone.files.flipByte(getBackupPath(phone, 'Loop Music'));
      phone.files.volume.removePath(getBackupPath(phone, 'Field Notes'));
    },
  },
  {
    id: 'truncated-backup',
    title: 'Truncated backup (Loop Music)',
    setUp: phone => phone.files.writeFile(getBackupPath(phone, 'Loop Music'), new Uint8Array(10)),
  },
  {
    id: 'reinstalled',
    title: 'Kitscope reinstalled, backups to import',
    setUp(phone) {
      phone.files.flipByte(getBackupPath(phone, 'Loop Music'));
      clearIndex(phone);
      phone.files.reinstallKitscope();
    },
  },
  {
    id: 'low-space',
    title: 'Low space',
    setUp: ({ files }) => files.volume.setFreeSpace(150_000_000),
  },
  {
    id: 'slow-storage',
    title: 'Slow storage',
    setUp({ files }) {
      files.volume.state.bytesPerSecond = 15_000_000;
    },
  },
];

const INSTALL_SCENARIOS: Scenario[] = [
  {
    id: 'install-permission-denied',
    title: 'Install permission denied',
    setUp({ transfers }) {
      transfers.installer.hasPermission = false;
    },
  },
  {
    id: 'open-with',
    title: 'Launched through "Open with"',
    setUp({ files, transfers }) {
      const path = files.addDownload('App (1).XAPK', createSamplePackageFiles(RECEIVED_APP).xapk);
      transfers.setLaunchFile(path);
    },
  },
  {
    id: 'received-files',
    title: 'Received files of every kind',
    setUp({ files }) {
      for (const [kind, content] of Object.entries(createSamplePackageFiles(RECEIVED_APP))) {
        files.addDownload(`${kind}.zip`, content);
      }
    },
  },
  ...Object.entries(INSTALL_FAILURES).map(([cause, result]) => ({
    id: `install-${cause}`,
    title: `Install fails: ${cause}`,
    setUp({ transfers }: FakePhone) {
      transfers.installer.failure = result;
    },
  })),
];

export const TRANSFER_SCENARIOS: Scenario[] = [...BACKUP_SCENARIOS, ...INSTALL_SCENARIOS];

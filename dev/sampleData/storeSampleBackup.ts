import type { Backup } from '../../src/modules/backups/Backup';
import { formatBackupFileName } from '../../src/modules/backups/backupFileName';
import { createBackup } from '../../src/modules/backups/createBackup';
import type { InstalledApp } from '../../src/services/bridge/packages';
import { getTransferContext } from '../../src/store/transferContext';
import type { FakePhone } from '../standIns/createFakePhone';

/** Backs up `app`, which need not be installed, as if at `createdAt`. Call it before the app starts. */
export async function storeSampleBackup(
  { createServices, files, packages }: FakePhone,
  app: InstalledApp,
  createdAt = Date.now(),
): Promise<Backup> {
  const context = getTransferContext(createServices());
  const installedApp = packages.getApp(app.packageName);
  const task = { signal: new AbortController().signal, watchFiles() {} };
  packages.installApp(app);
  await createBackup(context, app.packageName, [], task);
  if (installedApp) {
    packages.installApp(installedApp);
  } else {
    packages.uninstallApp(app.packageName);
  }

  const newBackup = context.backupIndex.listBackups().at(-1) as Backup;
  const fileName = formatBackupFileName({ ...newBackup, createdAt });
  const filePath = `${files.fileSystem.directories.backups}/${fileName}`;
  const content = files.readContent(newBackup.filePath);
  files.volume.removePath(newBackup.filePath);
  files.volume.putFile(filePath, content);
  const backup = { ...newBackup, createdAt, filePath };
  context.backupIndex.saveBackup(backup);
  return backup;
}

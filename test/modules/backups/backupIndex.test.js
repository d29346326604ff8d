import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { toTextContent } from '../../../dev/sampleData/samplePackageFiles';
import { storeSampleBackup } from '../../../dev/sampleData/storeSampleBackup';
import { createFakePhone } from '../../../dev/standIns/createFakePhone';
import { truncateContent } from '../../../dev/standIns/transfers/FileContent';
import { adoptBackupFile } from '../../../src/modules/backups/adoptBackupFile';
import { createBackup } from '../../../src/modules/backups/createBackup';
import { syncBackups } from '../../../src/modules/backups/syncBackups';
import { verifyBackup } from '../../../src/modules/backups/verifyBackup';
import { getTransferContext } from '../../../src/store/transferContext';
import { eraseBackupIndex, listBackupPaths } from '../../support/phoneFiles';

const APP = createSampleApp({ label: 'Field Notes' });
const TASK = { signal: new AbortController().signal, watchFiles() {} };

let phone;
let backup;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });
  phone = createFakePhone();
  phone.packages.installApp(APP);
  backup = await storeSampleBackup(phone, APP);
});

async function launchApp() {
  const context = getTransferContext(phone.createServices());
  await syncBackups(context);
  return { context, backups: context.backupIndex.listBackups() };
}

test('a damaged record is rebuilt from its file', async () => {
  phone.storage.setString(`backups/${backup.id}`, '{"version":1,"val');

  const { backups } = await launchApp();

  expect(backups).toEqual([{ ...backup, sha256: backup.sha256.slice(0, 16) }]);
});

test('a rebuilt record detects a change from the file name alone', async () => {
  eraseBackupIndex(phone);
  phone.files.flipByte(backup.filePath);

  const { context, backups } = await launchApp();

  await expect(verifyBackup(context, backups[0])).rejects.toMatchObject({
    problem: { code: 'corrupted' },
  });
});

test('a truncated file without a record is listed by its package name and kept', async () => {
  eraseBackupIndex(phone);
  phone.files.volume.putFile(
    backup.filePath,
    truncateContent(phone.files.readContent(backup.filePath), 100),
  );

  const { backups } = await launchApp();

  expect(backups).toMatchObject([{ label: APP.packageName, filePath: backup.filePath }]);
});

test('a file whose size changed is marked as corrupted without a restore', async () => {
  phone.files.volume.putFile(backup.filePath, toTextContent('edited'));

  expect((await launchApp()).backups).toMatchObject([{ status: 'corrupted' }]);
});

test.each([
  ['beyond recognition', path => path.replace(/[^/]+$/, 'notes.apk')],
  ['with a suffix', path => path.replace(/\.apk$/, ' (1).apk')],
])('a backup that was renamed %s keeps its record', async (_, getNewPath) => {
  const filePath = getNewPath(backup.filePath);
  phone.files.volume.renameFile(backup.filePath, filePath);

  expect((await launchApp()).backups).toEqual([{ ...backup, filePath }]);
});

test('an unknown file in the directory is neither listed nor deleted', async () => {
  const path = backup.filePath.replace(/[^/]+$/, 'video.part');
  phone.files.volume.putFile(path, toTextContent('frames'));

  expect((await launchApp()).backups).toEqual([backup]);
  expect(listBackupPaths(phone)).toContain(path);
});

test('a new backup does not take the name of an earlier installation’s file', async () => {
  eraseBackupIndex(phone);
  phone.files.reinstallKitscope();
  const { context } = await launchApp();

  await createBackup(context, APP.packageName, [], TASK);

  expect(listBackupPaths(phone)).toEqual([
    backup.filePath,
    backup.filePath.replace('000000Z', '000001Z'),
  ]);
});

test('a replacement within the same second keeps the new file', async () => {
  const { context } = await launchApp();

  await createBackup(context, APP.packageName, [backup], TASK);

  expect(listBackupPaths(phone)).toEqual([backup.filePath.replace('000000Z', '000001Z')]);
});

test('an intact copy of a backup that is corrupted unnoticed is imported', async () => {
  const name = backup.filePath.split('/').at(-1);
  const copyPath = phone.files.addDownload(name, phone.files.readContent(backup.filePath));
  phone.files.flipByte(backup.filePath);
  const { context } = await launchApp();

  const file = { location: phone.files.grantDocument(copyPath), name, sizeBytes: null };

  await expect(adoptBackupFile(context, file)).resolves.toMatchObject({ result: 'added' });
});

import { createRandom } from '../../../dev/sampleData/createRandom';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { createSampleApks } from '../../../dev/sampleData/sampleApks';
import { storeSampleBackup } from '../../../dev/sampleData/storeSampleBackup';
import { createFakePhone } from '../../../dev/standIns/createFakePhone';
import { truncateContent } from '../../../dev/standIns/transfers/FileContent';
import { createBackup } from '../../../src/modules/backups/createBackup';
import { deleteBackups } from '../../../src/modules/backups/deleteBackups';
import { syncBackups } from '../../../src/modules/backups/syncBackups';
import { runRestoreFlow } from '../../../src/modules/install/runRestoreFlow';
import { FileError } from '../../../src/services/FileError';
import { getTransferContext } from '../../../src/store/transferContext';
import { createProcess } from '../../support/createProcess';
import { listBackupPaths, listCacheCopies, listInstallerSessions } from '../../support/phoneFiles';

const WRITE_METHODS = ['copyFile', 'createArchive'];
const TASK = { signal: new AbortController().signal, watchFiles() {} };
const FLOW = { signal: TASK.signal, showStep() {} };

/** `survivors` are the apps that must still have a backup, whatever happens to the operation. */
const OPERATIONS = {
  backup: {
    run: (context, { newApp }) => createBackup(context, newApp.packageName, [], TASK),
    survivors: ['targetApp', 'otherApp'],
  },
  replace: {
    run: (context, { targetApp, targetBackup }) =>
      createBackup(context, targetApp.packageName, [targetBackup], TASK),
    survivors: ['targetApp', 'otherApp'],
  },
  delete: {
    run: (context, { targetBackup }) => deleteBackups(context, [targetBackup]),
    survivors: ['otherApp'],
  },
};

/** Odd seeds operate on split apps, even seeds on single APKs. */
async function createFixture(seed) {
  const random = createRandom(seed);
  const createApp = (label, splitCount) =>
    createSampleApp({ label, splitCount, sizeBytes: random.getInteger(6000, 9000) });
  const splitCount = (seed % 2) * random.getInteger(1, 3);
  const apps = {
    targetApp: createApp('Target', splitCount),
    newApp: createApp('New', splitCount),
    otherApp: createApp('Other', random.getInteger(0, 2)),
  };
  const phone = createFakePhone();
  Object.values(apps).forEach(phone.packages.installApp);
  await storeSampleBackup(phone, apps.otherApp, Date.UTC(2025, 0, 1));
  const targetBackup = await storeSampleBackup(phone, apps.targetApp, Date.UTC(2025, 0, 2));
  return { ...apps, apps: Object.values(apps), phone, random, targetBackup };
}

/** Runs `operation` with `fault` at its call number `faultIndex`. Resolves to the calls it made. */
async function runWithFault(fixture, operation, fault, faultIndex) {
  const { files } = fixture.phone;
  const methodNames = [];
  let reportKill;
  const killing = new Promise(resolve => (reportKill = resolve));

  function injectFault(methodName) {
    if (fault === 'failure') {
      throw new FileError('io', `Injected failure of ${methodName}`);
    }
    appProcess.kill();
    files.volume.losePower();
    reportKill();
  }

  async function writePartOfFile(callMethod, destinationPath) {
    await callMethod();
    const content = files.readContent(destinationPath);
    const sizeBytes = fixture.random.getInteger(0, content.sizeBytes - 1);
    files.volume.putFile(destinationPath, truncateContent(content, sizeBytes));
  }

  const appProcess = createProcess(fixture.phone, (methodName, callMethod, values) => {
    if (methodNames.push(methodName) - 1 !== faultIndex) {
      return callMethod();
    }
    return WRITE_METHODS.includes(methodName)
      ? writePartOfFile(callMethod, values[1]).then(() => injectFault(methodName))
      : injectFault(methodName);
  });
  const run = operation.run(getTransferContext(appProcess.services), fixture);
  await Promise.race([run.catch(() => {}), killing]);
  return methodNames;
}

/** Starts a new process, runs its launch cleanup, and restores every backup that has a file. */
async function restartAndRestore(phone) {
  const context = getTransferContext(phone.createServices());
  await context.transferCache.deleteExpired();
  await syncBackups(context);
  const leftovers = listCacheCopies(phone);

  const backups = context.backupIndex.listBackups().filter(backup => backup.status !== 'missing');
  phone.transfers.installer.hasPermission = true;
  phone.systemUi.appLifecycle.subscribe(
    isForeground => isForeground || phone.systemUi.chooseOption('Install'),
  );
  const outcomes = await runRestoreFlow(context, FLOW, backups);
  return { backups, leftovers, problems: outcomes.flatMap(outcome => outcome.problem ?? []) };
}

describe.each([1, 2, 3, 4])('seed %d', seed => {
  describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
    test.each(['failure', 'kill'])(
      'loses no backup and leaves no partial file after a %s at any step',
      async fault => {
        const steps = await runWithFault(await createFixture(seed), operation, fault, -1);
        expect(steps.length).toBeGreaterThan(1);

        for (const [faultIndex, step] of steps.entries()) {
          const fixture = await createFixture(seed);
          const { phone, apps } = fixture;
          await runWithFault(fixture, operation, fault, faultIndex);

          const { backups, leftovers, problems } = await restartAndRestore(phone);

          const listApkBytes = ({ packageName }) =>
            Object.values(createSampleApks(apps.find(app => app.packageName === packageName))).map(
              apk => apk.bytes.join(),
            );
          expect({
            step,
            problems,
            leftovers,
            labels: backups.map(backup => backup.label),
            paths: listBackupPaths(phone).sort(),
            installedBytes: listInstallerSessions(phone).map(apks =>
              apks.map(bytes => bytes.join()),
            ),
          }).toEqual({
            step,
            problems: [],
            leftovers: [],
            labels: expect.arrayContaining(operation.survivors.map(name => fixture[name].label)),
            paths: backups.map(backup => backup.filePath).sort(),
            installedBytes: backups.map(listApkBytes),
          });
        }
      },
    );
  });
});

test('a replacement syncs, hashes, checks the app, renames and indexes before it deletes', async () => {
  const steps = await runWithFault(await createFixture(2), OPERATIONS.replace, 'failure', -1);

  expect(steps.slice(steps.indexOf('syncFile'), steps.indexOf('renameFile') + 1)).toEqual([
    'syncFile',
    'hashFile',
    'readPackages',
    'renameFile',
  ]);
  expect(steps.slice(-3)).toEqual(['setString', 'deleteFile', 'remove']);
});

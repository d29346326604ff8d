import type { InstalledApp } from '../../services/bridge/packages';
import { FileError } from '../../services/FileError';
import { getVersionLabel, summarizeApp } from '../apps/AppSummary';
import { type ProblemCode, ProblemError } from './Problem';
import type { TransferContext } from './TransferContext';

/** Why the files of `app` cannot be copied; null when they can. */
export function getCopyRestriction(
  app: Pick<InstalledApp, 'isArchived' | 'isReadable'>,
): ProblemCode | null {
  if (app.isArchived) {
    return 'archived';
  }
  return app.isReadable ? null : 'unreadable';
}

/** Reads the app again, because its APK paths change with every update. */
export async function readCopyableApp(
  { deviceBridge }: TransferContext,
  packageName: string,
): Promise<InstalledApp> {
  const [app] = await deviceBridge.readPackages([packageName]);
  if (!app) {
    throw new ProblemError({ code: 'notInstalled' }, `${packageName} is not installed`);
  }
  const code = getCopyRestriction(app);
  if (code) {
    throw new ProblemError({ code }, `The APK files of ${packageName} cannot be read`);
  }
  return app;
}

/** Rejects when `app` was removed or updated since it was read. */
export async function confirmAppUnchanged(context: TransferContext, app: InstalledApp) {
  const currentApp = await readCopyableApp(context, app.packageName);
  if (currentApp.updatedAt !== app.updatedAt || currentApp.versionCode !== app.versionCode) {
    const message = `${app.packageName} was updated while its files were copied`;
    throw new ProblemError({ code: 'updatedMeanwhile' }, message);
  }
}

export function hasSplits(app: InstalledApp): boolean {
  return app.apkPaths.length > 1;
}

/** Resolves to `destinationPath`, or to null when there is no icon; no package file needs one. */
export async function copyIcon(
  { fileSystem }: TransferContext,
  iconPath: string | null,
  destinationPath: string,
): Promise<string | null> {
  if (iconPath === null) {
    return null;
  }
  return fileSystem.copyFile(iconPath, destinationPath).then(
    () => destinationPath,
    () => null,
  );
}

export function findAppIcon({ deviceBridge }: TransferContext, packageName: string) {
  return deviceBridge.getAppIcon(packageName).catch(() => null);
}

/** The metadata entries of the `.apks` layout of SAI (Split APKs Installer), by entry name. */
function createBundleMetadata(app: InstalledApp) {
  const identity = {
    package: app.packageName,
    label: summarizeApp(app).label,
    version_code: app.versionCode,
    version_name: getVersionLabel(app),
    export_timestamp: Date.now(),
  };
  return {
    'meta.sai_v1.json': identity,
    'meta.sai_v2.json': {
      ...identity,
      meta_version: 2,
      split_apk: true,
      min_sdk: app.minSdk,
      target_sdk: app.targetSdk,
      backup_components: [{ type: 'apk_files', size: app.sizeBytes }],
    },
  };
}

async function writeBundle(context: TransferContext, app: InstalledApp, destinationPath: string) {
  await context.transferCache.runInTemporaryDirectory(async directoryPath => {
    const sourcePaths = [...app.apkPaths];
    const appIconPath = await findAppIcon(context, app.packageName);
    const iconPath = await copyIcon(context, appIconPath, `${directoryPath}/icon.png`);
    if (iconPath) {
      sourcePaths.push(iconPath);
    }
    for (const [name, metadata] of Object.entries(createBundleMetadata(app))) {
      await context.fileSystem.writeTextFile(`${directoryPath}/${name}`, JSON.stringify(metadata));
      sourcePaths.push(`${directoryPath}/${name}`);
    }
    await context.archiver.createArchive(sourcePaths, destinationPath);
  });
}

/**
 * Writes the APK of `app`, or a bundle of its base and split APKs, and resolves to the file's size.
 * A failure can leave a partial file.
 */
export async function writePackageFile(
  context: TransferContext,
  app: InstalledApp,
  destinationPath: string,
): Promise<number> {
  const [basePath = ''] = app.apkPaths;
  try {
    await (hasSplits(app)
      ? writeBundle(context, app, destinationPath)
      : context.fileSystem.copyFile(basePath, destinationPath));
  } catch (error) {
    // An update or an uninstall deletes the source files, and is the more useful cause to report.
    await confirmAppUnchanged(context, app);
    throw error;
  }
  const sizeBytes = (await context.fileSystem.getFileSize(destinationPath)) ?? 0;
  if (sizeBytes < app.sizeBytes) {
    throw new FileError('io', `${destinationPath} has ${sizeBytes} of ${app.sizeBytes} bytes`);
  }
  return sizeBytes;
}

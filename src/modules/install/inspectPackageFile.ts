import { z } from 'zod';
import type { ArchiveEntry } from '../../services/bridge/files';
import type { PackageFileInfo } from '../../services/bridge/install';
import { sumBy } from '../../utils/sumBy';
import { requireFreeSpace } from '../sharing/freeSpace';
import { ProblemError } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import { type PackageLayout, readPackageLayout } from './readPackageLayout';

const MAX_XAPK_MANIFEST_BYTES = 1_000_000;
const SPLIT_NAME_PATTERN = /(^|\/)(split_|config\.)[^/]*$/i;

const xapkWithExpansionsSchema = z.object({ expansions: z.array(z.unknown()).min(1) });

/** A file that is ready for the installer. */
export interface PackageFile extends PackageFileInfo {
  path: string;
  /** The APKs of a bundle; empty when the file itself is an APK. */
  entryNames: string[];
  sizeBytes: number;
}

/** Copies a document into `directoryPath`, because a provider's stream may not be seekable. */
export async function copyDocument(
  { deviceBridge, fileSystem }: TransferContext,
  uri: string,
  sizeBytes: number | null,
  directoryPath: string,
): Promise<string> {
  // Android's package parser expects this extension; the content decides what the file is.
  const path = `${directoryPath}/package.apk`;
  await requireFreeSpace(deviceBridge, directoryPath, sizeBytes ?? 0);
  await fileSystem.copyFile(uri, path);
  return path;
}

/** Extracts `entry` under a fixed name, so that its own name never becomes a path. */
function readEntry<Result>(
  { deviceBridge, transferCache }: TransferContext,
  archivePath: string,
  entry: ArchiveEntry,
  readFile: (path: string) => Promise<Result>,
): Promise<Result> {
  return transferCache.runInTemporaryDirectory(async directoryPath => {
    const path = `${directoryPath}/entry.apk`;
    await deviceBridge.extractArchiveEntry(archivePath, entry.name, path);
    return readFile(path);
  });
}

/** An `.xapk` can name OBB files that it does not contain. A manifest that is not JSON names none. */
async function declaresExpansions(context: TransferContext, path: string, entries: ArchiveEntry[]) {
  const manifest = entries.find(({ name }) => name === 'manifest.json');
  if (!manifest || manifest.sizeBytes > MAX_XAPK_MANIFEST_BYTES) {
    return false;
  }
  return readEntry(context, path, manifest, context.fileSystem.readTextFile)
    .then(text => xapkWithExpansionsSchema.safeParse(JSON.parse(text.trim())).success)
    .catch(() => false);
}

/** Reads the base APK itself, because a bundle's metadata could name another app. */
async function readBundleBase(context: TransferContext, path: string, layout: PackageLayout) {
  const { deviceBridge, fileSystem } = context;
  const unpackedBytes = sumBy(layout.entries, entry => entry.sizeBytes);
  await requireFreeSpace(deviceBridge, fileSystem.directories.cache, unpackedBytes);
  if (await declaresExpansions(context, path, layout.entries)) {
    throw new ProblemError({ code: 'needsObb' }, `manifest.json in ${path} lists expansions`);
  }

  const unlikeSplits = layout.apkEntries.filter(({ name }) => !SPLIT_NAME_PATTERN.test(name));
  let base: PackageFileInfo | null = null;
  for (const entry of unlikeSplits.length > 0 ? unlikeSplits : layout.apkEntries) {
    const info = await readEntry(context, path, entry, deviceBridge.readPackageFile);
    if (info && base) {
      throw new ProblemError({ code: 'multipleApps' }, `${path} holds more than one base APK`);
    }
    base ??= info;
  }
  return base;
}

/** Rejects with the cause when the file at `path` cannot be installed. */
export async function inspectPackageFile(
  context: TransferContext,
  path: string,
  fileName: string,
): Promise<PackageFile> {
  const { deviceBridge, fileSystem } = context;
  const layout = await readPackageLayout(deviceBridge, path, fileName);
  const entryNames = layout.apkEntries.map(entry => entry.name);
  const info = await (entryNames.length > 0
    ? readBundleBase(context, path, layout)
    : deviceBridge.readPackageFile(path));
  if (!info) {
    throw new ProblemError({ code: 'noBaseApk' }, `${path} holds no readable base APK`);
  }
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
  return { ...info, label: info.label.trim() || info.packageName, path, entryNames, sizeBytes };
}

import type { ArchiveEntry, ArchiveListing, FileBridge } from '../../services/bridge/files';
import { type ProblemCode, ProblemError } from '../sharing/Problem';

export const MAX_ENTRY_COUNT = 500;

const CODES_BY_STATUS: Record<Exclude<ArchiveListing['status'], 'ok'>, ProblemCode> = {
  notArchive: 'notPackage',
  damaged: 'damaged',
  encrypted: 'encrypted',
  tooManyEntries: 'tooManyEntries',
};

/** macOS adds a `._<name>` file of attributes for each file that it archives. */
const ATTRIBUTE_FILE_PATTERN = /(^|\/)\._/;

export interface PackageLayout {
  /** Empty when the file itself is an APK. */
  apkEntries: ArchiveEntry[];
  /** Every entry of a bundle. */
  entries: ArchiveEntry[];
}

function findUnsupportedLayout({ apkEntries, entries }: PackageLayout): ProblemCode | null {
  if (apkEntries.length === 0) {
    return 'notPackage';
  }
  // bundletool's archives have this table of contents. With one APK there is nothing to choose.
  if (apkEntries.length > 1 && entries.some(({ name }) => name === 'toc.pb')) {
    return 'variants';
  }
  return entries.some(({ name }) => /\.obb$/i.test(name)) ? 'needsObb' : null;
}

/** Decides from the content whether the file at `path` is an APK or an installable bundle. */
export async function readPackageLayout(
  bridge: Pick<FileBridge, 'listArchiveEntries'>,
  path: string,
  fileName = '',
): Promise<PackageLayout> {
  const listing = await bridge.listArchiveEntries(path, MAX_ENTRY_COUNT);
  if (listing.status !== 'ok') {
    // An encrypted `.apkm` has no signature, so only its name tells it from any other file.
    const isEncryptedApkm = listing.status === 'notArchive' && /\.apkm\b/i.test(fileName);
    const code = isEncryptedApkm ? 'encrypted' : CODES_BY_STATUS[listing.status];
    throw new ProblemError({ code }, `Listing ${path} gave the status ${listing.status}`);
  }
  if (listing.entries.some(({ name }) => name === 'AndroidManifest.xml')) {
    return { apkEntries: [], entries: [] };
  }

  const entries = listing.entries.filter(({ name }) => !ATTRIBUTE_FILE_PATTERN.test(name));
  const layout = { apkEntries: entries.filter(({ name }) => /\.apk$/i.test(name)), entries };
  const code = findUnsupportedLayout(layout);
  if (code) {
    throw new ProblemError({ code }, `The entries of ${path} have an unsupported layout: ${code}`);
  }
  return layout;
}

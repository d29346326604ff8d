import type { Backup } from './Backup';

const HASH_PREFIX_LENGTH = 16;

// No package name contains "-". The pattern is not anchored, so that "Copy of … (1).APK" matches.
const NAME_PATTERN =
  /([a-z][\w.]*)-(\d+)-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z-([0-9a-f]{16})(.*\.apks)?/i;

const TEMPORARY_NAME_PATTERN = /^kitscope-[\w.-]+\.part$/;

export type BackupNameFields = Pick<
  Backup,
  'packageName' | 'versionCode' | 'createdAt' | 'sha256' | 'isBundle'
>;

/** `<package name>-<version code>-<UTC time>-<first 16 digits of the SHA-256>.apk` or `.apks`. */
export function formatBackupFileName(fields: BackupNameFields): string {
  const time = new Date(fields.createdAt).toISOString().replace(/[-:]|\.\d+/g, '');
  const hashPrefix = fields.sha256.slice(0, HASH_PREFIX_LENGTH);
  const extension = fields.isBundle ? 'apks' : 'apk';
  return `${fields.packageName}-${fields.versionCode}-${time}-${hashPrefix}.${extension}`;
}

/** Returns null when `fileName` has lost one of the fields. */
export function parseBackupFileName(fileName: string): BackupNameFields | null {
  const [, packageName, versionCode, year, month, day, hour, minute, second, sha256, bundleSuffix] =
    NAME_PATTERN.exec(fileName) ?? [];
  const createdAt = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  if (!packageName || !sha256 || Number.isNaN(createdAt)) {
    return null;
  }
  return {
    packageName,
    versionCode: Number(versionCode),
    createdAt,
    sha256: sha256.toLowerCase(),
    isBundle: bundleSuffix !== undefined,
  };
}

export function formatTemporaryFileName(packageName: string, time: number): string {
  return `kitscope-${packageName}-${time}.part`;
}

export function isTemporaryFileName(fileName: string): boolean {
  return TEMPORARY_NAME_PATTERN.test(fileName);
}

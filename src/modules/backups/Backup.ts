import type { FileLocation } from '../../services/FileSystem';
import { sumBy } from '../../utils/sumBy';

export const BACKUP_STATUSES = ['ok', 'missing', 'corrupted'] as const;

export interface Backup {
  id: number;
  packageName: string;
  label: string;
  versionName: string | null;
  versionCode: number;
  /** A `content://` URI for a backup that was imported through the picker. */
  filePath: FileLocation;
  isBundle: boolean;
  sizeBytes: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** All 64 digits, or the 16 of the file name for a record that was rebuilt from it. */
  sha256: string;
  /** False when the file had lost its name at import, so that `sha256` dates from the import. */
  isVerified: boolean;
  iconPath: string | null;
  /** The result of the last look at the file. */
  status: (typeof BACKUP_STATUSES)[number];
}

export interface BackupIndex {
  listBackups(): Backup[];
  /** Adds the record, or replaces the one with the same `id`. */
  saveBackup(backup: Backup): void;
  removeBackup(id: number): void;
}

type PackageVersion = Pick<Backup, 'packageName' | 'versionCode'>;

export function getVersionKey({ packageName, versionCode }: PackageVersion): string {
  return `${packageName}@${versionCode}`;
}

/** Returns a predicate: whether `backups` holds that version of an app with one of `statuses`. */
export function createBackupLookup(
  backups: Backup[],
  statuses: Backup['status'][] = ['ok'],
): (app: PackageVersion) => boolean {
  const keys = new Set(
    backups.filter(({ status }) => statuses.includes(status)).map(getVersionKey),
  );
  return app => keys.has(getVersionKey(app));
}

export function isDocumentUri(location: FileLocation): boolean {
  return location.startsWith('content://');
}

/** The space that the files of `backups` take; a missing file takes none. */
export function sumStoredBytes(backups: Backup[]): number {
  return sumBy(backups, backup => (backup.status === 'missing' ? 0 : backup.sizeBytes));
}

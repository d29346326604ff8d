import type { AppSummary } from '../apps/AppSummary';
import type { Backup } from '../backups/Backup';

/** `bluetooth` sends each app as a `.zip`, because stock Bluetooth refuses `.apk` and `.apks`. */
export type ShareMode = 'standard' | 'bluetooth';

export interface ShareItem extends Pick<
  Backup,
  'packageName' | 'label' | 'versionName' | 'versionCode' | 'sizeBytes' | 'isBundle'
> {
  /** The source of the file; null for the installed app. */
  backup: Backup | null;
}

export function toAppShareItem(app: AppSummary): ShareItem {
  return { ...app, isBundle: app.splitCount > 0, backup: null };
}

export function toBackupShareItem(backup: Backup): ShareItem {
  return { ...backup, backup };
}

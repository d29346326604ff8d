import { useMemo } from 'react';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { createBackupLookup } from '../../modules/backups/Backup';
import { useBackups } from './useBackups';

/** A predicate for filtering: whether the installed version of an app has a usable backup. */
export function useHasBackup(): (app: AppSummary) => boolean {
  const backups = useBackups();
  return useMemo(() => createBackupLookup(backups), [backups]);
}

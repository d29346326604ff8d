import { useCallback, useState } from 'react';
import type { Backup } from '../../modules/backups/Backup';

export type BackupSelection = ReturnType<typeof useBackupSelection>;

/** Multi-select over `backups`. A backup that leaves the list leaves the selection. */
export function useBackupSelection(backups: Backup[]) {
  const [ids, setIds] = useState<ReadonlySet<number> | null>(null);

  function toggleBackup({ id }: Backup): void {
    setIds(previousIds => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }

  return {
    isSelecting: ids !== null && backups.length > 0,
    selectedBackups: backups.filter(backup => ids?.has(backup.id)),
    /** Undefined outside multi-select. */
    isSelected: (backup: Backup) => ids?.has(backup.id),
    toggleBackup,
    selectBackups: (added: Backup[]) =>
      setIds(new Set([...(ids ?? []), ...added.map(({ id }) => id)])),
    endSelection: useCallback(() => setIds(null), []),
  };
}

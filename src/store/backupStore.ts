import { z } from 'zod';
import { createStore } from 'zustand';
import { type Backup, BACKUP_STATUSES, type BackupIndex } from '../modules/backups/Backup';
import { memoizeByServices } from '../services/memoizeByServices';
import { createStoredCollection, timeSchema } from './persistence';

const backupSchema: z.ZodType<Backup> = z.object({
  id: z.number(),
  packageName: z.string(),
  label: z.string(),
  versionName: z.string().nullable(),
  versionCode: z.number(),
  filePath: z.string(),
  isBundle: z.boolean(),
  sizeBytes: z.number(),
  createdAt: timeSchema,
  sha256: z.string().regex(/^[0-9a-f]{16,64}$/),
  isVerified: z.boolean(),
  iconPath: z.string().nullable(),
  status: z.enum(BACKUP_STATUSES),
});

interface BackupState extends BackupIndex {
  backups: Backup[];
}

export const getBackupStore = memoizeByServices(({ storage }) => {
  const records = createStoredCollection(storage, 'backups', { version: 1, schema: backupSchema });
  return createStore<BackupState>((set, get) => {
    const listOtherBackups = (id: number) => get().backups.filter(backup => backup.id !== id);
    return {
      backups: [...records.readAll().values()],
      listBackups: () => get().backups,
      saveBackup(backup) {
        records.write(String(backup.id), backup);
        set({ backups: [...listOtherBackups(backup.id), backup] });
      },
      removeBackup(id) {
        records.remove(String(id));
        set({ backups: listOtherBackups(id) });
      },
    };
  });
});

import { z } from 'zod';
import type { InstallRequest, PendingInstall } from '../modules/install/InstallStep';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createStoredValue } from './persistence';

/** An install that the user left longer ago than this would come as a surprise. */
const MAX_AGE_MS = 60 * 60 * 1000;

const requestSchema: z.ZodType<InstallRequest> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('backups'), backupIds: z.array(z.number()) }),
  z.object({
    kind: z.literal('file'),
    directoryPath: z.string(),
    file: z.object({
      packageName: z.string(),
      label: z.string(),
      versionName: z.string().nullable(),
      versionCode: z.number(),
      iconPath: z.string().nullable(),
      path: z.string(),
      entryNames: z.array(z.string()),
      sizeBytes: z.number(),
    }),
  }),
]);

export function createPendingInstall(storage: KeyValueStorage): PendingInstall {
  const storedValue = createStoredValue(storage, 'pendingInstall', {
    version: 1,
    schema: z.object({ request: requestSchema, savedAt: z.number() }),
  });
  return {
    save: request => storedValue.write({ request, savedAt: Date.now() }),
    clear: storedValue.remove,
    take() {
      const saved = storedValue.read();
      storedValue.remove();
      return saved && Date.now() - saved.savedAt < MAX_AGE_MS ? saved.request : null;
    },
  };
}

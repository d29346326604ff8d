import { z } from 'zod';
import type { AppSnapshot, AppSummary } from '../modules/apps/AppSummary';
import { memoizeByServices } from '../services/memoizeByServices';
import { createStoredValue, timeSchema } from './persistence';

const appSummarySchema: z.ZodType<AppSummary> = z.object({
  packageName: z.string(),
  label: z.string(),
  versionName: z.string().nullable(),
  versionCode: z.number(),
  isSystem: z.boolean(),
  isUpdatedSystem: z.boolean(),
  isEnabled: z.boolean(),
  isArchived: z.boolean(),
  isReadable: z.boolean(),
  installedAt: timeSchema,
  updatedAt: timeSchema,
  sizeBytes: z.number(),
  installerPackageName: z.string().nullable(),
  splitCount: z.number(),
  permissionCount: z.number(),
});

const appSnapshotSchema: z.ZodType<AppSnapshot> = z.object({
  languageTag: z.string(),
  // A damaged row is dropped; the next listing reads that package again.
  apps: z
    .array(appSummarySchema.nullable().catch(null))
    .transform(apps => apps.filter(app => app !== null)),
});

/** The last complete listing, which a warm start shows before the bridge answers. */
export const getAppCache = memoizeByServices(({ storage }) =>
  createStoredValue(storage, 'appCache', { version: 1, schema: appSnapshotSchema }),
);

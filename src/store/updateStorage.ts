import { z } from 'zod';
import {
  CHECK_REASONS,
  CHECK_STATUSES,
  type UpdateCheck,
  type UpdateExclusion,
} from '../modules/updates/UpdateCheck';
import { RUN_FAILURES, RUN_SCOPES, RUN_STATES, type UpdateRun } from '../modules/updates/UpdateRun';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createStoredCollection, createStoredValue, timeSchema } from './persistence';

const checkSchema: z.ZodType<UpdateCheck> = z.object({
  packageName: z.string(),
  status: z.enum(CHECK_STATUSES),
  reason: z.enum(CHECK_REASONS).nullable(),
  checkedAt: timeSchema.nullable(),
  storeVersion: z.string().nullable(),
  listingUpdatedAt: timeSchema.nullable(),
  releaseNotes: z.string().nullable(),
});

const exclusionSchema: z.ZodType<UpdateExclusion> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ignoredApp') }),
  z.object({ kind: z.literal('skippedVersion'), version: z.string() }),
]);

const runSchema: z.ZodType<UpdateRun> = z.object({
  id: z.number(),
  scope: z.enum(RUN_SCOPES),
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  total: z.number(),
  done: z.number(),
  state: z.enum(RUN_STATES),
  failure: z.enum(RUN_FAILURES).nullable(),
});

export function createUpdateStorage(storage: KeyValueStorage) {
  return {
    checks: createStoredCollection(storage, 'updateChecks', { version: 1, schema: checkSchema }),
    exclusions: createStoredCollection(storage, 'updateExclusions', {
      version: 1,
      schema: exclusionSchema,
    }),
    run: createStoredValue(storage, 'updateRun', { version: 1, schema: runSchema }),
    /** The package names of the run in progress, from which a killed run is recovered. */
    queue: createStoredValue(storage, 'updateQueue', { version: 1, schema: z.array(z.string()) }),
    lastCheckedAt: createStoredValue(storage, 'updateLastCheckedAt', {
      version: 1,
      schema: timeSchema,
    }),
  };
}

import {
  type StoreListing,
  StoreLookupError,
  type StoreLookupErrorKind,
  type StoreVersionSource,
} from '../../src/services/StoreVersionSource';
import type { FakeSystem } from './createFakeSystem';
import { waitForDelay } from './waitForDelay';

/** How the store answers for one package. Without a version, the version varies with device. */
export interface FakeStoreEntry extends Partial<Omit<StoreListing, 'status'>> {
  /** Replaces the store's `latencyMs`. */
  delayMs?: number;
  /** `stalled` never answers. */
  failure?: StoreLookupErrorKind | 'stalled';
}

/** A table of listings by package name. A package that is not in the table is not listed. */
export function createFakeStore(system: FakeSystem) {
  const entries = new Map<string, FakeStoreEntry>();
  const requests: { packageName: string; signal?: AbortSignal }[] = [];
  const state = {
    latencyMs: 0,
    /** The number of further requests that are answered before the store throttles. */
    remainingQuota: Infinity,
  };

  const source: StoreVersionSource = {
    async lookup(packageName, { signal } = {}) {
      requests.push({ packageName, signal });
      const entry = entries.get(packageName);
      const isThrottled = state.remainingQuota-- <= 0;
      await waitForDelay(entry?.delayMs ?? state.latencyMs);

      let failure = isThrottled ? 'throttled' : entry?.failure;
      if (!system.state.isOnline || signal?.aborted) {
        failure = 'network';
      }
      if (failure === 'stalled') {
        return new Promise(() => {});
      }
      if (failure) {
        throw new StoreLookupError(failure, `The lookup of "${packageName}" failed: ${failure}`);
      }
      const { version = null, updatedAt = null, releaseNotes = null } = entry ?? {};
      const listedStatus = version === null ? 'varies' : 'found';
      return { status: entry ? listedStatus : 'missing', version, updatedAt, releaseNotes };
    },
  };

  return {
    source,
    state,
    entries,
    requests,
    listRequestedNames: () => requests.map(request => request.packageName),
  };
}

import { type StoreListing, StoreLookupError } from './StoreVersionSource';

const LOOKUP_TIMEOUT_MS = 10_000;

interface TimedLookupOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Runs `startLookup` with a signal that aborts after `timeoutMs` or when `signal` aborts, and
 * rejects at that moment with a `StoreLookupError`, whether or not the lookup has settled.
 */
export function runTimedLookup(
  startLookup: (signal: AbortSignal) => Promise<StoreListing>,
  { signal, timeoutMs = LOOKUP_TIMEOUT_MS }: TimedLookupOptions,
): Promise<StoreListing> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      abortLookup(new StoreLookupError('timeout', `The lookup exceeded ${timeoutMs} ms`));
    }, timeoutMs);

    function releaseResources() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function abortLookup(error: StoreLookupError) {
      releaseResources();
      reject(error);
      controller.abort();
    }

    function handleAbort() {
      abortLookup(new StoreLookupError('network', 'The lookup was aborted'));
    }

    if (signal?.aborted) {
      handleAbort();
      return;
    }
    signal?.addEventListener('abort', handleAbort);
    startLookup(controller.signal).finally(releaseResources).then(resolve, reject);
  });
}

import type { Connectivity } from '../../services/Connectivity';
import { runTimedLookup } from '../../services/runTimedLookup';
import { StoreLookupError, type StoreVersionSource } from '../../services/StoreVersionSource';
import type { LookupResult } from './UpdateCheck';
import type { RunOutcome } from './UpdateRun';

export const MAX_CONCURRENT_LOOKUPS = 4;
const MAX_CONSECUTIVE_THROTTLES = 3;

interface LookupQueueOptions {
  storeVersionSource: StoreVersionSource;
  connectivity: Connectivity;
  /** Aborting it aborts the requests in flight; `onResult` is not called afterwards. */
  signal: AbortSignal;
  onResult(packageName: string, result: LookupResult): void;
}

function getErrorKind(result: LookupResult) {
  return result.status === 'error' ? result.errorKind : null;
}

/** A throttled or unreadable reply would only repeat. */
function isTransientFailure(result: LookupResult): boolean {
  const errorKind = getErrorKind(result);
  return errorKind === 'timeout' || errorKind === 'network';
}

/** Looks up with the timeout, and once more after a transient failure. Never rejects. */
async function lookUpWithRetry(
  source: StoreVersionSource,
  packageName: string,
  signal: AbortSignal,
): Promise<LookupResult> {
  const attemptLookup = (): Promise<LookupResult> =>
    runTimedLookup(timedSignal => source.lookup(packageName, { signal: timedSignal }), {
      signal,
    }).catch(error => ({
      status: 'error',
      errorKind: error instanceof StoreLookupError ? error.kind : 'unreadable',
    }));
  const result = await attemptLookup();
  return isTransientFailure(result) ? attemptLookup() : result;
}

/**
 * Looks up `packageNames` in order, four at a time. Stops early when the store throttles several
 * lookups in a row or the connection is lost; the remaining names then get no result.
 */
export async function runLookupQueue(
  packageNames: string[],
  { storeVersionSource, connectivity, signal, onResult }: LookupQueueOptions,
): Promise<RunOutcome> {
  const queue = [...packageNames];
  const controller = new AbortController();
  let outcome: RunOutcome = 'done';
  let consecutiveThrottleCount = 0;

  function stopQueue(stopOutcome: RunOutcome) {
    if (!controller.signal.aborted) {
      outcome = stopOutcome;
      controller.abort();
    }
  }

  async function runWorker() {
    for (let packageName = queue.shift(); packageName; packageName = queue.shift()) {
      const result = await lookUpWithRetry(storeVersionSource, packageName, controller.signal);
      if (controller.signal.aborted) {
        return;
      }
      onResult(packageName, result);

      const isThrottled = getErrorKind(result) === 'throttled';
      consecutiveThrottleCount = isThrottled ? consecutiveThrottleCount + 1 : 0;
      if (consecutiveThrottleCount >= MAX_CONSECUTIVE_THROTTLES) {
        stopQueue('throttled');
      } else if (isTransientFailure(result) && !(await connectivity.isConnected())) {
        stopQueue('offline');
      }
    }
  }

  signal.addEventListener('abort', () => stopQueue('cancelled'));
  await Promise.all(Array.from({ length: MAX_CONCURRENT_LOOKUPS }, runWorker)).finally(() =>
    controller.abort(),
  );
  return outcome;
}

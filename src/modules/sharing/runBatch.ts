import type { FileSystem } from '../../services/FileSystem';
import { sumBy } from '../../utils/sumBy';
import { type Flow, throwIfAborted } from './Flow';
import { captureOutcome, type Outcome } from './Problem';
import type { TransferContext } from './TransferContext';
import type { TransferStep } from './TransferStep';

const POLL_INTERVAL_MS = 200;

export interface BatchTask {
  signal: AbortSignal;
  /** Takes the item's progress from the files at `paths`, each of which grows to the item's size. */
  watchFiles(paths: string[]): void;
}

/** The copy and archive libraries report no byte progress, so it is read from the destinations. */
async function measureAverageSize(fileSystem: FileSystem, paths: string[]): Promise<number> {
  const sizes = await Promise.all(paths.map(path => fileSystem.getFileSize(path).catch(() => 0)));
  return sumBy(sizes, size => (size ?? 0) / paths.length);
}

/**
 * Runs `processItem` for each item in the file queue and shows the progress. It continues past a
 * failed item. After the flow closes, it lets the item in progress finish and then rejects.
 */
export async function runBatch<Item extends { label: string; sizeBytes: number }>(
  { fileQueue, fileSystem }: TransferContext,
  flow: Flow<TransferStep>,
  batch: {
    operation: 'share' | 'backUp' | 'import';
    items: Item[];
    /** Runs first, when the earlier file operations have ended. A rejection fails the batch. */
    prepare?(): Promise<void>;
    processItem(item: Item, task: BatchTask): Promise<unknown>;
  },
): Promise<Outcome[]> {
  const { operation, items, prepare, processItem } = batch;
  const totalBytes = sumBy(items, item => item.sizeBytes);
  function showProgress(label: string | null, itemIndex: number, doneBytes: number): void {
    const progress = { label, itemIndex, itemCount: items.length, doneBytes, totalBytes };
    flow.showStep({ name: 'progress', operation, progress });
  }

  async function runItem(item: Item, itemIndex: number): Promise<Outcome> {
    const earlierBytes = sumBy(items.slice(0, itemIndex), ({ sizeBytes }) => sizeBytes);
    let watchedPaths: string[] = [];
    let itemBytes = 0;
    let isRunning = true;
    const timer = setInterval(async () => {
      const measuredBytes = await measureAverageSize(fileSystem, watchedPaths);
      itemBytes = Math.min(Math.max(itemBytes, measuredBytes), item.sizeBytes);
      if (isRunning) {
        showProgress(item.label, itemIndex, earlierBytes + itemBytes);
      }
    }, POLL_INTERVAL_MS);

    showProgress(item.label, itemIndex, earlierBytes);
    const task: BatchTask = { signal: flow.signal, watchFiles: paths => (watchedPaths = paths) };
    const outcome = await captureOutcome(item.label, processItem(item, task));
    isRunning = false;
    clearInterval(timer);
    showProgress(item.label, itemIndex, earlierBytes + item.sizeBytes);
    return outcome;
  }

  showProgress(null, 0, 0);
  return fileQueue.enqueueLongTask(async () => {
    await prepare?.();
    const outcomes: Outcome[] = [];
    for (const [itemIndex, item] of items.entries()) {
      throwIfAborted(flow.signal);
      outcomes.push(await runItem(item, itemIndex));
    }
    throwIfAborted(flow.signal);
    return outcomes;
  });
}

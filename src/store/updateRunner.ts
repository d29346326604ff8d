import type { AppSummary } from '../modules/apps/AppSummary';
import { runLookupQueue } from '../modules/updates/runLookupQueue';
import { sortByCheckPriority } from '../modules/updates/sortByCheckPriority';
import { createFinishedCheck, type LookupResult } from '../modules/updates/UpdateCheck';
import type { RunOutcome, RunScope } from '../modules/updates/UpdateRun';
import { memoizeByServices } from '../services/memoizeByServices';
import { getUpdateStore } from './updateStore';

/** Runs one update check at a time and records it in the update store. */
export const getUpdateRunner = memoizeByServices(services => {
  const { connectivity, storeVersionSource } = services;
  const store = getUpdateStore(services);
  /** The apps of the run in progress that have no result yet, by package name. */
  let remainingApps = new Map<string, AppSummary>();
  let controller: AbortController | undefined;

  function beginRun(apps: AppSummary[], scope: RunScope): void {
    const { checks, run: previousRun } = store.getState();
    remainingApps = new Map(sortByCheckPriority(apps, checks).map(app => [app.packageName, app]));
    store.getState().beginRun(
      {
        id: (previousRun?.id ?? 0) + 1,
        scope,
        startedAt: Date.now(),
        finishedAt: null,
        total: remainingApps.size,
        done: 0,
        state: 'running',
        failure: null,
      },
      [...remainingApps.keys()],
    );
  }

  function recordResult(packageName: string, result: LookupResult): void {
    const { checks, run, saveChecks, saveRun } = store.getState();
    const app = remainingApps.get(packageName);
    if (app && run) {
      remainingApps.delete(packageName);
      saveChecks([createFinishedCheck(app, result, Date.now(), checks.get(packageName))]);
      saveRun({ ...run, done: run.done + 1 });
    }
  }

  function endRun(outcome: RunOutcome): void {
    const remainingNames = [...remainingApps.keys()];
    remainingApps.clear();
    const { run } = store.getState();
    if (run) {
      const finalOutcome = remainingNames.length === 0 ? 'done' : outcome;
      store.getState().endRun(run, finalOutcome, remainingNames, Date.now());
    }
  }

  /** Resolves when the run has ended. No run is created while offline or while one is running. */
  async function checkApps(apps: AppSummary[], scope: RunScope) {
    const isConnected = await connectivity.isConnected();
    if (store.getState().run?.state === 'running') {
      return 'busy';
    }
    store.setState({ isBlockedOffline: !isConnected });
    if (!isConnected) {
      return 'blockedOffline';
    }

    beginRun(apps, scope);
    controller = new AbortController();
    let outcome: RunOutcome = 'interrupted';
    try {
      outcome = await runLookupQueue([...remainingApps.keys()], {
        storeVersionSource,
        connectivity,
        signal: controller.signal,
        onResult: recordResult,
      });
    } finally {
      endRun(outcome);
    }
    return outcome;
  }

  /** Drops the checks of apps that are not in `installedApps`, also from the run in progress. */
  function dropUninstalledApps(installedApps: ReadonlyMap<string, AppSummary>): void {
    const { checks, run, removeChecks, saveRun } = store.getState();
    const isUninstalled = (packageName: string) => !installedApps.has(packageName);

    const checkedNames = [...checks.keys()].filter(isUninstalled);
    if (checkedNames.length > 0) {
      removeChecks(checkedNames);
    }
    const queuedNames = [...remainingApps.keys()].filter(isUninstalled);
    if (run && queuedNames.length > 0) {
      queuedNames.forEach(packageName => remainingApps.delete(packageName));
      saveRun({ ...run, total: run.total - queuedNames.length });
    }
  }

  return { checkApps, cancelRun: () => controller?.abort(), dropUninstalledApps };
});

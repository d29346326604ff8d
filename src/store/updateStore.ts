import { createStore } from 'zustand';
import type { UpdateRecords } from '../modules/updates/describeUpdate';
import {
  createPendingCheck,
  type UpdateCheck,
  type UpdateExclusion,
} from '../modules/updates/UpdateCheck';
import { applyRunOutcome, type RunOutcome, type UpdateRun } from '../modules/updates/UpdateRun';
import { memoizeByServices } from '../services/memoizeByServices';
import { createUpdateStorage } from './updateStorage';

interface UpdateState extends UpdateRecords {
  /** The run in progress, or else the last one. */
  run: UpdateRun | null;
  /** When the last "Check all" that had a result ended. */
  lastCheckedAt: number | null;
  /** The last attempt to start a run found no connection. Not stored. */
  isBlockedOffline: boolean;
  beginRun(run: UpdateRun, packageNames: string[]): void;
  saveRun(run: UpdateRun): void;
  /** Ends `run` and marks the checks of `remainingNames` pending. */
  endRun(run: UpdateRun, outcome: RunOutcome, remainingNames: string[], finishedAt: number): void;
  saveChecks(checks: UpdateCheck[]): void;
  removeChecks(packageNames: string[]): void;
  /** Undefined shows the app's updates again. */
  setExclusion(packageName: string, exclusion: UpdateExclusion | undefined): void;
}

/** A stored run is `running` at launch only when the system killed the process during it. */
function recoverKilledRun({ run, checks, endRun }: UpdateState, queuedNames: string[]): void {
  if (run?.state !== 'running') {
    return;
  }
  const getCheckedAt = (packageName: string) => checks.get(packageName)?.checkedAt ?? 0;
  const remainingNames = queuedNames.filter(name => getCheckedAt(name) < run.startedAt);
  const lastResultAt = Math.max(run.startedAt, ...queuedNames.map(getCheckedAt));
  endRun(run, 'interrupted', remainingNames, lastResultAt);
}

/** The stored results of update checks. `getUpdateRunner` produces them. */
export const getUpdateStore = memoizeByServices(({ storage }) => {
  const stored = createUpdateStorage(storage);
  const store = createStore<UpdateState>((set, get) => ({
    checks: stored.checks.readAll(),
    exclusions: stored.exclusions.readAll(),
    run: stored.run.read() ?? null,
    lastCheckedAt: stored.lastCheckedAt.read() ?? null,
    isBlockedOffline: false,

    beginRun(run, packageNames) {
      stored.queue.write(packageNames);
      get().saveRun(run);
    },
    saveRun(run) {
      stored.run.write(run);
      set({ run });
    },
    endRun(run, outcome, remainingNames, finishedAt) {
      const { checks, saveChecks, saveRun } = get();
      saveChecks(remainingNames.map(name => createPendingCheck(name, checks.get(name))));
      if (run.scope === 'all' && run.done > 0) {
        stored.lastCheckedAt.write(finishedAt);
        set({ lastCheckedAt: finishedAt });
      }
      saveRun(applyRunOutcome(run, outcome, finishedAt));
      stored.queue.remove();
    },
    saveChecks(changedChecks) {
      const checks = new Map(get().checks);
      for (const check of changedChecks) {
        stored.checks.write(check.packageName, check);
        checks.set(check.packageName, check);
      }
      set({ checks });
    },
    removeChecks(packageNames) {
      const checks = new Map(get().checks);
      for (const packageName of packageNames) {
        stored.checks.remove(packageName);
        checks.delete(packageName);
      }
      set({ checks });
    },
    setExclusion(packageName, exclusion) {
      const exclusions = new Map(get().exclusions);
      if (exclusion) {
        stored.exclusions.write(packageName, exclusion);
        exclusions.set(packageName, exclusion);
      } else {
        stored.exclusions.remove(packageName);
        exclusions.delete(packageName);
      }
      set({ exclusions });
    },
  }));
  recoverKilledRun(store.getState(), stored.queue.read() ?? []);
  return store;
});

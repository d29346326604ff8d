import type { SystemBridge } from '../../services/bridge/system';

export type FileQueue = ReturnType<typeof createFileQueue>;

/** Runs one file operation at a time, in the order of the calls. A task must not enqueue another. */
export function createFileQueue(bridge: Pick<SystemBridge, 'setKeepScreenOn'>) {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = lastTask.then(runTask);
    lastTask = task.catch(() => {});
    return task;
  }

  /** Keeps the screen on meanwhile, because Android freezes the process soon after it turns off. */
  function enqueueLongTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const setKeepScreenOn = (isOn: boolean) => bridge.setKeepScreenOn(isOn).catch(() => {});
    return enqueueTask(() => {
      void setKeepScreenOn(true);
      return runTask().finally(() => {
        void setKeepScreenOn(false);
      });
    });
  }

  return { enqueueTask, enqueueLongTask };
}

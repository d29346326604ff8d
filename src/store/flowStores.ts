import { createStore } from 'zustand';
import type { InstallStep } from '../modules/install/InstallStep';
import { type Flow, waitForEvent } from '../modules/sharing/Flow';
import { type Problem, toProblem } from '../modules/sharing/Problem';
import type { TransferStep } from '../modules/sharing/TransferStep';
import { memoizeByServices } from '../services/memoizeByServices';

type FailedStep = { name: 'failed'; problem: Problem };

interface FlowState<Step> {
  step: Step | FailedStep | null;
  /**
   * Resolves when the sheet has closed: to the result of `run` if it had one by then, otherwise to
   * undefined. A rejection of `run` shows as the last step. While another flow is open, as after a
   * double tap, it resolves at once and does not call `run`.
   */
  runFlow<Result>(run: (flow: Flow<Step>) => Promise<Result>): Promise<Result | undefined>;
  closeFlow(): void;
  /** Resolves when the flow that is open now has closed. */
  waitUntilClosed(): Promise<unknown>;
}

function createFlowStore<Step>() {
  let openFlow: Flow<Step | FailedStep> | null = null;
  let closing: Promise<unknown> = Promise.resolve();
  return createStore<FlowState<Step>>(set => ({
    step: null,
    closeFlow: () => openFlow?.close(),
    waitUntilClosed: () => closing,
    async runFlow<Result>(run: (flow: Flow<Step>) => Promise<Result>) {
      if (openFlow) {
        return undefined;
      }
      const controller = new AbortController();
      const { signal } = controller;
      const flow: Flow<Step | FailedStep> = {
        signal,
        showStep(step) {
          if (openFlow === flow) {
            set({ step });
          }
        },
        requestAnswer: createStep =>
          waitForEvent(signal, answer => flow.showStep(createStep(answer))),
        close() {
          if (openFlow === flow) {
            openFlow = null;
            set({ step: null });
            controller.abort();
          }
        },
      };
      openFlow = flow;

      closing = new Promise(resolve => signal.addEventListener('abort', resolve));
      let result: Result | undefined;
      run(flow).then(
        value => (result = value),
        error => flow.showStep({ name: 'failed', problem: toProblem(error) }),
      );
      await closing;
      return result;
    },
  }));
}

/** Share, back up and import. */
export const getTransferFlowStore = memoizeByServices(() => createFlowStore<TransferStep>());

/** Restore and receive. "Open with" can start it while a transfer runs. */
export const getInstallFlowStore = memoizeByServices(() => createFlowStore<InstallStep>());

export const RUN_STATES = ['running', 'done', 'cancelled', 'failed'] as const;
export const RUN_FAILURES = ['throttled', 'offline', 'interrupted'] as const;

export type RunFailure = (typeof RUN_FAILURES)[number];

/** `all` is "Check all"; `subset` is a retry or a check of one app. */
export const RUN_SCOPES = ['all', 'subset'] as const;

export type RunScope = (typeof RUN_SCOPES)[number];

export interface UpdateRun {
  id: number;
  scope: RunScope;
  /** Epoch milliseconds. */
  startedAt: number;
  finishedAt: number | null;
  total: number;
  done: number;
  state: (typeof RUN_STATES)[number];
  /** Set only in the state `failed`. */
  failure: RunFailure | null;
}

export type RunOutcome = 'done' | 'cancelled' | RunFailure;

export function applyRunOutcome(
  run: UpdateRun,
  outcome: RunOutcome,
  finishedAt: number,
): UpdateRun {
  return outcome === 'done' || outcome === 'cancelled'
    ? { ...run, finishedAt, state: outcome }
    : { ...run, finishedAt, state: 'failed', failure: outcome };
}

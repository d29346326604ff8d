/** A sequence of steps that one bottom sheet shows. The user can close the sheet at any step. */
export interface Flow<Step> {
  /** Aborts when the sheet closes. */
  signal: AbortSignal;
  /** Does nothing after the sheet has closed. */
  showStep(step: Step): void;
  /** Shows a step and resolves to its first answer. Rejects when the sheet closes before that. */
  requestAnswer<Answer = void>(
    createStep: (answer: (value: Answer) => void) => Step,
  ): Promise<Answer>;
  close(): void;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The flow was closed');
  }
}

/** Resolves to the first value that `listen` emits, and rejects when `signal` aborts before it. */
export function waitForEvent<Value = void>(
  signal: AbortSignal,
  listen: (emit: (value: Value) => void) => (() => void) | void,
): Promise<Value> {
  let stopListening: (() => void) | void;
  return new Promise<Value>((resolve, reject) => {
    throwIfAborted(signal);
    signal.addEventListener('abort', () => reject(new Error('The flow was closed')));
    stopListening = listen(resolve);
  }).finally(() => stopListening?.());
}

/** Resolves after `delayMs`, and without a timer when `delayMs` is 0. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
}

import type { FakeSystemUi } from '../createFakeSystemUi';

/** Opens a system page and resolves to the chosen value, or to null when the user just leaves it. */
export function showSystemPage<Value>(
  systemUi: FakeSystemUi,
  heading: { title: string; detail?: string },
  valuesByLabel: Record<string, Value>,
): Promise<Value | null> {
  return new Promise(resolve => {
    const choices = Object.fromEntries(
      Object.entries(valuesByLabel).map(([label, value]) => [label, () => resolve(value)]),
    );
    systemUi.openPage({ ...heading, choices });
    const unsubscribe = systemUi.appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        unsubscribe();
        resolve(null);
      }
    });
  });
}

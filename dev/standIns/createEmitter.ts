import type { Unsubscribe } from '../../src/services/Unsubscribe';

export function createEmitter<Arguments extends unknown[] = []>() {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe(listener: (...values: Arguments) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(...values: Arguments): void {
      [...listeners].forEach(listener => listener(...values));
    },
  };
}

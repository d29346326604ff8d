import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

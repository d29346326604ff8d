import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../services/KeyValueStorage';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}

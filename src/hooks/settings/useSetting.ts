import { getSettingsStore, type Settings } from '../../store/settingsStore';
import { createStoreHook } from '../createStoreHook';

export { THEMES } from '../../store/settingsStore';

const useSettingsStore = createStoreHook(getSettingsStore);

/** Like `useState`, for one persisted setting. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const value = useSettingsStore((state: Settings) => state[name]);
  const setSetting = useSettingsStore(state => state.setSetting);
  return [value, (nextValue: Settings[Name]) => setSetting(name, nextValue)] as const;
}

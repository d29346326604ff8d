import type { DeviceLocale, SystemBridge } from '../../src/services/bridge/system';
import type { Clipboard } from '../../src/services/Clipboard';
import type { Connectivity } from '../../src/services/Connectivity';

interface FakeSystemState {
  locale: DeviceLocale;
  isOnline: boolean;
  isScreenKeptOn: boolean;
  hasLightSystemBars: boolean;
  clipboardText: string | null;
}

export type FakeSystem = ReturnType<typeof createFakeSystem>;

export function createFakeSystem() {
  const state: FakeSystemState = {
    locale: { languageTag: 'en-GB', uses24HourClock: true },
    isOnline: true,
    isScreenKeptOn: false,
    hasLightSystemBars: true,
    clipboardText: null,
  };
  const bridge: SystemBridge = {
    getDeviceLocale: () => state.locale,
    async setKeepScreenOn(isEnabled) {
      state.isScreenKeptOn = isEnabled;
    },
    async setLightSystemBars(isLight) {
      state.hasLightSystemBars = isLight;
    },
  };
  const connectivity: Connectivity = { isConnected: async () => state.isOnline };
  const clipboard: Clipboard = {
    copyText(text) {
      state.clipboardText = text;
    },
  };
  return { state, bridge, connectivity, clipboard };
}

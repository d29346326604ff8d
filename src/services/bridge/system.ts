export interface DeviceLocale {
  /** BCP 47, such as "es-MX". Android's per-app language takes precedence. */
  languageTag: string;
  uses24HourClock: boolean;
}

export interface SystemBridge {
  /** Synchronous, because the first frame needs it. */
  getDeviceLocale(): DeviceLocale;
  setKeepScreenOn(isEnabled: boolean): Promise<void>;
  /** Draws dark status bar and navigation bar icons when `isLight` is true. */
  setLightSystemBars(isLight: boolean): Promise<void>;
}

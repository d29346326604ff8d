/** Values that the device does not expose are "unknown", as `android.os.Build` reports them. */
export interface BuildInfo {
  manufacturer: string;
  brand: string;
  model: string;
  deviceCodename: string;
  androidVersion: string;
  sdkLevel: number;
  buildId: string;
  /** "YYYY-MM-DD". */
  securityPatch: string;
  bootloader: string;
}

export interface SystemInfo {
  getBuildInfo(): Promise<BuildInfo>;
  /** Kitscope's own package name. */
  getOwnPackageName(): string;
  /** Kitscope's own version name. */
  getOwnVersionName(): string;
}

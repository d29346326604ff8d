import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * The codegen specification of `DeviceBridgeModule.kt`. Every returned or emitted `string` is JSON;
 * `services/bridge/` declares the type of each parsed value.
 */
export interface Spec extends TurboModule {
  listPackages(): Promise<string>;
  readPackages(packageNames: string[]): Promise<string>;
  getAppIcon(packageName: string): Promise<string>;
  listPermissionHolders(permissionNames: string[]): Promise<string>;
  getDefaultApps(): Promise<string>;
  getPackageListAccess(): Promise<string>;
  startPackageObserver(): void;
  stopPackageObserver(): void;
  readonly onPackagesChanged: CodegenTypes.EventEmitter<void>;
  openStorePage(packageName: string): Promise<void>;
  openAppSettings(packageName: string): Promise<void>;

  hasUsageAccess(): Promise<string>;
  openUsageSettings(): Promise<void>;
  /** The granted value is a `UsageEventTable`. */
  usageEvents(from: number, to: number): Promise<string>;
  networkStats(from: number, to: number, networkType: string): Promise<string>;
  listLastUsedTimes(): Promise<string>;
  listStorageUsage(packageNames: string[]): Promise<string>;

  getBatteryStatus(): Promise<string>;
  getCpuInfo(): Promise<string>;
  getCpuFrequencies(): Promise<string>;
  getGpuInfo(): Promise<string>;
  getMemoryStatus(): Promise<string>;
  getStorageStatus(): Promise<string>;
  getDisplayInfo(): Promise<string>;
  cameraSpecs(): Promise<string>;
  listSensors(): Promise<string>;
  /** Replaces the running sensor stream. Rejects when Android refuses the listener. */
  startSensor(sensorIndex: number): Promise<void>;
  stopSensor(): void;
  readonly onSensorReading: CodegenTypes.EventEmitter<string>;

  hashFile(location: string): Promise<string>;
  syncFile(path: string): Promise<void>;
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
  getFreeSpace(directoryPath: string): Promise<string>;
  getDocumentInfo(uri: string): Promise<string>;
  /** Resolves when the provider reports the document absent. Rejects when the grant is revoked. */
  deleteDocument(uri: string): Promise<void>;
  listArchiveEntries(archivePath: string, maxEntryCount: number): Promise<string>;
  extractArchiveEntry(
    archivePath: string,
    entryName: string,
    destinationPath: string,
  ): Promise<void>;

  readPackageFile(apkPath: string): Promise<string>;
  canInstallPackages(): Promise<string>;
  openInstallPermissionSettings(): Promise<void>;
  installPackage(path: string, entryNames: string[]): Promise<string>;
  cancelInstall(): Promise<void>;

  getDeviceLocale(): string;
  setKeepScreenOn(isEnabled: boolean): Promise<void>;
  setLightSystemBars(isLight: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceBridge');

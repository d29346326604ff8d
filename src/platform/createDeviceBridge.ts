import { Linking, PermissionsAndroid, type Permission } from 'react-native';
import type { PackageListAccess } from '../services/bridge/packages';
import type { UsageEvent, UsageResult } from '../services/bridge/usage';
import type { DeviceBridge } from '../services/DeviceBridge';
import { createPackageSubscriber, createSensorSubscriber } from './bridgeSubscriptions';
import type { Spec } from './NativeDeviceBridge';
import { throwFileError } from './toFileError';
import { expandUsageEvents, type UsageEventTable } from './usageEventTable';

// React Native's type lists only the permissions of stock Android.
const GET_INSTALLED_APPS = 'com.android.permission.GET_INSTALLED_APPS' as Permission;

/** The samples in test/native/ check each `Result` type against the JSON that Kotlin writes. */
async function parseResult<Result>(json: Promise<string>): Promise<Result> {
  return JSON.parse(await json);
}

function parseFileResult<Result>(json: Promise<string>): Promise<Result> {
  return parseResult<Result>(json).catch(throwFileError);
}

async function parseUsageEvents(json: Promise<string>): Promise<UsageResult<UsageEvent[]>> {
  const result = await parseResult<UsageResult<UsageEventTable>>(json);
  return result.status === 'granted'
    ? { status: 'granted', value: expandUsageEvents(result.value) }
    : result;
}

async function requestPackageListAccess(nativeBridge: Spec): Promise<void> {
  const access = await parseResult<PackageListAccess>(nativeBridge.getPackageListAccess());
  const isDialogShown =
    access === 'denied' &&
    (await PermissionsAndroid.request(GET_INSTALLED_APPS)) !== 'never_ask_again';
  if (!isDialogShown) {
    await Linking.openSettings();
  }
}

export function createDeviceBridge(nativeBridge: Spec): DeviceBridge {
  return {
    listPackages: () => parseResult(nativeBridge.listPackages()),
    readPackages: packageNames => parseResult(nativeBridge.readPackages(packageNames)),
    getAppIcon: packageName => parseResult(nativeBridge.getAppIcon(packageName)),
    listPermissionHolders: names => parseResult(nativeBridge.listPermissionHolders(names)),
    getDefaultApps: () => parseResult(nativeBridge.getDefaultApps()),
    getPackageListAccess: () => parseResult(nativeBridge.getPackageListAccess()),
    requestPackageListAccess: () => requestPackageListAccess(nativeBridge),
    subscribeToPackageChanges: createPackageSubscriber(nativeBridge),
    openStorePage: packageName => nativeBridge.openStorePage(packageName),
    openAppSettings: packageName => nativeBridge.openAppSettings(packageName),

    hasUsageAccess: () => parseResult(nativeBridge.hasUsageAccess()),
    openUsageSettings: () => nativeBridge.openUsageSettings(),
    usageEvents: (from, to) => parseUsageEvents(nativeBridge.usageEvents(from, to)),
    networkStats: ({ from, to }, type) => parseResult(nativeBridge.networkStats(from, to, type)),
    listLastUsedTimes: () => parseResult(nativeBridge.listLastUsedTimes()),
    listStorageUsage: packageNames => parseResult(nativeBridge.listStorageUsage(packageNames)),

    getBatteryStatus: () => parseResult(nativeBridge.getBatteryStatus()),
    getCpuInfo: () => parseResult(nativeBridge.getCpuInfo()),
    getCpuFrequencies: () => parseResult(nativeBridge.getCpuFrequencies()),
    getGpuInfo: () => parseResult(nativeBridge.getGpuInfo()),
    getMemoryStatus: () => parseResult(nativeBridge.getMemoryStatus()),
    getStorageStatus: () => parseResult(nativeBridge.getStorageStatus()),
    getDisplayInfo: () => parseResult(nativeBridge.getDisplayInfo()),
    cameraSpecs: () => parseResult(nativeBridge.cameraSpecs()),
    listSensors: () => parseResult(nativeBridge.listSensors()),
    subscribeToSensor: createSensorSubscriber(nativeBridge),

    hashFile: location => parseFileResult(nativeBridge.hashFile(location)),
    syncFile: path => nativeBridge.syncFile(path).catch(throwFileError),
    renameFile: (sourcePath, destinationPath) =>
      nativeBridge.renameFile(sourcePath, destinationPath).catch(throwFileError),
    getFreeSpace: directoryPath => parseFileResult(nativeBridge.getFreeSpace(directoryPath)),
    getDocumentInfo: uri => parseFileResult(nativeBridge.getDocumentInfo(uri)),
    listArchiveEntries: (archivePath, maxEntryCount) =>
      parseFileResult(nativeBridge.listArchiveEntries(archivePath, maxEntryCount)),
    extractArchiveEntry: (archivePath, entryName, destinationPath) =>
      nativeBridge
        .extractArchiveEntry(archivePath, entryName, destinationPath)
        .catch(throwFileError),

    readPackageFile: apkPath => parseFileResult(nativeBridge.readPackageFile(apkPath)),
    canInstallPackages: () => parseResult(nativeBridge.canInstallPackages()),
    openInstallPermissionSettings: () => nativeBridge.openInstallPermissionSettings(),
    installPackage: (path, entryNames) =>
      parseFileResult(nativeBridge.installPackage(path, entryNames)),
    cancelInstall: () => nativeBridge.cancelInstall(),

    getDeviceLocale: () => JSON.parse(nativeBridge.getDeviceLocale()),
    setKeepScreenOn: isEnabled => nativeBridge.setKeepScreenOn(isEnabled),
    setLightSystemBars: isLight => nativeBridge.setLightSystemBars(isLight),
  };
}

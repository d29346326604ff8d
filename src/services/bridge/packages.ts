import type { Unsubscribe } from '../Unsubscribe';

/** The fields of a package that one bulk listing gives without reading its files or resources. */
export interface PackageListing {
  packageName: string;
  versionCode: number;
  /** Epoch milliseconds. Preinstalled packages often report 1970 or 2009. */
  updatedAt: number;
  isEnabled: boolean;
  /** Android 15 and later: the package is listed but has no APK files. */
  isArchived: boolean;
}

export interface PermissionEntry {
  name: string;
  /** The label that the defining package gives the permission; null when it gives none. */
  label: string | null;
  granted: boolean;
  dangerous: boolean;
}

export interface InstalledApp extends PackageListing {
  label: string;
  versionName: string | null;
  isSystem: boolean;
  /** A system package that the store has updated, such as the browser. */
  isUpdatedSystem: boolean;
  /** Epoch milliseconds. */
  installedAt: number;
  /** The base APK, then the split APKs. The paths change on every update. */
  apkPaths: string[];
  /** The summed length of the files in `apkPaths`. */
  sizeBytes: number;
  /** False when `apkPaths` is empty or one of its files cannot be opened. */
  isReadable: boolean;
  installerPackageName: string | null;
  targetSdk: number;
  minSdk: number;
  permissions: PermissionEntry[];
}

export interface PermissionHolder {
  packageName: string;
  /** The granted subset of the permission names that were queried. */
  permissionNames: string[];
}

export interface DefaultApps {
  launcherPackageName: string | null;
  keyboardPackageName: string | null;
}

/** The state of the vendors' `GET_INSTALLED_APPS`; `notRequired` where the device lacks it. */
export type PackageListAccess = 'granted' | 'denied' | 'notRequired';

export interface PackageBridge {
  /** A vendor may filter the result; a filtered result lacks the package `android`. */
  listPackages(): Promise<PackageListing[]>;
  /** Reads labels, files and permissions. Packages that are not installed are omitted. */
  readPackages(packageNames: string[]): Promise<InstalledApp[]>;
  /** Resolves to the path of a cached PNG file, or to null when the package is not installed. */
  getAppIcon(packageName: string): Promise<string | null>;
  listPermissionHolders(permissionNames: string[]): Promise<PermissionHolder[]>;
  getDefaultApps(): Promise<DefaultApps>;
  getPackageListAccess(): Promise<PackageListAccess>;
  /** Shows the vendor's permission dialog, or Kitscope's system page when there is no dialog. */
  requestPackageListAccess(): Promise<void>;
  /** Calls `listener` when a package is added, removed, replaced or changed. */
  subscribeToPackageChanges(listener: () => void): Unsubscribe;
  openStorePage(packageName: string): Promise<void>;
  openAppSettings(packageName: string): Promise<void>;
}

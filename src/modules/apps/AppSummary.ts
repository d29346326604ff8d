import type { InstalledApp } from '../../services/bridge/packages';

/** An installed app without the values that go stale between updates: paths and grants. */
export interface AppSummary extends Omit<
  InstalledApp,
  'apkPaths' | 'permissions' | 'targetSdk' | 'minSdk'
> {
  splitCount: number;
  permissionCount: number;
}

export interface AppSnapshot {
  /** The language in which the labels were read. */
  languageTag: string;
  /** Sorted by label. */
  apps: AppSummary[];
}

export function summarizeApp(app: InstalledApp): AppSummary {
  return {
    packageName: app.packageName,
    label: app.label.trim() || app.packageName,
    versionName: app.versionName?.trim() || null,
    versionCode: app.versionCode,
    isSystem: app.isSystem,
    isUpdatedSystem: app.isUpdatedSystem,
    isEnabled: app.isEnabled,
    isArchived: app.isArchived,
    isReadable: app.isReadable,
    installedAt: app.installedAt,
    updatedAt: app.updatedAt,
    sizeBytes: app.sizeBytes,
    installerPackageName: app.installerPackageName,
    splitCount: Math.max(app.apkPaths.length - 1, 0),
    permissionCount: app.permissions.length,
  };
}

/** The version name, or the version code of a package that declares no name. */
export function getVersionLabel(app: { versionName: string | null; versionCode: number }): string {
  return app.versionName || String(app.versionCode);
}

const FIRST_REAL_PACKAGE_TIME = Date.UTC(2010, 0, 1);

/** System images stamp their packages with a fixed time in 1970 or 2009. */
export function isPlaceholderTime(time: number): boolean {
  return time < FIRST_REAL_PACKAGE_TIME;
}

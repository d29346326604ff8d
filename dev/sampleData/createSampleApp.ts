import { STORE_PACKAGE_NAME } from '../../src/modules/apps/installers';
import type { InstalledApp, PermissionEntry } from '../../src/services/bridge/packages';

const SYSTEM_IMAGE_TIME = Date.UTC(2009, 0, 1);

const SPLIT_FILE_NAMES = ['arm64_v8a', 'en', 'xxhdpi', 'es'].map(id => `split_config.${id}.apk`);

export interface SampleAppOptions extends Partial<InstalledApp> {
  label: string;
  /** From 0 to 4. */
  splitCount?: number;
}

/** A store-installed user app. "Field Notes" gets the package name `com.example.fieldnotes`. */
export function createSampleApp({ splitCount = 0, ...fields }: SampleAppOptions): InstalledApp {
  const slug = fields.label.toLowerCase().replace(/[^a-z0-9]/g, '');
  const { packageName = `com.example.${slug}`, versionCode = 1 } = fields;
  const fileNames = ['base.apk', ...SPLIT_FILE_NAMES.slice(0, splitCount)];
  return {
    packageName,
    versionName: '1.0.0',
    versionCode,
    isSystem: false,
    isUpdatedSystem: false,
    isEnabled: true,
    isArchived: false,
    isReadable: true,
    installedAt: Date.UTC(2026, 2, 12, 12),
    updatedAt: Date.UTC(2026, 11, 28, 12),
    apkPaths: fileNames.map(name => `/data/app/${packageName}-${versionCode}/${name}`),
    sizeBytes: 12_000,
    installerPackageName: STORE_PACKAGE_NAME,
    targetSdk: 36,
    minSdk: 26,
    permissions: [],
    ...fields,
  };
}

export function createSampleSystemApp(options: SampleAppOptions): InstalledApp {
  return createSampleApp({
    isSystem: true,
    versionName: '16',
    versionCode: 36,
    installedAt: SYSTEM_IMAGE_TIME,
    updatedAt: SYSTEM_IMAGE_TIME,
    installerPackageName: null,
    minSdk: 36,
    ...options,
  });
}

export const DANGEROUS_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'CAMERA',
  'RECORD_AUDIO',
  'READ_CONTACTS',
  'READ_CALENDAR',
  'READ_SMS',
  'CALL_PHONE',
  'READ_PHONE_STATE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_AUDIO',
  'BLUETOOTH_CONNECT',
  'POST_NOTIFICATIONS',
];

/** The platform permission `android.permission.<shortName>`. */
export function createSamplePermission(shortName: string, granted = true): PermissionEntry {
  return {
    name: `android.permission.${shortName}`,
    label: null,
    granted,
    dangerous: DANGEROUS_PERMISSIONS.includes(shortName),
  };
}

export const FRAMEWORK_APP = createSampleSystemApp({
  label: 'Android System',
  packageName: 'android',
  sizeBytes: 41_300_000,
});

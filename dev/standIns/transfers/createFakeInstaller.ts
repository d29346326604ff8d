import type { InstallBridge, InstallResult } from '../../../src/services/bridge/install';
import { sumBy } from '../../../src/utils/sumBy';
import { createSampleApp } from '../../sampleData/createSampleApp';
import { readSampleManifest, type SampleManifest } from '../../sampleData/sampleApks';
import { getSampleIcon } from '../../sampleData/sampleIcons';
import type { FakeFiles } from '../createFakeFiles';
import { type FakePackages, OWN_PACKAGE_NAME } from '../createFakePackages';
import type { FakeSystemUi } from '../createFakeSystemUi';
import type { FileContent } from './FileContent';
import { readZipEntry } from './zipArchives';

function createResult(status: number, message: string | null, reason?: number): InstallResult {
  return { status, message, developerVerificationFailureReason: reason ?? null };
}

/** What `PackageInstaller` reports for each cause. */
export const INSTALL_FAILURES = {
  newerInstalled: createResult(4, 'INSTALL_FAILED_VERSION_DOWNGRADE: Downgrade detected'),
  differentSigner: createResult(5, 'INSTALL_FAILED_UPDATE_INCOMPATIBLE: signatures do not match'),
  conflict: createResult(5, 'INSTALL_FAILED_DUPLICATE_PERMISSION: already owned'),
  wrongProcessor: createResult(7, 'INSTALL_FAILED_NO_MATCHING_ABIS: res=-113'),
  needsNewerAndroid: createResult(7, 'INSTALL_FAILED_OLDER_SDK: Requires newer sdk version #37'),
  tooOld: createResult(7, 'INSTALL_FAILED_DEPRECATED_SDK_VERSION: must target at least 24'),
  missingSplit: createResult(7, 'INSTALL_FAILED_MISSING_SPLIT: Missing split'),
  incompatible: createResult(7, 'INSTALL_FAILED_MISSING_SHARED_LIBRARY: unavailable library'),
  noSpace: createResult(6, 'INSTALL_FAILED_INSUFFICIENT_STORAGE'),
  damaged: createResult(4, 'INSTALL_PARSE_FAILED_NOT_APK: Failed to parse'),
  blocked: createResult(2, null),
  playProtect: createResult(3, 'INSTALL_FAILED_VERIFICATION_FAILURE: Package Verification Result'),
  developerBlocked: createResult(3, 'INSTALL_FAILED_ABORTED', 2),
  developerCheckOffline: createResult(3, 'INSTALL_FAILED_ABORTED', 1),
  vendorBlocked: createResult(1, 'INSTALL_FAILED_INTERNAL_ERROR: Permission Denied'),
  timeout: createResult(8, null),
  cancelled: createResult(3, 'INSTALL_FAILED_ABORTED: User rejected permissions'),
  installFailed: createResult(1, 'INSTALL_FAILED_INTERNAL_ERROR'),
};

interface FakeInstallerState {
  hasPermission: boolean;
  /** When set, a session ends with it after the user confirms. */
  failure: InstallResult | null;
  /** The APK files that each session received. */
  sessions: FileContent[][];
}

export function createFakeInstaller(
  systemUi: FakeSystemUi,
  files: FakeFiles,
  packages: FakePackages,
) {
  const state: FakeInstallerState = { hasPermission: false, failure: null, sessions: [] };
  let abandonSession = () => {};

  function commitSession(base: SampleManifest, apks: FileContent[]): InstallResult {
    const installedApp = packages.getApp(base.packageName);
    if (state.failure) {
      return state.failure;
    }
    if (apks.length <= base.splitCount) {
      return INSTALL_FAILURES.missingSplit;
    }
    if (installedApp && installedApp.versionCode > base.versionCode) {
      return INSTALL_FAILURES.newerInstalled;
    }
    const { packageName, label, versionName, versionCode, splitCount } = base;
    packages.installApp(
      createSampleApp({
        ...{ packageName, label, versionName, versionCode, splitCount },
        sizeBytes: sumBy(apks, apk => apk.sizeBytes),
        installedAt: installedApp?.installedAt ?? Date.now(),
        updatedAt: Date.now(),
        installerPackageName: OWN_PACKAGE_NAME,
      }),
    );
    return createResult(0, 'INSTALL_SUCCEEDED');
  }

  const bridge: InstallBridge = {
    async readPackageFile(apkPath) {
      const manifest = readSampleManifest(files.readContent(apkPath));
      if (manifest?.splitIndex !== 0) {
        return null;
      }
      const { packageName, label, versionName, versionCode } = manifest;
      const iconPath = `${files.fileSystem.directories.iconCache}/file-${packageName}.png`;
      files.writeFile(iconPath, getSampleIcon(packageName));
      return { packageName, label, versionName, versionCode, iconPath };
    },
    canInstallPackages: async () => state.hasPermission,
    openInstallPermissionSettings: async () =>
      systemUi.openPage({
        title: 'Install unknown apps',
        choices: { Allow: () => (state.hasPermission = true), Back: () => {} },
      }),
    async installPackage(path, entryNames) {
      abandonSession();
      const file = files.readContent(path);
      const apks =
        entryNames.length > 0 ? entryNames.map(name => readZipEntry(file, name)) : [file];
      state.sessions.push(apks);
      const manifests = apks.map(readSampleManifest);
      const base = manifests.find(manifest => manifest?.splitIndex === 0);
      if (!base || manifests.some(manifest => manifest?.packageName !== base.packageName)) {
        return INSTALL_FAILURES.damaged;
      }
      return new Promise(resolve => {
        abandonSession = () => resolve(createResult(3, null));
        systemUi.openPage({
          title: 'Do you want to install this app?',
          detail: base.label,
          choices: {
            Install: () => resolve(commitSession(base, apks)),
            Cancel: () => resolve(INSTALL_FAILURES.cancelled),
            // Android sends no status for a tap outside the dialog.
            'Tap outside': () => {},
          },
        });
      });
    },
    cancelInstall: async () => abandonSession(),
  };
  return { state, bridge };
}

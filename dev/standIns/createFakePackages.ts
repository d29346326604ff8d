import type {
  DefaultApps,
  InstalledApp,
  PackageBridge,
  PackageListAccess,
} from '../../src/services/bridge/packages';
import { getSampleIcon } from '../sampleData/sampleIcons';
import { createEmitter } from './createEmitter';
import type { FakeFiles } from './createFakeFiles';
import type { FakeSystemUi } from './createFakeSystemUi';

export const OWN_PACKAGE_NAME = 'app.kitscope';

export type FakePackages = ReturnType<typeof createFakePackages>;

export function createFakePackages(systemUi: FakeSystemUi, files: FakeFiles) {
  const apps = new Map<string, InstalledApp>();
  const changes = createEmitter();
  const state: { listAccess: PackageListAccess; defaultApps: DefaultApps } = {
    listAccess: 'notRequired',
    defaultApps: { launcherPackageName: null, keyboardPackageName: null },
  };

  /** Installs `app`, or replaces the installed app of the same package name. */
  function installApp(app: InstalledApp): void {
    apps.set(app.packageName, app);
    changes.emit();
  }

  function uninstallApp(packageName: string): void {
    apps.delete(packageName);
    changes.emit();
  }

  function listVisibleApps(): InstalledApp[] {
    const isFiltered = state.listAccess === 'denied';
    return [...apps.values()].filter(app => !isFiltered || app.packageName === OWN_PACKAGE_NAME);
  }

  const bridge: PackageBridge = {
    listPackages: async () =>
      listVisibleApps().map(({ packageName, versionCode, updatedAt, isEnabled, isArchived }) => ({
        packageName,
        versionCode,
        updatedAt,
        isEnabled,
        isArchived,
      })),
    readPackages: async packageNames => packageNames.flatMap(name => apps.get(name) ?? []),
    async getAppIcon(packageName) {
      const app = apps.get(packageName);
      if (!app) {
        return null;
      }
      const path = `${files.fileSystem.directories.iconCache}/${packageName}-${app.updatedAt}.png`;
      files.writeFile(path, getSampleIcon(packageName));
      return path;
    },
    listPermissionHolders: async queriedNames =>
      listVisibleApps()
        .map(({ packageName, permissions }) => ({
          packageName,
          permissionNames: permissions
            .filter(({ name, granted }) => granted && queriedNames.includes(name))
            .map(({ name }) => name),
        }))
        .filter(holder => holder.permissionNames.length > 0),
    getDefaultApps: async () => state.defaultApps,
    getPackageListAccess: async () => state.listAccess,
    requestPackageListAccess: async () =>
      systemUi.openPage({
        title: 'Allow Kitscope to read the list of installed apps?',
        choices: {
          Allow: () => (state.listAccess = 'granted'),
          Deny: () => (state.listAccess = 'denied'),
        },
      }),
    subscribeToPackageChanges: changes.subscribe,
    openStorePage: async packageName =>
      systemUi.openPage({ title: 'Store page', detail: packageName, choices: { Back: () => {} } }),
    openAppSettings: async packageName =>
      systemUi.openPage({
        title: 'App info',
        detail: packageName,
        choices: { Uninstall: () => uninstallApp(packageName), Back: () => {} },
      }),
  };

  return {
    state,
    bridge,
    installApp,
    uninstallApp,
    getApp: (packageName: string) => apps.get(packageName),
    listApps: () => [...apps.values()],
  };
}

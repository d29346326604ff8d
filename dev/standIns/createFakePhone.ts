import type { Services } from '../../src/services/Services';
import { getSettingsStore, type Settings } from '../../src/store/settingsStore';
import { FRAMEWORK_APP } from '../sampleData/createSampleApp';
import { createBridgeMonitor } from './createBridgeMonitor';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHardware } from './createFakeHardware';
import { createFakePackages } from './createFakePackages';
import { createFakeStore } from './createFakeStore';
import { createFakeSystem } from './createFakeSystem';
import { createFakeSystemUi } from './createFakeSystemUi';
import { createFakeTransfers } from './createFakeTransfers';
import { createFakeUsage } from './createFakeUsage';
import { createMemoryStorage } from './createMemoryStorage';

export type FakePhone = ReturnType<typeof createFakePhone>;

/** An onboarded phone with only the package `android`, and the controls of each stand-in. */
export function createFakePhone() {
  const storage = createMemoryStorage();
  const system = createFakeSystem();
  const systemUi = createFakeSystemUi();
  const files = createFakeFiles();
  const packages = createFakePackages(systemUi, files);
  const transfers = createFakeTransfers(systemUi, files, packages);
  const usage = createFakeUsage(systemUi, packages);
  const hardware = createFakeHardware();
  const store = createFakeStore(system);
  const monitor = createBridgeMonitor({
    ...packages.bridge,
    ...usage.bridge,
    ...hardware.bridge,
    ...transfers.bridge,
    ...system.bridge,
  });

  /** The services of one app process. Passing `App` a new object restarts it on the same phone. */
  function createServices(): Services {
    return {
      ...transfers.services,
      appLifecycle: systemUi.appLifecycle,
      backButton: systemUi.backButton,
      clipboard: system.clipboard,
      connectivity: system.connectivity,
      deviceBridge: monitor.bridge,
      fileSystem: files.fileSystem,
      storage,
      storeVersionSource: store.source,
      systemInfo: hardware.systemInfo,
    };
  }

  /** Stores a setting for the next launch. */
  function storeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    getSettingsStore(createServices()).getState().setSetting(name, value);
  }

  packages.installApp(FRAMEWORK_APP);
  storeSetting('onboarded', true);
  return {
    createServices,
    storeSetting,
    files,
    hardware,
    monitor,
    packages,
    storage,
    store,
    system,
    systemUi,
    transfers,
    usage,
  };
}

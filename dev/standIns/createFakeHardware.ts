import type { HardwareBridge } from '../../src/services/bridge/hardware';
import type { SystemInfo } from '../../src/services/SystemInfo';
import { OWN_PACKAGE_NAME } from './createFakePackages';

export function createFakeHardware() {
  const systemInfo = {
    getOwnPackageName: () => OWN_PACKAGE_NAME,
    getOwnVersionName: () => '1.0.0',
  } as SystemInfo;
  return { bridge: {} as HardwareBridge, systemInfo };
}

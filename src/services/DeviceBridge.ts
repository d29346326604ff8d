import type { FileBridge } from './bridge/files';
import type { HardwareBridge } from './bridge/hardware';
import type { InstallBridge } from './bridge/install';
import type { PackageBridge } from './bridge/packages';
import type { SystemBridge } from './bridge/system';
import type { UsageBridge } from './bridge/usage';

/** The Android system services that no library covers. */
export type DeviceBridge = PackageBridge &
  UsageBridge &
  HardwareBridge &
  FileBridge &
  InstallBridge &
  SystemBridge;

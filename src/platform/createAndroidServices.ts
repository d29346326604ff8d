import Clipboard from '@react-native-clipboard/clipboard';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { archiver } from './archiver';
import { backButton } from './backButton';
import { createConnectivity } from './createConnectivity';
import { createDeviceBridge } from './createDeviceBridge';
import { createFileSystem } from './createFileSystem';
import { createShareSheet } from './createShareSheet';
import { createStorage } from './createStorage';
import { documentPicker } from './documentPicker';
import { incomingFiles } from './incomingFiles';
import NativeDeviceBridge from './NativeDeviceBridge';
import { systemInfo } from './systemInfo';

/** `archiver`, `documentPicker` and `shareSheet` load their libraries on first use. */
export function createAndroidServices(): Omit<Services, 'storeVersionSource'> {
  return {
    appLifecycle,
    archiver,
    backButton,
    clipboard: { copyText: text => Clipboard.setString(text) },
    connectivity: createConnectivity(),
    deviceBridge: createDeviceBridge(NativeDeviceBridge),
    documentPicker,
    fileSystem: createFileSystem(NativeDeviceBridge),
    incomingFiles,
    shareSheet: createShareSheet(appLifecycle),
    storage: createStorage(),
    systemInfo,
  };
}

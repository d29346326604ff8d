import type { AppLifecycle } from './AppLifecycle';
import type { Archiver } from './Archiver';
import type { BackButton } from './BackButton';
import type { Clipboard } from './Clipboard';
import type { Connectivity } from './Connectivity';
import type { DeviceBridge } from './DeviceBridge';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStorage } from './KeyValueStorage';
import type { ShareSheet } from './ShareSheet';
import type { StoreVersionSource } from './StoreVersionSource';
import type { SystemInfo } from './SystemInfo';

/** Everything outside the JavaScript process. An entry point creates it and passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  archiver: Archiver;
  backButton: BackButton;
  clipboard: Clipboard;
  connectivity: Connectivity;
  deviceBridge: DeviceBridge;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  storeVersionSource: StoreVersionSource;
  systemInfo: SystemInfo;
}

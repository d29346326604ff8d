import type { FileBridge } from '../../src/services/bridge/files';
import type { InstallBridge } from '../../src/services/bridge/install';
import type { Services } from '../../src/services/Services';
import type { FakeFiles } from './createFakeFiles';
import type { FakePackages } from './createFakePackages';
import type { FakeSystemUi } from './createFakeSystemUi';

export function createFakeTransfers(_ui: FakeSystemUi, _files: FakeFiles, _packages: FakePackages) {
  return {
    bridge: { canInstallPackages: async () => false } as FileBridge & InstallBridge,
    services: {} as Pick<Services, 'archiver' | 'documentPicker' | 'incomingFiles' | 'shareSheet'>,
  };
}

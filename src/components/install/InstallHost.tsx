import { useIncomingFiles } from '../../hooks/install/useIncomingFiles';
import { useInstallFlowStore } from '../../hooks/sharing/useFlowStores';
import { InstallSheet } from './InstallSheet';

/** Shows the restore and receive flows. Mounted once, at the root. */
export function InstallHost() {
  const step = useInstallFlowStore(state => state.step);
  useIncomingFiles();
  return step && <InstallSheet step={step} />;
}

import { useInstallFlowStore } from '../../hooks/sharing/useFlowStores';
import { InstallSheet } from './InstallSheet';

/** Shows the restore and receive flows. Mounted once, at the root. */
export function InstallHost() {
  const step = useInstallFlowStore(state => state.step);
  return step && <InstallSheet step={step} />;
}

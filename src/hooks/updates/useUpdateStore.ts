import { useServices } from '../../services/ServicesContext';
import { getUpdateRunner } from '../../store/updateRunner';
import { getUpdateStore } from '../../store/updateStore';
import { createStoreHook } from '../createStoreHook';

export const useUpdateStore = createStoreHook(getUpdateStore);

export function useUpdateRunner() {
  return getUpdateRunner(useServices());
}

export function useIsCheckRunning(): boolean {
  return useUpdateStore(state => state.run?.state === 'running');
}

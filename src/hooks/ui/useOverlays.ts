import { getOverlayStore } from '../../store/overlayStore';
import { createStoreHook } from '../createStoreHook';

export type { Confirmation, Toast } from '../../store/overlayStore';

export const useOverlayStore = createStoreHook(getOverlayStore);

export function useShowToast() {
  return useOverlayStore(state => state.showToast);
}

/** Returns a function that shows a themed dialog and resolves to the user's answer. */
export function useRequestConfirmation() {
  return useOverlayStore(state => state.requestConfirmation);
}

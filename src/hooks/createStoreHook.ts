import { type StoreApi, useStore } from 'zustand';
import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';

/** Returns a hook that subscribes to a selection of the store that `getStore` provides. */
export function createStoreHook<State>(getStore: (services: Services) => StoreApi<State>) {
  return function useStoreSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useServices()), selector);
  };
}

import { createStore } from 'zustand';
import { MAX_SELECTED_APPS } from '../modules/apps/selectionLimits';
import { memoizeByServices } from '../services/memoizeByServices';

interface AppSelectionState {
  isSelecting: boolean;
  packageNames: ReadonlySet<string>;
  startSelection(): void;
  endSelection(): void;
  /** Adds `packageNames` in order up to the limit. Returns false when the limit left one out. */
  selectApps(packageNames: string[]): boolean;
  deselectApps(packageNames: string[]): void;
}

export const getAppSelectionStore = memoizeByServices(() =>
  createStore<AppSelectionState>((set, get) => ({
    isSelecting: false,
    packageNames: new Set(),
    startSelection: () => set({ isSelecting: true }),
    endSelection: () => set({ isSelecting: false, packageNames: new Set() }),
    selectApps(packageNames) {
      const requested = [...new Set([...get().packageNames, ...packageNames])];
      set({ isSelecting: true, packageNames: new Set(requested.slice(0, MAX_SELECTED_APPS)) });
      return requested.length <= MAX_SELECTED_APPS;
    },
    deselectApps(packageNames) {
      const remaining = [...get().packageNames].filter(name => !packageNames.includes(name));
      set({ packageNames: new Set(remaining) });
    },
  })),
);

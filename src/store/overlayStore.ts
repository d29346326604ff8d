import { createStore } from 'zustand';
import { memoizeByServices } from '../services/memoizeByServices';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** Of the tab bar or the selection bar, which grows with a warning and with the font size. */
  floatingBarHeight: number;
  setFloatingBarHeight(height: number): void;
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Resolves to false when the user cancels, or when another confirmation replaces this one. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
}

export const getOverlayStore = memoizeByServices(() =>
  createStore<OverlayState>((set, get) => ({
    toast: null,
    confirmation: null,
    floatingBarHeight: 0,
    setFloatingBarHeight: floatingBarHeight => set({ floatingBarHeight }),
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: null }),
    requestConfirmation(confirmation) {
      get().confirmation?.resolve(false);
      return new Promise(resolve => set({ confirmation: { ...confirmation, resolve } }));
    },
    answerConfirmation(isConfirmed) {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },
  })),
);

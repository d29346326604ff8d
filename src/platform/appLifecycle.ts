import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};

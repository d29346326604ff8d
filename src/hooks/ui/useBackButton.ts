import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Sends Android's Back to `onBack` while the screen is focused and `onBack` is not null. */
export function useBackButton(onBack: (() => void) | null): void {
  const { backButton } = useServices();
  useFocusEffect(
    useCallback(() => (onBack ? backButton.subscribe(onBack) : undefined), [backButton, onBack]),
  );
}

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../ui/BottomSheet';
import { Column } from '../ui/Stack';
import type { SheetContent } from './sheetContent';

/** Android's double-tap timeout is 300 ms. */
export const DOUBLE_TAP_WINDOW_MS = 350;

interface FlowSheetProps extends SheetContent {
  stepName: string;
  onClose(): void;
}

/**
 * Stays mounted through the steps of a flow. A new step briefly ignores input, because the second
 * tap of a double tap would land on one of its buttons or on the scrim.
 */
export function FlowSheet({ stepName, onClose, footer, ...content }: FlowSheetProps) {
  const [settledStepName, setSettledStepName] = useState<string>();
  const isSettled = settledStepName === stepName;

  useEffect(() => {
    const timer = setTimeout(() => setSettledStepName(stepName), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [stepName]);

  return (
    <BottomSheet
      {...content}
      onClose={() => isSettled && onClose()}
      footer={
        <Column gap="md" style={!isSettled && styles.inert}>
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

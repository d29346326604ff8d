import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from '../../hooks/ui/useReducedMotion';
import { durationMs, useColors } from '../../theme';

const HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; null while the amount of work is unknown. */
  fraction: number | null;
}

/** The progress of an operation. A static proportion is a `Meter`. */
export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const colors = useColors();
  const isAnimated = !useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === null ? undefined : Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction ?? 0}
        indeterminate={fraction === null && isAnimated}
        animated={isAnimated}
        animationType="timing"
        animationConfig={{ duration: durationMs.short }}
        useNativeDriver
        width={null}
        height={HEIGHT}
        borderWidth={0}
        borderRadius={HEIGHT / 2}
        color={colors.brand}
        unfilledColor={colors.track}
      />
    </View>
  );
}

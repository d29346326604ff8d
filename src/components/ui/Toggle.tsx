import { Animated, View } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimatedProgress';
import { createStyleHook, durationMs, radius } from '../../theme';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row that holds it is the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const translateX = Animated.multiply(useAnimatedProgress(isOn, durationMs.short), THUMB_TRAVEL);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.subtle,
    backgroundColor: colors.field,
  },
  trackOn: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.subtle },
  thumbOn: { backgroundColor: colors.onBrandFill },
}));

import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { durationMs } from '../../theme';
import { useReducedMotion } from './useReducedMotion';

/** A value that starts at 0 and eases to 1 while `isActive` is true, and back to 0 otherwise. */
export function useAnimatedProgress(isActive: boolean, duration: number = durationMs.medium) {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const toValue = isActive ? 1 : 0;
    if (isMotionReduced) {
      progress.setValue(toValue);
      return;
    }
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(progress, {
      toValue,
      duration,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress, isActive, isMotionReduced, duration]);

  return progress;
}

/** A style that fades a view in on mount while it rises by `distance`. */
export function useEntranceStyle(distance: number) {
  const progress = useAnimatedProgress(true);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}

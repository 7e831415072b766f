import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const DRIFT_DISTANCE = 2.5;

/** Moves the content along a small figure eight while the screen is visible. */
export function useDriftStyle(periodMs: number, isEnabled: boolean) {
  const isActive = useIsFocused() && isEnabled;
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isActive) return;
    const cycle = withTiming(phase.get() + 1, { duration: periodMs, easing: Easing.linear });
    phase.set(withRepeat(cycle, -1));
    return () => cancelAnimation(phase);
  }, [isActive, periodMs, phase]);
  return useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.sin(2 * Math.PI * phase.get()) * DRIFT_DISTANCE * 0.6 },
      { translateY: Math.sin(4 * Math.PI * phase.get()) * DRIFT_DISTANCE },
    ],
  }));
}

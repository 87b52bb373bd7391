import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/** Follows `fraction`, limited to 0..1, starting from 0. Under reduced motion it does not animate. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), { duration: durations.fill }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}

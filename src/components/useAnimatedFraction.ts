import { useFocusEffect } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import { useCallback } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/**
 * Follows `fraction`, limited to 0..1, while the screen is focused. It starts from 0, and does not
 * animate under reduced motion.
 */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      animatedFraction.set(withTiming(clamp(fraction, 0, 1), { duration: durations.fill }));
    }, [animatedFraction, fraction]),
  );
  return animatedFraction;
}

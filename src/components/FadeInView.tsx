import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/** Fades in on mount. A fade is not motion, so it also runs under reduced motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durations.feedback, reduceMotion: ReduceMotion.Never }));
  }, [opacity]);
  return <Animated.View style={[style, fade]} {...props} />;
}

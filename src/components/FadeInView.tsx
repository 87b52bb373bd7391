import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/** A fade is not motion, so it also runs under reduced motion. */
export const FADE_TIMING = { duration: durations.feedback, reduceMotion: ReduceMotion.Never };

type FadeInViewProps = ViewProps & Readonly<{ hidden?: boolean }>;

/** Fades in on mount, or when `hidden` turns false. */
export function FadeInView({ hidden, style, ...props }: FadeInViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!hidden) opacity.set(withTiming(1, FADE_TIMING));
  }, [hidden, opacity]);
  return <Animated.View style={[style, hidden && styles.hidden, fade]} {...props} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

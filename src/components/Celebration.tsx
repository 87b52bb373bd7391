import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { areaColors } from '../theme/tokens';
import { playSuccessHaptic } from './haptics';

const DURATION_MS = 900;
const PARTICLE_COLORS = [...areaColors, ...areaColors];

/** Plays once on mount: a haptic, and a ring of color chips that expands from its parent's center. */
export function Celebration({ radius }: Readonly<{ radius: number }>): ReactNode {
  const progress = useSharedValue(0);
  const expansion = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.container, expansion]}>
      {PARTICLE_COLORS.map((backgroundColor, index) => {
        const rotate = `${(360 * index) / PARTICLE_COLORS.length}deg`;
        return (
          <View
            key={index}
            style={[
              styles.particle,
              { backgroundColor, transform: [{ rotate }, { translateY: -radius }] },
            ]}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 5, height: 10, borderRadius: 2 },
});

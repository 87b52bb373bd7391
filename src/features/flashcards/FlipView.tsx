import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durations } from '../../theme/tokens';

const PERSPECTIVE = 1600;

/** Under reduced motion the same timing drives a fade, so it is never skipped. */
const FLIP_TIMING = {
  duration: durations.flip,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

type FlipViewProps = Readonly<{
  flipped: boolean;
  /** The face from which it starts on mount. Defaults to `flipped`. */
  initiallyFlipped?: boolean;
  front: ReactNode;
  back: ReactNode;
  faceStyle?: StyleProp<ViewStyle>;
}>;

/** Rotates between two faces in 3D. It takes the height of the face that is showing. */
export function FlipView({
  flipped,
  initiallyFlipped = flipped,
  front,
  back,
  faceStyle,
}: FlipViewProps): ReactNode {
  const flipFraction = useSharedValue(Number(initiallyFlipped));
  useEffect(() => {
    flipFraction.set(withTiming(Number(flipped), FLIP_TIMING));
  }, [flipFraction, flipped]);

  // Without a native parent of their own, the rotating faces would intersect other views on iOS.
  return (
    <View collapsable={false} style={styles.flexible}>
      <Face restFraction={0} flipFraction={flipFraction} hidden={flipped} style={faceStyle}>
        {front}
      </Face>

      <Face restFraction={1} flipFraction={flipFraction} hidden={!flipped} style={faceStyle}>
        {back}
      </Face>
    </View>
  );
}

type FaceProps = Readonly<{
  /** The value of `flipFraction` at which this face lies flat. */
  restFraction: number;
  flipFraction: SharedValue<number>;
  hidden: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}>;

function Face({ restFraction, flipFraction, hidden, style, children }: FaceProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const rotation = useAnimatedStyle(() => {
    const halfTurns = flipFraction.get() - restFraction;
    if (reducedMotion) return { opacity: 1 - halfTurns ** 4 };
    return {
      opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${180 * halfTurns}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={hidden}
      style={[style, hidden ? [StyleSheet.absoluteFill, styles.inert] : styles.flexible, rotation]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  inert: { pointerEvents: 'none' },
});

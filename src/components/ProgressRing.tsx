import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = Readonly<{
  fraction: number;
  size: number;
  color?: ColorRole;
  /** Centered in the ring. Its size is fixed, so turn off font scaling in this text. */
  children: ReactNode;
}>;

export function ProgressRing({
  fraction,
  size,
  color = 'primary',
  children,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const strokeWidth = size * 0.09;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={palette[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity, radius } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { useAnimatedFraction } from './useAnimatedFraction';

type ProgressBarProps = Readonly<{
  value: number;
  total: number;
  /** A larger value, drawn as a tint behind `value`. */
  secondaryValue?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}>;

/** Hidden from screen readers: the numbers that it shows always stand beside it as text. */
export function ProgressBar({
  value,
  total,
  secondaryValue,
  color,
  style,
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const fillColor = color ?? palette.primary;
  const divisor = Math.max(total, 1);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.track }, style]}>
      {secondaryValue !== undefined && (
        <Fill fraction={secondaryValue / divisor} color={applyOpacity(fillColor, 0.3)} />
      )}
      <Fill fraction={value / divisor} color={fillColor} />
    </View>
  );
}

function Fill({ fraction, color }: Readonly<{ fraction: number; color: string }>): ReactNode {
  const animatedFraction = useAnimatedFraction(fraction);
  const scale = useAnimatedStyle(() => ({ transform: [{ scaleX: animatedFraction.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: color }, scale]}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { transformOrigin: 'left' },
});

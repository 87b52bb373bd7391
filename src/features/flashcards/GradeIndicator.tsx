import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CorrectIcon } from '../../components/CorrectIcon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { SWIPE_THRESHOLD } from './swipe';

/** The indicator fades in partway, and turns solid exactly where releasing the card grades it. */
const FADE_DISTANCES = [SWIPE_THRESHOLD / 3, SWIPE_THRESHOLD - 1, SWIPE_THRESHOLD];
const FADE_OPACITIES = [0, 0.55, 1];

/** Each label is below the swatch, on the trailing corner, which stays in the window during the swipe. */
const VARIANTS = {
  gotIt: { direction: 1, color: 'success', Icon: CorrectIcon, alignItems: 'flex-start' },
  again: { direction: -1, color: 'warning', Icon: RotateCcw, alignItems: 'flex-end' },
} as const;

type GradeIndicatorProps = Readonly<{
  variant: keyof typeof VARIANTS;
  label: string;
  offsetX: SharedValue<number>;
}>;

/** Outlines and labels a card during a swipe. It never tints the card, which would alter a swatch. */
export const GradeIndicator = memo(function GradeIndicator({
  variant,
  label,
  offsetX,
}: GradeIndicatorProps): ReactNode {
  const palette = usePalette();
  const { direction, color, Icon, alignItems } = VARIANTS[variant];
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() * direction, FADE_DISTANCES, FADE_OPACITIES, 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        { alignItems, borderColor: palette[color] },
        fade,
      ]}
    >
      <Row style={[styles.badge, { backgroundColor: palette[color] }]}>
        <Icon size={18} strokeWidth={2.5} color={palette.onPrimary} />
        <Text bold color="onPrimary" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  outline: {
    justifyContent: 'flex-end',
    borderWidth: 3,
    borderRadius: radius.leadCard,
    pointerEvents: 'none',
  },
  badge: {
    margin: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme/createStylesHook';
import { durations, palettes, radius } from '../theme/tokens';

const THUMB_TRAVEL = 20;

/** Draws the state of a switch. The row that contains it is the control. */
export function SwitchIndicator({ checked }: Readonly<{ checked: boolean }>): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: durations.press }) },
    ],
  }));
  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, checked && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.outlineStrong,
  },
  checkedTrack: { backgroundColor: palette.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: palettes.light.surface,
  },
  checkedThumb: { backgroundColor: palette.onPrimary },
}));

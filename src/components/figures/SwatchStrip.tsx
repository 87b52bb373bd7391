import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isNearBackground } from './swatchContrast';
import { figureColors, radius } from '../../theme/tokens';

type SwatchStripProps = Readonly<{
  colors: readonly string[];
  /** Gives the size, and may override the frame's `padding` and `borderRadius`. */
  style?: StyleProp<ViewStyle>;
  /** Pass false for a strip without a frame, where no swatch borders the figure background. */
  hairline?: boolean;
}>;

/** Joined colors of equal width, framed by the figure background. */
export function SwatchStrip({ colors, style, hairline = true }: SwatchStripProps): ReactElement {
  return (
    <View style={[styles.frame, style]} accessibilityIgnoresInvertColors>
      <View style={[styles.row, hairline && colors.some(isNearBackground) && styles.hairline]}>
        {colors.map((color, index) => (
          <View key={index} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 6,
    borderRadius: radius.badge,
    backgroundColor: figureColors.background,
  },
  row: { flex: 1, flexDirection: 'row' },
  swatch: { flex: 1 },
  hairline: { borderWidth: StyleSheet.hairlineWidth, borderColor: figureColors.hairline },
});

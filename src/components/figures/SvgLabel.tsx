import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import type { Point } from './geometry';
import { FONT_SIZES } from './textLayout';
import { figureColors, fontFamilies } from '../../theme/tokens';

/** The distance from the vertical center of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.37;

const VARIANTS = {
  label: { fontSize: FONT_SIZES.label, fontFamily: fontFamilies.bold, fill: figureColors.text },
  tick: {
    fontSize: FONT_SIZES.tick,
    fontFamily: fontFamilies.regular,
    fill: figureColors.secondaryText,
  },
} as const;

type SvgLabelProps = Point &
  Readonly<{
    text: string;
    variant?: keyof typeof VARIANTS;
    anchor?: TextAnchor;
    color?: string;
    fontSize?: number;
  }>;

/** One line of SVG text, vertically centered on `y`. */
export function SvgLabel({
  x,
  y,
  text,
  variant = 'label',
  anchor = 'middle',
  color = VARIANTS[variant].fill,
  fontSize = VARIANTS[variant].fontSize,
}: SvgLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fill={color}
      fontSize={fontSize}
      fontFamily={VARIANTS[variant].fontFamily}
    >
      {text}
    </Text>
  );
}

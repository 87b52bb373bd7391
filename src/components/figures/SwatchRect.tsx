import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Box } from './geometry';
import { isNearBackground } from './swatchContrast';
import { figureColors } from '../../theme/tokens';

type SwatchRectProps = Readonly<{
  box: Box;
  color: string;
  cornerRadius?: number;
  hasHairline?: boolean;
}>;

export function SwatchRect({
  box,
  color,
  cornerRadius = 0,
  hasHairline = isNearBackground(color),
}: SwatchRectProps): ReactElement {
  // A stroke in the fill color covers the antialiasing seam between adjacent swatches.
  const stroke = hasHairline ? figureColors.hairline : color;
  return <Rect {...box} rx={cornerRadius} fill={color} stroke={stroke} strokeWidth={0.75} />;
}

import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { needsOutline } from './swatchContrast';
import { figureColors } from '../../theme/tokens';

/** Solid, dashed, dotted and dash-dot, so that no series depends on its hue. */
const DASH_PATTERNS = [undefined, [6, 5], [0.5, 4.5], [9, 4.5, 0.5, 4.5]];

type SeriesStyle = Readonly<{ seriesIndex: number; color?: string }>;
type SeriesLineProps = SeriesStyle & Readonly<{ path: string; strokeWidth?: number }>;

export function SeriesLine({
  path,
  seriesIndex,
  color = figureColors.text,
  strokeWidth = 2,
}: SeriesLineProps): ReactElement {
  return (
    <G
      fill="none"
      strokeDasharray={DASH_PATTERNS[seriesIndex]}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {needsOutline(color) && (
        <Path d={path} stroke={figureColors.secondaryText} strokeWidth={strokeWidth + 0.7} />
      )}
      <Path d={path} stroke={color} strokeWidth={strokeWidth} />
    </G>
  );
}

/** A short `SeriesLine` for a legend. */
export function SeriesSample(style: SeriesStyle): ReactElement {
  return (
    <Svg width={30} height={8}>
      <SeriesLine {...style} path="M1,4H29" />
    </Svg>
  );
}

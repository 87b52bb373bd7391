import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK_GRID_SIZE, MARK_LAYERS } from '../theme/brandMark';

export function KasaneMark({ size }: Readonly<{ size: number }>): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_GRID_SIZE} ${MARK_GRID_SIZE}`}>
      {MARK_LAYERS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}

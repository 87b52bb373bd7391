import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getAreaColor } from '../theme/tokens';

const INNER_RADIUS = 23;
const OUTER_RADIUS = 50;
/** Keeps the first answered question of an area visible. */
const MIN_FILL_FRACTION = 0.08;

type WheelSector = Readonly<{ areaId: number; tintFraction: number; solidFraction: number }>;

type AreaWheelProps = Readonly<{
  sectors: readonly WheelSector[];
  size: number;
  children: ReactNode;
}>;

function getSectorPath(index: number, sectorCount: number, fraction: number): string {
  if (fraction === 0) return '';
  const sectorAngle = (2 * Math.PI) / sectorCount;
  const path = arc().padRadius(OUTER_RADIUS)({
    innerRadius: INNER_RADIUS,
    outerRadius:
      INNER_RADIUS + (OUTER_RADIUS - INNER_RADIUS) * Math.max(fraction, MIN_FILL_FRACTION),
    startAngle: index * sectorAngle,
    endAngle: (index + 1) * sectorAngle,
    padAngle: 0.035,
  });
  return path ?? '';
}

/** One sector per area. Each fills outward with a tint and, over it, the solid area color. */
export function AreaWheel({ sectors, size, children }: AreaWheelProps): ReactNode {
  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.drawing}>
        {sectors.map(({ areaId, tintFraction, solidFraction }, index) => (
          <G key={areaId} fill={getAreaColor(areaId)}>
            <Path d={getSectorPath(index, sectors.length, 1)} fillOpacity={0.18} />
            <Path d={getSectorPath(index, sectors.length, tintFraction)} fillOpacity={0.35} />
            <Path d={getSectorPath(index, sectors.length, solidFraction)} />
          </G>
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});

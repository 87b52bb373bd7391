import { range } from 'es-toolkit/math/range';
import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { projectChromaticity, Y_AXIS_X } from './chromaticityLayout';
import { SvgLabel } from './SvgLabel';
import { figureColors } from '../../theme/tokens';

const ORIGIN = projectChromaticity({ x: 0, y: 0 });
const TOP_RIGHT = projectChromaticity({ x: 0.8, y: 0.9 });
const TICK_VALUES = [0, 0.2, 0.4, 0.6, 0.8];
const X_TICK_Y = ORIGIN.y + 10;
const Y_TICK_X = Y_AXIS_X - 13;

const GRID_PATH = [
  ...range(9).map(
    (index) => `M${projectChromaticity({ x: index / 10, y: 0 }).x},${ORIGIN.y}V${TOP_RIGHT.y}`,
  ),
  ...range(1, 10).map(
    (index) => `M${Y_AXIS_X},${projectChromaticity({ x: 0, y: index / 10 }).y}H${TOP_RIGHT.x}`,
  ),
].join('');
const AXES_PATH = `M${Y_AXIS_X},${TOP_RIGHT.y}V${ORIGIN.y}H${TOP_RIGHT.x}`;

export function ChromaticityAxes(): ReactElement {
  return (
    <>
      <Path d={GRID_PATH} stroke={figureColors.grid} strokeWidth={0.5} />
      <Path d={AXES_PATH} fill="none" stroke={figureColors.hairline} />
      {TICK_VALUES.map((value) => {
        const { x, y } = projectChromaticity({ x: value, y: value });
        return (
          <Fragment key={value}>
            <SvgLabel x={x} y={X_TICK_Y} variant="tick" text={String(value)} />
            <SvgLabel x={Y_TICK_X} y={y} variant="tick" text={String(value)} />
          </Fragment>
        );
      })}
      <SvgLabel x={TOP_RIGHT.x + 12} y={ORIGIN.y - 1} text="x" />
      <SvgLabel x={Y_TICK_X} y={TOP_RIGHT.y + 3} text="y" />
    </>
  );
}

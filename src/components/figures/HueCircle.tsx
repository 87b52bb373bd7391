import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { FigureCanvas } from './FigureCanvas';
import type { FigureProps } from './figureProps';
import { createPolygonPath, getBoxCenter } from './geometry';
import { layOutHueCircle } from './hueCircleLayout';
import { isLabelVisible } from './labelMode';
import { SvgLabel } from './SvgLabel';
import type { HueCircleFigure } from '../../content/figureTypes';
import { figureColors } from '../../theme/tokens';

const CANVAS_SIZE = { width: 264, height: 230 };

export function HueCircle({ figure, maxHeight }: FigureProps<HueCircleFigure>): ReactElement {
  const sectors = layOutHueCircle(figure);
  const markers = sectors
    .filter(({ isMarked }) => isMarked)
    .map(({ markerCenter }) => markerCenter);
  const labeledSectors = sectors.filter(({ isMarked }) => isLabelVisible(figure.labels, isMarked));
  return (
    <FigureCanvas size={CANVAS_SIZE} maxHeight={maxHeight}>
      <G transform={`translate(${CANVAS_SIZE.width / 2} ${CANVAS_SIZE.height / 2})`}>
        {sectors.map(({ name, path, color }) => (
          <Path key={name} d={path} fill={color} />
        ))}
        {figure.connect && (
          <Path
            d={createPolygonPath(markers)}
            fill="none"
            stroke={figureColors.text}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        )}
        {markers.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={figureColors.text} />
        ))}
        {labeledSectors.map(({ name, labelBox, isMarked }) => (
          <SvgLabel
            key={name}
            {...getBoxCenter(labelBox)}
            text={name}
            variant={isMarked ? 'label' : 'tick'}
          />
        ))}
      </G>
    </FigureCanvas>
  );
}

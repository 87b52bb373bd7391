import type { ReactElement } from 'react';

import { FigureCanvas } from './FigureCanvas';
import type { FigureProps } from './figureProps';
import { layOutRow } from './rowLayout';
import { SvgLabel } from './SvgLabel';
import { isNearBackground } from './swatchContrast';
import { SwatchLegend } from './SwatchLegend';
import { SwatchRect } from './SwatchRect';
import type { SwatchesFigure } from '../../content/figureTypes';

const ROW_DIMENSIONS = {
  joined: { gap: 0, cellHeight: 72, maxCellWidth: 120 },
  separate: { gap: 10, cellHeight: 64, maxCellWidth: 112 },
} as const;

export function Swatches({
  figure,
  language,
  maxHeight,
}: FigureProps<SwatchesFigure>): ReactElement {
  const { size, rowBox, cells, labelLines, needsLegend } = layOutRow(figure.colors, {
    language,
    ...ROW_DIMENSIONS[figure.layout],
  });
  // A hairline between joined colors would read as a separation color, so it surrounds the row.
  const hasRowHairline =
    figure.layout === 'joined' && figure.colors.some(({ color }) => isNearBackground(color));
  return (
    <>
      <FigureCanvas size={size} maxHeight={maxHeight}>
        {cells.map(({ item, box }, index) => (
          <SwatchRect
            key={index}
            box={box}
            color={item.color}
            hasHairline={!hasRowHairline && isNearBackground(item.color)}
          />
        ))}
        {hasRowHairline && <SwatchRect box={rowBox} color="none" hasHairline />}
        {labelLines.map((line, index) => (
          <SvgLabel key={index} {...line} />
        ))}
      </FigureCanvas>
      {needsLegend && (
        <SwatchLegend
          entries={figure.colors.map(({ label, color }) => ({
            text: label?.[language],
            colors: [color],
          }))}
        />
      )}
    </>
  );
}

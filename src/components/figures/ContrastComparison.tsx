import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getPatternBoxes } from './contrastPatterns';
import { FigureCanvas } from './FigureCanvas';
import type { FigureProps } from './figureProps';
import { createBoxesPath, getBoxCenter } from './geometry';
import { layOutRow } from './rowLayout';
import { SvgLabel } from './SvgLabel';
import { SwatchLegend } from './SwatchLegend';
import { SwatchRect } from './SwatchRect';
import type { ContrastComparisonFigure } from '../../content/figureTypes';
import { translators } from '../../locales/translators';

const PANEL_HEIGHTS = { patch: 112, stripes: 112, text: 76, grid: 138 } as const;
const SAMPLE_FONT_SIZE = 20;

export function ContrastComparison({
  figure: { pattern, panels },
  language,
  maxHeight,
}: FigureProps<ContrastComparisonFigure>): ReactElement {
  const { t } = translators[language];
  const { size, cells, labelLines, needsLegend } = layOutRow(panels, {
    language,
    gap: 12,
    cellHeight: PANEL_HEIGHTS[pattern],
    maxCellWidth: 195,
  });
  return (
    <>
      <FigureCanvas size={size} maxHeight={maxHeight}>
        {cells.map(({ item, box }, index) => (
          <Fragment key={index}>
            <SwatchRect box={box} color={item.ground} />
            {pattern === 'text' ? (
              <SvgLabel
                {...getBoxCenter(box)}
                text={t('question.figureText.legibilitySample')}
                color={item.figure}
                fontSize={SAMPLE_FONT_SIZE}
              />
            ) : (
              <Path d={createBoxesPath(getPatternBoxes(pattern, box))} fill={item.figure} />
            )}
          </Fragment>
        ))}
        {labelLines.map((line, index) => (
          <SvgLabel key={index} {...line} />
        ))}
      </FigureCanvas>
      {needsLegend && (
        <SwatchLegend
          entries={panels.map(({ label, ground, figure }) => ({
            text: label?.[language],
            colors: [ground, figure, ground],
          }))}
        />
      )}
    </>
  );
}

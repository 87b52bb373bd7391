import { Fragment, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ChromaticityAxes } from './ChromaticityAxes';
import { CANVAS_SIZE, layOutChromaticity } from './chromaticityLayout';
import { FigureCanvas } from './FigureCanvas';
import { FigureLegend } from './FigureLegend';
import type { FigureProps } from './figureProps';
import { createPolylinePath, getBoxCenter } from './geometry';
import { SeriesLine, SeriesSample } from './SeriesLine';
import { SpectralLocus } from './SpectralLocus';
import { SvgLabel } from './SvgLabel';
import { FONT_SIZES } from './textLayout';
import type { ChromaticityFigure } from '../../content/figureTypes';
import { figureColors } from '../../theme/tokens';

export function ChromaticityDiagram({
  figure,
  language,
  maxHeight,
}: FigureProps<ChromaticityFigure>): ReactElement {
  const layout = layOutChromaticity(figure, language);
  return (
    <>
      <FigureCanvas size={CANVAS_SIZE} maxHeight={maxHeight}>
        <ChromaticityAxes />
        {layout.wavelengthLabels.map(({ text, box }) => (
          <Fragment key={text}>
            <Rect {...box} fill={figureColors.background} />
            <SvgLabel
              {...getBoxCenter(box)}
              variant="tick"
              text={text}
              fontSize={FONT_SIZES.wavelength}
            />
          </Fragment>
        ))}
        <SpectralLocus isMonochrome={figure.isMonochrome} />
        {layout.gamuts.map((gamut, index) => (
          <SeriesLine
            key={index}
            path={createPolylinePath(gamut)}
            seriesIndex={index}
            strokeWidth={1.5}
          />
        ))}
        <G fill="none" stroke={figureColors.text}>
          {figure.blackbodyLocus && (
            <Path d={createPolylinePath(layout.blackbodyLocus)} strokeWidth={1.5} />
          )}
          {layout.lines.map((line, index) => (
            <Path key={index} d={createPolylinePath(line)} />
          ))}
        </G>
        {layout.pointLabels.map(({ text, box, leader }, index) => (
          <Fragment key={index}>
            {leader && (
              <Path
                d={createPolylinePath(leader)}
                stroke={figureColors.secondaryText}
                strokeWidth={0.8}
              />
            )}
            <SvgLabel {...getBoxCenter(box)} text={text} />
          </Fragment>
        ))}
        {layout.points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.25} fill={figureColors.text} stroke="white" />
        ))}
      </FigureCanvas>
      <FigureLegend
        entries={figure.gamuts.map(({ label }, index) => ({
          text: label?.[language],
          sample: <SeriesSample seriesIndex={index} />,
        }))}
      />
    </>
  );
}

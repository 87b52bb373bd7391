import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { FigureCanvas } from './FigureCanvas';
import { FigureLegend } from './FigureLegend';
import type { FigureProps } from './figureProps';
import { SeriesLine, SeriesSample } from './SeriesLine';
import { createCurvePath, layOutSpectrum, PLOT_BOX } from './spectrumLayout';
import { isSchematic } from './spectrumSeries';
import { SvgLabel } from './SvgLabel';
import { WavelengthAxis } from './WavelengthAxis';
import type { SpectrumFigure } from '../../content/figureTypes';
import { translators } from '../../locales/translators';
import { figureColors } from '../../theme/tokens';

const CANVAS_SIZE = { width: 320, height: 198 };
const HEADER_Y = 16;
const AXES_PATH = `M${PLOT_BOX.x},${PLOT_BOX.y}v${PLOT_BOX.height}h${PLOT_BOX.width}`;

export function Spectrum({
  figure,
  language,
  maxHeight,
}: FigureProps<SpectrumFigure>): ReactElement {
  const { t } = translators[language];
  const { series, yTicks } = layOutSpectrum(figure);
  const gridPath = yTicks.map(({ y }) => `M${PLOT_BOX.x},${y}h${PLOT_BOX.width}`).join('');
  return (
    <>
      <FigureCanvas size={CANVAS_SIZE} maxHeight={maxHeight}>
        <SvgLabel
          x={14}
          y={HEADER_Y}
          anchor="start"
          variant="tick"
          text={t(`question.figureText.${figure.yAxis}`)}
        />
        {isSchematic(figure) && (
          <SvgLabel
            x={PLOT_BOX.x + PLOT_BOX.width}
            y={HEADER_Y}
            anchor="end"
            variant="tick"
            text={t('question.figureText.schematic')}
          />
        )}
        <Path d={gridPath} stroke={figureColors.grid} strokeWidth={0.5} />
        {yTicks.map(({ y, text }) => (
          <SvgLabel key={text} x={PLOT_BOX.x - 5} y={y} anchor="end" variant="tick" text={text} />
        ))}
        <WavelengthAxis title={t('question.figureText.wavelength')} />
        <Path d={AXES_PATH} fill="none" stroke={figureColors.hairline} />
        {series.map(({ points, color }, index) => (
          <SeriesLine
            key={index}
            path={createCurvePath(points)}
            seriesIndex={index}
            color={color}
          />
        ))}
      </FigureCanvas>
      <FigureLegend
        entries={figure.curves.map(({ label, color }, index) => ({
          text: label?.[language],
          sample: <SeriesSample seriesIndex={index} color={color} />,
        }))}
      />
    </>
  );
}

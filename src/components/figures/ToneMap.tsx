import { Fragment, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { FigureCanvas } from './FigureCanvas';
import type { FigureProps } from './figureProps';
import { getBoxCenter } from './geometry';
import { isLabelVisible } from './labelMode';
import { SvgLabel } from './SvgLabel';
import { getContrastingTextColor } from './swatchContrast';
import { SwatchRect } from './SwatchRect';
import { FONT_SIZES } from './textLayout';
import { getToneShape } from './toneMapLayout';
import type { ToneMapFigure } from '../../content/figureTypes';
import { translators } from '../../locales/translators';
import { figureColors } from '../../theme/tokens';

const CANVAS_SIZE = { width: 292, height: 230 };
const MARK_OUTSET = 3;
const LIGHTNESS_ARROW_PATH = 'M28,207V14m-3,6l3,-6l3,6';
const SATURATION_ARROW_PATH = 'M28,207H280m-6,-3l6,3l-6,3';

export function ToneMap({ figure, language, maxHeight }: FigureProps<ToneMapFigure>): ReactElement {
  const { t } = translators[language];
  return (
    <FigureCanvas size={CANVAS_SIZE} maxHeight={maxHeight}>
      <Path
        d={LIGHTNESS_ARROW_PATH + SATURATION_ARROW_PATH}
        fill="none"
        stroke={figureColors.hairline}
      />
      <G transform="translate(16 106) rotate(-90)">
        <SvgLabel x={0} y={0} variant="tick" text={t('question.figureText.lightness')} />
      </G>
      <SvgLabel x={158} y={218} variant="tick" text={t('question.figureText.saturation')} />
      {figure.tones.map(({ symbol, color }) => {
        const shape = getToneShape(symbol);
        const isMarked = figure.marked.includes(symbol);
        return (
          <Fragment key={symbol}>
            <SwatchRect {...shape} color={color} />
            {isLabelVisible(figure.labels, isMarked) && (
              <SvgLabel
                {...getBoxCenter(shape.box)}
                text={symbol}
                variant={isMarked ? 'label' : 'tick'}
                fontSize={FONT_SIZES.label}
                color={getContrastingTextColor(color)}
              />
            )}
          </Fragment>
        );
      })}
      {figure.marked.map((symbol) => {
        const { box, cornerRadius } = getToneShape(symbol, MARK_OUTSET);
        return (
          <Rect
            key={symbol}
            {...box}
            rx={cornerRadius}
            fill="none"
            stroke={figureColors.text}
            strokeWidth={2}
          />
        );
      })}
    </FigureCanvas>
  );
}

import { fillTemplate, type LabelContext, listMarks, type Sentences } from './sentences';
import type { HueCircleFigure } from '../../../content/figureTypes';
import { getColorAppearance } from '../colorAppearance';
import { getTopHueIndex } from '../hueCircleLayout';

const HALF_HOURS_PER_TURN = 24;

/** `turnFraction` is in 0..1, clockwise from the top. It is rounded to the nearest half hour. */
function describeClockPosition(turnFraction: number, { texts }: LabelContext): string {
  const halfHourCount = Math.round(turnFraction * HALF_HOURS_PER_TURN);
  const hour = Math.floor(halfHourCount / 2) || 12;
  return fillTemplate(texts.hueCircle[halfHourCount % 2 === 0 ? 'hour' : 'halfHour'], {
    hour,
  });
}

function describeHue(color: string, { colorTexts }: LabelContext): string {
  return colorTexts.terms[getColorAppearance(color).term];
}

export function describeHueCircle(figure: HueCircleFigure, context: LabelContext): Sentences {
  const { texts } = context;
  const topIndex = getTopHueIndex(figure);
  const huesFromTop = [...figure.hues.slice(topIndex), ...figure.hues.slice(0, topIndex)];
  const [topHue] = huesFromTop;
  const marks = huesFromTop.flatMap(({ name, color }, index) => {
    if (!figure.marked.includes(name)) return [];
    const position = describeClockPosition(index / huesFromTop.length, context);
    // A hue term such as "yellow-green" is equivalent to the hidden name, so it is omitted too.
    if (figure.labels === 'none') return position;
    return fillTemplate(texts.hueCircle.labeledMark, {
      name,
      color: describeHue(color, context),
      position,
    });
  });
  return [
    fillTemplate(texts.hueCircle.summary, {
      hueCount: huesFromTop.length,
      topColor: topHue && describeHue(topHue.color, context),
    }),
    listMarks(marks, context),
    figure.connect && texts.hueCircle.connected,
  ];
}

import { fillTemplate, type LabelContext, listMarks, type Sentences } from './sentences';
import type { ToneMapFigure } from '../../../content/figureTypes';
import { getToneCell } from '../toneMapLayout';

export function describeToneMap(
  { marked, labels }: ToneMapFigure,
  context: LabelContext,
): Sentences {
  const { texts } = context;
  const marks = marked.map((symbol) => {
    const position = fillTemplate(texts.toneMap.position, getToneCell(symbol));
    if (labels === 'none') return position;
    return fillTemplate(texts.toneMap.labeledMark, { name: symbol, position });
  });
  return [texts.toneMap.summary, listMarks(marks, context)];
}

import { isSubset } from 'es-toolkit/array/isSubset';

import type { Question } from './types';

/** True when `explanationFigure` is the stem's hue circle with all its marks, and so can replace it. */
export function hasAnnotatedFigure({ figure, explanationFigure }: Question): boolean {
  return (
    figure?.kind === 'hueCircle' &&
    explanationFigure?.kind === 'hueCircle' &&
    isSubset(explanationFigure.marked, figure.marked)
  );
}

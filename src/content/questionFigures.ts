import type { Figure } from './figureTypes';
import type { Question } from './types';

type VisibleFigures = Readonly<{ stemFigure?: Figure; explanationFigure?: Figure }>;

/** Once the answer is revealed, an explanation figure replaces a stem figure of the same kind. */
export function getVisibleFigures(
  { figure, explanationFigure }: Question,
  revealed: boolean,
): VisibleFigures {
  if (!revealed) return { stemFigure: figure };
  if (figure && figure.kind === explanationFigure?.kind) return { stemFigure: explanationFigure };
  return { stemFigure: figure, explanationFigure };
}

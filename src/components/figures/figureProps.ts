import type { Figure } from '../../content/figureTypes';
import type { Language } from '../../domain/language';

export type FigureProps<Kind extends Figure = Figure> = Readonly<{
  figure: Kind;
  language: Language;
  /** The maximum height of the drawing in points, without its legend and caption. */
  maxHeight?: number;
}>;

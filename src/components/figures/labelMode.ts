import type { LabelMode } from '../../content/figureTypes';

export function isLabelVisible(mode: LabelMode, isMarked: boolean): boolean {
  return mode === 'all' || (mode === 'marked' && isMarked);
}

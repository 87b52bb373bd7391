import { range } from 'es-toolkit/math/range';

import { type Box, createCenteredBox, getBoxCenter } from './geometry';
import type { ContrastPattern } from '../../content/figureTypes';

const PATCH_RATIO = 0.34;
// Assimilation replaces contrast only when the lines are thin and close together.
const STRIPE_WIDTH = 2;
const STRIPE_PITCH = 6;
const GRID_LINE_WIDTH = 5;
const GRID_PITCH = 27;

/** Returns the offsets of bars of `barWidth` that divide `length` into equal parts. */
function getBarOffsets(length: number, approximatePitch: number, barWidth: number): number[] {
  const partCount = Math.round((length + barWidth) / approximatePitch);
  const pitch = (length + barWidth) / partCount;
  return range(1, partCount).map((index) => index * pitch - barWidth);
}

function getVerticalBars(panel: Box, pitch: number, width: number): Box[] {
  return getBarOffsets(panel.width, pitch, width).map((offset) => ({
    ...panel,
    x: panel.x + offset,
    width,
  }));
}

function getHorizontalBars(panel: Box, pitch: number, height: number): Box[] {
  return getBarOffsets(panel.height, pitch, height).map((offset) => ({
    ...panel,
    y: panel.y + offset,
    height,
  }));
}

/** Returns the parts of `panel` that take the figure color. */
export function getPatternBoxes(pattern: Exclude<ContrastPattern, 'text'>, panel: Box): Box[] {
  switch (pattern) {
    case 'patch': {
      const side = Math.min(panel.width, panel.height) * PATCH_RATIO;
      return [createCenteredBox(getBoxCenter(panel), { width: side, height: side })];
    }
    case 'stripes':
      return getVerticalBars(panel, STRIPE_PITCH, STRIPE_WIDTH);
    case 'grid':
      return [
        ...getVerticalBars(panel, GRID_PITCH, GRID_LINE_WIDTH),
        ...getHorizontalBars(panel, GRID_PITCH, GRID_LINE_WIDTH),
      ];
  }
}

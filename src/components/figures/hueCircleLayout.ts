import { arc } from 'd3-shape';

import { type Box, createOuterBox, getPolarPoint, type Point } from './geometry';
import { estimateTextSize, FONT_SIZES } from './textLayout';
import type { Hue, HueCircleFigure } from '../../content/figureTypes';

const ORIGIN = { x: 0, y: 0 };
const RADII = { innerRadius: 60, outerRadius: 86 };
const MARKED_RADII = { innerRadius: 55, outerRadius: 93 };
const MARKER_RADIUS = 48;
const LABEL_GAP = 4;
const PAD_ANGLE = 0.014;

/** By convention 8:Y is at the top of the PCCS circle, and 5R at the top of the Munsell circle. */
const TOP_HUE_NAMES = { pccs: '8', munsell: '5R' } as const;

type HueSector = Hue &
  Readonly<{ isMarked: boolean; path: string; markerCenter: Point; labelBox: Box }>;

export function getTopHueIndex({ system, hues }: HueCircleFigure): number {
  return hues.findIndex(({ name }) => name === TOP_HUE_NAMES[system]);
}

/** Returns one sector per hue, clockwise, in coordinates relative to the center of the circle. */
export function layOutHueCircle(figure: HueCircleFigure): HueSector[] {
  const { hues, marked } = figure;
  const topIndex = getTopHueIndex(figure);
  const sectorAngle = (2 * Math.PI) / hues.length;

  return hues.map((hue, index) => {
    const angle = (index - topIndex) * sectorAngle;
    const isMarked = marked.includes(hue.name);
    const radii = isMarked ? MARKED_RADII : RADII;
    const labelSize = estimateTextSize(hue.name, FONT_SIZES.tick);
    const path = arc()({
      ...radii,
      startAngle: angle - sectorAngle / 2,
      endAngle: angle + sectorAngle / 2,
      padAngle: PAD_ANGLE,
    });
    return {
      ...hue,
      isMarked,
      path: path ?? '',
      markerCenter: getPolarPoint(ORIGIN, MARKER_RADIUS, angle),
      labelBox: createOuterBox(ORIGIN, radii.outerRadius + LABEL_GAP, angle, labelSize),
    };
  });
}

import { at } from 'es-toolkit/array/at';

import {
  GAMUT_PRIMARIES,
  getBlackbodyChromaticities,
  SPECTRAL_CHROMATICITIES,
} from './chromaticityData';
import { type Chromaticity, getSpectralChromaticity } from './colorimetry';
import {
  type Box,
  createOuterBox,
  getPolarPoint,
  getTotalOverlapArea,
  type Point,
  type Polyline,
} from './geometry';
import { layOutPointLabels, type PointLabel } from './pointLabels';
import { estimateTextSize, FONT_SIZES } from './textLayout';
import type { ChromaticityFigure } from '../../content/figureTypes';
import type { Language } from '../../domain/language';

export const CANVAS_SIZE = { width: 272, height: 236 };

const ORIGIN = { x: 58, y: 213 };
/** The y axis is offset from x = 0, so that the wavelength labels fit between it and the locus. */
export const Y_AXIS_X = ORIGIN.x - 28;
const UNITS_PER_COORDINATE = 224;
/** The canvas without the margins that hold the axis labels. */
const LABEL_BOUNDS: Box = {
  x: Y_AXIS_X,
  y: 4,
  width: CANVAS_SIZE.width - Y_AXIS_X,
  height: ORIGIN.y - 4,
};
const TICK_WAVELENGTHS = [470, 480, 490, 500, 520, 540, 560, 580, 600, 620, 700];
const TICK_LENGTH = 3;

export function projectChromaticity({ x, y }: Chromaticity): Point {
  return { x: ORIGIN.x + x * UNITS_PER_COORDINATE, y: ORIGIN.y - y * UNITS_PER_COORDINATE };
}

export function projectLength(length: number): number {
  return length * UNITS_PER_COORDINATE;
}

function projectWavelength(wavelength: number): Point {
  return projectChromaticity(getSpectralChromaticity(wavelength));
}

export const SPECTRAL_LOCUS = SPECTRAL_CHROMATICITIES.map(projectChromaticity);

export const WAVELENGTH_TICKS = TICK_WAVELENGTHS.map((wavelength) => {
  const point = projectWavelength(wavelength);
  const previous = projectWavelength(wavelength - 10);
  const next = projectWavelength(wavelength + 10);
  // The locus runs clockwise, so the angle of its tangent from the x axis is also the angle of its
  // outward normal from the top.
  const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
  const text = String(wavelength);
  return {
    text,
    line: [point, getPolarPoint(point, TICK_LENGTH, angle)],
    box: createOuterBox(
      point,
      TICK_LENGTH + 3,
      angle,
      estimateTextSize(text, FONT_SIZES.wavelength),
    ),
  };
});

type ChromaticityLayout = Readonly<{
  points: readonly Point[];
  lines: readonly Polyline[];
  gamuts: readonly Polyline[];
  blackbodyLocus: Polyline;
  pointLabels: readonly PointLabel[];
  /** The wavelength labels that no point label covers. */
  wavelengthLabels: readonly PointLabel[];
}>;

function closePolyline(points: Polyline): Polyline {
  return [...points, ...points.slice(0, 1)];
}

export function layOutChromaticity(
  figure: ChromaticityFigure,
  language: Language,
): ChromaticityLayout {
  const points = figure.points.map((point) => ({
    ...projectChromaticity(point),
    text: point.label?.[language],
  }));
  const lines = figure.lines.map((indexes) => at(points, [...indexes]));
  const gamuts = figure.gamuts.map(({ name }) =>
    closePolyline(GAMUT_PRIMARIES[name].map(projectChromaticity)),
  );
  const blackbodyLocus = figure.blackbodyLocus
    ? getBlackbodyChromaticities().map(projectChromaticity)
    : [];
  const pointLabels = layOutPointLabels(
    points,
    [closePolyline(SPECTRAL_LOCUS), blackbodyLocus, ...lines, ...gamuts],
    LABEL_BOUNDS,
  );
  const labelBoxes = pointLabels.map(({ box }) => box);
  const wavelengthLabels = WAVELENGTH_TICKS.filter(
    ({ box }) => getTotalOverlapArea(box, labelBoxes) === 0,
  );
  return { points, lines, gamuts, blackbodyLocus, pointLabels, wavelengthLabels };
}

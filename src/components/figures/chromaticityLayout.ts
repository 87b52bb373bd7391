import { at, once, range } from 'es-toolkit';

import {
  type Chromaticity,
  getBlackbodyChromaticity,
  getSpectralChromaticity,
  WAVELENGTHS,
} from './colorimetry';
import { type Box, createOuterBox, getPolarPoint, type Point } from './geometry';
import { getTotalOverlapArea, layOutPointLabels, type PointLabel } from './pointLabels';
import { estimateTextSize, FONT_SIZES } from './textLayout';
import type { ChromaticityFigure, GamutName } from '../../content/figureTypes';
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
/** The chromaticity of spectral light is constant from this wavelength on. */
const LOCUS_END_WAVELENGTH = 700;
const TICK_LENGTH = 3;

// prettier-ignore
const GAMUT_PRIMARIES: Readonly<Record<GamutName, readonly Chromaticity[]>> = {
  srgb: [{ x: 0.64, y: 0.33 }, { x: 0.3, y: 0.6 }, { x: 0.15, y: 0.06 }],
  adobeRgb: [{ x: 0.64, y: 0.33 }, { x: 0.21, y: 0.71 }, { x: 0.15, y: 0.06 }],
  displayP3: [{ x: 0.68, y: 0.32 }, { x: 0.265, y: 0.69 }, { x: 0.15, y: 0.06 }],
};

export function projectChromaticity({ x, y }: Chromaticity): Point {
  return { x: ORIGIN.x + x * UNITS_PER_COORDINATE, y: ORIGIN.y - y * UNITS_PER_COORDINATE };
}

export function projectLength(length: number): number {
  return length * UNITS_PER_COORDINATE;
}

function projectWavelength(wavelength: number): Point {
  return projectChromaticity(getSpectralChromaticity(wavelength));
}

export const SPECTRAL_LOCUS = WAVELENGTHS.filter(
  (wavelength) => wavelength <= LOCUS_END_WAVELENGTH,
).map(projectWavelength);

/** Sampled in equal steps of mired, from 40,000 K to 1,000 K. */
const getBlackbodyLocus = once((): Point[] =>
  range(25, 1001, 25).map((mired) => projectChromaticity(getBlackbodyChromaticity(1e6 / mired))),
);

export const WAVELENGTH_TICKS = [470, 480, 490, 500, 520, 540, 560, 580, 600, 620, 700].map(
  (wavelength) => {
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
  },
);

type Polyline = readonly Point[];

export type ChromaticityLayout = Readonly<{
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
  const blackbodyLocus = figure.blackbodyLocus ? getBlackbodyLocus() : [];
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

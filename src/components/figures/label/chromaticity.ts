import { at } from 'es-toolkit/array/at';
import { minBy } from 'es-toolkit/array/minBy';

import { fillTemplate, type LabelContext, prefixLabel, type Sentences } from './sentences';
import type { ChromaticityFigure } from '../../../content/figureTypes';
import {
  GAMUT_PRIMARIES,
  getBlackbodyChromaticities,
  SPECTRAL_CHROMATICITIES,
} from '../chromaticityData';
import type { Chromaticity } from '../colorimetry';
import { getDistance } from '../geometry';

// The xy distance from a sample of each locus within which a point is described as on that locus.
const SPECTRAL_LOCUS_TOLERANCE = 0.002;
const BLACKBODY_LOCUS_TOLERANCE = 0.015;

function describeCoordinates({ x, y }: Chromaticity, { texts }: LabelContext): string {
  return fillTemplate(texts.chromaticity.coordinates, { x: x.toFixed(2), y: y.toFixed(2) });
}

/** Returns the sample of `locus` nearest to `point`, if it is within `tolerance`. */
function findNearestSample<Sample extends Chromaticity>(
  locus: readonly Sample[],
  point: Chromaticity,
  tolerance: number,
): Sample | undefined {
  const nearestSample = minBy(locus, (sample) => getDistance(point, sample));
  return nearestSample && getDistance(point, nearestSample) <= tolerance
    ? nearestSample
    : undefined;
}

function describePoint(
  point: Chromaticity,
  figure: ChromaticityFigure,
  context: LabelContext,
): string {
  const { texts } = context;
  const coordinates = describeCoordinates(point, context);
  const spectralSample = findNearestSample(
    SPECTRAL_CHROMATICITIES,
    point,
    SPECTRAL_LOCUS_TOLERANCE,
  );
  if (spectralSample) {
    const { wavelength } = spectralSample;
    return fillTemplate(texts.chromaticity.onEdge, { coordinates, wavelength });
  }
  const blackbodyLocus = figure.blackbodyLocus ? getBlackbodyChromaticities() : [];
  if (findNearestSample(blackbodyLocus, point, BLACKBODY_LOCUS_TOLERANCE)) {
    return fillTemplate(texts.chromaticity.onInnerCurve, { coordinates });
  }
  return coordinates;
}

export function describeChromaticity(figure: ChromaticityFigure, context: LabelContext): Sentences {
  const { language, texts } = context;
  return [
    texts.chromaticity.summary,
    figure.blackbodyLocus && texts.chromaticity.innerCurve,
    ...figure.gamuts.map(({ name, label }) => {
      const corners = GAMUT_PRIMARIES[name].map((primary) => describeCoordinates(primary, context));
      const description = fillTemplate(texts.chromaticity.triangle, {
        corners: corners.join(texts.listSeparator),
      });
      return prefixLabel(label, description, context);
    }),
    ...figure.points.map((point) =>
      prefixLabel(point.label, describePoint(point, figure, context), context),
    ),
    ...figure.lines.map((indexes) => {
      const [start, end] = at(figure.points, [...indexes]).map(
        (point) => point.label?.[language] ?? describeCoordinates(point, context),
      );
      return fillTemplate(texts.chromaticity.line, { start, end });
    }),
  ];
}

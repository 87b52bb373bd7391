import { round } from 'es-toolkit/math/round';

import { fillTemplate, type LabelContext, prefixLabel, type Sentences } from './sentences';
import { simplifyCurve } from './simplifyCurve';
import type { SpectrumAxis, SpectrumFigure } from '../../../content/figureTypes';
import { isPercentAxis, isSchematic, sampleSpectrum, type SpectrumSeries } from '../spectrumSeries';

// Both are fractions of the curve's maximum value.
const SIMPLIFICATION_TOLERANCE = 0.12;
const MAX_LEVEL_CHANGE = 0.05;

function formatAxisValue(value: number, axis: SpectrumAxis): string {
  if (isPercentAxis(axis)) return `${Math.round(100 * value)}%`;
  return String(round(value, value < 2 ? 2 : 0));
}

function getTrend(relativeChange: number): 'level' | 'rise' | 'fall' {
  if (Math.abs(relativeChange) <= MAX_LEVEL_CHANGE) return 'level';
  return relativeChange > 0 ? 'rise' : 'fall';
}

/** Describes a curve from left to right as a few straight segments. */
function describeCurve(
  { samples, maxValue }: SpectrumSeries,
  formatValue: (value: number) => string,
  { texts }: LabelContext,
): string {
  if (samples.every(([, value]) => value === maxValue)) {
    return fillTemplate(texts.spectrum.constant, { value: formatValue(maxValue) });
  }
  const vertices = simplifyCurve(samples, SIMPLIFICATION_TOLERANCE * maxValue);
  const segments = vertices.map(([wavelength, value], index) => {
    const previousValue = vertices[index - 1]?.[1];
    const key =
      previousValue === undefined ? 'start' : getTrend((value - previousValue) / maxValue);
    return fillTemplate(texts.spectrum[key], { wavelength, value: formatValue(value) });
  });
  return segments.join(texts.listSeparator);
}

export function describeSpectrum(figure: SpectrumFigure, context: LabelContext): Sentences {
  const { texts, drawnTexts } = context;
  const { series: seriesList, axisScale } = sampleSpectrum(figure);
  return [
    fillTemplate(texts.spectrum.summary, { axis: drawnTexts[figure.yAxis] }),
    isSchematic(figure) && drawnTexts.schematic,
    ...seriesList.map((series) => {
      // A curve on another scale than the axis is given by its height on that axis.
      const formatValue = (value: number): string =>
        formatAxisValue((value * axisScale.max) / series.scale.max, figure.yAxis);
      return prefixLabel(series.curve.label, describeCurve(series, formatValue, context), context);
    }),
  ];
}

import { getBlackbodyPower, getSpectrumValue, WAVELENGTHS } from './colorimetry';
import type {
  SpectrumAxis,
  SpectrumCurve,
  SpectrumFigure,
  SpectrumSample,
} from '../../content/figureTypes';

export type Scale = Readonly<{ max: number; intervalCount: number }>;

type SampledCurve = Readonly<{
  curve: SpectrumCurve;
  samples: readonly SpectrumSample[];
  maxValue: number;
}>;

export type SpectrumSeries = SampledCurve & Readonly<{ scale: Scale }>;

type SampledSpectrum = Readonly<{ series: readonly SpectrumSeries[]; axisScale: Scale }>;

export function isPercentAxis(axis: SpectrumAxis): boolean {
  return axis === 'reflectance' || axis === 'transmittance';
}

/** Returns whether some curve is neither CIE data nor a computed blackbody. */
export function isSchematic({ curves }: SpectrumFigure): boolean {
  return curves.some((curve) => 'points' in curve);
}

function isIlluminant(curve: SpectrumCurve): boolean {
  return 'kelvin' in curve || ('standard' in curve && ['d65', 'a'].includes(curve.standard));
}

function getSamples(curve: SpectrumCurve): readonly SpectrumSample[] {
  if ('points' in curve) return curve.points;
  return WAVELENGTHS.map((wavelength) => [
    wavelength,
    'kelvin' in curve
      ? getBlackbodyPower(curve.kelvin, wavelength)
      : getSpectrumValue(curve.standard, wavelength),
  ]);
}

function sampleCurve(curve: SpectrumCurve): SampledCurve {
  const samples = getSamples(curve);
  return { curve, samples, maxValue: Math.max(...samples.map((sample) => sample[1])) };
}

/** Returns a scale with round ticks that contains `curves`. */
function createScale(curves: readonly SampledCurve[]): Scale {
  const maxValue = Math.max(...curves.map((curve) => curve.maxValue));
  if (maxValue <= 1) return { max: 1, intervalCount: 5 };

  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const step = maxValue / magnitude <= 2.5 ? magnitude / 2 : magnitude;
  const intervalCount = Math.ceil(maxValue / step);
  return { max: intervalCount * step, intervalCount };
}

/**
 * Illuminants (100 at 560 nm) share one scale, and all other curves (about 0..1) share another.
 * If both types are present, the axis shows the second scale.
 */
export function sampleSpectrum({ curves }: SpectrumFigure): SampledSpectrum {
  const sampledCurves = curves.map(sampleCurve);
  const illuminantScale = createScale(sampledCurves.filter(({ curve }) => isIlluminant(curve)));
  const unitScale = createScale(sampledCurves.filter(({ curve }) => !isIlluminant(curve)));
  return {
    series: sampledCurves.map((sampledCurve) => ({
      ...sampledCurve,
      scale: isIlluminant(sampledCurve.curve) ? illuminantScale : unitScale,
    })),
    axisScale: curves.every(isIlluminant) ? illuminantScale : unitScale,
  };
}

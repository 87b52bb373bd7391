import { curveMonotoneX, line } from 'd3-shape';
import { range } from 'es-toolkit';

import { MAX_WAVELENGTH, MIN_WAVELENGTH } from './cieData';
import { getBlackbodyPower, getSpectrumValue, WAVELENGTHS } from './colorimetry';
import type { Box, Point } from './geometry';
import type { SpectrumCurve, SpectrumFigure, SpectrumSample } from '../../content/figureTypes';

export const PLOT_BOX: Box = { x: 38, y: 32, width: 268, height: 116 };

type Scale = Readonly<{ max: number; intervalCount: number }>;

export type SpectrumLayout = Readonly<{
  series: readonly Readonly<{ color: string | undefined; points: readonly Point[] }>[];
  yTicks: readonly Readonly<{ y: number; text: string }>[];
}>;

export function getWavelengthX(wavelength: number): number {
  const fraction = (wavelength - MIN_WAVELENGTH) / (MAX_WAVELENGTH - MIN_WAVELENGTH);
  return PLOT_BOX.x + fraction * PLOT_BOX.width;
}

function getValueY(value: number, scale: Scale): number {
  return PLOT_BOX.y + (1 - value / scale.max) * PLOT_BOX.height;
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

function isIlluminant(curve: SpectrumCurve): boolean {
  return 'kelvin' in curve || ('standard' in curve && ['d65', 'a'].includes(curve.standard));
}

/** Returns a scale with round ticks that contains `curves`. */
function createScale(curves: readonly SpectrumCurve[]): Scale {
  const maxValue = Math.max(...curves.flatMap(getSamples).map(([, value]) => value));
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
export function layOutSpectrum({ yAxis, curves }: SpectrumFigure): SpectrumLayout {
  const illuminantScale = createScale(curves.filter(isIlluminant));
  const unitScale = createScale(curves.filter((curve) => !isIlluminant(curve)));
  const axisScale = curves.every(isIlluminant) ? illuminantScale : unitScale;
  const tickFactor = yAxis === 'reflectance' || yAxis === 'transmittance' ? 100 : 1;

  return {
    series: curves.map((curve) => ({
      color: curve.color,
      points: getSamples(curve).map(([wavelength, value]) => ({
        x: getWavelengthX(wavelength),
        y: getValueY(value, isIlluminant(curve) ? illuminantScale : unitScale),
      })),
    })),
    yTicks: range(axisScale.intervalCount + 1).map((index) => {
      const value = (index * axisScale.max) / axisScale.intervalCount;
      return { y: getValueY(value, axisScale), text: String(value * tickFactor) };
    }),
  };
}

/** Monotone interpolation never overshoots, so a peak stays at the wavelength of its sample. */
export function createCurvePath(points: readonly Point[]): string {
  return (
    line<Point>(
      ({ x }) => x,
      ({ y }) => y,
    ).curve(curveMonotoneX)(points) ?? ''
  );
}

import { curveMonotoneX, line } from 'd3-shape';
import { range } from 'es-toolkit/math/range';

import { MAX_WAVELENGTH, MIN_WAVELENGTH } from './cieData';
import type { Box, Point } from './geometry';
import { isPercentAxis, sampleSpectrum, type Scale } from './spectrumSeries';
import type { SpectrumFigure } from '../../content/figureTypes';

export const PLOT_BOX: Box = { x: 38, y: 32, width: 268, height: 116 };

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

export function layOutSpectrum(figure: SpectrumFigure): SpectrumLayout {
  const { series, axisScale } = sampleSpectrum(figure);
  const tickFactor = isPercentAxis(figure.yAxis) ? 100 : 1;

  return {
    series: series.map(({ curve, samples, scale }) => ({
      color: curve.color,
      points: samples.map(([wavelength, value]) => ({
        x: getWavelengthX(wavelength),
        y: getValueY(value, scale),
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

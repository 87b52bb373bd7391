import { maxBy } from 'es-toolkit/array/maxBy';

import type { SpectrumSample } from '../../../content/figureTypes';

/**
 * Returns the samples whose polyline stays within `tolerance` of every value in `samples`
 * (the Douglas-Peucker algorithm, with vertical distance).
 */
export function simplifyCurve(
  samples: readonly SpectrumSample[],
  tolerance: number,
): readonly SpectrumSample[] {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last) return samples;

  const [firstWavelength, firstValue] = first;
  const [lastWavelength, lastValue] = last;
  const slope = (lastValue - firstValue) / (lastWavelength - firstWavelength);
  const getDeviation = (sample: SpectrumSample): number =>
    Math.abs(sample[1] - firstValue - slope * (sample[0] - firstWavelength));
  const farthest = maxBy(samples.slice(1, -1), getDeviation);
  if (!farthest || getDeviation(farthest) <= tolerance) return [first, last];

  const splitIndex = samples.indexOf(farthest);
  return [
    ...simplifyCurve(samples.slice(0, splitIndex + 1), tolerance),
    ...simplifyCurve(samples.slice(splitIndex), tolerance).slice(1),
  ];
}

import type { TFunction } from 'i18next';

import { getChannel, getLuminance } from '../figures/swatchContrast';

const HUE_NAMES = [
  { name: 'red', maxDegrees: 12 },
  { name: 'orange', maxDegrees: 42 },
  { name: 'yellow', maxDegrees: 62 },
  { name: 'yellowGreen', maxDegrees: 100 },
  { name: 'green', maxDegrees: 168 },
  { name: 'blueGreen', maxDegrees: 192 },
  { name: 'blue', maxDegrees: 235 },
  { name: 'violet', maxDegrees: 270 },
  { name: 'purple', maxDegrees: 315 },
  { name: 'redPurple', maxDegrees: 343 },
] as const;

const MAX_GRAY_SATURATION = 0.06;

/** Returns the hue angle in degrees. The channels must not all be equal. */
function getHueDegrees(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** Describes how a `#RRGGBB` color looks, for a screen reader, without the name that a question asks for. */
export function describeColor(color: string, t: TFunction): string {
  const channels = [getChannel(color, 0), getChannel(color, 1), getChannel(color, 2)] as const;
  const saturation = (Math.max(...channels) - Math.min(...channels)) / Math.max(...channels, 1);
  // CIE L* on a scale of 0 to 10, which is close to the Munsell value.
  const lightness = Math.max(0, Math.round(11.6 * Math.cbrt(getLuminance(color)) - 1.6));
  if (saturation <= MAX_GRAY_SATURATION) return t('question.color.gray', { lightness });

  const degrees = getHueDegrees(...channels);
  const hueName = HUE_NAMES.find(({ maxDegrees }) => degrees < maxDegrees)?.name ?? 'red';
  return t('question.color.chromatic', {
    hue: t(`question.color.hues.${hueName}`),
    lightness,
    saturation: Math.round(10 * saturation),
  });
}

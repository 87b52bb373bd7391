import { zip } from 'es-toolkit/array/zip';

import { getLuminance, parseChannels } from './srgb';
import { figureColors } from '../../theme/tokens';

const MIN_GRAPHIC_CONTRAST = 3;
const MIN_CHANNEL_DIFFERENCE = 36;
/** The relative luminance at which black and white text have the same WCAG contrast, 4.58. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

/** Returns whether a `#RRGGBB` color needs a hairline to be visible on the figure background. */
export function isNearBackground(color: string): boolean {
  return zip(parseChannels(color), parseChannels(figureColors.background)).every(
    ([channel, backgroundChannel]) =>
      Math.abs(channel - backgroundChannel) < MIN_CHANNEL_DIFFERENCE,
  );
}

/** Returns whether a line in `color` has less than the WCAG contrast for graphics. */
export function needsOutline(color: string): boolean {
  const contrast = (getLuminance(figureColors.background) + 0.05) / (getLuminance(color) + 0.05);
  return contrast < MIN_GRAPHIC_CONTRAST;
}

export function getContrastingTextColor(color: string): 'black' | 'white' {
  return getLuminance(color) > EQUAL_CONTRAST_LUMINANCE ? 'black' : 'white';
}

import { figureColors } from '../../theme/tokens';

const MIN_GRAPHIC_CONTRAST = 3;
const MIN_CHANNEL_DIFFERENCE = 36;
/** The relative luminance at which black and white text have the same WCAG contrast, 4.58. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

export function getChannel(color: string, channelIndex: number): number {
  const start = 1 + channelIndex * 2;
  return parseInt(color.slice(start, start + 2), 16);
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns whether a `#RRGGBB` color needs a hairline to be visible on the figure background. */
export function isNearBackground(color: string): boolean {
  return [0, 1, 2].every(
    (index) =>
      Math.abs(getChannel(color, index) - getChannel(figureColors.background, index)) <
      MIN_CHANNEL_DIFFERENCE,
  );
}

export function getLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce(
    (total, weight, index) => total + weight * linearizeChannel(getChannel(color, index)),
    0,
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

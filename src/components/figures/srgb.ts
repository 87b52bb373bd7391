type Channels = readonly [red: number, green: number, blue: number];

/** Returns the channels of a `#RRGGBB` color, each in 0..255. */
export function parseChannels(color: string): Channels {
  const parseChannel = (start: number): number => parseInt(color.slice(start, start + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the relative luminance of a `#RRGGBB` color, in 0..1. */
export function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

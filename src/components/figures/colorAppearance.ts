import { getLuminance, parseChannels } from './srgb';

const HUE_RANGES = [
  { term: 'red', maxDegrees: 12 },
  { term: 'orange', maxDegrees: 42 },
  { term: 'yellow', maxDegrees: 62 },
  { term: 'yellowGreen', maxDegrees: 100 },
  { term: 'green', maxDegrees: 168 },
  { term: 'blueGreen', maxDegrees: 192 },
  { term: 'blue', maxDegrees: 235 },
  { term: 'violet', maxDegrees: 270 },
  { term: 'purple', maxDegrees: 315 },
  { term: 'redPurple', maxDegrees: 343 },
] as const;

const MAX_NEUTRAL_SATURATION = 0.06;
const MAX_BLACK_LIGHTNESS = 2;
const WHITE_LIGHTNESS = 10;

type HueTerm = (typeof HUE_RANGES)[number]['term'];
type NeutralTerm = 'white' | 'gray' | 'black';

/** `lightness` and `saturation` are integers in 0..10. */
type ColorAppearance = Readonly<{
  kind: 'neutral' | 'chromatic';
  term: HueTerm | NeutralTerm;
  lightness: number;
  saturation: number;
}>;

function getNeutralTerm(lightness: number): NeutralTerm {
  if (lightness === WHITE_LIGHTNESS) return 'white';
  return lightness <= MAX_BLACK_LIGHTNESS ? 'black' : 'gray';
}

function getHueTerm(red: number, green: number, blue: number): HueTerm {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const degrees = ((radians * 180) / Math.PI + 360) % 360;
  return HUE_RANGES.find(({ maxDegrees }) => degrees < maxDegrees)?.term ?? 'red';
}

/** Classifies how a `#RRGGBB` color looks, with a basic color term. */
export function getColorAppearance(color: string): ColorAppearance {
  const channels = parseChannels(color);
  const hsvSaturation = (Math.max(...channels) - Math.min(...channels)) / Math.max(...channels, 1);
  const saturation = Math.round(10 * hsvSaturation);
  // CIE L* on a scale of 0 to 10, which is close to the Munsell value.
  const lightness = Math.max(0, Math.round(11.6 * Math.cbrt(getLuminance(color)) - 1.6));
  return hsvSaturation <= MAX_NEUTRAL_SATURATION
    ? { kind: 'neutral', term: getNeutralTerm(lightness), lightness, saturation }
    : { kind: 'chromatic', term: getHueTerm(...channels), lightness, saturation };
}

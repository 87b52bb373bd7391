import { range } from 'es-toolkit';

import { parseColor } from './colorNotation';
import { type Hue, type Tone, TONE_SYMBOLS, type ToneSymbol } from '../../src/content/figureTypes';

export const PCCS_HUE_COUNT = 24;

export const PCCS_HUES: readonly Hue[] = range(1, PCCS_HUE_COUNT + 1).map((hueNumber) => ({
  name: String(hueNumber),
  color: parseColor(`v${hueNumber}`).hex,
}));

/** A value and chroma at which each hue looks vivid. */
const MUNSELL_HUE_SAMPLES = {
  '5R': '4/14',
  '10R': '5/14',
  '5YR': '6.5/13',
  '10YR': '7.5/13',
  '5Y': '8/13',
  '10Y': '7.5/11',
  '5GY': '7/10',
  '10GY': '6/11',
  '5G': '5/9',
  '10G': '5/9',
  '5BG': '5/8',
  '10BG': '4.5/8',
  '5B': '4.5/8',
  '10B': '4/9',
  '5PB': '4/12',
  '10PB': '3.5/12',
  '5P': '4/12',
  '10P': '4/12',
  '5RP': '4/12',
  '10RP': '4/13',
};

export const MUNSELL_HUES: readonly Hue[] = Object.entries(MUNSELL_HUE_SAMPLES).map(
  ([name, valueAndChroma]) => ({ name, color: parseColor(`${name} ${valueAndChroma}`).hex }),
);

const NEUTRAL_NOTATIONS: Partial<Record<ToneSymbol, string>> = {
  W: 'W',
  ltGy: 'Gy-7.5',
  mGy: 'Gy-5.5',
  dkGy: 'Gy-3.5',
  Bk: 'Bk',
};

export function getTones(hueNumber: number): Tone[] {
  return TONE_SYMBOLS.map((symbol) => ({
    symbol,
    color: parseColor(NEUTRAL_NOTATIONS[symbol] ?? `${symbol}${hueNumber}`).hex,
  }));
}

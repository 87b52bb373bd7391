import { munsellToHex, munsellToXyz } from 'munsell';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

import { PROJECT_ROOT, readTextFile } from './files';
import { isObjectColor } from './objectColorSolid';

/** `notation` is the canonical spelling; `hex` is clipped to sRGB. */
type Color = Readonly<{ notation: string; hex: string }>;

export class ColorNotationError extends Error {}

export const HUE_FAMILY_PATTERN = 'R|YR|Y|GY|G|BG|B|PB|P|RP';
const NUMBER_PATTERN = String.raw`(\d+(?:\.\d+)?)`;
const NEUTRAL_PATTERN = new RegExp(`^N${NUMBER_PATTERN}$`);
const CHROMATIC_PATTERN = new RegExp(
  `^${NUMBER_PATTERN}(${HUE_FAMILY_PATTERN})${NUMBER_PATTERN}/${NUMBER_PATTERN}$`,
);
const MAX_HUE_STEP = 10;
const MAX_VALUE = 10;

function normalizeNotation(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^GY[-‐−ー]/, 'GY');
}

const PCCS_TABLE = z
  .record(z.string(), z.string())
  .parse(parse(readTextFile(path.join(PROJECT_ROOT, 'content/pccs-colors.yaml'))));

const PCCS_COLORS = new Map(
  Object.entries(PCCS_TABLE).map(([notation, munsell]) => [
    normalizeNotation(notation),
    { notation, hex: convertMunsellToHex(munsell) },
  ]),
);

function convertMunsellToHex(notation: string): string {
  return munsellToHex(notation).toUpperCase();
}

function parseMunsellValue(text: string | undefined, input: string): number {
  const value = Number(text);
  if (value > MAX_VALUE) {
    throw new ColorNotationError(`Munsell value must be in 0..10, got ${value} in "${input}"`);
  }
  return value;
}

function parseMunsellNotation(input: string): string {
  const text = normalizeNotation(input);
  const neutralMatch = NEUTRAL_PATTERN.exec(text);
  if (neutralMatch) return `N${parseMunsellValue(neutralMatch[1], input)}`;

  const match = CHROMATIC_PATTERN.exec(text);
  if (!match) {
    throw new ColorNotationError(
      `expected a Munsell color (5R 4/14, N5.5) or a PCCS color in content/pccs-colors.yaml (v2, Gy-6.5), got "${input}"`,
    );
  }
  const [, hueText, hueFamily, valueText, chromaText] = match;
  const hueStep = Number(hueText);
  if (hueStep > MAX_HUE_STEP) {
    throw new ColorNotationError(`Munsell hue must be in 0..10, got ${hueStep} in "${input}"`);
  }
  const notation = `${hueStep}${hueFamily} ${parseMunsellValue(valueText, input)}/${Number(chromaText)}`;
  if (!isObjectColor(munsellToXyz(notation))) {
    throw new ColorNotationError(
      `Munsell chroma ${chromaText} exceeds the limit of object colors for the hue and value of "${input}"`,
    );
  }
  return notation;
}

/** Parses Munsell or PCCS notation, ignoring width, case and spaces. Throws `ColorNotationError`. */
export function parseColor(input: string): Color {
  const pccsColor = PCCS_COLORS.get(normalizeNotation(input));
  if (pccsColor) return pccsColor;

  const notation = parseMunsellNotation(input);
  return { notation, hex: convertMunsellToHex(notation) };
}

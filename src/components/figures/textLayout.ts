import { sumBy } from 'es-toolkit';

import type { Size } from './geometry';

/** In viewBox units, which are about one point at a figure's default size. */
export const FONT_SIZES = { label: 12, tick: 11, wavelength: 10 } as const;

/** Returns an approximate advance width in Noto Sans JP Bold, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,:;'’()/Iijlftr-]/.test(character)) return 0.35;
  if (/[MWmw%]/.test(character)) return 0.95;
  if (/[A-Z]/.test(character)) return 0.68;
  if (/[ -~]/.test(character)) return 0.6;
  return 1;
}

/** SVG text cannot be measured before it is drawn, so layouts use this estimate. */
export function estimateTextSize(text: string, fontSize: number = FONT_SIZES.label): Size {
  return { width: sumBy([...text], estimateCharacterWidth) * fontSize, height: fontSize };
}

/** Breaks `text` at spaces, except no-break spaces. A word wider than `maxWidth` stays whole. */
export function wrapText(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && estimateTextSize(`${lastLine} ${word}`).width <= maxWidth) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

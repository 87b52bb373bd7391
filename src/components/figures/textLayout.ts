import type { Size } from './geometry';
import { estimateTextWidthEm } from '../textWidth';

/** In viewBox units, which are about one point at a figure's default size. */
export const FONT_SIZES = { label: 12, tick: 11, wavelength: 10 } as const;

/** SVG text cannot be measured before it is drawn, so layouts use this estimate. */
export function estimateTextSize(text: string, fontSize: number = FONT_SIZES.label): Size {
  return { width: estimateTextWidthEm(text) * fontSize, height: fontSize };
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

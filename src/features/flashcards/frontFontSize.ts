import { clamp } from 'es-toolkit/math/clamp';

import { estimateTextWidthEm } from '../../components/textWidth';

const MIN_FRONT_FONT_SIZE = 20;
const MAX_FRONT_FONT_SIZE = 60;
const MAX_PHRASE_FONT_SIZE = 34;
const LINE_BREAK_PATTERN = /[ \-–]/;

/**
 * Returns the largest size, up to a maximum, at which the longest word of `text` fits `width`. A
 * word too long for one line, such as a Japanese term, is sized to fill its lines evenly.
 */
export function getFrontFontSize(text: string, width: number, fontScale: number): number {
  const words = text.split(LINE_BREAK_PATTERN);
  const wordWidthEm = Math.max(...words.map(estimateTextWidthEm));
  const lineCount = Math.ceil((wordWidthEm * MIN_FRONT_FONT_SIZE) / width);
  const fittingSize = Math.floor(width / (Math.ceil(wordWidthEm / lineCount) * fontScale));
  const maxSize = words.length > 1 ? MAX_PHRASE_FONT_SIZE : MAX_FRONT_FONT_SIZE;
  return clamp(fittingSize, MIN_FRONT_FONT_SIZE, maxSize);
}

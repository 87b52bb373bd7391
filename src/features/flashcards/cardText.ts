import { clamp, compact } from 'es-toolkit';

import { estimateTextSize } from '../../components/figures/textLayout';
import type { Flashcard } from '../../content/types';
import type { Language } from '../../domain/language';

const MIN_FRONT_FONT_SIZE = 20;
const MAX_FRONT_FONT_SIZE = 60;
const MAX_PHRASE_FONT_SIZE = 34;
const LINE_BREAK_CHARACTERS = /[ \-–]/;

/** Returns what a screen reader says for one face of `card`. */
export function getFaceLabel(card: Flashcard, flipped: boolean, language: Language): string {
  const parts = flipped
    ? [card.back[language], card.colorNotation, card.description?.[language]]
    : [card.reading?.[language]];
  return compact([card.front[language], ...parts]).join(', ');
}

/**
 * Returns the largest size, up to a maximum, at which the longest word of `text` fits `width`. A
 * word too long for one line, such as a Japanese term, is sized to fill its lines evenly.
 */
export function getFrontFontSize(text: string, width: number, fontScale: number): number {
  const words = text.split(LINE_BREAK_CHARACTERS);
  const wordWidthEm = Math.max(...words.map((word) => estimateTextSize(word, 1).width));
  const lineCount = Math.ceil((wordWidthEm * MIN_FRONT_FONT_SIZE) / width);
  const fittingSize = Math.floor(width / (Math.ceil(wordWidthEm / lineCount) * fontScale));
  const maxSize = words.length > 1 ? MAX_PHRASE_FONT_SIZE : MAX_FRONT_FONT_SIZE;
  return clamp(fittingSize, MIN_FRONT_FONT_SIZE, maxSize);
}

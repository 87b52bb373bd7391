import { clamp, compact } from 'es-toolkit';

import { estimateTextSize } from '../../components/figures/textLayout';
import type { Flashcard } from '../../content/types';
import type { Language } from '../../domain/language';

const MIN_FRONT_FONT_SIZE = 22;
const MAX_FRONT_FONT_SIZE = 60;
const MAX_PHRASE_FONT_SIZE = 34;

/** Returns what a screen reader says for one face of `card`. */
export function getFaceLabel(card: Flashcard, flipped: boolean, language: Language): string {
  const parts = flipped
    ? [card.back[language], card.colorNotation, card.description?.[language]]
    : [card.reading?.[language]];
  return compact([card.front[language], ...parts]).join(', ');
}

/** Returns the largest size, within limits, at which the longest word of `text` fits `width`. */
export function getFrontFontSize(text: string, width: number, fontScale: number): number {
  const words = text.split(' ');
  const widthPerPoint = Math.max(...words.map((word) => estimateTextSize(word, 1).width));
  const fittingSize = Math.floor(width / (widthPerPoint * fontScale));
  const maxSize = words.length > 1 ? MAX_PHRASE_FONT_SIZE : MAX_FRONT_FONT_SIZE;
  return clamp(fittingSize, MIN_FRONT_FONT_SIZE, maxSize);
}

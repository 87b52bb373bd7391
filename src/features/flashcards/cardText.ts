import { compact } from 'es-toolkit/array/compact';

import type { Flashcard } from '../../content/types';
import type { Language } from '../../domain/language';

/** Returns what a screen reader says for one face of `card`. */
export function getFaceLabel(card: Flashcard, flipped: boolean, language: Language): string {
  const parts = flipped
    ? [card.back[language], card.colorNotation, card.description?.[language]]
    : [card.reading?.[language]];
  return compact([card.front[language], ...parts]).join(', ');
}

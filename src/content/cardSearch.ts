import { compact } from 'es-toolkit/array/compact';
import { memoize } from 'es-toolkit/function/memoize';
import { deburr } from 'es-toolkit/string/deburr';
import { toHiragana } from 'wanakana';

import type { Flashcard } from './types';

const WORD_SEPARATORS = /[\s・\-–]/g;

/** Removes differences of width, case, accents, kana script and word separation. */
function normalizeText(text: string): string {
  const foldedText = deburr(text.normalize('NFKC').toLowerCase()).normalize('NFC');
  const kanaOptions = { passRomaji: true, convertLongVowelMark: false };
  return toHiragana(foldedText.replace(WORD_SEPARATORS, ''), kanaOptions);
}

const getSearchTerms = memoize(({ front, reading, aliases = [] }: Flashcard): string[] =>
  compact([front.ja, front.en, reading?.ja, reading?.en, ...aliases]).map(normalizeText),
);

/** Returns the cards whose front, reading or alias contains `query`, in either language. */
export function searchCards(cards: readonly Flashcard[], query: string): readonly Flashcard[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return cards;
  return cards.filter((card) =>
    getSearchTerms(card).some((term) => term.includes(normalizedQuery)),
  );
}

import type { DeckId } from '../domain/items';

/** The cover of each deck: customary colors, tones of one hue, a separation scheme, a gray scale. */
export const deckColors: Readonly<Record<DeckId, readonly string[]>> = {
  colorName: ['#9E2238', '#F7AB00', '#93AB28', '#00879E', '#1B519C', '#A09BCB', '#F9A1B8'],
  toneSymbol: ['#B8C9DA', '#6A96C0', '#277EBC', '#00579F', '#003E7B', '#113350'],
  technique: ['#E45A23', '#F1F1F1', '#008279', '#F1F1F1', '#EAC500'],
  term: ['#EFEFEF', '#BABABA', '#929292', '#6C6C6C', '#484848', '#262626'],
};

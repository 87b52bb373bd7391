import { bundledContent } from './bundledContent';
import { searchCards } from './cardSearch';

function searchFronts(query: string) {
  return searchCards(bundledContent.flashcards, query).map(({ front }) => front.ja);
}

describe('searchCards', () => {
  it.each(['あかね', 'アカネ', 'ｱｶﾈ', ' AKANE ', '茜', 'ａｋａｎｅ', 'akane iro'])(
    'finds 茜色 by "%s"',
    (query) => {
      expect(searchFronts(query)).toEqual(['茜色']);
    },
  );

  it.each(['しゃとるーず', 'ｼｬﾄﾙｰｽﾞ'])('matches long vowel and voicing marks in "%s"', (query) => {
    expect(searchFronts(query)).toEqual(['シャトルーズグリーン']);
  });

  it('ignores accents', () => {
    expect(searchFronts('faux camaieu')).toHaveLength(1);
  });

  it('matches an alias', () => {
    expect(searchFronts('あやめ色')).toEqual(['菖蒲色']);
  });

  it('does not match a back, which would reveal an answer', () => {
    expect(searchFronts('Vivid bluish purple')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(searchFronts('.*[')).toEqual([]);
  });

  it('returns every card for a blank query', () => {
    expect(searchCards(bundledContent.flashcards, ' 　')).toBe(bundledContent.flashcards);
  });
});

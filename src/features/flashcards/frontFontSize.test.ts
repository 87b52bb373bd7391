import { getFrontFontSize } from './frontFontSize';

describe('getFrontFontSize', () => {
  it('sets a short name at the maximum size', () => {
    expect(getFrontFontSize('茜色', 240, 1)).toBe(60);
  });

  it('shrinks a long name to fit one line', () => {
    expect(getFrontFontSize('シャトルーズグリーン', 240, 1)).toBe(24);
  });

  it('sizes a name of 14 characters for two lines of 7', () => {
    expect(getFrontFontSize('スプリットコンプリメンタリー', 240, 1)).toBe(34);
  });

  it('lets a phrase wrap at its spaces', () => {
    expect(getFrontFontSize('Preservation district for traditional buildings', 310, 1)).toBe(34);
  });

  it('allows for the font scale', () => {
    expect(getFrontFontSize('勿忘草色', 240, 2)).toBe(30);
  });
});

import { getStatFontSize } from './statFontSize';

it('uses the heading size when the value fits', () => {
  expect(getStatFontSize('123:25', { width: 390, fontScale: 1 })).toBe(20);
});

it('follows the font scale when the value fits', () => {
  expect(getStatFontSize('16', { width: 320, fontScale: 2 })).toBe(40);
});

it('shrinks 123:25 to one line at 320 points and 200% text', () => {
  expect(getStatFontSize('123:25', { width: 320, fontScale: 2 })).toBe(23);
});

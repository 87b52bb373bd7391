import { parseColor } from './colorNotation';

it.each([
  ['7RP 7.5/8', '#F7A3B8'],
  ['N10', '#FFFFFF'],
  ['v2', '#CB2E46'],
  ['Gy-6.5', '#A0A0A0'],
])('converts %s to %s', (input, expectedHex) => {
  expect(parseColor(input).hex).toBe(expectedHex);
});

it.each([
  ['５Ｒ　４／１４', '5R 4/14'],
  ['2.5pb 4/10', '2.5PB 4/10'],
  ['5R4/14', '5R 4/14'],
  ['5.0R 4.0 / 14', '5R 4/14'],
  ['n 5.5', 'N5.5'],
  ['ＤＰ１８', 'dp18'],
  ['LT2+', 'lt2+'],
  ['gy6.5', 'Gy-6.5'],
  ['Ｇｙー６．５', 'Gy-6.5'],
  ['bk', 'Bk'],
])('reads %s as %s', (input, expectedNotation) => {
  expect(parseColor(input).notation).toBe(expectedNotation);
});

it.each([
  ['5R 11/2', 'value must be in 0..10, got 11'],
  ['N10.5', 'value must be in 0..10, got 10.5'],
  ['12R 4/6', 'hue must be in 0..10, got 12'],
  ['5R 4/40', 'chroma 40 exceeds the limit'],
  ['5Y 2/8', 'chroma 8 exceeds the limit'],
  ['5RG 4/6', 'expected a Munsell color'],
  ['5R 4', 'expected a Munsell color'],
  ['dp3', 'expected a Munsell color'],
  ['#FF0000', 'expected a Munsell color'],
])('rejects %s', (input, expectedMessage) => {
  expect(() => parseColor(input)).toThrow(expectedMessage);
});

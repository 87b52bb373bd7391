import { getContrastingTextColor, isNearBackground, needsOutline } from './swatchContrast';

it.each([
  ['#D5D5D5', true],
  ['#FFFFFF', true],
  ['#A0A0A0', false],
  ['#EBC600', false],
])('reports %s as near the background: %s', (color, expected) => {
  expect(isNearBackground(color)).toBe(expected);
});

it.each([
  ['#EBC600', true],
  ['#0058A0', false],
])('outlines a line in %s: %s', (color, expected) => {
  expect(needsOutline(color)).toBe(expected);
});

it.each([
  ['#EBC600', 'black'],
  ['#0058A0', 'white'],
])('selects the text color for %s: %s', (color, expected) => {
  expect(getContrastingTextColor(color)).toBe(expected);
});

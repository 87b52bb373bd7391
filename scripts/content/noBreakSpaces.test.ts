import { applyNoBreakSpaces } from './noBreakSpaces';

it.each([
  ['5R 8/4, 5R 5/12', '5R\u00A08/4, 5R\u00A05/12'],
  ['Summer 2.5GY 8.5/0.5', 'Summer 2.5GY\u00A08.5/0.5'],
  ['栗色は2YR 3.5/4である', '栗色は2YR\u00A03.5/4である'],
])('joins each Munsell notation in "%s"', (text, expected) => {
  expect(applyNoBreakSpaces(text)).toBe(expected);
});

it.each(['nm', 'K', 'lx'])('joins a number to the unit %s', (unit) => {
  expect(applyNoBreakSpaces(`about 780 ${unit}.`)).toBe(`about 780\u00A0${unit}.`);
});

it.each(['In 1941 Kruithof', '5R 10 steps away', 'JIS Z 8721'])('leaves "%s" unchanged', (text) => {
  expect(applyNoBreakSpaces(text)).toBe(text);
});

import { getColorAppearance } from './colorAppearance';

it.each([
  ['#CB2E46', 'red'],
  ['#E37600', 'orange'],
  ['#EBC600', 'yellow'],
  ['#A5B800', 'yellowGreen'],
  ['#009D58', 'green'],
  ['#00817C', 'blueGreen'],
  ['#0058A0', 'blue'],
  ['#50489C', 'violet'],
  ['#7D3586', 'purple'],
  ['#AB2D6A', 'redPurple'],
  ['#000000', 'black'],
  ['#797979', 'gray'],
  ['#F1F1F1', 'white'],
])('classifies %s as %s', (color, expectedTerm) => {
  expect(getColorAppearance(color).term).toBe(expectedTerm);
});

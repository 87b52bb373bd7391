import { estimateTextWidthEm } from './textWidth';

it.each([
  ['色相', 2],
  ['12:30', 2.75],
  ['70%', 2.15],
  ['Warm Gray', 5.43],
])('estimates %s at %f em', (text, expectedWidthEm) => {
  expect(estimateTextWidthEm(text)).toBeCloseTo(expectedWidthEm);
});

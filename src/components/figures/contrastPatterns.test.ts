import { getPatternBoxes } from './contrastPatterns';

it('centers a square patch on its panel', () => {
  expect(getPatternBoxes('patch', { x: 10, y: 0, width: 200, height: 100 })).toEqual([
    { x: 93, y: 33, width: 34, height: 34 },
  ]);
});

it('spaces stripes evenly, with ground at both edges', () => {
  const stripes = getPatternBoxes('stripes', { x: 0, y: 0, width: 22, height: 10 });

  expect(stripes.map(({ x }) => x)).toEqual([4, 10, 16]);
});

it('divides a grid into equal squares', () => {
  expect(getPatternBoxes('grid', { x: 0, y: 0, width: 49, height: 49 })).toEqual([
    { x: 22, y: 0, width: 5, height: 49 },
    { x: 0, y: 22, width: 49, height: 5 },
  ]);
});

import { minBy } from 'es-toolkit';

import { getBoxCenter, getDistance, getOverlapArea } from './geometry';
import { layOutPointLabels } from './pointLabels';

const BOUNDS = { x: 0, y: 0, width: 200, height: 200 };
const CLUSTER = ['D65', 'D50', 'D55', 'D75', 'White', 'Sample'].map((text, index) => ({
  x: 100 + index,
  y: 100,
  text,
}));

it('overlaps no two labels of clustered points', () => {
  const boxes = layOutPointLabels(CLUSTER, [], BOUNDS).map(({ box }) => box);

  const separateBoxes = boxes.filter((box) =>
    boxes.every((other) => other === box || getOverlapArea(box, other) === 0),
  );

  expect(separateBoxes).toHaveLength(6);
});

it('joins a displaced label to its point with a leader', () => {
  expect(layOutPointLabels(CLUSTER, [], BOUNDS).at(-1)?.leader?.[0]).toEqual({ x: 105, y: 100 });
});

it('keeps each label nearest to its own point along a line', () => {
  const points = ['1', '2', '3', '4'].map((text, index) => ({
    x: 100 + 8 * index,
    y: 100 - 6 * index,
    text,
  }));

  const labels = layOutPointLabels(points, [points], BOUNDS);

  const nearestPoints = labels.map(({ box }) =>
    minBy(points, (point) => getDistance(point, getBoxCenter(box))),
  );
  expect(nearestPoints).toEqual(points);
});

it('keeps a label inside the bounds', () => {
  const { box } = layOutPointLabels([{ x: 195, y: 100, text: 'Red' }], [], BOUNDS)[0]!;

  expect(box.x + box.width).toBeLessThanOrEqual(200);
});

it('moves a label off a line', () => {
  const line = [
    { x: 0, y: 88 },
    { x: 200, y: 88 },
  ];

  const { box } = layOutPointLabels([{ x: 100, y: 100, text: 'P' }], [line], BOUNDS)[0]!;

  expect(box.y).toBeGreaterThan(88);
});

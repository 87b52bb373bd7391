import { range } from 'es-toolkit';

import { layOutHueCircle } from './hueCircleLayout';

const sectors = layOutHueCircle({
  kind: 'hueCircle',
  system: 'pccs',
  hues: range(1, 25).map((hueNumber) => ({ name: String(hueNumber), color: '#000000' })),
  marked: ['14', '2', '20', '8'],
  connect: true,
  labels: 'all',
});

it.each([
  ['8', 'top', 0, -48],
  ['14', 'right', 48, 0],
  ['20', 'bottom', 0, 48],
  ['2', 'left', -48, 0],
])('positions PCCS hue %s at the %s', (hueName, _, x, y) => {
  expect(sectors.find(({ name }) => name === hueName)?.markerCenter).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it('orders the marked hues clockwise, so that their polygon does not cross itself', () => {
  expect(sectors.filter(({ isMarked }) => isMarked).map(({ name }) => name)).toEqual([
    '2',
    '8',
    '14',
    '20',
  ]);
});

import { layOutChromaticity, WAVELENGTH_TICKS, Y_AXIS_X } from './chromaticityLayout';
import { getDistanceToBox } from './geometry';

it('keeps every wavelength label to the right of the y axis', () => {
  const leftEdge = Math.min(...WAVELENGTH_TICKS.map(({ box }) => box.x));

  expect(leftEdge).toBeGreaterThan(Y_AXIS_X);
});

it('keeps a long label near a point beyond the red end of the locus', () => {
  const points = [{ x: 0.75, y: 0.25, label: { ja: '収束点', en: 'Convergence' } }];

  const layout = layOutChromaticity(
    { kind: 'chromaticity', points, lines: [], gamuts: [], blackbodyLocus: false },
    'en',
  );

  expect(getDistanceToBox(layout.points[0]!, layout.pointLabels[0]!.box)).toBeLessThanOrEqual(20);
});

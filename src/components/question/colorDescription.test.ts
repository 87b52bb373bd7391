import { translators } from '../../locales/translators';
import { describeColor } from './colorDescription';

it.each([
  ['#CB2E46', 'red'],
  ['#E37600', 'orange'],
  ['#EBC600', 'yellow'],
  ['#A5B800', 'yellow-green'],
  ['#009D58', 'green'],
  ['#00817C', 'blue-green'],
  ['#0058A0', 'blue'],
  ['#50489C', 'violet'],
  ['#7D3586', 'purple'],
  ['#AB2D6A', 'red-purple'],
  ['#000000', 'gray'],
])('names the hue of %s %s', (color, hue) => {
  expect(describeColor(color, translators.en.t).split(',')[0]).toBe(hue);
});

it('rates lightness and saturation out of 10', () => {
  expect(describeColor('#CB2E46', translators.en.t)).toBe(
    'red, lightness 5 and saturation 8 of 10',
  );
});

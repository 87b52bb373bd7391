import { translators } from '../../locales/translators';
import { describeColor } from './colorDescription';

it('rates lightness and saturation out of 10', () => {
  expect(describeColor('#CB2E46', translators.en.t)).toBe(
    'red, lightness 5 and saturation 8 of 10',
  );
});

it('omits the saturation of a neutral', () => {
  expect(describeColor('#797979', translators.en.t)).toBe('gray, lightness 5 of 10');
});

import { sortBy } from 'es-toolkit';

import { getOverlapArea } from './geometry';
import { getToneShape } from './toneMapLayout';
import { TONE_SYMBOLS } from '../../content/figureTypes';

const tones = TONE_SYMBOLS.map((symbol) => ({ symbol, ...getToneShape(symbol).box }));

it.each([
  ['x', ['mGy', 'g', 'd', 's', 'v']],
  ['y', ['W', 'lt', 'b', 'sf', 'v', 'd', 'dp', 'dk', 'Bk']],
] as const)('orders the tones along %s as %j', (axis, expectedSymbols: readonly string[]) => {
  const symbols = sortBy(tones, [axis]).map(({ symbol }) => symbol);

  expect(symbols.filter((symbol) => expectedSymbols.includes(symbol))).toEqual(expectedSymbols);
});

it('overlaps no two tones', () => {
  const overlappingTones = tones.filter((tone) =>
    tones.some((other) => other !== tone && getOverlapArea(tone, other) > 0),
  );

  expect(overlappingTones).toEqual([]);
});

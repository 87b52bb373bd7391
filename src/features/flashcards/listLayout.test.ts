import { getListLayout } from './listLayout';

describe('getListLayout', () => {
  it.each([
    ['grid', 'colorName', 1],
    ['rows', 'colorName', 2],
    ['rows', 'term', 1],
  ] as const)('is %s for the %s deck at font scale %d', (expectedLayout, deck, fontScale) => {
    expect(getListLayout(deck, fontScale)).toBe(expectedLayout);
  });
});

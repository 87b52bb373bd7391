import { getWeakAreaIds } from './mockResult';

describe('getWeakAreaIds', () => {
  it.each([
    ['the lowest two areas under the pass mark, the lowest first', [6, 5, 9, 2], [4, 2]],
    ['one area when only one is under the pass mark', [6, 8, 9, 10], [1]],
    ['no area at exactly the pass mark', [7, 7, 7, 7], []],
  ])('returns %s', (_title, correctCounts, expectedIds) => {
    const perArea = correctCounts.map((correct, index) => ({
      areaId: index + 1,
      correct,
      total: 10,
    }));

    expect(getWeakAreaIds(perArea)).toEqual(expectedIds);
  });

  it('compares accuracy, not the correct count', () => {
    const perArea = [
      { areaId: 1, correct: 4, total: 7 },
      { areaId: 2, correct: 4, total: 8 },
    ];

    expect(getWeakAreaIds(perArea)).toEqual([2, 1]);
  });
});

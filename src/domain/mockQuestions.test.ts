import { intersection, range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { buildContent } from '../../tests/support/testContent';
import type { QuestionMetadata } from './items';
import { pickDrillQuestions, pickMockQuestionIds } from './mockQuestions';

function buildBank(areaSizes: number[]): QuestionMetadata[] {
  return areaSizes.flatMap((size, areaIndex) =>
    range(size).map((index) => ({
      id: `q${areaIndex + 1}-${index}`,
      areaId: areaIndex + 1,
      subtopic: 'subtopic',
      type: 'choice' as const,
    })),
  );
}

function drawExam(areaSizes: number[], seed = 1, usedIds: string[] = []) {
  return pickMockQuestionIds(buildBank(areaSizes), usedIds, createSeededRandom(seed));
}

function countByArea(itemIds: readonly string[]) {
  return range(1, 9).map((areaId) => itemIds.filter((id) => id.startsWith(`q${areaId}-`)).length);
}

describe('pickMockQuestionIds with any bank of at least 60 questions', () => {
  const areaSizesArbitrary = fc
    .array(fc.oneof(fc.nat(12), fc.nat(150)), { minLength: 8, maxLength: 8 })
    .filter((areaSizes) => sum(areaSizes) >= 60);
  const seedArbitrary = fc.integer({ min: 1, max: 1_000_000 });

  function assertProperty(checkExam: (itemIds: string[], areaSizes: number[]) => void) {
    fc.assert(
      fc.property(areaSizesArbitrary, seedArbitrary, (areaSizes, seed) =>
        checkExam(drawExam(areaSizes, seed), areaSizes),
      ),
      { seed: 2027, numRuns: 300, examples: [[[53, 1, 1, 1, 1, 1, 1, 1], 1]] },
    );
  }

  it('draws 60 distinct questions', () => {
    assertProperty((itemIds) => {
      expect(itemIds).toHaveLength(60);
      expect(new Set(itemIds).size).toBe(60);
    });
  });

  it('keeps each area less than one question from its exact share', () => {
    assertProperty((itemIds, areaSizes) => {
      countByArea(itemIds).forEach((count, index) => {
        expect(Math.abs(count - (60 * areaSizes[index]) / sum(areaSizes))).toBeLessThan(1);
      });
    });
  });
});

describe('pickMockQuestionIds', () => {
  it('rounds up the areas with the largest remainders', () => {
    // The exact shares are 6.6, 7.2, 7.8, 8.4, 6, 6, 9 and 9.
    expect(countByArea(drawExam([11, 12, 13, 14, 10, 10, 15, 15]))).toEqual([
      7, 7, 8, 8, 6, 6, 9, 9,
    ]);
  });

  it('draws no recall question', () => {
    const { questions } = buildContent();
    const recallIds = questions.filter(({ type }) => type === 'recall').map(({ id }) => id);

    const itemIds = pickMockQuestionIds(questions, [], createSeededRandom(1));

    expect(intersection(itemIds, recallIds)).toEqual([]);
  });

  it('prefers the least used questions once every question has been used', () => {
    const bankIds = buildBank([62]).map(({ id }) => id);

    const itemIds = drawExam([62], 1, [...bankIds, 'q1-5', 'q1-9']);

    expect(bankIds.filter((id) => !itemIds.includes(id))).toEqual(['q1-5', 'q1-9']);
  });

  it('draws the whole of a bank with fewer than 60 questions', () => {
    expect(drawExam([2, 1]).sort()).toEqual(['q1-0', 'q1-1', 'q2-0']);
  });
});

describe('pickDrillQuestions', () => {
  const pool = {
    questions: buildContent().questions,
    progressById: new Map(),
    remainingAllowance: 30,
  };

  it('splits ten questions between the areas', () => {
    expect(countByArea(pickDrillQuestions(pool, [5, 2]).itemIds)).toEqual([0, 5, 0, 0, 5, 0, 0, 0]);
  });

  it('stays within the allowance', () => {
    const { itemIds } = pickDrillQuestions({ ...pool, remainingAllowance: 3 }, [5, 2]);

    expect(itemIds).toEqual(['q5-002', 'q2-002', 'q5-004']);
  });
});

import { buildProgressMap, buildSeenProgress, NOW, parseTime } from '../../tests/support/builders';
import { buildContent } from '../../tests/support/testContent';
import { pickShortSessionIds } from './shortSession';

const { questions } = buildContent();

function pickIds(remainingAllowance: number, ...progressFields: object[]) {
  const progressById = buildProgressMap(...progressFields.map(buildSeenProgress));
  return pickShortSessionIds({ questions, progressById, remainingAllowance }, NOW);
}

it('spreads new questions across areas, each recall question before a four-choice one', () => {
  expect(pickIds(30).join(' ')).toBe(
    'q1-001 q1-002 q2-001 q2-002 q3-001 q3-002 q4-001 q4-002 q5-001 q5-002',
  );
});

it('takes new questions from the least studied area first', () => {
  expect(pickIds(30, { itemId: 'q1-001' }, { itemId: 'q2-001' })[0]).toBe('q3-001');
});

it('starts with due questions, oldest first', () => {
  const ids = pickIds(
    30,
    { itemId: 'q7-001', dueAt: NOW - 1 },
    { itemId: 'q8-001', dueAt: NOW - 2 },
  );

  expect(ids.slice(0, 3)).toEqual(['q8-001', 'q7-001', 'q1-001']);
});

it('offers a question that falls due before midnight ahead of new ones', () => {
  expect(pickIds(30, { itemId: 'q8-001', dueAt: parseTime('2027-05-10T18:30') })[0]).toBe('q8-001');
});

it('fills with seen questions after the allowance', () => {
  expect(pickIds(2, { itemId: 'q8-001' })).toEqual(['q1-001', 'q1-002', 'q8-001']);
});

it('omits a question that was answered today', () => {
  expect(pickIds(0, { itemId: 'q8-001', updatedAt: parseTime('2027-05-10T00:00') })).toEqual([]);
});

it('omits a due question that is no longer in the bundle', () => {
  expect(pickIds(0, { itemId: 'q9-001', dueAt: NOW })).toEqual([]);
});

it('takes the ten oldest of twelve due questions', () => {
  const dueFields = questions
    .slice(0, 12)
    .map(({ id }, index) => ({ itemId: id, dueAt: NOW - index }));

  expect(pickIds(30, ...dueFields).join(' ')).toBe(
    'q1-012 q1-011 q1-010 q1-009 q1-008 q1-007 q1-006 q1-005 q1-004 q1-003',
  );
});

import { buildMasteredProgress, buildProgress, NOW } from '../../tests/support/builders';
import { getCardStatus } from './cardStatus';

describe('getCardStatus', () => {
  it.each([
    ['new', 'no Progress', undefined],
    ['seen', 'a flip but no grade', buildProgress({ firstSeenAt: NOW })],
    ['mastered', 'mastery and a future dueAt', buildMasteredProgress()],
    ['due', 'mastery and a dueAt of now', buildMasteredProgress({ dueAt: NOW })],
  ])('is %s for a card with %s', (expectedStatus, _description, progress) => {
    expect(getCardStatus(progress, NOW)).toBe(expectedStatus);
  });
});

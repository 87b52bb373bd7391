import { getSwipeDirection } from './swipe';

describe('getSwipeDirection', () => {
  it.each([
    ['sends a slow drag past the threshold to the right', 88, 0, 1],
    ['sends a slow drag past the threshold to the left', -88, 0, -1],
    ['returns a slow drag below the threshold', 87, 200, 0],
    ['counts a short flick to the right', 30, 900, 1],
    ['counts a short flick to the left', -30, -900, -1],
    ['ignores a fast movement of a few points', 12, 900, 0],
    ['cancels a long drag that is flicked back', 140, -900, 0],
  ])('%s', (_title, translationX, velocityX, expectedDirection) => {
    expect(getSwipeDirection(translationX, velocityX)).toBe(expectedDirection);
  });
});

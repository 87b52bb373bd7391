/** The horizontal distance, in points, past which releasing a card grades it. */
export const SWIPE_THRESHOLD = 88;

/** In points per second. */
const FLICK_VELOCITY = 550;
const MIN_FLICK_DISTANCE = 20;

/** 1 is right ("Got it"), -1 is left ("Again"), and 0 is the center of the stack. */
export type SwipeDirection = -1 | 0 | 1;

/** Returns where a released card goes. A flick toward the center cancels the swipe. */
export function getSwipeDirection(translationX: number, velocityX: number): SwipeDirection {
  'worklet';
  const direction = translationX > 0 ? 1 : -1;
  const outwardVelocity = velocityX * direction;
  if (outwardVelocity <= -FLICK_VELOCITY) return 0;
  const threshold = outwardVelocity >= FLICK_VELOCITY ? MIN_FLICK_DISTANCE : SWIPE_THRESHOLD;
  return Math.abs(translationX) >= threshold ? direction : 0;
}

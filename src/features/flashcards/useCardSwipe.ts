import { useCallback, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playThresholdHaptic } from '../../components/haptics';
import { getSwipeDirection, type SwipeDirection } from './swipe';

/** A touch that moves farther than this many points is a drag, not a tap. */
export const TAP_SLOP = 10;

/** In window widths. Above 1, so that the corner of a tilted card also leaves the window. */
const EXIT_DISTANCE_RATIO = 1.4;
const VERTICAL_DRAG_RATIO = 0.4;
const UNGRADABLE_DRAG_RATIO = 0.3;
const RETURN_SPRING = { mass: 1, stiffness: 380, damping: 28 };
const EXIT_SPRING = { mass: 1, stiffness: 110, damping: 16, overshootClamping: true };

type CardSwipeOptions = Readonly<{
  enabled: boolean;
  /** A card that cannot be graded yet resists the drag, and a swipe flips it. */
  gradable: boolean;
  /** Where the card rests while no finger is on it. */
  restDirection: SwipeDirection;
  onFlip: () => void;
  /** Returns false if the grade was not saved, which returns the card to the center. */
  onGrade: (correct: boolean) => boolean;
}>;

type CardSwipe = Readonly<{
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}>;

export function useCardSwipe(options: CardSwipeOptions): CardSwipe {
  const { enabled, gradable, restDirection, onFlip, onGrade } = options;
  const reducedMotion = useReducedMotion();
  const exitDistance = useWindowDimensions().width * EXIT_DISTANCE_RATIO;
  const offsetX = useSharedValue(restDirection * exitDistance);
  const offsetY = useSharedValue(0);

  const moveCard = useCallback(
    (direction: SwipeDirection, velocity: number) => {
      'worklet';
      if (direction === 0) {
        offsetX.set(withSpring(0, { ...RETURN_SPRING, velocity }));
        offsetY.set(withSpring(0, RETURN_SPRING));
      } else if (!reducedMotion) {
        offsetX.set(withSpring(direction * exitDistance, { ...EXIT_SPRING, velocity }));
      }
    },
    [exitDistance, offsetX, offsetY, reducedMotion],
  );
  useEffect(() => moveCard(restDirection, 0), [moveCard, restDirection]);

  function completeSwipe(direction: SwipeDirection): void {
    if (!gradable) onFlip();
    else if (!onGrade(direction === 1)) moveCard(0, 0);
  }

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-TAP_SLOP, TAP_SLOP])
    .onUpdate(({ translationX, translationY }) => {
      const crossedThreshold =
        getSwipeDirection(translationX, 0) !== getSwipeDirection(offsetX.get(), 0);
      if (gradable && crossedThreshold) scheduleOnRN(playThresholdHaptic);
      const dragRatio = gradable ? 1 : UNGRADABLE_DRAG_RATIO;
      offsetX.set(translationX * dragRatio);
      offsetY.set(translationY * dragRatio * VERTICAL_DRAG_RATIO);
    })
    .onEnd(({ translationX, velocityX }, released) => {
      const direction = released ? getSwipeDirection(translationX, velocityX) : 0;
      if (gradable) moveCard(direction, velocityX);
      else moveCard(0, 0);
      if (direction !== 0) scheduleOnRN(completeSwipe, direction);
    });

  return { gesture, offsetX, offsetY };
}

import { memo, useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FADE_TIMING } from '../../components/FadeInView';
import { useDeferredMount } from '../../components/useDeferredMount';
import type { Flashcard } from '../../content/types';
import type { PendingItem } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { durations } from '../../theme/tokens';
import { GradeIndicator } from './GradeIndicator';
import { StackCardFaces } from './StackCardFaces';
import type { DisplayStatus } from './StatusPill';
import type { SwipeDirection } from './swipe';
import { useCardSwipe } from './useCardSwipe';

/** How far, in points, each card shows below the card above it. */
export const DEPTH_OFFSET = 7;

const DEPTH_SCALE_STEP = 0.05;
const TILT_DEGREES_PER_POINT = 0.04;

export type StackPosition = Readonly<{
  /** The number of ungraded cards above this one. */
  depth: number;
  /** The side by which a graded card leaves, or 0 for an ungraded card. */
  restDirection: SwipeDirection;
}>;

type StackCardProps = StackPosition &
  Readonly<{
    /** The index in the session's `itemIds`. */
    index: number;
    card: Flashcard;
    status: DisplayStatus;
    flipped: boolean;
    /** The review interval that "Got it" would set on a first grade. */
    intervalDays: number;
    onFlip: (item: PendingItem) => void;
    onGrade: (item: PendingItem, correct: boolean) => boolean;
  }>;

export const StackCard = memo(function StackCard(props: StackCardProps): ReactNode {
  const { index, card, status, intervalDays, depth, restDirection, flipped, onFlip, onGrade } =
    props;
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const isCurrent = depth === 0 && restDirection === 0;
  const gradable = status !== 'new';
  const item = { itemId: card.id, index };
  const flipCard = (): void => onFlip(item);
  const { gesture, offsetX, offsetY } = useCardSwipe({
    enabled: isCurrent,
    gradable,
    restDirection,
    onFlip: flipCard,
    onGrade: (correct) => onGrade(item, correct),
  });

  // Neither is visible at first, so they mount after the frame that responds to a grade.
  const coveredFacesMounted = useDeferredMount();
  const indicatorsMounted = useDeferredValue(gradable && depth === 0);

  // Under reduced motion a graded card fades out instead of leaving the window.
  const opacity = reducedMotion && restDirection !== 0 ? 0 : 1;
  const animatedOpacity = useSharedValue(opacity);
  const animatedDepth = useSharedValue(depth);
  useEffect(() => {
    animatedOpacity.set(withTiming(opacity, FADE_TIMING));
    animatedDepth.set(withTiming(depth, { duration: durations.feedback }));
  }, [animatedDepth, animatedOpacity, depth, opacity]);

  const placement = useAnimatedStyle(() => ({
    opacity: animatedOpacity.get(),
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + animatedDepth.get() * DEPTH_OFFSET },
      { rotate: `${reducedMotion ? 0 : offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
      { scale: 1 - animatedDepth.get() * DEPTH_SCALE_STEP },
    ],
  }));

  const gotItLabel =
    status === 'repeat'
      ? t('flashcards.session.gotIt')
      : t('flashcards.session.gotItWithInterval', { count: intervalDays });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isCurrent ? 'current-card' : undefined}
        aria-hidden={!isCurrent}
        style={[StyleSheet.absoluteFill, styles.card, !isCurrent && styles.inert, placement]}
      >
        {(depth === 0 || coveredFacesMounted) && (
          <StackCardFaces card={card} status={status} flipped={flipped} onFlip={flipCard} />
        )}
        {indicatorsMounted && (
          <>
            <GradeIndicator
              variant="again"
              label={t('flashcards.session.again')}
              offsetX={offsetX}
            />
            <GradeIndicator variant="gotIt" label={gotItLabel} offsetX={offsetX} />
          </>
        )}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { transformOrigin: 'bottom' },
  inert: { pointerEvents: 'none' },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Flashcard } from '../../content/types';
import { useLanguage } from '../../locales/useLanguage';
import { createStylesHook } from '../../theme/createStylesHook';
import { durations, radius } from '../../theme/tokens';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { getFaceLabel } from './cardText';
import { FlipView } from './FlipView';
import { GradeIndicator } from './GradeIndicator';
import { StackCardFace } from './StackCardFace';
import type { DisplayStatus } from './StatusPill';
import type { SwipeDirection } from './swipe';
import { useCardSwipe } from './useCardSwipe';

/** How far, in points, each card shows below the card above it. */
export const DEPTH_OFFSET = 7;

const DEPTH_SCALE_STEP = 0.05;
const TILT_DEGREES_PER_POINT = 0.04;
const MIN_REGULAR_WINDOW_HEIGHT = 640;
const FADE_TIMING = { duration: durations.feedback, reduceMotion: ReduceMotion.Never };

export type StackPosition = Readonly<{
  /** The number of ungraded cards above this one. */
  depth: number;
  /** The side by which a graded card leaves, or 0 for an ungraded card. */
  restDirection: SwipeDirection;
  flipped: boolean;
}>;

type StackCardProps = StackPosition &
  Readonly<{
    card: Flashcard;
    status: DisplayStatus;
    /** The review interval that "Got it" would set on a first grade. */
    intervalDays: number;
    onFlip: () => void;
    onGrade: (correct: boolean) => boolean;
  }>;

export function StackCard(props: StackCardProps): ReactNode {
  const { card, status, intervalDays, depth, restDirection, flipped, onFlip, onGrade } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const reducedMotion = useReducedMotion();
  const size = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : 'regular';
  const isCurrent = depth === 0 && restDirection === 0;
  const gradable = status !== 'new';
  const swipeOptions = { enabled: isCurrent, gradable, restDirection, onFlip, onGrade };
  const { gesture, offsetX, offsetY } = useCardSwipe(swipeOptions);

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
        <FlipView
          flipped={flipped}
          faceStyle={styles.face}
          front={
            <StackCardFace label={getFaceLabel(card, false, language)} onFlip={onFlip}>
              <CardFront card={card} status={status} />
            </StackCardFace>
          }
          back={
            <StackCardFace label={getFaceLabel(card, true, language)} onFlip={onFlip}>
              <CardBack card={card} size={size} />
            </StackCardFace>
          }
        />
        {gradable && depth === 0 && (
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
}

const useStyles = createStylesHook((palette) => ({
  card: { transformOrigin: 'bottom' },
  inert: { pointerEvents: 'none' },
  face: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.leadCard,
    backgroundColor: palette.surface,
  },
}));

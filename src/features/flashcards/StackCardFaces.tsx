import { memo, useDeferredValue, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Prerender } from '../../components/Prerender';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { Flashcard } from '../../content/types';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { applyOpacity, radius } from '../../theme/tokens';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { getFaceLabel } from './cardText';
import { FlipView } from './FlipView';
import type { DisplayStatus } from './StatusPill';
import { TAP_SLOP } from './useCardSwipe';

type StackCardFacesProps = Readonly<{
  card: Flashcard;
  status: DisplayStatus;
  flipped: boolean;
  onFlip: () => void;
}>;

export const StackCardFaces = memo(function StackCardFaces({
  card,
  status,
  flipped,
  onFlip,
}: StackCardFacesProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const size = useIsShortWindow() ? 'compact' : 'regular';
  // The rotation does not wait for the layout of the back, which comes into view halfway through it.
  const deferredFlipped = useDeferredValue(flipped);
  return (
    <FlipView
      flipped={flipped}
      faceStyle={styles.face}
      front={
        <FaceButton label={getFaceLabel(card, false, language)} onFlip={onFlip}>
          <CardFront card={card} status={status} />
        </FaceButton>
      }
      back={
        <Prerender until={deferredFlipped}>
          <FaceButton label={getFaceLabel(card, true, language)} onFlip={onFlip}>
            <CardBack card={card} size={size} />
          </FaceButton>
        </Prerender>
      }
    />
  );
});

type FaceButtonProps = Readonly<{ label: string; onFlip: () => void; children: ReactNode }>;

/** A tap flips the card, and content that overflows scrolls. */
function FaceButton({ label, onFlip, children }: FaceButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const tapGesture = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onStart(onFlip);
  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={label}
          accessibilityHint={t('flashcards.flipHint')}
          accessibilityActions={[{ name: 'activate', label: t('flashcards.flipHint') }]}
          onAccessibilityTap={onFlip}
          onAccessibilityAction={onFlip}
          style={styles.content}
        >
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  face: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: applyOpacity(palette.outlineStrong, 0.7),
    borderRadius: radius.leadCard,
    backgroundColor: palette.surface,
  },
  content: { flexGrow: 1 },
}));

import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TAP_SLOP } from './useCardSwipe';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type StackCardFaceProps = Readonly<{ label: string; onFlip: () => void; children: ReactNode }>;

/** One face of a session's card: a tap flips it, and content that overflows scrolls. */
export function StackCardFace({ label, onFlip, children }: StackCardFaceProps): ReactNode {
  const { t } = useTranslation();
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
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onFlip}
          style={styles.content}
        >
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

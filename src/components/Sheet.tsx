import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '../locales/hooks';
import { createStylesHook } from '../theme/createStylesHook';
import { durations, radius, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { screenStyles } from './Screen';
import { useIsCoveredSheet } from './SheetHost';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
/** Above this font scale a pinned footer would leave the content no room, so it scrolls too. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

type SheetProps = Readonly<{
  onClose: () => void;
  /** Adds a title row with a close button. */
  title?: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}>;

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its children render in
 * a portal outside the screen, so pass them callbacks instead of calling navigation hooks there.
 */
export function Sheet(props: SheetProps): ReactNode {
  const focused = useIsFocused();
  return (
    focused && (
      <Portal>
        <SheetOverlay {...props} />
      </Portal>
    )
  );
}

function SheetOverlay({ onClose, title, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(height);
  const handle = useRef<View>(null);
  const footerPinned = fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const bounds = {
    maxHeight: availableHeight - insets.top - spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  const offset = useSharedValue(ENTRY_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const covered = useIsCoveredSheet();
  useEffect(() => {
    if (handle.current) AccessibilityInfo.sendAccessibilityEvent(handle.current, 'focus');
  }, []);
  useEffect(() => offset.set(withTiming(0, { duration: durations.feedback })), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: durations.feedback }));
    });

  return (
    <Animated.View
      aria-hidden={covered}
      entering={FadeIn.duration(durations.feedback)}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        >
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.wrapper}
          >
            <Animated.View
              role="dialog"
              style={[screenStyles.column, styles.sheet, bounds, position]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <View
                    ref={handle}
                    accessible
                    aria-label={t('common.sheet')}
                    style={styles.handle}
                  />
                  {title !== undefined && (
                    <Row style={styles.titleRow}>
                      <Text role="heading" variant="heading" style={styles.fill}>
                        {title}
                      </Text>
                      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                    </Row>
                  )}
                </View>
              </GestureDetector>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
                {!footerPinned && footer}
              </ScrollView>
              {footer && footerPinned && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    backgroundColor: palette.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.outlineStrong,
  },
  titleRow: { paddingLeft: spacing.edge, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingTop: spacing.lg },
}));

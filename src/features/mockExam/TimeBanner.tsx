import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type TimeBannerProps = Readonly<{ message: string; color: 'warning' | 'error' }>;

/** A notice about the time limit. Screen readers announce it once. */
export function TimeBanner({ message, color }: TimeBannerProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View style={{ backgroundColor: palette[`${color}Container`] }}>
      <Row style={[screenStyles.column, styles.content]}>
        <AlarmClock size={16} color={palette[color]} />
        <Text variant="label" bold color={color} style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  message: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { Text } from './Text';

type CalloutProps = Readonly<{
  icon: IconComponent;
  color: 'primary' | 'success' | 'warning';
  title: string;
  message: string;
}>;

/** States an outcome or a status on a tinted background. */
export function Callout({ icon, color, title, message }: CalloutProps): ReactNode {
  const backgroundColor = usePalette()[`${color}Container`];
  return (
    <Row accessible gap={spacing.md} style={[styles.callout, { backgroundColor }]}>
      <RowIcon icon={icon} color={color} />
      <View style={styles.texts}>
        <Text bold color={color}>
          {title}
        </Text>
        <Text variant="detail">{message}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';
import { Row } from './Row';
import { Text } from './Text';

type PillProps = Readonly<{
  label: string;
  color?: 'primary' | 'success' | 'warning' | 'error';
  icon?: IconComponent;
}>;

export function Pill({ label, color = 'primary', icon: Icon }: PillProps): ReactNode {
  const palette = usePalette();
  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor: palette[`${color}Container`] }]}>
      {Icon && <Icon size={14} color={palette[color]} />}
      <Text variant="label" color={color} bold style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});

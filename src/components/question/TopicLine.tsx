import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAreaColor } from '../../theme/tokens';
import { Row } from '../Row';
import { Text } from '../Text';

/** `children` is shown at the end of the line. */
type TopicLineProps = Readonly<{ areaId: number; label: string; children?: ReactNode }>;

export function TopicLine({ areaId, label, children }: TopicLineProps): ReactNode {
  return (
    <Row>
      <View style={[styles.chip, { backgroundColor: getAreaColor(areaId) }]} />
      <Text variant="detail" color="secondaryText" bold style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { width: 10, height: 10, borderRadius: 3 },
  label: { flex: 1 },
});

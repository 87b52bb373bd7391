import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Text } from './Text';

type MeterProps = Readonly<{
  label: string;
  valueText: string;
  value: number;
  total: number;
  color: ColorRole;
  style?: StyleProp<ViewStyle>;
}>;

/** A progress bar below its label and value. */
export function Meter({ label, valueText, value, total, color, style }: MeterProps): ReactNode {
  const palette = usePalette();
  return (
    <View accessible aria-label={`${label}, ${valueText}`} style={[styles.meter, style]}>
      <Row spread gap={4}>
        <Text variant="detail" color="secondaryText">
          {label}
        </Text>
        <Text variant="detail" bold>
          {valueText}
        </Text>
      </Row>
      <ProgressBar value={value} total={total} color={palette[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 4 },
});

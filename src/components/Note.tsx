import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/usePalette';
import { Row } from './Row';
import { Text } from './Text';

export function Note({ children }: Readonly<{ children: string }>): ReactNode {
  const palette = usePalette();
  return (
    <Row>
      <Info size={16} color={palette.secondaryText} />
      <Text variant="detail" color="secondaryText" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ children }: Readonly<{ children: string }>): ReactNode {
  return (
    <Text role="heading" variant="label" color="secondaryText" bold style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.5, textTransform: 'uppercase' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdSlotProps } from '../../src/application/services/pro';
import { Text } from '../../src/components/Text';
import { ProBanner } from '../../src/infrastructure/ProBanner';
import { spacing } from '../../src/theme/tokens';

/** A banner that states whether it would be personalized. */
export function FakeAdSlot(props: AdSlotProps): ReactNode {
  return (
    <View>
      <ProBanner {...props} />
      <Text color="secondaryText" style={styles.status}>
        {props.personalized ? 'personalized' : 'non-personalized'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    right: spacing.edge,
    bottom: 2,
    fontSize: 8,
    lineHeight: 10,
    pointerEvents: 'none',
  },
});

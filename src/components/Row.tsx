import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

type RowProps = ViewProps &
  Readonly<{
    gap?: number;
    /** Pushes the children to both ends, and wraps them when they do not fit on one line. */
    spread?: boolean;
  }>;

export function Row({ gap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, spread && styles.spread, gap !== undefined && { columnGap: gap }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

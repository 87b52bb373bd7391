import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radius, spacing } from '../theme/tokens';

/** `lead` is the main card of a screen. `flush` has no padding and clips its children. */
type CardProps = ViewProps & Readonly<{ variant?: 'padded' | 'lead' | 'flush' }>;

export function Card({ variant = 'padded', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  lead: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.leadCard },
  flush: { overflow: 'hidden' },
}));

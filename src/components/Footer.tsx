import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { spacing } from '../theme/tokens';
import { screenStyles } from './Screen';

/** `transparent` is for a footer directly above the tab bar. */
export function Footer({
  transparent,
  style,
  ...props
}: ViewProps & Readonly<{ transparent?: boolean }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        !transparent && styles.footerSurface,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={[screenStyles.column, styles.footer, style]} {...props} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  footerSurface: {
    backgroundColor: palette.surface,
    borderTopColor: palette.outline,
    borderTopWidth: 1,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingTop: spacing.md },
}));

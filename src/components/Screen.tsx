import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { sizes, spacing } from '../theme/tokens';

type ScreenProps = Readonly<{
  header?: ReactNode;
  /** Pinned below the content: usually a `Footer`. */
  footer?: ReactNode;
  /** Pass false when the child scrolls itself, and give it `screenStyles.content`. */
  scrollable?: boolean;
  /** Pass false when `children` ends with a `Footer` of its own. */
  insetBottom?: boolean;
  children: ReactNode;
}>;

/** The scaffold of every screen: safe areas, a fixed header and footer, and a centered column. */
export function Screen({
  header,
  footer,
  scrollable = true,
  insetBottom = !footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insetBottom ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenStyles.content, styles.sections]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const COLUMN = { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' } as const;

export const screenStyles = StyleSheet.create({
  column: COLUMN,
  content: { ...COLUMN, flexGrow: 1, paddingHorizontal: spacing.edge, paddingBottom: spacing.lg },
});

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  sections: { gap: spacing.md },
}));

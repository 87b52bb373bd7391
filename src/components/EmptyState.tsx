import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { brandColors, radius, spacing } from '../theme/tokens';
import type { IconComponent } from './iconType';
import { Text } from './Text';

type EmptyStateProps = Readonly<{
  icon: IconComponent;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}>;

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.card, styles.backCard]} />
        <View style={[styles.card, styles.middleCard]} />
        <View style={[styles.card, styles.frontCard]}>
          <Icon size={38} strokeWidth={2.75} color={brandColors.onBrand} />
        </View>
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color="secondaryText" centered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  illustration: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  card: {
    position: 'absolute',
    width: 82,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: palette.background,
  },
  backCard: {
    backgroundColor: brandColors.bottom,
    transform: [{ translateX: -26 }, { rotate: '-16deg' }],
  },
  middleCard: { backgroundColor: brandColors.middle, transform: [{ translateY: -4 }] },
  frontCard: {
    backgroundColor: brandColors.top,
    transform: [{ translateX: 26 }, { rotate: '16deg' }],
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));

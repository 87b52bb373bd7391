import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

type RadioCardProps = Readonly<{
  checked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}>;

export function RadioCard({ checked, onPress, style, children }: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.card, checked && styles.checkedCard, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.option,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceInset,
  },
  checkedCard: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
}));

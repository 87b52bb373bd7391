import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radius, sizes, spacing, type ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './useIsNarrowWindow';

type ButtonColors = Readonly<{ background: ColorRole | null; foreground: ColorRole }>;

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
  danger: { background: 'error', foreground: 'onPrimary' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'track', foreground: 'secondaryText' };

type ButtonProps = Readonly<{
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  disabled?: boolean;
  loading?: boolean;
  /** Shares the width of a `Row` equally with the other buttons in it. */
  flex?: boolean;
}>;

/** Built on Paper's ripple, because Paper's `Button` truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled = false,
  loading = false,
  flex,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const narrow = useIsNarrowWindow();
  const { background, foreground } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const backgroundColor = background && variant !== 'text' ? palette[background] : undefined;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, flex && styles.flex, { backgroundColor }]}
    >
      {loading && <ActivityIndicator size={18} color={palette[foreground]} />}
      {Icon && !loading && <Icon size={18} color={palette[foreground]} />}
      <Text
        variant={flex && narrow ? 'body' : 'subheading'}
        bold
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  flex: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});

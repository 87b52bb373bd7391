import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';
import { Touchable } from './Touchable';

type IconButtonProps = Readonly<{
  icon: IconComponent;
  label: string;
  onPress: () => void;
  filled?: boolean;
  disabled?: boolean;
}>;

export function IconButton({
  icon: Icon,
  label,
  onPress,
  filled,
  disabled,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const color = filled ? palette.primary : palette.secondaryText;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon size={22} color={color} fill={filled ? color : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});

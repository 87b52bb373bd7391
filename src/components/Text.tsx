import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type ColorRole,
  type TextVariant,
} from '../theme/tokens';

type TextProps = NativeTextProps &
  Readonly<{ variant?: TextVariant; color?: ColorRole; bold?: boolean; centered?: boolean }>;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        colorStyles[color],
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createStylesHook((palette) => mapValues(palette, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typography,
  base: { includeFontPadding: false },
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type ColorRole,
  type TextVariant,
} from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type TextProps = NativeTextProps &
  Readonly<{ variant?: TextVariant; color?: ColorRole; bold?: boolean; centered?: boolean }>;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        { color: palette[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { includeFontPadding: false },
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});

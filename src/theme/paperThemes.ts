import { configureFonts, type MD3Theme, type useTheme } from 'react-native-paper';

import { fontFamilies, palettes, type Palette } from './tokens';

type ThemeOverrides = Parameters<typeof useTheme<MD3Theme>>[0];

function createPaperTheme(palette: Palette): ThemeOverrides {
  return {
    dark: palette === palettes.dark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outlineStrong,
      outlineVariant: palette.outline,
      error: palette.error,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      backdrop: palette.scrim,
    },
  };
}

/** Overrides of Paper's default theme. Importing `MD3DarkTheme` would bundle every Paper component. */
export const paperThemes = {
  light: createPaperTheme(palettes.light),
  dark: createPaperTheme(palettes.dark),
} as const;

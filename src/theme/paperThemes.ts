import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, palettes, type Palette } from './tokens';

function createPaperTheme(baseTheme: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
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

export const paperThemes = {
  light: createPaperTheme(MD3LightTheme, palettes.light),
  dark: createPaperTheme(MD3DarkTheme, palettes.dark),
} as const;

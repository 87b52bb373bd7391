import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { palettes, type Palette } from './tokens';

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.outline,
      notification: palette.primary,
    },
  };
}

export const navigationThemes = {
  light: createNavigationTheme(DefaultTheme, palettes.light),
  dark: createNavigationTheme(DarkTheme, palettes.dark),
} as const;

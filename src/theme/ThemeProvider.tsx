import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance as NativeAppearance, useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';

import type { Appearance } from '../domain/settings';
import { paperThemes } from './paperThemes';
import { palettes } from './tokens';

type ThemeProviderProps = Readonly<{ appearance: Appearance; children: ReactNode }>;

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  // `useTheme` deep-merges its argument into Paper's default theme.
  const theme = useTheme(paperThemes[scheme]);
  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);
  useEffect(() => {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}

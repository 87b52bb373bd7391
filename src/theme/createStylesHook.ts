import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { palettes, type Palette } from './tokens';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(palettes.light));
  const darkStyles = StyleSheet.create(buildStyles(palettes.dark));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

import { useTheme } from 'react-native-paper';

import { palettes, type Palette } from './tokens';

export function usePalette(): Palette {
  return useTheme().dark ? palettes.dark : palettes.light;
}

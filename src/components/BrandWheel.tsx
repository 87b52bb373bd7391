import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { areaColors, radius } from '../theme/tokens';
import { AreaWheel } from './AreaWheel';
import { KasaneMark } from './KasaneMark';

const SECTORS = areaColors.map((_, index) => ({
  areaId: index + 1,
  tintFraction: 0.7,
  solidFraction: 0.4,
}));

/** The decorative wheel around the Kasane mark. */
export function BrandWheel({ size }: Readonly<{ size: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AreaWheel sectors={SECTORS} size={size * 0.86}>
        <KasaneMark size={size * 0.22} />
      </AreaWheel>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
}));

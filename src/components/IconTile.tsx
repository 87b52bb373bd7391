import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radius } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';

type IconTileProps = Readonly<{ icon: IconComponent; color?: string; size?: number }>;

export function IconTile({ icon: Icon, color, size = 40 }: IconTileProps): ReactNode {
  const palette = usePalette();
  const iconColor = color ?? palette.primary;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: applyOpacity(iconColor, 0.15) },
      ]}
    >
      <Icon size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.option },
});

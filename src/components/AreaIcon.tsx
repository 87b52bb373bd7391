import Eye from 'lucide-react-native/icons/eye';
import Mountain from 'lucide-react-native/icons/mountain';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactNode } from 'react';

import { getAreaColor } from '../theme/tokens';
import { IconTile } from './IconTile';

const AREA_ICONS = [Sun, SwatchBook, Eye, Palette, Mountain, Package, Shirt, ScrollText];

export function AreaIcon({ areaId, size }: Readonly<{ areaId: number; size?: number }>): ReactNode {
  return (
    <IconTile icon={AREA_ICONS[areaId - 1] ?? Palette} color={getAreaColor(areaId)} size={size} />
  );
}

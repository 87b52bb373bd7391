import type { ReactNode } from 'react';

import type { ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { IconComponent } from './iconType';

type RowIconProps = Readonly<{ icon: IconComponent; color?: ColorRole }>;

/** The leading icon of a settings row. */
export function RowIcon({ icon: Icon, color = 'secondaryText' }: RowIconProps): ReactNode {
  return <Icon size={20} color={usePalette()[color]} />;
}

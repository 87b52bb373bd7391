import EyeOff from 'lucide-react-native/icons/eye-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { DAILY_ALLOWANCE } from '../../domain/allowance';
import { FREE_MOCK_INTERVAL_DAYS } from '../../domain/mockExam';
import { useTranslation } from '../../locales/hooks';
import { usePalette } from '../../theme/usePalette';

const BENEFITS = [
  { name: 'content', icon: InfinityIcon },
  { name: 'mockExams', icon: Timer },
  { name: 'noAds', icon: EyeOff },
] as const;

const FREE_LIMITS = { ...DAILY_ALLOWANCE, days: FREE_MOCK_INTERVAL_DAYS };

export function BenefitList({ purchased }: Readonly<{ purchased: boolean }>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} color={purchased ? palette.success : palette.primary} />}
          title={t(`pro.benefits.${name}.title`)}
          subtitle={purchased ? undefined : t(`pro.benefits.${name}.detail`, FREE_LIMITS)}
        />
      ))}
    </ListGroup>
  );
}

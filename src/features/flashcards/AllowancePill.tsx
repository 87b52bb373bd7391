import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCardAllowance } from '../../application/selectors/flashcards';
import { selectIsPro } from '../../application/selectors/records';
import { Pill } from '../../components/Pill';
import { useTranslation } from '../../locales/hooks';

export function AllowancePill(): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const count = useAppSelector(selectCardAllowance);
  return !isPro && <Pill label={t('flashcards.remaining', { count })} />;
}

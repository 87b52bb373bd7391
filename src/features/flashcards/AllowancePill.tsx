import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../application/hooks';
import { selectCardAllowance } from '../../application/selectors/flashcards';
import { selectIsPro } from '../../application/selectors/records';
import { Pill } from '../../components/Pill';

export function AllowancePill(): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const count = useAppSelector(selectCardAllowance);
  return !isPro && <Pill label={t('flashcards.remaining', { count })} />;
}

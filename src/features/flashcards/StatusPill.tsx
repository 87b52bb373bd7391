import type { ReactNode } from 'react';

import { Pill } from '../../components/Pill';
import type { CardStatus } from '../../domain/cardStatus';
import { useTranslation } from '../../locales/hooks';

const STATUS_COLORS = {
  new: 'primary',
  due: 'warning',
  repeat: 'warning',
  mastered: 'success',
} as const;

/** `repeat` is a card that returns in a session after "Again". */
export type DisplayStatus = CardStatus | 'repeat';

export function StatusPill({ status }: Readonly<{ status: DisplayStatus }>): ReactNode {
  const { t } = useTranslation();
  if (status === 'seen') return null;
  return <Pill label={t(`flashcards.status.${status}`)} color={STATUS_COLORS[status]} />;
}

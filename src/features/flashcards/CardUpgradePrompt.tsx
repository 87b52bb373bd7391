import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectDueCardPlan } from '../../application/selectors/flashcards';
import { selectUnfinishedSession } from '../../application/selectors/sessions';
import type { DeckId } from '../../domain/items';
import type { SessionPlan } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { UpgradePrompt } from '../session/UpgradePrompt';

type CardUpgradePromptProps = Readonly<{
  deck: DeckId;
  onLaunch: (plan: SessionPlan) => void;
  onUnlock: () => void;
  onClose: () => void;
}>;

/** The upgrade prompt, which offers the due cards unless a session is open under this screen. */
export function CardUpgradePrompt({
  deck,
  onLaunch,
  onUnlock,
  onClose,
}: CardUpgradePromptProps): ReactNode {
  const { t } = useTranslation();
  const duePlan = useAppSelector((state) => selectDueCardPlan(state, deck));
  const sessionOpen = useAppSelector(
    (state) => selectUnfinishedSession(state, 'flashcard')?.state === 'active',
  );
  const dueReview = {
    label: t('flashcards.reviewDue', { count: duePlan.itemIds.length }),
    onPress(): void {
      onClose();
      onLaunch(duePlan);
    },
  };
  return (
    <UpgradePrompt
      itemKind="card"
      alternative={duePlan.itemIds.length > 0 && !sessionOpen ? dueReview : undefined}
      onUnlock={onUnlock}
      onClose={onClose}
    />
  );
}

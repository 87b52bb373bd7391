import { useState, type ReactNode } from 'react';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { selectDeckPlan, selectDeckSummaries } from '../../application/selectors/flashcards';
import { selectCatalog } from '../../application/selectors/records';
import { selectResumableSession } from '../../application/selectors/sessions';
import { TabHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { getSessionDeck } from '../../domain/flashcardSession';
import type { DeckId } from '../../domain/items';
import type { Session } from '../../domain/session';
import { getSessionCounts } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { useOpenSession } from '../session/useOpenSession';
import { useSessionLauncher } from '../session/useSessionLauncher';
import { AllowancePill } from './AllowancePill';
import { CardUpgradePrompt } from './CardUpgradePrompt';
import { DeckCard } from './DeckCard';

export function DecksScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { hasItem } = useAppSelector(selectCatalog);
  const summaries = useAppSelector(selectDeckSummaries);
  const session = useAppSelector((state) => selectResumableSession(state, 'flashcard'));
  const openSession = useOpenSession();
  const { launchSession, discardSheet } = useSessionLauncher();
  const [blockedDeck, setBlockedDeck] = useState<DeckId | null>(null);

  function findPausedSession(deck: DeckId): Session | undefined {
    return session && getSessionDeck(session) === deck ? session : undefined;
  }

  function openDeck(deck: DeckId): void {
    const pausedSession = findPausedSession(deck);
    const plan = selectDeckPlan(store.getState(), deck);
    setBlockedDeck(null);
    if (pausedSession) openSession(pausedSession);
    else if (plan.itemIds.length > 0) launchSession(plan);
    else setBlockedDeck(deck);
  }

  return (
    <Screen
      header={
        <TabHeader title={t('flashcards.title')}>
          <AllowancePill />
        </TabHeader>
      }
    >
      {summaries.map((summary) => {
        const pausedSession = findPausedSession(summary.deck);
        return (
          <DeckCard
            key={summary.deck}
            summary={summary}
            pausedCounts={pausedSession && getSessionCounts(pausedSession, hasItem)}
            onPress={() => openDeck(summary.deck)}
          />
        );
      })}
      {blockedDeck !== null && (
        <CardUpgradePrompt
          deck={blockedDeck}
          onLaunch={launchSession}
          onUnlock={() => openDeck(blockedDeck)}
          onClose={() => setBlockedDeck(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

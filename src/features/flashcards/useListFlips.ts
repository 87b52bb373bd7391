import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { revealItem } from '../../application/answerThunks';
import { useAppDispatch } from '../../application/hooks';
import { announceMessage } from '../../components/useAnnouncement';
import type { Flashcard } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { getFaceLabel } from './cardText';

type ListFlips = Readonly<{
  /** Has an entry for every card flipped since `resetFlips`, including those flipped back. */
  flippedById: Readonly<Record<string, boolean>>;
  /** The new card that the allowance refused to flip. */
  blockedCard: Flashcard | null;
  /** Keeps its identity across flips, so that a flip re-renders no other card. */
  flipCard: (card: Flashcard, flipped: boolean) => void;
  resetFlips: () => void;
  clearBlockedCard: () => void;
}>;

export function useListFlips(): ListFlips {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [flippedById, setFlippedById] = useState<ListFlips['flippedById']>({});
  const [blockedCard, setBlockedCard] = useState<Flashcard | null>(null);

  const flipCard = useCallback(
    (card: Flashcard, flipped: boolean) => {
      Keyboard.dismiss();
      const outcome = dispatch(revealItem(card.id));
      setBlockedCard(outcome === 'blocked' ? card : null);
      if (outcome !== 'saved') return;
      setFlippedById((current) => ({ ...current, [card.id]: flipped }));
      announceMessage(getFaceLabel(card, flipped, language));
    },
    [dispatch, language],
  );

  return {
    flippedById,
    blockedCard,
    flipCard,
    resetFlips: () => setFlippedById({}),
    clearBlockedCard: () => setBlockedCard(null),
  };
}

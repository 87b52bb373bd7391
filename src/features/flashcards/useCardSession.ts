import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import { revealItem } from '../../application/answerThunks';
import { gradeCard, undoCardGrade, type CardGrade } from '../../application/flashcardThunks';
import { useAppDispatch } from '../../application/hooks';
import { playGradeHaptic } from '../../components/haptics';
import type { PendingItem, SessionStep } from '../../domain/sessionStep';
import { useSessionStep } from '../session/useSessionStep';

export type CardSession = Readonly<{
  /** Changes when the grade that finished the session is undone. */
  sessionId: string;
  step: SessionStep;
  /** The indexes in `itemIds` of the cards whose back is showing. A graded card keeps its face for undo. */
  flippedIndexes: readonly number[];
  /** The grades that can be undone, oldest first. */
  history: readonly CardGrade[];
  /** The card that the latest grade mastered, until the next grade or undo. */
  masteredCardId: string | null;
  showNextStep: () => void;
  flipCard: (item: PendingItem) => void;
  /** Returns whether the grade was saved. */
  submitGrade: (item: PendingItem, correct: boolean) => boolean;
  undoLastGrade: () => void;
}>;

export function useCardSession(initialSessionId: string): CardSession {
  const dispatch = useAppDispatch();
  const [sessionId, setSessionId] = useState(initialSessionId);
  const { step, advanceStep } = useSessionStep(initialSessionId);
  const [flippedIndexes, setFlippedIndexes] = useState<readonly number[]>([]);
  const [history, setHistory] = useState<readonly CardGrade[]>([]);
  const [masteredCardId, setMasteredCardId] = useState<string | null>(null);

  function showNextStep(): void {
    const nextStep = advanceStep(sessionId);
    if (nextStep.type !== 'item') return;
    // A sync can make a graded card pending again, and it must return on its front.
    setFlippedIndexes((indexes) => indexes.filter((index) => index < nextStep.index));
  }

  function flipCard({ itemId, index }: PendingItem): void {
    const outcome = dispatch(revealItem(itemId));
    if (outcome === 'saved') setFlippedIndexes((indexes) => xor(indexes, [index]));
    if (outcome === 'blocked') showNextStep();
  }

  function submitGrade({ index }: PendingItem, correct: boolean): boolean {
    const grade = dispatch(gradeCard(sessionId, index, correct));
    // Also advance without a grade: another device may have graded this card.
    showNextStep();
    if (!grade) return false;
    playGradeHaptic(correct);
    setHistory((grades) => [...grades, grade]);
    setMasteredCardId(grade.newlyMastered ? grade.itemId : null);
    return true;
  }

  function undoLastGrade(): void {
    const grade = history.at(-1);
    const session = grade && dispatch(undoCardGrade(sessionId, grade));
    if (!grade || !session) return;
    setHistory(history.slice(0, -1));
    setFlippedIndexes((indexes) => indexes.filter((index) => index <= grade.index));
    setMasteredCardId(null);
    setSessionId(session.id);
    advanceStep(session.id);
  }

  return {
    sessionId,
    step,
    flippedIndexes,
    history,
    masteredCardId,
    showNextStep,
    flipCard,
    submitGrade,
    undoLastGrade,
  };
}

import { useState } from 'react';

import { revealItem } from '../../application/answerThunks';
import { gradeCard, undoCardGrade, type CardGrade } from '../../application/flashcardThunks';
import { useAppDispatch } from '../../application/hooks';
import { playGradeHaptic } from '../../components/haptics';
import type { SessionStep } from '../../domain/sessionStep';
import { useSessionStep } from '../session/useSessionStep';

/** `flipped` is the face that was showing, which undo restores. */
type HistoryEntry = CardGrade & Readonly<{ flipped: boolean }>;

export type CardSession = Readonly<{
  /** Changes when the grade that finished the session is undone. */
  sessionId: string;
  step: SessionStep;
  flipped: boolean;
  /** The grades that can be undone, oldest first. */
  history: readonly HistoryEntry[];
  /** The card that the latest grade mastered, until the next grade or undo. */
  masteredCardId: string | null;
  showNextStep: () => void;
  flipCurrentCard: () => void;
  /** Returns whether the grade was saved. */
  gradeCurrentCard: (correct: boolean) => boolean;
  undoLastGrade: () => void;
}>;

export function useCardSession(initialSessionId: string): CardSession {
  const dispatch = useAppDispatch();
  const [sessionId, setSessionId] = useState(initialSessionId);
  const { step, advanceStep } = useSessionStep(initialSessionId);
  const [flippedIndex, setFlippedIndex] = useState<number | null>(null);
  const [history, setHistory] = useState<readonly HistoryEntry[]>([]);
  const [masteredCardId, setMasteredCardId] = useState<string | null>(null);
  const flipped = step.type === 'item' && step.index === flippedIndex;

  function showNextStep(): void {
    advanceStep(sessionId);
  }

  function flipCurrentCard(): void {
    if (step.type !== 'item') return;
    const outcome = dispatch(revealItem(step.itemId));
    if (outcome === 'saved') setFlippedIndex(flipped ? null : step.index);
    if (outcome === 'blocked') showNextStep();
  }

  function gradeCurrentCard(correct: boolean): boolean {
    if (step.type !== 'item') return false;
    const grade = dispatch(gradeCard(sessionId, step.index, correct));
    // Also advance without a grade: another device may have graded this card.
    showNextStep();
    if (!grade) return false;
    playGradeHaptic(correct);
    setHistory([...history, { ...grade, flipped }]);
    setMasteredCardId(grade.newlyMastered ? grade.itemId : null);
    return true;
  }

  function undoLastGrade(): void {
    const entry = history.at(-1);
    const session = entry && dispatch(undoCardGrade(sessionId, entry));
    if (!entry || !session) return;
    setHistory(history.slice(0, -1));
    setFlippedIndex(entry.flipped ? entry.index : null);
    setMasteredCardId(null);
    setSessionId(session.id);
    advanceStep(session.id);
  }

  return {
    sessionId,
    step,
    flipped,
    history,
    masteredCardId,
    showNextStep,
    flipCurrentCard,
    gradeCurrentCard,
    undoLastGrade,
  };
}

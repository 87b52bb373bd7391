import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectNow } from '../../application/deviceSlice';
import { useAppSelector } from '../../application/hooks';
import { selectCatalog, selectProgressById } from '../../application/selectors/records';
import { selectQueuedItems } from '../../application/selectors/sessionSteps';
import { screenStyles } from '../../components/Screen';
import { getCardStatus } from '../../domain/cardStatus';
import { isRepeat } from '../../domain/flashcardSession';
import { getIntervalDays, getNextStage, type Progress } from '../../domain/progress';
import type { Session } from '../../domain/session';
import type { PendingItem } from '../../domain/sessionStep';
import { spacing } from '../../theme/tokens';
import { DEPTH_OFFSET, StackCard, type StackPosition } from './StackCard';
import type { CardSession } from './useCardSession';

const MAX_DEPTH = 2;
/** Graded cards stay mounted, so that they finish leaving and can return on undo. */
const MOUNTED_GRADE_COUNT = 2;

type StackEntry = PendingItem & StackPosition & Readonly<{ progress: Progress | undefined }>;

type CardStackProps = Readonly<{ session: Session; cardSession: CardSession }>;

/** Each card keeps its key from the bottom of the stack until it has left, so none is remounted. */
export function CardStack({ session, cardSession }: CardStackProps): ReactNode {
  const { step, flippedIndexes, history, flipCard, submitGrade } = cardSession;
  const catalog = useAppSelector(selectCatalog);
  const progressById = useAppSelector(selectProgressById);
  const now = useAppSelector(selectNow);
  const queuedCards = useAppSelector((state) => selectQueuedItems(state, session));

  const ungradedCards =
    step.type === 'item' ? uniqBy([step, ...queuedCards], ({ index }) => index) : [];
  const grades = differenceBy(history, ungradedCards, ({ index }) => index);
  const entriesFromTop = [
    ...grades.slice(-MOUNTED_GRADE_COUNT).map((grade): StackEntry => ({
      ...grade,
      progress: grade.previousProgress,
      depth: 0,
      restDirection: grade.correct ? 1 : -1,
    })),
    ...ungradedCards.slice(0, MAX_DEPTH + 1).map((item, depth): StackEntry => ({
      ...item,
      progress: progressById.get(item.itemId),
      depth,
      restDirection: 0,
    })),
  ];

  function renderCard({ itemId, index, progress, ...position }: StackEntry): ReactNode {
    return (
      <StackCard
        key={index}
        index={index}
        card={catalog.getFlashcard(itemId)}
        status={isRepeat(session, itemId, index) ? 'repeat' : getCardStatus(progress, now)}
        intervalDays={getIntervalDays(getNextStage(progress?.srStage ?? 0))}
        depth={position.depth}
        restDirection={position.restDirection}
        flipped={flippedIndexes.includes(index)}
        onFlip={flipCard}
        onGrade={submitGrade}
      />
    );
  }

  return (
    <View style={[screenStyles.column, styles.stack]}>
      <View style={styles.cards}>{entriesFromTop.map(renderCard).reverse()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
    paddingBottom: MAX_DEPTH * DEPTH_OFFSET,
  },
  cards: { flex: 1 },
});

import { useEffect, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { moveMockCursor, scoreMockExam } from '../../application/mockExamThunks';
import { selectMockItems, type MockItem } from '../../application/selectors/mockExam';
import { Screen } from '../../components/Screen';
import type { MockSession } from '../../domain/mockExam';
import { countMockItems } from '../../domain/mockItems';
import { LeaveGuard } from './LeaveGuard';
import { MockExamHeader } from './MockExamHeader';
import { MockQuestion } from './MockQuestion';
import { NavigatorSheet } from './NavigatorSheet';
import { SubmitSheet } from './SubmitSheet';

type RunningExamProps = Readonly<{ session: MockSession; onClose: () => void }>;

export function RunningExam({ session, onClose }: RunningExamProps): ReactNode {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => selectMockItems(state, session));
  // The question id is local state, so that a synced cursor never swaps the question on screen.
  const [questionId, setQuestionId] = useState(session.itemIds[session.cursor]);
  const [openSheet, setOpenSheet] = useState<'navigator' | 'submit' | null>(null);
  const item = items.find(({ question }) => question.id === questionId) ?? items[0];

  const allQuestionsRemoved = item === undefined;
  useEffect(() => {
    if (allQuestionsRemoved) dispatch(scoreMockExam(session.id));
  }, [allQuestionsRemoved, dispatch, session.id]);
  if (allQuestionsRemoved) return null;

  function showItem({ question }: MockItem): void {
    setOpenSheet(null);
    setQuestionId(question.id);
    dispatch(moveMockCursor(session.id, question.id));
  }

  const index = items.indexOf(item);
  const counts = countMockItems(items);
  return (
    <Screen
      scrollable={false}
      insetBottom={false}
      header={
        <MockExamHeader
          endsAt={session.endsAt}
          position={item.position}
          counts={counts}
          onOpenNavigator={() => setOpenSheet('navigator')}
          onClose={onClose}
        />
      }
    >
      <MockQuestion
        sessionId={session.id}
        item={item}
        previousItem={items[index - 1]}
        nextItem={items[index + 1]}
        onShowItem={showItem}
        onFinish={() => setOpenSheet('submit')}
      />
      {openSheet === 'navigator' && (
        <NavigatorSheet
          items={items}
          currentItem={item}
          onShowItem={showItem}
          onSubmit={() => setOpenSheet('submit')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'submit' && (
        <SubmitSheet
          counts={counts}
          onConfirm={() => dispatch(scoreMockExam(session.id))}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      <LeaveGuard endsAt={session.endsAt} />
    </Screen>
  );
}

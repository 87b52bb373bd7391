import { useEffect, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { moveMockCursor, scoreMockExam } from '../../application/mockExamThunks';
import { selectMockItems } from '../../application/selectors/mockExam';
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
  const sessionId = session.id;
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => selectMockItems(state, session));
  // The question id is local state, so that a synced cursor never swaps the question on screen.
  const [currentId, setCurrentId] = useState(session.itemIds[session.cursor]);
  const [openSheet, setOpenSheet] = useState<'navigator' | 'submit' | null>(null);
  const item = items.find(({ question }) => question.id === currentId) ?? items[0];

  function showQuestion(questionId: string): void {
    setOpenSheet(null);
    setCurrentId(questionId);
    dispatch(moveMockCursor(sessionId, questionId));
  }

  function openSubmitSheet(): void {
    setOpenSheet('submit');
  }

  const allQuestionsRemoved = item === undefined;
  useEffect(() => {
    if (allQuestionsRemoved) dispatch(scoreMockExam(sessionId));
  }, [allQuestionsRemoved, dispatch, sessionId]);
  if (allQuestionsRemoved) return null;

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
        sessionId={sessionId}
        items={items}
        currentId={item.question.id}
        onShowQuestion={showQuestion}
        onFinish={openSubmitSheet}
      />
      {openSheet === 'navigator' && (
        <NavigatorSheet
          items={items}
          currentItem={item}
          onShowQuestion={showQuestion}
          onSubmit={openSubmitSheet}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'submit' && (
        <SubmitSheet
          counts={counts}
          onConfirm={() => dispatch(scoreMockExam(sessionId))}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      <LeaveGuard endsAt={session.endsAt} />
    </Screen>
  );
}

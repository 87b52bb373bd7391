import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { selectForeground } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../application/hooks';
import { recordStudyTime } from '../../application/sessionThunks';

/**
 * Records the time for which `questionId` is on a focused screen in the foreground. Returns a
 * function that records the time so far: call it before an answer, which stores that time.
 */
export function useStudyTimer(sessionId: string, questionId: string): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock } = useServices();
  const foreground = useAppSelector(selectForeground);
  const timer = useRef<{ questionId: string; startedAt: number } | null>(null);

  const flushStudyTime = useCallback(() => {
    if (timer.current === null) return;
    const now = clock.now();
    const elapsedMs = now - timer.current.startedAt;
    timer.current.startedAt = now;
    dispatch(recordStudyTime(sessionId, timer.current.questionId, elapsedMs));
  }, [clock, dispatch, sessionId]);

  useFocusEffect(
    useCallback(() => {
      timer.current = foreground ? { questionId, startedAt: clock.now() } : null;
      return () => {
        flushStudyTime();
        timer.current = null;
      };
    }, [clock, flushStudyTime, foreground, questionId]),
  );

  // A layout effect subscribes before `usePauseOnLeave`, which may delete the session.
  useLayoutEffect(
    () => navigation.addListener('beforeRemove', flushStudyTime),
    [flushStudyTime, navigation],
  );

  return flushStudyTime;
}

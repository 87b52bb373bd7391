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
  const startedAt = useRef<number | null>(null);

  const flushStudyTime = useCallback(() => {
    if (startedAt.current === null) return;
    const now = clock.now();
    const elapsedMs = now - startedAt.current;
    startedAt.current = now;
    dispatch(recordStudyTime(sessionId, questionId, elapsedMs));
  }, [clock, dispatch, questionId, sessionId]);

  useFocusEffect(
    useCallback(() => {
      startedAt.current = foreground ? clock.now() : null;
      return () => {
        flushStudyTime();
        startedAt.current = null;
      };
    }, [clock, flushStudyTime, foreground]),
  );

  // A layout effect subscribes before `usePauseOnLeave`, which may delete the session.
  useLayoutEffect(
    () => navigation.addListener('beforeRemove', flushStudyTime),
    [flushStudyTime, navigation],
  );

  return flushStudyTime;
}

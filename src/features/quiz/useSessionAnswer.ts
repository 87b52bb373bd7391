import { useAppSelector } from '../../application/hooks';
import { selectSessionAnswer } from '../../application/selectors/sessions';
import type { SessionAnswer } from '../../domain/session';

/** Each part of a question selects the answer itself, so that an answer re-renders no container. */
export function useSessionAnswer(sessionId: string, questionId: string): SessionAnswer | undefined {
  return useAppSelector((state) => selectSessionAnswer(state, sessionId, questionId));
}

import { StackActions, useNavigation } from '@react-navigation/native';

import type { Session, SessionKind } from '../../domain/session';

const SCREEN_BY_KIND = {
  short: 'Quiz',
  recall: 'Quiz',
  choice: 'Quiz',
  review: 'Quiz',
  flashcard: 'FlashcardSession',
  mock: 'MockExam',
} as const satisfies Record<SessionKind, string>;

/** `replace` is for a summary, which the next session takes the place of. */
export type OpenMethod = 'push' | 'replace';

/** Returns a function that opens the screen of a session. A double tap opens it once. */
export function useOpenSession(method: OpenMethod = 'push'): (session: Session) => void {
  const navigation = useNavigation();
  return ({ id, kind }) => {
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions[method](SCREEN_BY_KIND[kind], { sessionId: id }));
  };
}

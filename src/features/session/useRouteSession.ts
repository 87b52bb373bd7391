import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectSession } from '../../application/selectors/sessions';
import type { Session } from '../../domain/session';

/** Selects the session that a screen shows, and leaves the screen if a synced reset removes it. */
export function useRouteSession(sessionId: string): Session | undefined {
  const navigation = useNavigation();
  const session = useAppSelector((state) => selectSession(state, sessionId));
  const missing = session === undefined;
  useFocusEffect(
    useCallback(() => {
      if (missing) navigation.goBack();
    }, [missing, navigation]),
  );
  return session;
}

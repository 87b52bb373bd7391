import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { closeSession } from '../../application/sessionThunks';

/** Pauses the session when its screen is removed by the close button, Android back or a swipe. */
export function usePauseOnLeave(sessionId: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(closeSession(sessionId))),
    [dispatch, navigation, sessionId],
  );
}

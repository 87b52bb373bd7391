import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useAppDispatch, useServices } from '../../application/hooks';
import { resumeOrStartShortSession } from '../../application/sessionThunks';
import type { StackParamList } from '../../navigation/routes';
import { useReminderRefresh } from './useReminderRefresh';

const SESSION_SCREENS: ReadonlySet<string> = new Set<keyof StackParamList>([
  'Quiz',
  'FlashcardSession',
  'MockExam',
]);

/** Keeps the scheduled reminders current, and opens the short session when one is tapped. */
export function ReminderWatcher(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { reminderScheduler } = useServices();
  useReminderRefresh();

  const openShortSession = useEffectEvent(() => {
    if (navigation.getState()?.routes.some(({ name }) => SESSION_SCREENS.has(name))) return;
    const session = dispatch(resumeOrStartShortSession());
    if (session) navigation.navigate('Quiz', { sessionId: session.id });
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  });
  useEffect(
    () => reminderScheduler.subscribeToOpens(() => openShortSession()),
    [reminderScheduler],
  );

  return null;
}

import { StackActions, useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { selectForeground } from '../../application/deviceSlice';
import { refreshTime } from '../../application/deviceThunks';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { scoreExpiredMockExams } from '../../application/mockExamThunks';
import { selectMockRemainingMs } from '../../application/selectors/mockExam';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../locales/hooks';
import type { StackParamList } from '../../navigation/routes';

/** The screens of a study session or a purchase, which the result must not cover. */
const UNINTERRUPTIBLE_ROUTES: ReadonlySet<string | undefined> = new Set<keyof StackParamList>([
  'Quiz',
  'FlashcardSession',
  'Pro',
]);

/** Scores a mock exam at `endsAt`, or on the first launch or foreground after it, and opens its result. */
export function MockExpiryWatcher(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationContainerRef<StackParamList>>();
  const showToast = useToast();
  const foreground = useAppSelector(selectForeground);
  const remainingMs = useAppSelector(selectMockRemainingMs);

  const handleExpiry = useEffectEvent(() => {
    const sessionId = dispatch(scoreExpiredMockExams()).at(-1);
    const routeName = navigation.getCurrentRoute()?.name;
    // The exam screen replaces itself with the result.
    if (sessionId === undefined || routeName === 'MockExam') return;
    if (UNINTERRUPTIBLE_ROUTES.has(routeName)) showToast(t('mockExam.expiredToast'));
    else navigation.dispatch(StackActions.push('MockResult', { sessionId }));
  });

  useEffect(() => {
    if (remainingMs === 0 && foreground) handleExpiry();
  }, [foreground, remainingMs]);

  useEffect(() => {
    if (remainingMs === null || remainingMs === 0) return;
    const timer = setTimeout(() => dispatch(refreshTime()), remainingMs);
    return () => clearTimeout(timer);
  }, [dispatch, remainingMs]);

  return null;
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';

/** While mounted, asks before the close button, Android back or a swipe removes the screen. */
export function LeaveGuard({ endsAt }: Readonly<{ endsAt: number }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title={t('mockExam.leave.title')}
      message={t('mockExam.leave.message', { time: formatDate(endsAt, 'time', language) })}
      confirmLabel={t('mockExam.leave.confirm')}
      cancelLabel={t('mockExam.keepGoing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

import { isSameDay } from 'date-fns/isSameDay';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { selectNow } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import {
  selectSyncEnabled,
  selectSyncState,
  selectSyncStatus,
  setSyncEnabled,
} from '../../application/sync/syncState';
import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { useToast } from '../../components/Toast';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';

function useLastSyncedText(): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const lastSyncedAt = useAppSelector((state) => selectSyncState(state).lastSyncedAt);
  if (lastSyncedAt === null) return undefined;
  const time = formatDate(lastSyncedAt, 'time', language);
  if (isSameDay(lastSyncedAt, now)) return t('sync.lastSyncedToday', { time });
  return t('sync.lastSyncedOn', { date: formatDate(lastSyncedAt, 'monthDay', language), time });
}

export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const status = useAppSelector(selectSyncStatus);
  const enabled = useAppSelector(selectSyncEnabled);
  const lastSyncedText = useLastSyncedText();
  const unavailable = status === 'noAccount' || status === 'notConfigured';

  function getSubtitle(): string | undefined {
    if (status === 'synced') return lastSyncedText;
    const statusText = t(`sync.status.${status}`);
    return lastSyncedText && status !== 'syncing' ? `${statusText}\n${lastSyncedText}` : statusText;
  }

  function toggleSync(): void {
    if (unavailable) showToast(t(`sync.unavailable.${status}`));
    else dispatch(setSyncEnabled(!enabled));
  }

  return (
    <ListRow
      leading={<RowIcon icon={status === 'synced' || status === 'syncing' ? Cloud : CloudOff} />}
      title={t('sync.title')}
      subtitle={getSubtitle()}
      checked={enabled && !unavailable}
      onPress={toggleSync}
    />
  );
}

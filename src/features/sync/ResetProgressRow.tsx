import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { resetProgress } from '../../application/sync/resetProgress';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RowIcon } from '../../components/RowIcon';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../locales/hooks';

export function ResetProgressRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [confirmation, setConfirmation] = useState<'first' | 'second' | null>(null);

  function confirmStep(): void {
    if (confirmation === 'first') return setConfirmation('second');
    setConfirmation(null);
    if (dispatch(resetProgress())) showToast(t('sync.reset.done'));
  }

  return (
    <>
      <ListRow
        leading={<RowIcon icon={RotateCcw} color="error" />}
        title={t('sync.reset.title')}
        titleColor="error"
        onPress={() => setConfirmation('first')}
      />
      {confirmation && (
        <ConfirmSheet
          destructive
          title={t(`sync.reset.${confirmation}.title`)}
          message={t(`sync.reset.${confirmation}.message`)}
          confirmLabel={t(`sync.reset.${confirmation}.confirm`)}
          onConfirm={confirmStep}
          onCancel={() => setConfirmation(null)}
        >
          {confirmation === 'first' && <Note>{t('sync.reset.first.kept')}</Note>}
        </ConfirmSheet>
      )}
    </>
  );
}

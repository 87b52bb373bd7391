import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { deleteCloudData } from '../../application/sync/deleteCloudData';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RowIcon } from '../../components/RowIcon';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../locales/hooks';

export function DeleteCloudDataRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function deleteData(): Promise<void> {
    setStep('deleting');
    const outcome = await dispatch(deleteCloudData());
    setStep('idle');
    showToast(t(`sync.deletion.outcomes.${outcome}`));
  }

  return (
    <>
      <ListRow
        leading={<RowIcon icon={Trash} color="error" />}
        title={t('sync.deletion.title')}
        titleColor="error"
        subtitle={step === 'deleting' ? t('sync.deletion.deleting') : undefined}
        onPress={step === 'deleting' ? undefined : () => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmSheet
          destructive
          title={t('sync.deletion.confirmTitle')}
          message={t('sync.deletion.message')}
          confirmLabel={t('sync.deletion.confirm')}
          onConfirm={deleteData}
          onCancel={() => setStep('idle')}
        >
          <Note>{t('sync.deletion.kept')}</Note>
        </ConfirmSheet>
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { selectStorageStatus, storageStatusChanged } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';

export function WriteFailureSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storageStatus = useAppSelector(selectStorageStatus);
  if (storageStatus !== 'writeFailed') return null;

  function dismissFailure(): void {
    dispatch(storageStatusChanged('ready'));
  }

  return (
    <Sheet
      onClose={dismissFailure}
      footer={<Button label={t('app.writeFailed.confirm')} onPress={dismissFailure} />}
    >
      <Text role="alert" variant="heading" color="error">
        {t('app.writeFailed.title')}
      </Text>
      <Text color="secondaryText">{t('app.writeFailed.message')}</Text>
    </Sheet>
  );
}

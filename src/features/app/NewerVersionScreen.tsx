import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function NewerVersionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Download}
        title={t('app.newerVersion.title')}
        message={t('app.newerVersion.message')}
      />
    </Screen>
  );
}

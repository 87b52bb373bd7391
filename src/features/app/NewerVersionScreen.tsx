import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../locales/hooks';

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

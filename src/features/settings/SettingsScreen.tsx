import BookMarked from 'lucide-react-native/icons/book-marked';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAppSelector, useServices } from '../../application/hooks';
import { selectCatalog, selectIsPro } from '../../application/selectors/records';
import { BackHeader } from '../../components/headers';
import { KasaneMark } from '../../components/KasaneMark';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RowIcon } from '../../components/RowIcon';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteCloudDataRow } from '../sync/DeleteCloudDataRow';
import { ResetProgressRow } from '../sync/ResetProgressRow';
import { SyncRow } from '../sync/SyncRow';
import { DisplaySection } from './DisplaySection';
import { SettingsSection } from './SettingsSection';
import { StudySection } from './StudySection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { contentVersion } = useAppSelector(selectCatalog);
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <ListGroup>
        <ListRow
          leading={<KasaneMark size={36} />}
          title={t('settings.pro.title')}
          subtitle={t(isPro ? 'settings.pro.purchased' : 'settings.pro.offer')}
          onPress={() => navigation.navigate('Pro')}
        />
      </ListGroup>
      <StudySection />
      <DisplaySection />
      <SettingsSection title={t('settings.sections.data')}>
        <SyncRow />
        <ResetProgressRow />
        <DeleteCloudDataRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.app')}>
        <ListRow
          leading={<RowIcon icon={Shield} />}
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          leading={<RowIcon icon={BookMarked} />}
          title={t('settings.contentVersion')}
          value={String(contentVersion)}
        />
        <ListRow
          leading={<RowIcon icon={Smartphone} />}
          title={t('settings.appVersion')}
          value={appVersion}
        />
      </SettingsSection>
      <Note>{t('settings.colorNote')}</Note>
    </Screen>
  );
}

import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../application/hooks';
import { BrandWheel } from '../../components/BrandWheel';
import { BackHeader } from '../../components/headers';
import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';
import { SettingsSection } from './SettingsSection';

const NOTICE_KEYS = ['notices.unofficial', 'notices.content', 'notices.colors'] as const;
const PRIVACY_KEYS = [
  'privacy.device',
  'privacy.sync',
  'privacy.reports',
  'privacy.ads',
  'privacy.deletion',
] as const;
const CREDIT_KEYS = [
  'credits.colorNames',
  'credits.pccs',
  'credits.colorimetry',
  'credits.munsell',
  'credits.typeface',
] as const;

type StatementKey = (typeof NOTICE_KEYS | typeof PRIVACY_KEYS | typeof CREDIT_KEYS)[number];

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion, privacyPolicyUrl } = useServices();

  function renderStatement(key: StatementKey): ReactNode {
    return (
      <ListRow key={key} title={t(`about.${key}.title`)} subtitle={t(`about.${key}.message`)} />
    );
  }

  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <BrandWheel size={120} />
      <View accessible>
        <Text variant="heading" centered>
          {t('common.appName')}
        </Text>
        <Text variant="detail" color="secondaryText" centered>
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <SettingsSection title={t('about.sections.notices')}>
        {NOTICE_KEYS.map(renderStatement)}
      </SettingsSection>
      <SettingsSection title={t('about.sections.privacy')}>
        {PRIVACY_KEYS.map(renderStatement)}
        {privacyPolicyUrl ? <PrivacyPolicyRow url={privacyPolicyUrl} /> : null}
      </SettingsSection>
      <SettingsSection title={t('about.sections.credits')}>
        {CREDIT_KEYS.map(renderStatement)}
        <ListRow
          leading={<RowIcon icon={ScrollText} color="primary" />}
          title={t('about.licenses.link')}
          titleColor="primary"
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
    </Screen>
  );
}

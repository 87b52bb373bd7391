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

const NOTICE_IDS = ['unofficial', 'content', 'colors'] as const;
const PRIVACY_IDS = ['device', 'sync', 'reports', 'ads', 'deletion'] as const;
const CREDIT_IDS = ['colorNames', 'pccs', 'colorimetry', 'munsell', 'typeface'] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion, privacyPolicyUrl } = useServices();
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
        {NOTICE_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`about.notices.${id}.title`)}
            subtitle={t(`about.notices.${id}.message`)}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={t('about.sections.privacy')}>
        {PRIVACY_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`about.privacy.${id}.title`)}
            subtitle={t(`about.privacy.${id}.message`)}
          />
        ))}
        {privacyPolicyUrl ? <PrivacyPolicyRow url={privacyPolicyUrl} /> : null}
      </SettingsSection>
      <SettingsSection title={t('about.sections.credits')}>
        {CREDIT_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`about.credits.${id}.title`)}
            subtitle={t(`about.credits.${id}.message`)}
          />
        ))}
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

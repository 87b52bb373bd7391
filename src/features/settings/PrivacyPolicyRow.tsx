import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../locales/hooks';

export function PrivacyPolicyRow({ url }: Readonly<{ url: string }>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  return (
    <ListRow
      leading={<RowIcon icon={ExternalLink} color="primary" />}
      title={t('about.privacyPolicy')}
      titleColor="primary"
      onPress={() => Linking.openURL(url).catch(() => showToast(t('about.linkFailed', { url })))}
    />
  );
}

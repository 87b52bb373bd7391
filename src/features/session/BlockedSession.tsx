import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { UpgradePrompt } from './UpgradePrompt';

/** The content of a session screen when only new items are left and the allowance is used up. */
export function BlockedSession(props: ComponentProps<typeof UpgradePrompt>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <ListGroup>
        <ListRow leading={<IconTile icon={CirclePause} />} title={t('session.blocked.title')} />
      </ListGroup>
      <UpgradePrompt {...props} note={t('session.blocked.message')} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});

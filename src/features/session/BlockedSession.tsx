import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ComponentProps, ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../locales/hooks';
import { UpgradePrompt } from './UpgradePrompt';

/** The content of a session screen when only new items are left and the allowance is used up. */
export function BlockedSession(props: ComponentProps<typeof UpgradePrompt>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CirclePause} />}
          title={t('session.blocked.title')}
          subtitle={t('session.blocked.message')}
        />
      </ListGroup>
      <UpgradePrompt {...props} />
    </>
  );
}

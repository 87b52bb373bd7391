import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTapGuard } from '../../components/useTapGuard';
import type { Session } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { useSourceName } from './useSourceName';

type DiscardSheetProps = Readonly<{
  pausedSession: Session;
  onDiscard: () => void;
  onResume: () => void;
  onClose: () => void;
}>;

export function DiscardSheet({
  pausedSession,
  onDiscard,
  onResume,
  onClose,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = useSourceName(pausedSession.source);
  const guardTap = useTapGuard();
  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label={t('session.discard.resume')} onPress={() => guardTap(onResume)} />
          <Button
            label={t('session.discard.confirm')}
            variant="tonal"
            onPress={() => guardTap(onDiscard)}
          />
          <Button label={t('common.cancel')} variant="text" onPress={() => guardTap(onClose)} />
        </>
      }
    >
      <Text role="heading" variant="heading">
        {t('session.discard.title')}
      </Text>
      <Text color="secondaryText">{t('session.discard.message', { name })}</Text>
    </Sheet>
  );
}

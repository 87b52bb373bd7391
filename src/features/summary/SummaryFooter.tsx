import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Row } from '../../components/Row';
import { useTapGuard } from '../../components/useTapGuard';
import type { SessionPlan } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { useSessionLauncher } from '../session/useSessionLauncher';

type SummaryFooterProps = Readonly<{ followUpPlan: SessionPlan; followUpLabel: string }>;

export function SummaryFooter({ followUpPlan, followUpLabel }: SummaryFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardTap = useTapGuard();
  const { launchSession, discardSheet } = useSessionLauncher('replace');
  const hasFollowUp = followUpPlan.itemIds.length > 0;
  return (
    <Footer>
      <Row>
        <Button
          flex
          variant={hasFollowUp ? 'tonal' : 'primary'}
          label={t('common.done')}
          onPress={() => guardTap(navigation.goBack)}
        />
        {hasFollowUp && (
          <Button
            flex
            label={followUpLabel}
            onPress={() => guardTap(() => launchSession(followUpPlan))}
          />
        )}
      </Row>
      {discardSheet}
    </Footer>
  );
}

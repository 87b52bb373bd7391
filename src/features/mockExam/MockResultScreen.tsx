import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { CloseHeader } from '../../components/headers';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTapGuard } from '../../components/useTapGuard';
import { isExpired, isMockSession } from '../../domain/mockExam';
import { getWeakAreaIds } from '../../domain/mockResult';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { useRouteSession } from '../session/useRouteSession';
import { AreaScores } from './AreaScores';
import { DrillButton } from './DrillButton';
import { ScoreCard } from './ScoreCard';
import { TimeBanner } from './TimeBanner';

export function MockResultScreen({ navigation, route }: StackScreenProps<'MockResult'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardTap = useTapGuard();
  const session = useRouteSession(route.params.sessionId);
  if (!isMockSession(session) || !session.result) return null;

  const { result } = session;
  const title = t('common.pair', {
    first: t('mockExam.result.title'),
    second: formatDate(result.finishedAt, 'monthDay', language),
  });
  return (
    <Screen
      header={
        <CloseHeader
          onClose={navigation.goBack}
          center={
            <Text role="heading" bold>
              {title}
            </Text>
          }
        />
      }
      footer={
        <Footer>
          <Row>
            {getWeakAreaIds(result.perArea).length > 0 && <DrillButton result={result} />}
            <Button
              flex
              label={t('mockExam.result.review')}
              onPress={() => guardTap(() => navigation.navigate('MockReview', route.params))}
            />
          </Row>
        </Footer>
      }
    >
      {isExpired(session, result.finishedAt) && (
        <Card variant="flush">
          <TimeBanner color="warning" message={t('mockExam.result.expired')} />
        </Card>
      )}
      <ScoreCard result={result} />
      <AreaScores perArea={result.perArea} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { MockSession } from '../../domain/mockExam';
import { getSessionCounts } from '../../domain/sessionStep';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { MockTimer } from './MockTimer';

export function RunningExamCard({ session }: Readonly<{ session: MockSession }>): ReactNode {
  const { t } = useTranslation();
  const endTime = formatDate(session.endsAt, 'time', useLanguage());
  const { answeredCount, totalCount } = getSessionCounts(
    session,
    useAppSelector(selectCatalog).hasItem,
  );
  return (
    <Card variant="lead">
      <View>
        <SectionLabel>{t('mockExam.running.title')}</SectionLabel>
        <Row spread>
          <MockTimer endsAt={session.endsAt} variant="title" />
          <Text variant="detail" color="secondaryText">
            {t('mockExam.running.endsAt', { time: endTime })}
          </Text>
        </Row>
      </View>
      <Meter
        label={t('mockExam.states.answered')}
        valueText={`${answeredCount} / ${totalCount}`}
        value={answeredCount}
        total={totalCount}
        color="primary"
      />
    </Card>
  );
}

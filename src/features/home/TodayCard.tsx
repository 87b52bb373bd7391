import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectDueQuestionCount } from '../../application/selectors/questions';
import { selectAreaCoverages, selectOverallCoverage } from '../../application/selectors/statistics';
import { selectTodayStatus } from '../../application/selectors/today';
import { AreaWheel } from '../../components/AreaWheel';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { DailyGoalMeter } from './DailyGoalMeter';
import { StudyButton } from './StudyButton';

const LARGE_WHEEL_MIN_WIDTH = 380;

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const compact = useWindowDimensions().width < LARGE_WHEEL_MIN_WIDTH;
  const status = useAppSelector(selectTodayStatus);
  const dueCount = useAppSelector(selectDueQuestionCount);
  return (
    <Card variant="lead">
      <Row gap={spacing.md}>
        <MasteryWheel size={compact ? 88 : 112} />
        <View style={styles.details}>
          <View>
            <Text role="heading" variant={compact ? 'subheading' : 'heading'}>
              {t(`home.status.${status}.title`, { count: dueCount })}
            </Text>
            <Text variant="detail" color="secondaryText">
              {t(`home.status.${status}.message`)}
            </Text>
          </View>
          <DailyGoalMeter />
        </View>
      </Row>
      <StudyButton />
    </Card>
  );
}

function MasteryWheel({ size }: Readonly<{ size: number }>): ReactNode {
  const { t } = useTranslation();
  const { masteredCount, totalCount } = useAppSelector(selectOverallCoverage);
  const percent = Math.floor((100 * masteredCount) / totalCount);
  const sectors = useAppSelector(selectAreaCoverages).map(({ area, coverage }) => ({
    areaId: area.id,
    tintFraction: coverage.seenCount / coverage.totalCount,
    solidFraction: coverage.masteredCount / coverage.totalCount,
  }));
  return (
    <View accessible role="img" aria-label={t('home.masteredPercent', { percent })}>
      <AreaWheel sectors={sectors} size={size}>
        <Text bold allowFontScaling={false} style={{ fontSize: size * 0.15 }}>{`${percent}%`}</Text>
      </AreaWheel>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 10 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import {
  selectGoalReachedBySession,
  selectStreakDays,
} from '../../application/selectors/statistics';
import { Card } from '../../components/Card';
import { Celebration } from '../../components/Celebration';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { DailyGoalMeter } from '../home/DailyGoalMeter';
import { WeekStrip } from './WeekStrip';

type SessionOverviewProps = Readonly<{
  sessionId: string;
  correctCount: number;
  answerCount: number;
  /** Names what `correctCount` counts, inside the ring. */
  scoreCaption: string;
  /** Replaced by the daily goal headline when the session reached the goal. */
  headline: string;
  detail: string;
}>;

/** The top of a quiz or flashcard summary: the score, the streak and the week. */
export function SessionOverview({
  sessionId,
  correctCount,
  answerCount,
  scoreCaption,
  headline,
  detail,
}: SessionOverviewProps): ReactNode {
  const { t } = useTranslation();
  const streakDays = useAppSelector(selectStreakDays);
  const reachedGoal = useAppSelector((state) => selectGoalReachedBySession(state, sessionId));
  const shortWindow = useIsShortWindow();
  const hasThreeDigits = answerCount > 99;
  const ringSize = shortWindow && !hasThreeDigits ? 120 : 152;

  return (
    <>
      <View style={[styles.overview, shortWindow && styles.compactOverview]}>
        <View
          accessible
          aria-label={t('summary.score', {
            correct: correctCount,
            total: answerCount,
            caption: scoreCaption,
          })}
          style={styles.ring}
        >
          <ProgressRing fraction={correctCount / answerCount} size={ringSize}>
            <Text
              variant={shortWindow || hasThreeDigits ? 'title' : 'display'}
              allowFontScaling={false}
            >
              {correctCount}
              <Text
                color="secondaryText"
                allowFontScaling={false}
                style={styles.total}
              >{` / ${answerCount}`}</Text>
            </Text>
            <Text variant="detail" color="secondaryText" allowFontScaling={false}>
              {scoreCaption}
            </Text>
          </ProgressRing>
          {(reachedGoal || correctCount === answerCount) && <Celebration radius={ringSize * 0.7} />}
        </View>
        <Text role="heading" variant={shortWindow ? 'heading' : 'title'} centered>
          {reachedGoal ? t('summary.headline.goalReached') : headline}
        </Text>
        <Text color="secondaryText" centered>
          {t('common.pair', { first: detail, second: t('summary.streak', { count: streakDays }) })}
        </Text>
      </View>
      <Card>
        <WeekStrip />
        <DailyGoalMeter />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'center', paddingTop: spacing.xxl },
  compactOverview: { paddingTop: spacing.md },
  ring: { marginBottom: spacing.md },
  total: { fontSize: 18, lineHeight: undefined },
});

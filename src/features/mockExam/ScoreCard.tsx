import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { getPassScore } from '../../domain/mockResult';
import type { MockResult } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { getVerdict } from './verdict';

/** The verdict moves below the ring when less than this, times the font scale, is left beside it. */
const MIN_VERDICT_WIDTH = 120;

function formatPassMargin({ score, total }: MockResult, t: TFunction): string {
  const margin = score - getPassScore(total);
  if (margin === 0) return t('mockExam.result.atMark');
  return t(margin > 0 ? 'mockExam.result.aboveMark' : 'mockExam.result.belowMark', {
    count: Math.abs(margin),
  });
}

export function ScoreCard({ result }: Readonly<{ result: MockResult }>): ReactNode {
  const { score, total, percent, passed } = result;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const narrow = useIsNarrowWindow();
  const { labelKey, color } = getVerdict(result);
  const scoreLabel = t('mockExam.result.score', { score, total, percent });
  useAnnouncement(`${scoreLabel}. ${t('mockExam.result.estimate')}: ${t(labelKey)}`);

  return (
    <Card variant="lead" style={styles.card}>
      <View accessible role="img" aria-label={scoreLabel}>
        <ProgressRing fraction={percent / 100} size={narrow ? 96 : 120} color={color}>
          <Text
            variant={narrow ? 'heading' : 'title'}
            allowFontScaling={false}
          >{`${percent}%`}</Text>
          <Text
            variant="detail"
            color="secondaryText"
            allowFontScaling={false}
            style={styles.score}
          >{`${score} / ${total}`}</Text>
        </ProgressRing>
      </View>
      <View accessible style={[styles.verdict, { flexBasis: MIN_VERDICT_WIDTH * fontScale }]}>
        <SectionLabel>{t('mockExam.result.estimate')}</SectionLabel>
        <Text variant={passed ? 'title' : 'heading'} color={color}>
          {t(labelKey)}
        </Text>
        <Text variant="detail" color="secondaryText">
          {formatPassMargin(result, t)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  score: { marginTop: -spacing.xs },
  verdict: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

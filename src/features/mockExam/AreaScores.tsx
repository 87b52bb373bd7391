import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAnimatedFraction } from '../../components/useAnimatedFraction';
import { MOCK_EXAM } from '../../domain/mockExam';
import { getWeakAreaIds } from '../../domain/mockResult';
import type { AreaScore } from '../../domain/session';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { applyOpacity, getAreaColor, radius, spacing } from '../../theme/tokens';

export function AreaScores({ perArea }: Readonly<{ perArea: readonly AreaScore[] }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const weakAreaIds = getWeakAreaIds(perArea);
  return (
    <>
      <Row spread>
        <SectionLabel>{t('mockExam.result.areas')}</SectionLabel>
        <Row gap={6}>
          <View style={styles.passMarker} />
          <Text variant="label" color="secondaryText">
            {t('mockExam.result.passLine', { percent: MOCK_EXAM.passPercent })}
          </Text>
        </Row>
      </Row>
      <Card>
        {perArea.map((areaScore) => (
          <AreaScoreRow
            key={areaScore.areaId}
            {...areaScore}
            weak={weakAreaIds.includes(areaScore.areaId)}
          />
        ))}
      </Card>
    </>
  );
}

function AreaScoreRow({
  areaId,
  correct,
  total,
  weak,
}: AreaScore & Readonly<{ weak: boolean }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useAppSelector(selectCatalog).getArea(areaId).name[useLanguage()];
  const labelParts = [
    name,
    t('mockExam.result.areaScore', { correct, total }),
    ...(weak ? [t('mockExam.result.weak')] : []),
  ];
  return (
    <View accessible role="img" aria-label={labelParts.join(', ')} style={styles.row}>
      <Row style={styles.labelRow}>
        <Text bold={weak} style={styles.name}>
          {name}
        </Text>
        {weak && <Pill color="warning" label={t('mockExam.result.weak')} />}
        <Text
          variant="detail"
          color="secondaryText"
          style={styles.score}
        >{`${correct} / ${total}`}</Text>
      </Row>
      <AccuracyBar fraction={correct / total} color={getAreaColor(areaId)} />
    </View>
  );
}

function AccuracyBar({
  fraction,
  color,
}: Readonly<{ fraction: number; color: string }>): ReactNode {
  const styles = useStyles();
  const animatedFraction = useAnimatedFraction(fraction);
  const scale = useAnimatedStyle(() => ({ transform: [{ scaleX: animatedFraction.get() }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, scale]}>
        <LinearGradient
          colors={[applyOpacity(color, 0.5), color]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      </Animated.View>
      <View style={[styles.passMarker, styles.passPosition]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { gap: 5 },
  labelRow: { minHeight: 26 },
  name: { flexShrink: 1, fontSize: 14 },
  score: { flexShrink: 0, marginLeft: 'auto' },
  track: { justifyContent: 'center', borderRadius: radius.pill, backgroundColor: palette.track },
  fill: { transformOrigin: 'left' },
  gradient: { height: 10, borderRadius: 5 },
  passMarker: { width: 2, height: spacing.lg, borderRadius: 1, backgroundColor: palette.mutedText },
  passPosition: { position: 'absolute', left: `${MOCK_EXAM.passPercent}%` },
}));

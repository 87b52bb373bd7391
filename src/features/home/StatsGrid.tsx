import Award from 'lucide-react-native/icons/award';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import {
  selectBestMockResult,
  selectOverallCoverage,
  selectOverallTotals,
  selectStreakDays,
} from '../../application/selectors/statistics';
import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/iconType';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { getAccuracyPercent } from '../../domain/statistics';
import { formatStudyTime } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { getStatFontSize, TILE_GAP, TILE_ICON_SIZE, TILE_PADDING } from './statFontSize';

export function StatsGrid(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useAppSelector(selectOverallTotals);
  const { masteredCount } = useAppSelector(selectOverallCoverage);
  const streakDays = useAppSelector(selectStreakDays);
  const bestResult = useAppSelector(selectBestMockResult);
  const accuracy = getAccuracyPercent(totals);

  return (
    <View style={styles.grid}>
      <StatTile
        testID="stat-answered"
        icon={PencilLine}
        label={t('home.stats.answered')}
        value={totals.answerCount.toLocaleString(language)}
      />
      <StatTile
        testID="stat-accuracy"
        icon={Target}
        label={t('home.stats.accuracy')}
        value={accuracy === null ? null : `${accuracy}%`}
      />
      <StatTile
        testID="stat-mastered"
        icon={Award}
        label={t('home.stats.mastered')}
        value={String(masteredCount)}
      />
      <StatTile
        testID="stat-study-time"
        icon={Clock}
        label={t('home.stats.studyTime')}
        value={formatStudyTime(totals.studySeconds)}
      />
      <StatTile
        testID="stat-streak"
        icon={Flame}
        label={t('home.stats.streak')}
        value={String(streakDays)}
      />
      <StatTile
        testID="stat-best-mock-score"
        icon={Trophy}
        label={t('home.stats.bestMockScore')}
        value={bestResult && `${bestResult.score}/${bestResult.total}`}
      />
    </View>
  );
}

type StatTileProps = Readonly<{
  testID: string;
  icon: IconComponent;
  label: string;
  value: string | null;
}>;

function StatTile({ testID, icon: Icon, label, value }: StatTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const narrow = useIsNarrowWindow();
  const text = value ?? '–';
  const fontSize = getStatFontSize(text, useWindowDimensions());
  return (
    <Card
      testID={testID}
      accessible
      aria-label={`${label}, ${value ?? t('home.stats.none')}`}
      style={[styles.tile, narrow && styles.narrowTile]}
    >
      <Icon size={TILE_ICON_SIZE} color={palette.primary} />
      <View style={styles.texts}>
        <Text
          bold
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {text}
        </Text>
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_PADDING,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.sm,
  },
  narrowTile: { gap: 6, paddingLeft: 10 },
  texts: { flex: 1, alignSelf: 'flex-start', marginRight: -TILE_PADDING / 2 },
});

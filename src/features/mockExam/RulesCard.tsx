import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import type { IconComponent } from '../../components/iconType';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { MOCK_EXAM } from '../../domain/mockExam';
import { useTranslation } from '../../locales/hooks';
import { areaColors, radius, spacing } from '../../theme/tokens';

export function RulesCard(): ReactNode {
  const { t } = useTranslation();
  const shortWindow = useIsShortWindow();
  const { questionCount, durationMinutes, passPercent } = MOCK_EXAM;
  return (
    <Card variant="lead">
      <Row spread gap={0} style={styles.rules}>
        <Rule
          icon={ListChecks}
          value={`${questionCount}`}
          label={t('mockExam.rules.questionCount')}
        />
        <Rule icon={Timer} value={`${durationMinutes}`} label={t('mockExam.rules.duration')} />
        <Rule icon={Target} value={`${passPercent}%`} label={t('mockExam.rules.passMark')} />
      </Row>
      <Row gap={3}>
        {areaColors.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.areaSegment, { backgroundColor }]} />
        ))}
      </Row>
      <Text variant={shortWindow ? 'detail' : 'body'} color="secondaryText">
        {t('mockExam.rules.description')}
      </Text>
    </Card>
  );
}

type RuleProps = Readonly<{ icon: IconComponent; value: string; label: string }>;

function Rule({ icon, value, label }: RuleProps): ReactNode {
  const shortWindow = useIsShortWindow();
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.rule}>
      {!shortWindow && <IconTile icon={icon} />}
      <Text variant="title" centered style={styles.value}>
        {value}
      </Text>
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { rowGap: spacing.md, paddingVertical: spacing.xs },
  rule: { flexGrow: 1, alignItems: 'center' },
  value: { minWidth: 80, marginTop: spacing.xs },
  areaSegment: { flex: 1, height: 8, borderRadius: radius.pill },
});

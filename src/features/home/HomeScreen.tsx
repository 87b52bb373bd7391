import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectIsPro } from '../../application/selectors/records';
import { IconButton } from '../../components/IconButton';
import { KasaneMark } from '../../components/KasaneMark';
import { Row } from '../../components/Row';
import { Screen, screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ExamCountdown } from '../examDate/ExamCountdown';
import { AdBanner } from '../pro/AdBanner';
import { AllowanceCard } from './AllowanceCard';
import { ResumeList } from './ResumeList';
import { StatsGrid } from './StatsGrid';
import { TodayCard } from './TodayCard';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen
      header={
        <Row gap={spacing.xs} style={[screenStyles.column, styles.header]}>
          <Row spread style={styles.titles}>
            <Row>
              <KasaneMark size={30} />
              <Text role="heading" variant="heading">
                {t('common.appName')}
              </Text>
            </Row>
            <ExamCountdown />
          </Row>
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
      footer={<AdBanner />}
    >
      <TodayCard />
      <ResumeList />
      {!isPro && <AllowanceCard />}
      <StatsGrid />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: spacing.edge, paddingRight: spacing.sm },
  titles: { flex: 1 },
});

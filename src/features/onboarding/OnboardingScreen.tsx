import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectStudySettings } from '../../application/selectors/records';
import { completeOnboarding } from '../../application/settingsThunks';
import { BrandWheel } from '../../components/BrandWheel';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { DAILY_GOALS, type StudySettingsEdit } from '../../domain/settings';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ExamDateRow } from '../examDate/ExamDateRow';

const SHORT_WINDOW_HEIGHT = 780;

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const compact = height < SHORT_WINDOW_HEIGHT;
  const [settingsEdit, setSettingsEdit] = useState<StudySettingsEdit>({});
  const settings = { ...useAppSelector(selectStudySettings), ...settingsEdit };

  function startStudying(): void {
    // After the first tap of a double tap, Home has the focus.
    if (!navigation.isFocused()) return;
    if (dispatch(completeOnboarding(settingsEdit))) navigation.replace('Tabs');
  }

  return (
    <Screen
      footer={
        <Footer>
          <Button label={t('onboarding.start')} onPress={startStudying} />
        </Footer>
      }
    >
      <View style={[styles.hero, { gap: compact ? spacing.md : spacing.xl }]}>
        <BrandWheel size={height * (compact ? 0.26 : 0.3)} />
        <View style={styles.texts}>
          <Text role="heading" variant={compact ? 'heading' : 'title'} centered>
            {t('onboarding.title')}
          </Text>
          <Text color="secondaryText" centered>
            {t('onboarding.message')}
          </Text>
        </View>
      </View>
      <Row spread>
        <SectionLabel>{t('settings.dailyGoal.title')}</SectionLabel>
        <Text variant="label" color="secondaryText">
          {t('onboarding.goalUnit')}
        </Text>
      </Row>
      <SegmentedControl
        label={t('settings.dailyGoal.title')}
        values={DAILY_GOALS}
        selectedValue={settings.dailyGoal}
        getLabel={String}
        onChange={(dailyGoal) => setSettingsEdit({ ...settingsEdit, dailyGoal })}
      />
      <ListGroup>
        <ExamDateRow
          examDate={settings.examDate}
          placeholder={t('onboarding.optional')}
          onChange={(examDate) => setSettingsEdit({ ...settingsEdit, examDate })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  texts: { gap: spacing.sm },
});

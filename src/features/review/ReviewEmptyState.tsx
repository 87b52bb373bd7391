import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectForecast, selectQuestionAllowance } from '../../application/selectors/questions';
import { Button } from '../../components/Button';
import { CorrectIcon } from '../../components/CorrectIcon';
import { EmptyState } from '../../components/EmptyState';
import type { ReviewTab } from '../../domain/review';
import { useTranslation } from '../../locales/hooks';

const ICONS = { due: CorrectIcon, wrong: Sparkles, bookmarked: Bookmark };

export function ReviewEmptyState({ tab }: Readonly<{ tab: ReviewTab }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingAllowance = useAppSelector(selectQuestionAllowance);
  const [todayCount = 0, tomorrowCount = 0] = useAppSelector(selectForecast).map(
    ({ dueCount }) => dueCount,
  );

  function getTexts(): { title: string; message: string } {
    const title = t(`review.empty.${tab}.title`);
    if (tab === 'due' && todayCount > 0) {
      return {
        title: t('review.empty.dueLaterTodayTitle'),
        message: t('review.empty.dueLaterToday', { count: todayCount }),
      };
    }
    if (tab === 'due' && tomorrowCount > 0) {
      return { title, message: t('review.empty.dueTomorrow', { count: tomorrowCount }) };
    }
    return { title, message: t(`review.empty.${tab}.message`) };
  }

  return (
    <EmptyState icon={ICONS[tab]} {...getTexts()}>
      <Button
        variant="tonal"
        label={t(remainingAllowance > 0 ? 'review.empty.action' : 'upgrade.practiceSeen')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Topics' })}
      />
    </EmptyState>
  );
}

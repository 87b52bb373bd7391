import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { revealItem } from '../../application/answerThunks';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectReviewSets } from '../../application/selectors/questions';
import { TabHeader } from '../../components/headers';
import { Screen, screenStyles } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { REVIEW_TABS } from '../../domain/review';
import { useTranslation } from '../../locales/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { UpgradePrompt } from '../session/UpgradePrompt';
import { ForecastCard } from './ForecastCard';
import { QuestionList } from './QuestionList';
import { ReviewEmptyState } from './ReviewEmptyState';
import { ReviewFooter } from './ReviewFooter';

export function ReviewScreen({ navigation, route }: TabScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reviewSets = useAppSelector(selectReviewSets);
  const [blockedQuestionId, setBlockedQuestionId] = useState<string | null>(null);
  const tab = route.params?.tab ?? 'due';
  const questionIds = reviewSets[tab].map(({ itemId }) => itemId);

  // The detail screen shows the answer, so a bookmarked new question uses the allowance here.
  function openQuestion(questionId: string): void {
    const outcome = dispatch(revealItem(questionId));
    setBlockedQuestionId(outcome === 'blocked' ? questionId : null);
    if (outcome === 'saved') navigation.navigate('QuestionDetail', { questionId });
  }

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title={t('review.title')} />}
      footer={questionIds.length > 0 && <ReviewFooter tab={tab} questionIds={questionIds} />}
    >
      <View style={[screenStyles.column, styles.tabs]}>
        <SegmentedControl
          role="tab"
          label={t('review.title')}
          values={REVIEW_TABS}
          selectedValue={tab}
          getLabel={(value) => t(`review.tabs.${value}`, { count: reviewSets[value].length })}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <QuestionList
        key={tab}
        questionIds={questionIds}
        header={tab === 'due' && questionIds.length > 0 ? <ForecastCard /> : undefined}
        emptyState={<ReviewEmptyState tab={tab} />}
        onOpen={openQuestion}
      />
      {blockedQuestionId !== null && (
        <UpgradePrompt
          itemKind="question"
          onUnlock={() => openQuestion(blockedQuestionId)}
          onClose={() => setBlockedQuestionId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.edge, paddingBottom: spacing.md },
});

import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectMockItems } from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { CorrectIcon } from '../../components/CorrectIcon';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/headers';
import { Note } from '../../components/Note';
import { Screen, screenStyles } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  countMockItems,
  getMockReviewSets,
  MOCK_REVIEW_FILTERS,
  type MockReviewFilter,
} from '../../domain/mockItems';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useRouteSession } from '../session/useRouteSession';
import { MockReviewItem } from './MockReviewItem';

const EMPTY_ICONS = { all: ListChecks, wrong: CorrectIcon, flagged: Flag };

export function MockReviewScreen({ route }: StackScreenProps<'MockReview'>): ReactNode {
  const { t } = useTranslation();
  const session = useRouteSession(route.params.sessionId);
  const items = useAppSelector((state) => session && selectMockItems(state, session));
  const [filter, setFilter] = useState<MockReviewFilter>('all');
  if (!items) return null;

  const reviewSets = getMockReviewSets(items);
  const blankCount = countMockItems(items).unanswered;
  return (
    <Screen scrollable={false} header={<BackHeader title={t('mockExam.review.title')} />}>
      <View style={[screenStyles.column, styles.filters]}>
        <SegmentedControl
          role="tab"
          label={t('mockExam.review.title')}
          values={MOCK_REVIEW_FILTERS}
          selectedValue={filter}
          getLabel={(value) =>
            t(`mockExam.review.filters.${value}`, { count: reviewSets[value].length })
          }
          onChange={setFilter}
        />
        {filter === 'wrong' && blankCount > 0 && (
          <Note>{t('mockExam.review.includesBlanks', { count: blankCount })}</Note>
        )}
      </View>
      <FlatList
        key={filter}
        data={reviewSets[filter]}
        keyExtractor={({ question }) => question.id}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <MockReviewItem item={item} />}
        ListEmptyComponent={
          <View style={screenStyles.content}>
            <EmptyState
              icon={EMPTY_ICONS[filter]}
              title={t(`mockExam.review.empty.${filter}.title`)}
              message={t(`mockExam.review.empty.${filter}.message`)}
            >
              {filter !== 'all' && (
                <Button
                  variant="tonal"
                  label={t('mockExam.review.showAll')}
                  onPress={() => setFilter('all')}
                />
              )}
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingBottom: spacing.md },
  list: { flexGrow: 1 },
});

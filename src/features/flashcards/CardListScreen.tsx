import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { selectNow } from '../../application/deviceSlice';
import { useAppSelector } from '../../application/hooks';
import { selectCatalog, selectProgressById } from '../../application/selectors/records';
import { BackHeader } from '../../components/headers';
import { Screen, screenStyles } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { searchCards } from '../../content/cardSearch';
import {
  CARD_FILTERS,
  getCardStatus,
  matchesFilter,
  type CardFilter,
} from '../../domain/cardStatus';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useSessionLauncher } from '../session/useSessionLauncher';
import { AllowancePill } from './AllowancePill';
import { CardListEmptyState } from './CardListEmptyState';
import { CardUpgradePrompt } from './CardUpgradePrompt';
import { LIST_CARD_INSET, ListCard } from './ListCard';
import { COLUMN_COUNTS, getListLayout } from './listLayout';
import { useListFlips } from './useListFlips';

const INITIAL_CARD_COUNT = 10;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 3;

export function CardListScreen({ route }: StackScreenProps<'CardList'>): ReactNode {
  const { deck } = route.params;
  const { t } = useTranslation();
  const layout = getListLayout(deck, useWindowDimensions().fontScale);
  const deckCards = useAppSelector(selectCatalog).listDeckCards(deck);
  const progressById = useAppSelector(selectProgressById);
  const now = useAppSelector(selectNow);
  const { launchSession, discardSheet } = useSessionLauncher();
  const { flippedById, blockedCard, flipCard, resetFlips, clearBlockedCard } = useListFlips();
  const [filter, setFilter] = useState<CardFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const foundCards = useMemo(
    () => searchCards(deckCards, deferredQuery),
    [deckCards, deferredQuery],
  );
  const entries = foundCards.map((card) => ({
    card,
    status: getCardStatus(progressById.get(card.id), now),
  }));
  // A flip makes a new card seen, but it must stay under the New filter to be read.
  const visibleEntries = entries.filter(
    ({ card, status }) => matchesFilter(status, filter) || card.id in flippedById,
  );

  function getFilterLabel(value: CardFilter): string {
    const count = entries.filter(({ status }) => matchesFilter(status, value)).length;
    return t(`flashcards.list.filters.${value}`, { count });
  }

  function changeFilter(value: CardFilter): void {
    setFilter(value);
    resetFlips();
  }

  function showAllCards(): void {
    setQuery('');
    changeFilter('all');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen
        scrollable={false}
        header={
          <BackHeader title={t(`common.decks.${deck}`)}>
            <View style={styles.allowance}>
              <AllowancePill />
            </View>
          </BackHeader>
        }
      >
        <View style={[screenStyles.column, styles.controls]}>
          <SearchField
            label={t('flashcards.list.search')}
            clearLabel={t('flashcards.list.clearSearch')}
            value={query}
            onChange={setQuery}
          />
          <SegmentedControl
            role="tab"
            label={t('flashcards.list.filter')}
            values={CARD_FILTERS}
            selectedValue={filter}
            getLabel={getFilterLabel}
            onChange={changeFilter}
          />
        </View>
        {/* The key returns the list to its top, and permits a change of `numColumns`. */}
        <FlatList
          key={`${layout}/${filter}/${deferredQuery}`}
          data={visibleEntries}
          numColumns={COLUMN_COUNTS[layout]}
          initialNumToRender={INITIAL_CARD_COUNT / COLUMN_COUNTS[layout]}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenStyles.content, styles.list]}
          keyExtractor={({ card }) => card.id}
          renderItem={({ item }) => (
            <ListCard
              {...item}
              layout={layout}
              flipped={flippedById[item.card.id]}
              onFlip={flipCard}
            />
          )}
          ListEmptyComponent={
            <CardListEmptyState
              filter={filter}
              searching={deferredQuery.trim() !== ''}
              onShowAll={showAllCards}
            />
          }
        />
        {blockedCard && (
          <CardUpgradePrompt
            deck={deck}
            onLaunch={launchSession}
            onUnlock={() => flipCard(blockedCard, true)}
            onClose={clearBlockedCard}
          />
        )}
        {discardSheet}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  allowance: { maxWidth: '45%', marginRight: spacing.md },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.edge - LIST_CARD_INSET },
});

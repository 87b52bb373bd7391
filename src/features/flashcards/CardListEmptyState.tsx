import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CorrectIcon } from '../../components/CorrectIcon';
import { EmptyState } from '../../components/EmptyState';
import type { CardFilter } from '../../domain/cardStatus';
import { useTranslation } from '../../locales/hooks';

type CardListEmptyStateProps = Readonly<{
  filter: CardFilter;
  searching: boolean;
  onShowAll: () => void;
}>;

export function CardListEmptyState({
  filter,
  searching,
  onShowAll,
}: CardListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const filterReason = filter === 'new' ? 'noNew' : 'noDue';
  const reason = searching ? 'noMatch' : filterReason;
  return (
    <EmptyState
      icon={searching ? Search : CorrectIcon}
      title={t(`flashcards.list.${reason}.title`)}
      message={t(`flashcards.list.${reason}.message`)}
    >
      <Button variant="tonal" label={t('flashcards.list.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { DeckId } from '../../domain/items';
import { useTranslation } from '../../locales/hooks';

export function CardListButton({ deck }: Readonly<{ deck: DeckId }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={List}
      label={t('flashcards.deck.openList', { name: t(`common.decks.${deck}`) })}
      onPress={() => navigation.navigate('CardList', { deck })}
    />
  );
}

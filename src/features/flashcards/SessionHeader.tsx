import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { CloseHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getSessionDeck } from '../../domain/flashcardSession';
import type { Session } from '../../domain/session';
import { getSessionCounts } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { CardListButton } from './CardListButton';

type SessionHeaderProps = Readonly<{ session: Session; canUndo: boolean; onUndo: () => void }>;

export function SessionHeader({ session, canUndo, onUndo }: SessionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasItem } = useAppSelector(selectCatalog);
  const {
    answeredCount,
    nextPosition: position,
    totalCount: total,
  } = getSessionCounts(session, hasItem);
  return (
    <CloseHeader
      onClose={navigation.goBack}
      progress={{ value: answeredCount, total }}
      center={
        answeredCount < total && (
          <Text bold aria-label={t('flashcards.session.position', { position, total })}>
            {`${position} / ${total}`}
          </Text>
        )
      }
    >
      <IconButton
        icon={Undo2}
        label={t('flashcards.session.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <CardListButton deck={getSessionDeck(session)} />
    </CloseHeader>
  );
}

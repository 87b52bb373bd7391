import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { CloseHeader } from '../../components/headers';
import { Text } from '../../components/Text';
import { findAnswer, type Session } from '../../domain/session';
import { getSessionCounts } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { ReportButton } from '../report/ReportButton';
import { BookmarkButton } from '../session/BookmarkButton';

type QuizHeaderProps = Readonly<{ session: Session; questionId: string; onClose: () => void }>;

export function QuizHeader({ session, questionId, onClose }: QuizHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { answeredCount, nextPosition, totalCount } = getSessionCounts(
    session,
    useAppSelector(selectCatalog).hasItem,
  );
  const position = findAnswer(session, questionId) ? answeredCount : nextPosition;
  return (
    <CloseHeader
      onClose={onClose}
      progress={{ value: answeredCount, total: totalCount }}
      center={
        <Text
          bold
          aria-label={t('quiz.position', { position, total: totalCount })}
        >{`${position} / ${totalCount}`}</Text>
      }
    >
      <BookmarkButton questionId={questionId} />
      <ReportButton itemId={questionId} />
    </CloseHeader>
  );
}

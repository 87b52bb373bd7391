import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../application/hooks';
import { selectSessionCounts } from '../../application/selectors/sessionSteps';
import { CloseHeader } from '../../components/headers';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import { ReportButton } from '../report/ReportButton';
import { BookmarkButton } from '../session/BookmarkButton';
import { useSessionAnswer } from './useSessionAnswer';

type QuizHeaderProps = Readonly<{ sessionId: string; questionId: string; onClose: () => void }>;

export function QuizHeader({ sessionId, questionId, onClose }: QuizHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { answeredCount, nextPosition, totalCount } = useAppSelector(
    (state) => selectSessionCounts(state, sessionId),
    shallowEqual,
  );
  const position = useSessionAnswer(sessionId, questionId) ? answeredCount : nextPosition;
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
      {/* As one memoized child, they let the bar skip the render that an answer causes. */}
      <>
        <BookmarkButton questionId={questionId} />
        <ReportButton itemId={questionId} />
      </>
    </CloseHeader>
  );
}

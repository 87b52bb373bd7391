import type { ReactNode } from 'react';

import { selectNow } from '../../application/deviceSlice';
import { useAppSelector } from '../../application/hooks';
import { selectCatalog, selectProgressById } from '../../application/selectors/records';
import { selectSession } from '../../application/selectors/sessions';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/headers';
import { ChoiceList } from '../../components/question/ChoiceList';
import { Explanation } from '../../components/question/Explanation';
import { QuestionStem } from '../../components/question/QuestionStem';
import { RecallAnswer } from '../../components/question/RecallAnswer';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { isDue } from '../../domain/progress';
import { findAnswer } from '../../domain/session';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { ReportButton } from '../report/ReportButton';
import { BookmarkButton } from '../session/BookmarkButton';
import { QuestionTopic } from '../session/QuestionTopic';

/** Shows a question with its answer, without grading it. */
export function QuestionDetailScreen({ route }: StackScreenProps<'QuestionDetail'>): ReactNode {
  const { questionId, sessionId } = route.params;
  const { t } = useTranslation();
  const question = useAppSelector(selectCatalog).getQuestion(questionId);
  const session = useAppSelector((state) =>
    sessionId === undefined ? undefined : selectSession(state, sessionId),
  );

  return (
    <Screen
      header={
        <BackHeader title={t('review.detail.title')}>
          <BookmarkButton questionId={questionId} />
          <ReportButton itemId={questionId} />
        </BackHeader>
      }
    >
      <QuestionTopic question={question} />
      <QuestionStem question={question} revealed />
      {question.type === 'choice' && (
        <ChoiceList
          question={question}
          order={session?.choiceOrders[questionId]}
          chosen={session && findAnswer(session, questionId)?.chosen}
          revealed
        />
      )}
      <Card>
        {question.type === 'recall' ? (
          <RecallAnswer question={question} />
        ) : (
          <SectionLabel>{t('question.explanation')}</SectionLabel>
        )}
        <Explanation question={question} />
      </Card>
      <AnswerHistory questionId={questionId} />
    </Screen>
  );
}

function AnswerHistory({ questionId }: Readonly<{ questionId: string }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const progress = useAppSelector((state) => selectProgressById(state).get(questionId));
  if (!progress || progress.dueAt === null) return null;

  const history = t('review.detail.history', {
    correct: progress.totalCorrect,
    attempts: progress.totalAttempts,
  });
  const schedule = isDue(progress, now)
    ? t('review.detail.dueNow')
    : t('review.detail.dueOn', { date: formatDate(progress.dueAt, 'monthDay', language) });
  return (
    <Text variant="detail" color="secondaryText" centered>
      {t('common.pair', { first: history, second: schedule })}
    </Text>
  );
}

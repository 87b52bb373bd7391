import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { BackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { QuestionList } from '../review/QuestionList';
import { useRouteSession } from '../session/useRouteSession';

export function WrongAnswersScreen({
  navigation,
  route,
}: StackScreenProps<'WrongAnswers'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const catalog = useAppSelector(selectCatalog);
  const answers = useRouteSession(sessionId)?.answers ?? [];
  const questionIds = answers
    .filter(({ correct }) => !correct)
    .map(({ itemId }) => itemId)
    .filter(catalog.hasItem);
  return (
    <Screen scrollable={false} header={<BackHeader title={t('summary.wrongAnswersTitle')} />}>
      <QuestionList
        questionIds={questionIds}
        onOpen={(questionId) => navigation.navigate('QuestionDetail', { questionId, sessionId })}
      />
    </Screen>
  );
}

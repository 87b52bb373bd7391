import { partition } from 'es-toolkit/array/partition';
import type { TFunction } from 'i18next';
import Award from 'lucide-react-native/icons/award';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectFollowUpPlan } from '../../application/selectors/questions';
import { selectCatalog } from '../../application/selectors/records';
import { CorrectIcon } from '../../components/CorrectIcon';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDeferredMount } from '../../components/useDeferredMount';
import { getStudySeconds } from '../../domain/studyTime';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme/usePalette';
import { useRouteSession } from '../session/useRouteSession';
import { QuestionSection } from './QuestionSection';
import { SessionOverview } from './SessionOverview';
import { SummaryFooter } from './SummaryFooter';

/** The summary is not virtualized, and a longer list would not be read. */
const MAX_LISTED_CORRECT_COUNT = 20;

function getHeadline(correctCount: number, answerCount: number, t: TFunction): string {
  if (correctCount === answerCount) return t('summary.headline.allCorrect');
  return t(correctCount === 0 ? 'summary.headline.noneCorrect' : 'summary.headline.someCorrect');
}

function formatDuration(totalSeconds: number, t: TFunction): string {
  const duration = { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
  return t(duration.minutes > 0 ? 'summary.duration' : 'summary.shortDuration', duration);
}

export function SummaryScreen({ navigation, route }: StackScreenProps<'Summary'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const catalog = useAppSelector(selectCatalog);
  const session = useRouteSession(route.params.sessionId);
  const followUpPlan = useAppSelector((state) => session && selectFollowUpPlan(state, session));
  const correctListMounted = useDeferredMount();
  if (!session || !followUpPlan) return null;

  const answers = session.answers.filter(({ itemId }) => catalog.hasItem(itemId));
  const correctAnswers = answers.filter(({ correct }) => correct);
  const correctCount = correctAnswers.length;
  const wrongCount = answers.length - correctCount;
  const [masteredAnswers, otherCorrectAnswers] = partition(
    correctAnswers,
    ({ newlyMastered }) => newlyMastered,
  );

  return (
    <Screen
      footer={
        <SummaryFooter
          followUpPlan={followUpPlan}
          followUpLabel={t('summary.more', { count: followUpPlan.itemIds.length })}
        />
      }
    >
      {answers.length === 0 ? (
        <EmptyState
          icon={CorrectIcon}
          title={t('summary.empty.title')}
          message={t('summary.empty.message')}
        />
      ) : (
        <SessionOverview
          sessionId={session.id}
          correctCount={correctCount}
          answerCount={answers.length}
          scoreCaption={t('summary.correct')}
          headline={getHeadline(correctCount, answers.length, t)}
          detail={formatDuration(getStudySeconds(session), t)}
        />
      )}
      <QuestionSection
        label={t('summary.newlyMastered', { count: masteredAnswers.length })}
        icon={Award}
        answers={masteredAnswers}
      />
      {wrongCount > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={CircleX} color={palette.error} />}
            title={t('summary.wrongAnswers', { count: wrongCount })}
            subtitle={t('summary.wrongAnswersHint')}
            onPress={() => navigation.navigate('WrongAnswers', route.params)}
          />
        </ListGroup>
      )}
      {correctListMounted && otherCorrectAnswers.length <= MAX_LISTED_CORRECT_COUNT && (
        <QuestionSection label={t('summary.correctAnswers')} answers={otherCorrectAnswers} />
      )}
    </Screen>
  );
}

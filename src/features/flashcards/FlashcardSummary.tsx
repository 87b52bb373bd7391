import { partition } from 'es-toolkit/array/partition';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectDeckPlan } from '../../application/selectors/flashcards';
import { selectCatalog } from '../../application/selectors/records';
import { CorrectIcon } from '../../components/CorrectIcon';
import { EmptyState } from '../../components/EmptyState';
import { FadeInView } from '../../components/FadeInView';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDeferredMount } from '../../components/useDeferredMount';
import { getSessionDeck, listFirstAnswers } from '../../domain/flashcardSession';
import type { Session } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { SessionOverview } from '../summary/SessionOverview';
import { SummaryFooter } from '../summary/SummaryFooter';
import { SummarySection } from './SummarySection';

function getHeadline(correctCount: number, answerCount: number, t: TFunction): string {
  if (answerCount === 0) return t('summary.empty.title');
  if (correctCount === answerCount) return t('flashcards.summary.allKnown');
  return t(correctCount === 0 ? 'summary.headline.noneCorrect' : 'summary.headline.someCorrect');
}

type FlashcardSummaryProps = Readonly<{ session: Session; header?: ReactNode }>;

export function FlashcardSummary({ session, header }: FlashcardSummaryProps): ReactNode {
  const { t } = useTranslation();
  const deck = getSessionDeck(session);
  const { hasItem } = useAppSelector(selectCatalog);
  const followUpPlan = useAppSelector((state) => selectDeckPlan(state, deck));
  const answers = listFirstAnswers(session).filter(({ itemId }) => hasItem(itemId));
  const [correctAnswers, missedAnswers] = partition(answers, ({ correct }) => correct);
  const [masteredAnswers, knownAnswers] = partition(
    correctAnswers,
    ({ newlyMastered }) => newlyMastered,
  );
  const headline = getHeadline(correctAnswers.length, answers.length, t);
  useAnnouncement(headline);
  const sectionsMounted = useDeferredMount();

  return (
    <Screen
      header={header}
      footer={
        <SummaryFooter
          followUpPlan={followUpPlan}
          followUpLabel={t('flashcards.summary.more', { count: followUpPlan.itemIds.length })}
        />
      }
    >
      {answers.length === 0 ? (
        <EmptyState icon={CorrectIcon} title={headline} message={t('flashcards.summary.removed')} />
      ) : (
        <FadeInView style={styles.sections}>
          <SessionOverview
            sessionId={session.id}
            correctCount={correctAnswers.length}
            answerCount={answers.length}
            scoreCaption={t('flashcards.summary.caption')}
            headline={headline}
            detail={t(`common.decks.${deck}`)}
          />
          {sectionsMounted && (
            <>
              <SummarySection outcome="missed" answers={missedAnswers} />
              <SummarySection outcome="mastered" answers={masteredAnswers} />
              <SummarySection outcome="known" answers={knownAnswers} />
            </>
          )}
        </FadeInView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});

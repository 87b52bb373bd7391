import { useState, type ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectQuestionPool } from '../../application/selectors/questions';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { limitToAllowance } from '../../domain/allowance';
import { REVIEW_BATCH_SIZE, type ReviewTab } from '../../domain/review';
import { useTranslation } from '../../locales/hooks';
import { UpgradePrompt } from '../session/UpgradePrompt';
import { useSessionLauncher } from '../session/useSessionLauncher';

type ReviewFooterProps = Readonly<{ tab: ReviewTab; questionIds: readonly string[] }>;

export function ReviewFooter({ tab, questionIds }: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const { progressById, remainingAllowance } = useAppSelector(selectQuestionPool);
  const { launchSession, discardSheet } = useSessionLauncher();
  const [blocked, setBlocked] = useState(false);
  const servedIds = limitToAllowance(questionIds, progressById, remainingAllowance);
  const waitingCount = questionIds.length - servedIds.length;
  const count = servedIds.length;

  function startReview(size = count): void {
    setBlocked(count === 0);
    if (count === 0) return;
    launchSession({
      kind: 'review',
      source: { type: 'reviewTab', tab },
      itemIds: servedIds.slice(0, size),
    });
  }

  return (
    <Footer transparent>
      {waitingCount > 0 && <Note>{t('review.waiting', { count: waitingCount })}</Note>}
      {count > REVIEW_BATCH_SIZE ? (
        <Row>
          <Button
            flex
            variant="tonal"
            label={t('review.startAll', { count })}
            onPress={startReview}
          />
          <Button
            flex
            label={t('review.startBatch', { count: REVIEW_BATCH_SIZE })}
            onPress={() => startReview(REVIEW_BATCH_SIZE)}
          />
        </Row>
      ) : (
        <Button
          label={count === 0 ? t('review.startBlocked') : t('review.start', { count })}
          onPress={startReview}
        />
      )}
      {blocked && (
        <UpgradePrompt
          itemKind="question"
          onUnlock={startReview}
          onClose={() => setBlocked(false)}
        />
      )}
      {discardSheet}
    </Footer>
  );
}

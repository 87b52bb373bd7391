import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectProgressById } from '../../application/selectors/records';
import { MasteryDots } from '../../components/question/MasteryDots';
import { TopicLine } from '../../components/question/TopicLine';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Question } from '../../content/types';
import { useTranslation } from '../../locales/hooks';
import { useSourceName } from './useSourceName';

/** A question's area and subtopic, and its progress toward mastery. */
export function QuestionTopic({
  question,
  areaOnly,
}: Readonly<{ question: Question; areaOnly?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const { id, areaId, subtopic } = question;
  const areaName = useSourceName({ type: 'topic', topic: { areaId, subtopic: null } });
  const subtopicName = useSourceName({ type: 'topic', topic: { areaId, subtopic } });
  const consecutiveCorrect = useAppSelector(
    (state) => selectProgressById(state).get(id)?.consecutiveCorrect ?? 0,
  );
  const topicName = useIsNarrowWindow()
    ? subtopicName
    : t('question.topic', { areaName, subtopicName });
  return (
    <TopicLine areaId={areaId} label={areaOnly ? areaName : topicName}>
      <MasteryDots consecutiveCorrect={consecutiveCorrect} />
    </TopicLine>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectDueQuestionCount, selectTopicPool } from '../../application/selectors/questions';
import { selectPreferences } from '../../application/selectors/records';
import { isNew } from '../../domain/progress';
import type { SessionPlan, Topic } from '../../domain/session';
import type { TopicOptions } from '../../domain/topicSession';
import { useTranslation } from '../../locales/hooks';
import { UpgradePrompt } from '../session/UpgradePrompt';
import { ModePicker } from './ModePicker';

type TopicSheetProps = Readonly<{
  topic: Topic;
  onStart: (plan: SessionPlan) => void;
  onClose: () => void;
}>;

/** The mode picker, preceded by the upgrade prompt when the allowance withholds part of the topic. */
export function TopicSheet({ topic, onStart, onClose }: TopicSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questions, progressById, remainingAllowance } = useAppSelector((state) =>
    selectTopicPool(state, topic),
  );
  const dueCount = useAppSelector(selectDueQuestionCount);
  const { topicOptions } = useAppSelector(selectPreferences);
  const seenQuestions = questions.filter(({ id }) => !isNew(progressById.get(id)));
  const blocked = remainingAllowance === 0 && seenQuestions.length < questions.length;
  const [pickerOptions, setPickerOptions] = useState<TopicOptions | null>(
    blocked ? null : topicOptions,
  );

  function getAlternative(): ComponentProps<typeof UpgradePrompt>['alternative'] {
    const [seenQuestion] = seenQuestions;
    if (seenQuestion) {
      return {
        label: t('upgrade.practiceSeen'),
        onPress: () =>
          setPickerOptions({
            ...topicOptions,
            questionType: seenQuestion.type,
            unansweredOnly: false,
          }),
      };
    }
    if (dueCount === 0) return undefined;
    return {
      label: t('upgrade.reviewDue', { count: dueCount }),
      onPress() {
        onClose();
        navigation.navigate('Tabs', { screen: 'Review', params: { tab: 'due' } });
      },
    };
  }

  if (pickerOptions) {
    return (
      <ModePicker
        topic={topic}
        initialOptions={pickerOptions}
        onStart={onStart}
        onClose={onClose}
      />
    );
  }
  return (
    <UpgradePrompt
      itemKind="question"
      alternative={getAlternative()}
      onUnlock={() => setPickerOptions(topicOptions)}
      onClose={onClose}
    />
  );
}

import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ChoiceQuestion } from '../../content/types';
import { BUNDLE_CHOICE_ORDER } from '../../domain/session';
import { useTapGuard } from '../useTapGuard';
import { ChoiceList } from './ChoiceList';

type PinnedChoicesProps = Omit<ComponentProps<typeof ChoiceList>, 'onChoose'> &
  Readonly<{ onChoose: (question: ChoiceQuestion, choiceIndex: number) => void }>;

/**
 * The choices of one question in an `AnswerPanel`. In a full panel they scroll, and a reveal scrolls
 * toward the correct one.
 */
export const PinnedChoices = memo(function PinnedChoices({
  question,
  order = BUNDLE_CHOICE_ORDER,
  chosen,
  revealed,
  onChoose,
}: PinnedChoicesProps): ReactNode {
  const guardTap = useTapGuard();
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.flashScrollIndicators();
  }, []);

  const answerInLowerHalf = order.indexOf(question.answerIndex) >= order.length / 2;
  const deferredRevealed = useDeferredValue(revealed);
  useEffect(() => {
    if (!deferredRevealed) return;
    if (answerInLowerHalf) scrollView.current?.scrollToEnd({ animated: !reducedMotion });
    else scrollView.current?.scrollTo({ y: 0, animated: !reducedMotion });
  }, [answerInLowerHalf, deferredRevealed, reducedMotion]);

  return (
    <ScrollView ref={scrollView} alwaysBounceVertical={false} persistentScrollbar>
      <ChoiceList
        question={question}
        order={order}
        chosen={chosen}
        revealed={revealed}
        onChoose={(choiceIndex) => guardTap(() => onChoose(question, choiceIndex))}
      />
    </ScrollView>
  );
});

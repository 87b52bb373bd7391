import { memo, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ChoiceQuestion } from '../../content/types';
import { useTapGuard } from '../useTapGuard';
import { ChoiceList } from './ChoiceList';

type PinnedChoicesProps = Omit<ComponentProps<typeof ChoiceList>, 'onChoose'> &
  Readonly<{ onChoose: (question: ChoiceQuestion, choiceIndex: number) => void }>;

/** The choices of one question in an `AnswerPanel`. They scroll when the panel is full. */
export const PinnedChoices = memo(function PinnedChoices({
  question,
  onChoose,
  ...props
}: PinnedChoicesProps): ReactNode {
  const guardTap = useTapGuard();
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.flashScrollIndicators();
  }, []);

  return (
    <ScrollView ref={scrollView} alwaysBounceVertical={false} persistentScrollbar>
      <ChoiceList
        {...props}
        question={question}
        onChoose={(choiceIndex) => guardTap(() => onChoose(question, choiceIndex))}
      />
    </ScrollView>
  );
});

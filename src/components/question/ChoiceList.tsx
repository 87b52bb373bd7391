import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceQuestion } from '../../content/types';
import { BUNDLE_CHOICE_ORDER, type SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { ChoiceButton, type ChoiceState } from './ChoiceButton';
import { getChoiceColumnCount, CHOICE_GAP } from './choiceLayout';

/** Every index here is an index into `question.choices`, never a display position. */
type ChoiceListProps = Readonly<{
  question: ChoiceQuestion;
  order?: readonly number[];
  chosen?: SessionAnswer['chosen'];
  /** Marks the correct choice, and `chosen` if it is wrong. */
  revealed: boolean;
  onChoose?: (choiceIndex: number) => void;
}>;

export function ChoiceList({
  question,
  order = BUNDLE_CHOICE_ORDER,
  chosen,
  revealed,
  onChoose,
}: ChoiceListProps): ReactNode {
  const language = useLanguage();
  const viewport = useWindowDimensions();
  const labels = question.choices.map((choice) => choice[language]);
  const columnCount = question.choiceSwatches ? 2 : getChoiceColumnCount(labels, viewport);
  // The marks do not wait for the other choices to be dimmed, so `onChoose` can still follow a reveal.
  const disabled = useDeferredValue(revealed);

  function getChoiceState(choiceIndex: number): ChoiceState {
    if (revealed && choiceIndex === question.answerIndex) return 'correct';
    if (choiceIndex === chosen) return revealed ? 'wrong' : 'selected';
    return disabled ? 'dimmed' : 'idle';
  }

  return (
    <View style={styles.list}>
      {order.map((choiceIndex, displayIndex) => (
        <ChoiceButton
          key={displayIndex}
          choiceIndex={choiceIndex}
          displayIndex={displayIndex}
          columnCount={columnCount}
          label={labels[choiceIndex] ?? ''}
          swatches={question.choiceSwatches?.[choiceIndex]}
          state={getChoiceState(choiceIndex)}
          disabled={disabled}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: CHOICE_GAP },
});

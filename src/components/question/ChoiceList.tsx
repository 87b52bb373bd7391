import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceQuestion } from '../../content/types';
import { BUNDLE_CHOICE_ORDER, type SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { ChoiceButton, type ChoiceState } from './ChoiceButton';
import { getOptionColumnCount, OPTION_GAP } from './optionLayout';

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
  const columnCount = question.choiceSwatches ? 2 : getOptionColumnCount(labels, viewport);

  function getChoiceState(choiceIndex: number): ChoiceState {
    if (!revealed) return choiceIndex === chosen ? 'selected' : 'idle';
    if (choiceIndex === question.answerIndex) return 'correct';
    return choiceIndex === chosen ? 'wrong' : 'dimmed';
  }

  return (
    <View style={styles.list}>
      {chunk(order, columnCount).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((choiceIndex) => (
            <View key={choiceIndex} style={styles.cell}>
              <ChoiceButton
                displayIndex={order.indexOf(choiceIndex)}
                label={labels[choiceIndex] ?? ''}
                swatches={question.choiceSwatches?.[choiceIndex]}
                state={getChoiceState(choiceIndex)}
                onPress={() => onChoose?.(choiceIndex)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: OPTION_GAP },
  row: { flexDirection: 'row', gap: OPTION_GAP },
  cell: { flex: 1, flexDirection: 'row' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { figureColors } from '../../theme/tokens';
import { Text } from '../Text';

type FigureNoteProps = Readonly<{ text: string }>;

/** Wrapping text below a drawing: a caption or a legend entry. */
export function FigureNote({ text }: FigureNoteProps): ReactElement {
  return (
    <Text variant="label" centered style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, color: figureColors.text },
});

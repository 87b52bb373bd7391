import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { figureColors, MAX_FONT_SCALE, typography } from '../../theme/tokens';

type Props = Readonly<{ text: string }>;

/** Wrapping text below a drawing: a caption or a legend entry. */
export function FigureNote({ text }: Props): ReactElement {
  return (
    <Text style={styles.note} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { ...typography.label, color: figureColors.text, flexShrink: 1, textAlign: 'center' },
});

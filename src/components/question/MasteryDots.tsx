import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MASTERY_CORRECT_COUNT } from '../../domain/progress';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { applyOpacity, radius } from '../../theme/tokens';
import { Row } from '../Row';

export function MasteryDots({
  consecutiveCorrect,
}: Readonly<{ consecutiveCorrect: number }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    consecutiveCorrect >= MASTERY_CORRECT_COUNT
      ? t('question.mastered')
      : t('question.consecutiveCorrect', {
          value: consecutiveCorrect,
          total: MASTERY_CORRECT_COUNT,
        });
  return (
    <Row accessible role="img" aria-label={label} gap={4}>
      {range(MASTERY_CORRECT_COUNT).map((index) => (
        <View key={index} style={[styles.dot, index < consecutiveCorrect && styles.filledDot]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  // An outlined dot would read as a correct mark in Japanese.
  dot: {
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(palette.outlineStrong, 0.5),
  },
  filledDot: { backgroundColor: palette.success },
}));

import { memo, type ReactNode } from 'react';

import { getVisibleFigures } from '../../content/questionFigures';
import type { Question } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { Text } from '../Text';
import { getDisplayLength } from './optionLayout';
import { ZoomableFigure } from './ZoomableFigure';

const LONG_STEM_LENGTH = 100;

type QuestionStemProps = Readonly<{ question: Question; revealed?: boolean }>;

export const QuestionStem = memo(function QuestionStem({
  question,
  revealed = false,
}: QuestionStemProps): ReactNode {
  const stem = question.stem[useLanguage()];
  const { stemFigure } = getVisibleFigures(question, revealed);
  return (
    <>
      <Text
        testID="question-stem"
        role="heading"
        variant={getDisplayLength(stem) > LONG_STEM_LENGTH ? 'longStem' : 'stem'}
      >
        {stem}
      </Text>
      {stemFigure && <ZoomableFigure figure={stemFigure} />}
    </>
  );
});

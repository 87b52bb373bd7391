import type { ReactNode } from 'react';

import { hasAnnotatedFigure } from '../../content/annotatedFigure';
import type { Question } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { Text } from '../Text';
import { estimateTextWidthEm } from '../textWidth';
import { useIsShortWindow } from '../useIsShortWindow';
import { useIsUpcomingQuestion } from './QuestionPager';
import { ZoomableFigure } from './ZoomableFigure';

const LONG_STEM_WIDTH_EM = 50;

type QuestionStemProps = Readonly<{ question: Question; revealed?: boolean }>;

export function QuestionStem({ question, revealed }: QuestionStemProps): ReactNode {
  const stem = question.stem[useLanguage()];
  const shortWindow = useIsShortWindow();
  const regularVariant = estimateTextWidthEm(stem) > LONG_STEM_WIDTH_EM ? 'longStem' : 'stem';
  const upcoming = useIsUpcomingQuestion();
  const figure =
    revealed && hasAnnotatedFigure(question) ? question.explanationFigure : question.figure;
  return (
    <>
      <Text
        testID={upcoming ? undefined : 'question-stem'}
        role="heading"
        variant={shortWindow ? 'subheading' : regularVariant}
      >
        {stem}
      </Text>
      {figure && <ZoomableFigure figure={figure} />}
    </>
  );
}

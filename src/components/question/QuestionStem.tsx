import type { ReactNode } from 'react';

import type { Question } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { Text } from '../Text';
import { estimateTextWidthEm } from '../textWidth';
import { useIsShortWindow } from '../useIsShortWindow';
import { useIsUpcomingQuestion } from './QuestionPager';
import { ZoomableFigure } from './ZoomableFigure';

const LONG_STEM_WIDTH_EM = 50;

export function QuestionStem({ question }: Readonly<{ question: Question }>): ReactNode {
  const stem = question.stem[useLanguage()];
  const shortWindow = useIsShortWindow();
  const regularVariant = estimateTextWidthEm(stem) > LONG_STEM_WIDTH_EM ? 'longStem' : 'stem';
  const upcoming = useIsUpcomingQuestion();
  return (
    <>
      <Text
        testID={upcoming ? undefined : 'question-stem'}
        role="heading"
        variant={shortWindow ? 'subheading' : regularVariant}
      >
        {stem}
      </Text>
      {question.figure && <ZoomableFigure figure={question.figure} />}
    </>
  );
}

import type { ReactNode } from 'react';

import type { Question } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { Deferred } from '../Deferred';
import { Text } from '../Text';
import { useIsShortWindow } from '../useIsShortWindow';
import { getDisplayLength } from './choiceLayout';
import { ZoomableFigure } from './ZoomableFigure';

const LONG_STEM_LENGTH = 100;

/** Pass `deferFigure` where nothing is below the figure, so that its late mount moves nothing. */
type QuestionStemProps = Readonly<{ question: Question; deferFigure?: boolean }>;

export function QuestionStem({ question, deferFigure }: QuestionStemProps): ReactNode {
  const stem = question.stem[useLanguage()];
  const shortWindow = useIsShortWindow();
  const regularVariant = getDisplayLength(stem) > LONG_STEM_LENGTH ? 'longStem' : 'stem';
  const figure = question.figure && <ZoomableFigure figure={question.figure} />;
  return (
    <>
      <Text
        testID="question-stem"
        role="heading"
        variant={shortWindow ? 'subheading' : regularVariant}
      >
        {stem}
      </Text>
      {deferFigure && figure ? <Deferred>{figure}</Deferred> : figure}
    </>
  );
}

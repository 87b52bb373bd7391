import { differenceCiede2000 } from 'culori';
import { zip } from 'es-toolkit';

import type { QuestionSource } from './itemSchemas';
import type { Problem } from './problems';
import type { SourceEntry } from './sourceFile';

const MIN_COLOR_DIFFERENCE = 10;

const getColorDifference = differenceCiede2000();

/** An option is distinct from the answer if its color count, or its color at any one index, differs. */
export function findSimilarColorOptions({ file, item }: SourceEntry<QuestionSource>): Problem[] {
  if (item.type !== 'choice' || !item.choiceSwatches) return [];
  const answerColors = item.choiceSwatches[item.answerIndex];

  return item.choiceSwatches.flatMap((colors, index) => {
    if (index === item.answerIndex || colors.length !== answerColors?.length) return [];
    const difference = Math.max(
      ...zip(colors, answerColors).map(([color, answerColor]) =>
        getColorDifference(color, answerColor),
      ),
    );
    if (difference >= MIN_COLOR_DIFFERENCE) return [];
    return {
      file,
      id: item.id,
      field: `choiceSwatches.${index}`,
      message: `CIEDE2000 difference from the answer must be at least ${MIN_COLOR_DIFFERENCE}, got ${difference.toFixed(2)}`,
    };
  });
}

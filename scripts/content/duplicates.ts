import { groupBy } from 'es-toolkit';

import type { QuestionSource } from './itemSchemas';
import type { Problem } from './problems';
import type { SourceEntry } from './sourceFile';
import { LANGUAGES } from '../../src/domain/language';

type Occurrence = Readonly<{ file: string; id: string; field: string; text: string }>;

/** Case is significant: the PCCS hues YG and yG differ only by it. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Reports every occurrence, so that a check filtered to either file shows the duplicate. */
function findDuplicates(occurrences: readonly Occurrence[]): Problem[] {
  const groups = Object.values(groupBy(occurrences, ({ text }) => normalizeText(text)));
  return groups.flatMap((group) =>
    group.flatMap((occurrence) => {
      const other = group.find((candidate) => candidate !== occurrence);
      if (!other) return [];
      const { text, ...location } = occurrence;
      return {
        ...location,
        message: `"${text}" duplicates ${other.field} of ${other.id} in ${other.file}`,
      };
    }),
  );
}

export function findDuplicateIds(
  entries: readonly SourceEntry<{ id: string | number }>[],
): Problem[] {
  return findDuplicates(
    entries.map(({ file, item }) => ({ file, id: `${item.id}`, field: 'id', text: `${item.id}` })),
  );
}

export function findDuplicateStems(questions: readonly SourceEntry<QuestionSource>[]): Problem[] {
  return LANGUAGES.flatMap((language) =>
    findDuplicates(
      questions.map(({ file, item }) => ({
        file,
        id: item.id,
        field: `stem.${language}`,
        text: item.stem[language],
      })),
    ),
  );
}

export function findDuplicateChoices({ file, item }: SourceEntry<QuestionSource>): Problem[] {
  if (item.type !== 'choice') return [];
  return LANGUAGES.flatMap((language) =>
    findDuplicates(
      item.choices.map((choice, index) => ({
        file,
        id: item.id,
        field: `choices.${index}.${language}`,
        text: choice[language],
      })),
    ),
  );
}

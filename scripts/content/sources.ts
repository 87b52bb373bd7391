import { difference } from 'es-toolkit';
import type { ZodType } from 'zod';

import { findDuplicateIds } from './duplicates';
import { listFiles } from './files';
import {
  areaSchema,
  type AreaSource,
  createFlashcardSchema,
  createQuestionSchema,
  type QuestionSource,
} from './itemSchemas';
import type { Problem } from './problems';
import { readSourceFile, type SourceEntry, type SourceFile } from './sourceFile';
import type { Flashcard } from '../../src/content/types';
import { DECK_IDS } from '../../src/domain/items';

const AREAS_FILE = 'content/areas.yaml';
const QUESTIONS_DIRECTORY = 'content/questions';
const FLASHCARDS_DIRECTORY = 'content/flashcards';

export type Sources = Readonly<{
  areas: SourceEntry<AreaSource>[];
  questions: SourceEntry<QuestionSource>[];
  flashcards: SourceEntry<Flashcard>[];
  existingFiles: string[];
  missingFiles: string[];
  /** The problems that prevent a build: syntax and schema errors, duplicate ids, unlisted files. */
  problems: Problem[];
}>;

/** Reads and validates the sources in the `content` directory of `rootDirectory`. */
export function loadSources(rootDirectory: string): Sources {
  const existingFiles = [QUESTIONS_DIRECTORY, FLASHCARDS_DIRECTORY].flatMap((directory) =>
    listFiles(rootDirectory, directory, /\.ya?ml$/),
  );
  const { entries: areas, problems: areaProblems } = readSourceFile(
    rootDirectory,
    AREAS_FILE,
    areaSchema,
  );
  const subtopics = areas.flatMap(({ file, item: area }) =>
    area.subtopics.map((item) => ({ file, item, area })),
  );

  const questionFiles = subtopics.map(({ item, area }) => ({
    file: `${QUESTIONS_DIRECTORY}/${area.directory}/${item.id}.yaml`,
    schema: createQuestionSchema(area.id, item.id),
  }));
  const deckFiles = DECK_IDS.map((deck) => ({
    file: `${FLASHCARDS_DIRECTORY}/${deck}.yaml`,
    schema: createFlashcardSchema(deck),
  }));
  const expectedFiles = [...questionFiles, ...deckFiles].map(({ file }) => file);

  function readExistingFiles<Item>(
    files: readonly { file: string; schema: ZodType<Item> }[],
  ): SourceFile<Item> {
    const results = files
      .filter(({ file }) => existingFiles.includes(file))
      .map(({ file, schema }) => readSourceFile(rootDirectory, file, schema));
    return {
      entries: results.flatMap(({ entries }) => entries),
      problems: results.flatMap(({ problems }) => problems),
    };
  }
  const questions = readExistingFiles(questionFiles);
  const flashcards = readExistingFiles(deckFiles);

  return {
    areas,
    questions: questions.entries,
    flashcards: flashcards.entries,
    existingFiles: [AREAS_FILE, ...existingFiles],
    missingFiles: difference(expectedFiles, existingFiles),
    problems: [
      ...areaProblems,
      ...questions.problems,
      ...flashcards.problems,
      ...findDuplicateIds([...areas, ...subtopics, ...questions.entries, ...flashcards.entries]),
      ...difference(existingFiles, expectedFiles).map((file) => ({
        file,
        message: `file matches no deck and no subtopic in ${AREAS_FILE}`,
      })),
    ],
  };
}

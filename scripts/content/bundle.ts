import { isEqual } from 'es-toolkit';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { outputFile, readTextFile } from './files';
import type { QuestionSource } from './itemSchemas';
import type { Sources } from './sources';
import type { ContentBundle, Question } from '../../src/content/types';

export const BUNDLE_FILE = 'assets/content/bundle.json';

export function readBundle(rootDirectory: string): ContentBundle | undefined {
  const bundlePath = path.join(rootDirectory, BUNDLE_FILE);
  return existsSync(bundlePath) ? JSON.parse(readTextFile(bundlePath)) : undefined;
}

export function writeBundle(rootDirectory: string, bundle: ContentBundle): void {
  outputFile(path.join(rootDirectory, BUNDLE_FILE), `${JSON.stringify(bundle, null, 2)}\n`);
}

function assignContentVersion(
  source: QuestionSource,
  previous: Question | undefined,
  contentVersion: number,
): Question {
  if (previous && isEqual({ ...source, contentVersion: previous.contentVersion }, previous)) {
    return previous;
  }
  return { ...source, contentVersion };
}

/**
 * Returns `previous` itself if it matches `sources`. Otherwise returns a bundle with the next
 * `contentVersion`, stamped on the new and changed questions only.
 */
export function createBundle(sources: Sources, previous?: ContentBundle): ContentBundle {
  const contentVersion = (previous?.contentVersion ?? 0) + 1;
  const previousQuestions = new Map(previous?.questions.map((question) => [question.id, question]));
  const areas = sources.areas.map(({ item }) => item);
  const bundle: ContentBundle = {
    contentVersion,
    areas: areas.map(({ id, name }, index) => ({ id, name, order: index + 1 })),
    subtopics: areas.flatMap((area) =>
      area.subtopics.map(({ id, name }) => ({ id, areaId: area.id, name })),
    ),
    questions: sources.questions.map(({ item }) =>
      assignContentVersion(item, previousQuestions.get(item.id), contentVersion),
    ),
    flashcards: sources.flashcards.map(({ item }) => item),
  };
  return previous && isEqual(bundle, { ...previous, contentVersion }) ? previous : bundle;
}

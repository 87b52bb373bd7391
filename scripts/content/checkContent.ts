import path from 'node:path';

import { BUNDLE_FILE, createBundle, readBundle } from './bundle';
import { findSimilarColorOptions } from './colorOptions';
import { findDuplicateChoices, findDuplicateStems } from './duplicates';
import { readTextFile } from './files';
import { findMissingFileGlyphs, findMissingItemGlyphs } from './glyphs';
import { findLengthBias } from './lengthBias';
import type { Problem } from './problems';
import { loadSources, type Sources } from './sources';
import { listLocaleFiles } from '../fonts/characterSet';
import type { FontCoverage } from '../fonts/fontCoverage';

function findSourceProblems(sources: Sources, coverage: FontCoverage): Problem[] {
  const { areas, questions, flashcards } = sources;
  return [
    ...sources.problems,
    ...findDuplicateStems(questions),
    ...questions.flatMap(findDuplicateChoices),
    ...questions.flatMap(findSimilarColorOptions),
    ...findLengthBias(questions),
    ...[...areas, ...questions, ...flashcards].flatMap((entry) =>
      findMissingItemGlyphs(entry, coverage),
    ),
  ];
}

function findStaleBundle(rootDirectory: string, sources: Sources): Problem[] {
  // Invalid sources cannot be built, so there is no output to compare.
  if (sources.problems.length > 0) return [];
  const bundle = readBundle(rootDirectory);
  if (createBundle(sources, bundle) === bundle) return [];
  return [{ file: BUNDLE_FILE, message: 'bundle is stale; run npm run content:build' }];
}

/** Runs every check on the project at `rootDirectory`. */
export function checkAllContent(rootDirectory: string, coverage: FontCoverage): Problem[] {
  const sources = loadSources(rootDirectory);
  return [
    ...sources.missingFiles.map((file) => ({ file, message: 'file is missing' })),
    ...findSourceProblems(sources, coverage),
    ...listLocaleFiles(rootDirectory).flatMap((file) =>
      findMissingFileGlyphs(file, readTextFile(path.join(rootDirectory, file)), coverage),
    ),
    ...findStaleBundle(rootDirectory, sources),
  ];
}

/** Returns the problems of the existing source files whose path contains one of `pathFragments`. */
export function checkMatchingFiles(
  rootDirectory: string,
  coverage: FontCoverage,
  pathFragments: readonly string[],
): Problem[] {
  const sources = loadSources(rootDirectory);
  const unmatchedFragments = pathFragments.filter(
    (fragment) => !sources.existingFiles.some((file) => file.includes(fragment)),
  );
  return [
    ...unmatchedFragments.map((fragment) => ({
      file: fragment,
      message: 'path fragment matches no source file',
    })),
    ...findSourceProblems(sources, coverage).filter(({ file }) =>
      pathFragments.some((fragment) => file.includes(fragment)),
    ),
  ];
}

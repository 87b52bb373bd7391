import { flattenObject, uniq } from 'es-toolkit';

import type { Problem } from './problems';
import type { SourceEntry } from './sourceFile';
import type { FontCoverage } from '../fonts/fontCoverage';

function describeMissingGlyphs(text: string, coverage: FontCoverage): string[] {
  return uniq([...text.replace(/[\r\n]/g, '')]).flatMap((character) => {
    const codePoint = character.codePointAt(0);
    if (codePoint === undefined || coverage.subset.has(codePoint)) return [];
    const name = `"${character}" (U+${codePoint.toString(16).toUpperCase().padStart(4, '0')})`;
    return coverage.complete.has(codePoint)
      ? `the shipped font lacks ${name}; run npm run fonts:build`
      : `Noto Sans JP lacks ${name}; use another character`;
  });
}

export function findMissingItemGlyphs(
  { file, item }: SourceEntry<{ id: string | number }>,
  coverage: FontCoverage,
): Problem[] {
  return Object.entries(flattenObject(item)).flatMap(([field, value]) =>
    describeMissingGlyphs(String(value), coverage).map((message) => ({
      file,
      id: String(item.id),
      field,
      message,
    })),
  );
}

export function findMissingFileGlyphs(
  file: string,
  text: string,
  coverage: FontCoverage,
): Problem[] {
  return text.split('\n').flatMap((line, index) =>
    describeMissingGlyphs(line, coverage).map((message) => ({
      file,
      field: `line ${index + 1}`,
      message,
    })),
  );
}

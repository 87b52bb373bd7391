import { intersection } from 'es-toolkit';
import { create as createFont } from 'fontkit';
import { readFileSync } from 'node:fs';

import { FONT_FILES } from './fontFiles';

/** The code points of the shipped subset, and of the complete Noto Sans JP. */
export type FontCoverage = Readonly<{ subset: ReadonlySet<number>; complete: ReadonlySet<number> }>;

function readCodePoints(fontPath: string): number[] {
  const font = createFont(readFileSync(fontPath));
  if (!('characterSet' in font)) {
    throw new Error(`fontPath must hold one font, got the collection ${fontPath}`);
  }
  return font.characterSet;
}

function readCommonCodePoints(fontPaths: readonly string[]): Set<number> {
  return new Set(
    fontPaths.map(readCodePoints).reduce((common, next) => intersection(common, next)),
  );
}

export function readFontCoverage(): FontCoverage {
  return {
    subset: readCommonCodePoints(FONT_FILES.map(({ outputPath }) => outputPath)),
    complete: readCommonCodePoints(FONT_FILES.map(({ sourcePath }) => sourcePath)),
  };
}

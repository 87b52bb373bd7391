import { intersection } from 'es-toolkit';
import { create as createFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../content/files';
import type { FontCoverage } from '../content/glyphs';
import { fontFamilies } from '../../src/theme/tokens';

const FONT_PACKAGE = '@expo-google-fonts/noto-sans-jp';
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');

export const FONT_FILES = [
  {
    sourcePath: require.resolve(`${FONT_PACKAGE}/400Regular/NotoSansJP_400Regular.ttf`),
    outputPath: path.join(OUTPUT_DIRECTORY, `${fontFamilies.regular}.ttf`),
  },
  {
    sourcePath: require.resolve(`${FONT_PACKAGE}/700Bold/NotoSansJP_700Bold.ttf`),
    outputPath: path.join(OUTPUT_DIRECTORY, `${fontFamilies.bold}.ttf`),
  },
];

export const LICENSE_FILE = {
  sourcePath: require.resolve(`${FONT_PACKAGE}/LICENSE_FONT`),
  outputPath: path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
};

function readCodePoints(fontPath: string): number[] {
  const font = createFont(readFileSync(fontPath));
  if (!('characterSet' in font))
    throw new Error(`expected one font, got a collection: ${fontPath}`);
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

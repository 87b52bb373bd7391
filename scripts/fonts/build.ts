import { sumBy } from 'es-toolkit';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

import { collectCharacters } from './characterSet';
import { FONT_FILES, LICENSE_FILE } from './fontFiles';
import { PROJECT_ROOT } from '../content/files';

const MAX_TOTAL_BYTES = 4_000_000;

async function buildFonts(): Promise<void> {
  const characters = collectCharacters(PROJECT_ROOT);
  const subsets = await Promise.all(
    FONT_FILES.map(async ({ sourcePath, outputPath }) => ({
      outputPath,
      data: await subsetFont(await readFile(sourcePath), characters, { targetFormat: 'sfnt' }),
    })),
  );
  const totalBytes = sumBy(subsets, ({ data }) => data.length);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new RangeError(
      `font subsets must total at most ${MAX_TOTAL_BYTES} bytes, got ${totalBytes}`,
    );
  }

  await Promise.all(subsets.map(({ outputPath, data }) => writeFile(outputPath, data)));
  await copyFile(LICENSE_FILE.sourcePath, LICENSE_FILE.outputPath);
  console.log(`assets/fonts: ${subsets.length} fonts, ${totalBytes} bytes`);
}

void buildFonts();

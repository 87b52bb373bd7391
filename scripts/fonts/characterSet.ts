import { range, uniq } from 'es-toolkit';
import path from 'node:path';

import { listFiles, readTextFile } from '../content/files';

/** Inclusive code point ranges, so that text typed into a search or a report has glyphs too. */
const UNICODE_RANGES = {
  basicLatin: [0x20, 0x7e],
  latinSupplementAndExtendedA: [0xa0, 0x17f],
  greek: [0x391, 0x3c9],
  generalPunctuation: [0x2010, 0x203b],
  arrows: [0x2190, 0x2194],
  mathematicalOperators: [0x2200, 0x22ff],
  circledNumbers: [0x2460, 0x2473],
  cjkPunctuationAndKana: [0x3000, 0x30ff],
  fullWidthAndHalfWidthForms: [0xff01, 0xff9f],
  fullWidthSigns: [0xffe0, 0xffe6],
} as const;

// Rows of JIS X 0208: 1 and 2 hold the symbols, and 16 to 47 the level 1 kanji.
const JIS_ROWS = [1, 2, ...range(16, 48)];
const JIS_CELLS = range(1, 95);
const EUC_JP_OFFSET = 0xa0;

function getJisCharacters(): string {
  const bytes = JIS_ROWS.flatMap((row) =>
    JIS_CELLS.flatMap((cell) => [row + EUC_JP_OFFSET, cell + EUC_JP_OFFSET]),
  );
  // Unassigned cells decode to U+FFFD.
  return new TextDecoder('euc-jp').decode(Uint8Array.from(bytes)).replaceAll('\uFFFD', '');
}

/** Returns the files that hold the text of the interface. */
export function listLocaleFiles(rootDirectory: string): string[] {
  return listFiles(rootDirectory, 'src/locales', /(?<!\.test)\.ts$/);
}

/** Returns the characters to keep in the shipped font, each once. */
export function collectCharacters(rootDirectory: string): string {
  const rangeTexts = Object.values(UNICODE_RANGES).map(([first, last]) =>
    String.fromCodePoint(...range(first, last + 1)),
  );
  const files = [
    ...listFiles(rootDirectory, 'content', /\.yaml$/),
    ...listLocaleFiles(rootDirectory),
  ];
  const fileTexts = files.map((file) =>
    readTextFile(path.join(rootDirectory, file)).normalize('NFC'),
  );
  const text = [...rangeTexts, getJisCharacters(), ...fileTexts].join('');
  return uniq([...text]).join('');
}

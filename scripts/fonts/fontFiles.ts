import path from 'node:path';

import { PROJECT_ROOT } from '../content/files';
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

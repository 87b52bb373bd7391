import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { createBundle, readBundle, writeBundle } from './bundle';
import { outputFile } from './files';
import { loadSources } from './sources';
import type { ContentBundle } from '../../src/content/types';
import { DECK_IDS } from '../../src/domain/items';
import type { LocalizedText } from '../../src/domain/language';

export const QUESTION_FILE = 'content/questions/1-light/optics.yaml';

export type TestProject = Readonly<{
  rootDirectory: string;
  writeFile: (file: string, data: string | Uint8Array) => void;
  writeItems: (file: string, items: readonly object[]) => void;
  buildBundle: () => ContentBundle;
  removeDirectory: () => void;
}>;

export function buildText(text: string): LocalizedText {
  return { ja: text, en: text };
}

export function buildQuestion(id: string, overrides: object = {}): object {
  return {
    id,
    type: 'choice',
    stem: buildText(`Stem of ${id}`),
    choices: ['5R', '5Y', '5G', '5B'],
    answerIndex: 0,
    explanation: buildText('First line\nSecond line'),
    basis: buildText('JIS Z 8721'),
    ...overrides,
  };
}

/** Creates a temporary project with valid sources: one subtopic, two questions, a card per deck. */
export function createTestProject(): TestProject {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'kasane-content-'));

  function writeFile(file: string, data: string | Uint8Array): void {
    outputFile(path.join(rootDirectory, file), data);
  }

  function writeItems(file: string, items: readonly object[]): void {
    writeFile(file, stringify(items));
  }

  function buildBundle(): ContentBundle {
    const bundle = createBundle(loadSources(rootDirectory), readBundle(rootDirectory));
    writeBundle(rootDirectory, bundle);
    return bundle;
  }

  const subtopics = [{ id: 'optics', chapters: [3], name: buildText('Optics') }];
  writeItems('content/areas.yaml', [
    { id: 1, directory: '1-light', name: buildText('Light'), subtopics },
  ]);
  writeItems(QUESTION_FILE, [buildQuestion('q1-001'), buildQuestion('q1-002')]);
  for (const [index, deck] of DECK_IDS.entries()) {
    writeItems(`content/flashcards/${deck}.yaml`, [
      { id: `c${index + 1}-001`, front: deck, back: buildText('Back') },
    ]);
  }
  return {
    rootDirectory,
    writeFile,
    writeItems,
    buildBundle,
    removeDirectory: () => rmSync(rootDirectory, { recursive: true }),
  };
}

import { range } from 'es-toolkit';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { checkAllContent, checkMatchingFiles } from './checkContent';
import { formatProblem, type Problem } from './problems';
import {
  buildQuestion,
  buildText,
  createTestProject,
  QUESTION_FILE,
  type TestProject,
} from './testProject';

const ASCII = range(0x20, 0x7f);
const COVERAGE = { subset: new Set(ASCII), complete: new Set([...ASCII, '躑'.charCodeAt(0)]) };
const TERM_FILE = 'content/flashcards/term.yaml';

let project: TestProject;
beforeEach(() => {
  project = createTestProject();
  project.buildBundle();
});
afterEach(() => project.removeDirectory());

function checkQuestions(...overrides: object[]): Problem[] {
  project.writeItems(
    QUESTION_FILE,
    overrides.map((fields, index) => buildQuestion(`q1-${101 + index}`, fields)),
  );
  return checkMatchingFiles(project.rootDirectory, COVERAGE, ['1-light']);
}

describe('schema', () => {
  it('names the file, id, field and value', () => {
    expect(checkQuestions({ answerIndex: 4 }).map(formatProblem)).toEqual([
      `${QUESTION_FILE}: q1-101: answerIndex: Too big: expected number to be <=3, got 4`,
    ]);
  });

  it.each([
    ['a missing language', { stem: { ja: 'Stem' } }, 'stem.en'],
    ['a blank text', { stem: { ja: ' ', en: 'Stem' } }, 'stem.ja'],
    ['a missing basis', { basis: undefined }, 'basis'],
    ['three choices', { choices: ['A', 'B', 'C'] }, 'choices'],
    ['an unquoted number', { choices: ['A', 'B', 'C', 4] }, 'choices.3'],
    ['an id of another area', { id: 'q2-001' }, 'id'],
    [
      'a bad color notation',
      { figure: { kind: 'swatches', colors: ['5R 11/2'] } },
      'figure.colors.0.color',
    ],
  ])('reports %s', (_, overrides, field) => {
    expect(checkQuestions(overrides)).toMatchObject([{ field }]);
  });

  it('reports a misspelled field', () => {
    expect(checkQuestions({ figuer: {} })).toMatchObject([
      { message: 'Unrecognized key: "figuer"' },
    ]);
  });

  it('lists the problems of every item at once', () => {
    const problems = checkQuestions({ answerIndex: 4, basis: undefined }, { choices: [] });

    expect(problems.map(({ id }) => id)).toEqual(['q1-101', 'q1-101', 'q1-102']);
  });
});

describe('files', () => {
  it('accepts valid sources with a current bundle', () => {
    expect(checkAllContent(project.rootDirectory, COVERAGE)).toEqual([]);
  });

  it.each([
    ['a syntax error', '- id: a: b', 'line 1'],
    ['an unresolved alias', '- id: *a', 'Unresolved alias'],
    ['no items', '', 'expected a top-level list'],
    ['Shift JIS text', Uint8Array.of(0x90, 0x46), 'encoding must be UTF-8'],
  ])('reports a file with %s', (_, data, message) => {
    project.writeFile(TERM_FILE, data);

    expect(checkAllContent(project.rootDirectory, COVERAGE)).toEqual([
      { file: TERM_FILE, message: expect.stringContaining(message) },
    ]);
  });

  it('reports a missing file', () => {
    rmSync(path.join(project.rootDirectory, TERM_FILE));

    expect(checkAllContent(project.rootDirectory, COVERAGE)).toContainEqual({
      file: TERM_FILE,
      message: 'file is missing',
    });
  });

  it('reports a file that matches no subtopic', () => {
    const file = 'content/questions/1-light/optic.yaml';
    project.writeItems(file, [buildQuestion('q1-003')]);

    expect(checkAllContent(project.rootDirectory, COVERAGE)).toMatchObject([{ file }]);
  });

  it('reports a stale bundle', () => {
    project.writeItems(QUESTION_FILE, [buildQuestion('q1-001')]);

    expect(checkAllContent(project.rootDirectory, COVERAGE).map(formatProblem)).toEqual([
      'assets/content/bundle.json: bundle is stale; run npm run content:build',
    ]);
  });
});

describe('path fragments', () => {
  it('omits the problems of other files', () => {
    project.writeFile(TERM_FILE, '');

    expect(checkMatchingFiles(project.rootDirectory, COVERAGE, ['optics'])).toEqual([]);
  });

  it('skips the missing-file and stale-bundle checks', () => {
    rmSync(path.join(project.rootDirectory, TERM_FILE));

    expect(checkMatchingFiles(project.rootDirectory, COVERAGE, ['content'])).toEqual([]);
  });

  it('reports a fragment that matches no file', () => {
    expect(checkMatchingFiles(project.rootDirectory, COVERAGE, ['optix'])).toMatchObject([
      { file: 'optix' },
    ]);
  });
});

describe('duplicates', () => {
  it('reports a duplicate id', () => {
    expect(checkQuestions({}, { id: 'q1-101' })).toMatchObject([{ field: 'id' }, { field: 'id' }]);
  });

  it('reports both questions whose stems differ only in spacing', () => {
    const problems = checkQuestions(
      { stem: { ja: 'A', en: 'Which hue?' } },
      { stem: { ja: 'B', en: 'Which  hue ?' } },
    );

    expect(problems).toMatchObject([
      { id: 'q1-101', field: 'stem.en' },
      { id: 'q1-102', field: 'stem.en' },
    ]);
  });

  it('reports a choice that is duplicated in one language', () => {
    const problems = checkQuestions({ choices: ['A', 'B', 'C', { ja: 'D', en: 'A' }] });

    expect(problems.map(({ field }) => field)).toEqual(['choices.0.en', 'choices.3.en']);
  });

  it('accepts choices that differ only in case', () => {
    expect(checkQuestions({ choices: ['YG', 'yG', 'BG', 'bG'] })).toEqual([]);
  });
});

describe('color options', () => {
  it('reports an option within CIEDE2000 10 of the answer', () => {
    const choiceSwatches = [['N5'], ['N5.5'], ['N7'], ['N9']];

    expect(checkQuestions({ choiceSwatches })).toMatchObject([{ field: 'choiceSwatches.1' }]);
  });

  it('accepts schemes that share a color with the answer', () => {
    const choiceSwatches = [['v2', 'v8'], ['v2', 'v14'], ['v18', 'v8'], ['v2']];

    expect(checkQuestions({ choiceSwatches })).toEqual([]);
  });
});

describe('option length', () => {
  const choices = [{ ja: 'A', en: 'AAAA' }, { ja: 'B', en: 'BBB' }, { ja: 'C', en: 'CC' }, 'D'];

  function checkTwentyQuestions(answerIndex: number, matchingCount: number): Problem[] {
    return checkQuestions(
      ...range(20).map((index) => ({
        choices,
        answerIndex: index < matchingCount ? answerIndex : 1,
      })),
    );
  }

  it.each([
    ['longest', 0],
    ['shortest', 3],
  ])('reports an area whose answer is the %s option in 40%% of questions', (name, answerIndex) => {
    expect(checkTwentyQuestions(answerIndex, 8)).toMatchObject([
      { field: 'choices.*.en', message: expect.stringContaining(`${name} option scores 40%`) },
    ]);
  });

  it('accepts exactly 35%', () => {
    expect(checkTwentyQuestions(0, 7)).toEqual([]);
  });

  it('scores a tie as a random selection', () => {
    const [problem] = checkQuestions({ choices: ['AA', 'BB', 'C', 'D'] });

    expect(problem?.message).toContain('longest option scores 50%');
  });
});

describe('glyphs', () => {
  it.each([
    ['躑', 'the shipped font lacks "躑" (U+8E91); run npm run fonts:build'],
    ['₁', 'Noto Sans JP lacks "₁" (U+2081); use another character'],
  ])('gives the fix for the missing character %s', (character, message) => {
    expect(checkQuestions({ basis: buildText(character) })).toMatchObject([
      { field: 'basis.ja', message },
      { field: 'basis.en', message },
    ]);
  });

  it('reports a missing character in a locale file', () => {
    project.writeFile('src/locales/ja.ts', "\nexport const title = '躑';");

    expect(checkAllContent(project.rootDirectory, COVERAGE)).toMatchObject([
      { file: 'src/locales/ja.ts', field: 'line 2' },
    ]);
  });
});

import { stringify } from 'yaml';

import {
  buildQuestion,
  buildText,
  createTestProject,
  QUESTION_FILE,
  type TestProject,
} from './testProject';

const COLOR_NAME_FILE = 'content/flashcards/colorName.yaml';
const COLOR_CARD = { id: 'c1-001', front: 'Red', back: buildText('Vivid red'), color: '5r4/14' };

let project: TestProject;
beforeEach(() => {
  project = createTestProject();
});
afterEach(() => project.removeDirectory());

it('starts at contentVersion 1', () => {
  expect(project.buildBundle().contentVersion).toBe(1);
});

it('keeps contentVersion when the sources are unchanged', () => {
  const figure = { kind: 'spectrum', yAxis: 'relativePower', curves: [{ kelvin: 3000 }] };
  project.writeItems(QUESTION_FILE, [buildQuestion('q1-001', { figure })]);
  project.buildBundle();

  expect(project.buildBundle().contentVersion).toBe(1);
});

it('assigns the next contentVersion to the corrected question only', () => {
  project.buildBundle();
  project.writeItems(QUESTION_FILE, [
    buildQuestion('q1-001'),
    buildQuestion('q1-002', { choices: ['5R', '5Y', '5G', '5P'] }),
  ]);

  expect(project.buildBundle()).toMatchObject({
    contentVersion: 2,
    questions: [
      { id: 'q1-001', contentVersion: 1 },
      { id: 'q1-002', contentVersion: 2 },
    ],
  });
});

it('increments only the contentVersion of the bundle when a card changes', () => {
  project.buildBundle();
  project.writeItems(COLOR_NAME_FILE, [COLOR_CARD]);

  expect(project.buildBundle()).toMatchObject({
    contentVersion: 2,
    questions: [{ contentVersion: 1 }, { contentVersion: 1 }],
  });
});

it('increments contentVersion when a question is removed', () => {
  project.buildBundle();
  project.writeItems(QUESTION_FILE, [buildQuestion('q1-001')]);

  expect(project.buildBundle().contentVersion).toBe(2);
});

it('takes the area and subtopic of a question from its file', () => {
  expect(project.buildBundle().questions[0]).toMatchObject({ areaId: 1, subtopic: 'optics' });
});

it('makes an xy diagram monochrome only when it is shown with the stem', () => {
  const figure = { kind: 'chromaticity' };
  project.writeItems(QUESTION_FILE, [
    buildQuestion('q1-001', { figure, explanationFigure: figure }),
  ]);

  const [question] = project.buildBundle().questions;

  expect(question).toHaveProperty('figure.isMonochrome', true);
  expect(question).not.toHaveProperty('explanationFigure.isMonochrome');
});

it('converts the color of a card to hex', () => {
  project.writeItems(COLOR_NAME_FILE, [COLOR_CARD]);

  expect(project.buildBundle().flashcards[0]?.swatchHex).toBe('#BC1933');
});

it('writes colorNotation in canonical form, with an ordinary space', () => {
  project.writeItems(COLOR_NAME_FILE, [COLOR_CARD]);

  expect(project.buildBundle().flashcards[0]?.colorNotation).toBe('5R 4/14');
});

it('gives a card without a color a null swatchHex', () => {
  expect(project.buildBundle().flashcards[0]?.swatchHex).toBeNull();
});

it.each([
  ['CRLF line endings', (text: string) => text.replaceAll('\n', '\r\n')],
  ['a byte-order mark', (text: string) => `\uFEFF${text}`],
  ['decomposed kana', (text: string) => text.normalize('NFD')],
])('builds the same bundle from a source with %s', (_, convertText) => {
  const text = stringify([buildQuestion('q1-001', { stem: buildText('グレイ') })]);
  project.writeFile(QUESTION_FILE, text);
  const expectedBundle = project.buildBundle();

  project.writeFile(QUESTION_FILE, convertText(text));

  expect(project.buildBundle()).toEqual(expectedBundle);
});

it('writes no-break spaces in stems, choices and figure labels', () => {
  project.writeItems(QUESTION_FILE, [
    buildQuestion('q1-001', {
      stem: buildText('5R 4/14'),
      choices: ['5R 4/14', 'N1', 'N5', 'N9'],
      figure: { kind: 'swatches', colors: [{ color: '5R 4/14', label: '5R 4/14' }] },
    }),
  ]);

  const expectedText = buildText('5R\u00A04/14');
  expect(project.buildBundle().questions[0]).toMatchObject({
    stem: expectedText,
    choices: expect.arrayContaining([expectedText]),
    figure: { colors: [{ label: expectedText }] },
  });
});

import { collectCharacters } from './characterSet';
import { createTestProject, QUESTION_FILE, type TestProject } from '../content/testProject';

let project: TestProject;
beforeEach(() => {
  project = createTestProject();
});
afterEach(() => project.removeDirectory());

it.each([...'Aōλあアｱ。○×·…—¥亜腕'])('always includes %s', (character) => {
  expect(collectCharacters(project.rootDirectory)).toContain(character);
});

it('omits an unused level 2 kanji', () => {
  expect(collectCharacters(project.rootDirectory)).not.toContain('躑');
});

it.each([QUESTION_FILE, 'src/locales/ja.ts'])('includes a level 2 kanji used in %s', (file) => {
  project.writeFile(file, '躑');

  expect(collectCharacters(project.rootDirectory)).toContain('躑');
});

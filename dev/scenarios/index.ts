import type { Services } from '../../src/application/services';
import { createCatalog } from '../../src/content/catalog';
import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import { MAIN_ID } from '../../src/storage/collections';
import { writeRecords } from '../../src/storage/recordStorage';
import { createSeededRandom } from '../fakes/seededRandom';
import { FLASHCARD_SCENARIOS } from './flashcards';
import type { Scenario } from './learner';
import { MOCK_EXAM_SCENARIOS } from './mockExam';
import { SETTINGS_SCENARIOS } from './settings';
import { STUDY_SCENARIOS } from './study';

export const SCENARIOS: Readonly<Record<string, Scenario>> = {
  ...STUDY_SCENARIOS,
  ...FLASHCARD_SCENARIOS,
  ...MOCK_EXAM_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};

/** Replaces everything in the app's storage with the records of `scenario`. */
export function loadScenario(
  scenario: Scenario,
  { keyValueStore, content, clock, crashReporter }: Services,
): void {
  keyValueStore.getAllKeys().forEach((key) => keyValueStore.remove(key));
  const records = scenario({
    catalog: createCatalog(content),
    now: clock.now(),
    random: createSeededRandom(2027),
  });
  const preferences = { [MAIN_ID]: { ...DEFAULT_PREFERENCES, onboardingCompleted: true } };
  writeRecords(keyValueStore, { preferences, ...records }, crashReporter.recordError);
}

import { DEFAULT_PREFERENCES, type Preferences } from '../../src/domain/settings';
import { MAIN_ID } from '../../src/storage/collections';
import { combineScenarios, withAnswers, withExamDate, withPro, type Scenario } from './learner';
import { returningLearner } from './study';

function withPreferences(fields: Partial<Preferences>): Scenario {
  return () => ({ preferences: { [MAIN_ID]: { ...DEFAULT_PREFERENCES, ...fields } } });
}

function withEveryQuestionSeen(): Scenario {
  return (context) => {
    const questionIds = context.catalog.questions.map(({ id }) => id);
    return withAnswers(questionIds, [true])(context);
  };
}

export const SETTINGS_SCENARIOS = {
  firstLaunch: withPreferences({ onboardingCompleted: false }),
  reminderOn: combineScenarios(
    returningLearner,
    withExamDate(38),
    withPreferences({
      onboardingCompleted: true,
      reminder: { enabled: true, hour: 7, minute: 30 },
    }),
  ),
  examUpcoming: combineScenarios(returningLearner, withExamDate(38)),
  examSoon: combineScenarios(returningLearner, withExamDate(6)),
  examSoonPro: combineScenarios(returningLearner, withExamDate(6), withPro()),
  examAllSeen: combineScenarios(withEveryQuestionSeen(), withExamDate(120)),
  examToday: combineScenarios(returningLearner, withExamDate(0)),
  examPast: combineScenarios(returningLearner, withExamDate(-3)),
} satisfies Record<string, Scenario>;

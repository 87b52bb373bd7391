export const summary = {
  headline: {
    goalReached: 'Daily goal reached',
    allCorrect: 'All correct',
    noneCorrect: 'It starts here',
    someCorrect: 'One more layer',
  },
  score: '{{correct}} of {{total}} {{caption}}',
  correct: 'correct',
  duration: '{{minutes}} min {{seconds}} s',
  shortDuration: '{{seconds}} s',
  streak: '{{count}}-day streak',
  studiedOn: '{{weekday}}, studied',
  newlyMastered: 'Newly mastered · {{count}}',
  wrongAnswers_one: '{{count}} wrong answer',
  wrongAnswers_other: '{{count}} wrong answers',
  wrongAnswersHint: 'Read them now; they return tomorrow',
  wrongAnswersTitle: 'Wrong answers',
  more: '{{count}} more',
  empty: {
    title: 'Nothing left in this session',
    message: 'Its questions were removed in an update.',
  },
};

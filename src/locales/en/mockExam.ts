export const mockExam = {
  title: 'Mock exam',
  rules: {
    questionCount: 'questions',
    duration: 'minutes',
    passMark: 'pass mark',
    description:
      'Drawn from all eight areas. Answers appear after you submit. The clock keeps running if you leave.',
    unofficial: 'An unofficial practice exam. The real exam’s length and scoring may differ.',
  },
  start: {
    label: 'Start mock exam',
    title: 'Ready to start?',
    message:
      'You have {{durationMinutes}} minutes for {{questionCount}} questions. The clock starts now and can’t be paused.',
    freeNote: 'This uses your free sitting. The next opens on {{date}}.',
    confirm: 'Start now',
  },
  restart: {
    label: 'Start a new exam',
    title: 'End the current exam?',
    message: 'It ends now and is scored as it stands. A new exam starts right away.',
    confirm: 'End and start new',
  },
  ready: {
    title: 'Your free sitting is ready',
    message: 'After this one, the next opens on {{date}}',
  },
  cooldown: {
    title: 'Next free sitting on {{date}}',
    message: 'One free exam every {{intervalDays}} days',
    unlock: 'Take one now with Pro',
  },
  running: { title: 'Exam in progress', endsAt: 'Ends at {{time}}', resume: 'Resume exam' },
  history: {
    title: 'Past results',
    estimate: 'estimate',
    empty: {
      title: 'No results yet',
      message: 'Your first exam shows where you stand and which areas to work on.',
    },
  },
  timer: {
    minutesLeft_one: '{{count}} minute left',
    minutesLeft_other: '{{count}} minutes left',
    warning: 'Last {{count}} minutes. Auto-submits at 0:00.',
  },
  question: {
    title: 'Question {{position}}',
    flag: 'Flag for later',
    previous: 'Previous',
    finish: 'Finish',
  },
  states: { answered: 'Answered', unanswered: 'Unanswered', flagged: 'Flagged' },
  navigator: {
    title: 'Questions',
    open: 'All questions, now on {{position}} of {{total}}',
    answered: '{{count}} answered',
    unanswered: '{{count}} unanswered',
    flagged: '{{count}} flagged',
  },
  leave: {
    title: 'The clock keeps running',
    message:
      'Your answers are saved. Come back before {{time}}, or the exam is submitted as it stands.',
    confirm: 'Leave for now',
  },
  submit: {
    label: 'Submit exam',
    title: 'Submit your answers?',
    complete: 'Every question has an answer. You can’t change them after you submit.',
    incomplete: 'Unanswered questions score zero. You can’t change answers after you submit.',
    confirm: 'Submit and see result',
  },
  keepGoing: 'Keep going',
  expiredToast: 'Your mock exam’s time is up. The result is on the Exam tab.',
  verdict: { passed: 'Pass', failed: 'Below pass mark' },
  result: {
    title: 'Result',
    estimate: 'Estimate',
    score: '{{score}} of {{total}} correct, {{percent}}%',
    aboveMark: '{{count}} above the pass mark. The real exam may differ.',
    atMark: 'Right on the pass mark. The real exam may differ.',
    belowMark: '{{count}} short of a pass. The real exam may differ.',
    expired: 'Time ran out, so your answers were submitted.',
    areas: 'Accuracy by area',
    areaScore: '{{correct}} of {{total}} correct',
    passLine: '{{percent}}% to pass',
    weak: 'Weak',
    drill: 'Drill weak areas',
    review: 'Review answers',
  },
  review: {
    title: 'Review answers',
    filters: { all: 'All {{count}}', wrong: 'Wrong {{count}}', flagged: 'Flagged {{count}}' },
    outcomes: { correct: 'Correct', wrong: 'Wrong', blank: 'Blank' },
    includesBlanks_one: 'Includes {{count}} question left blank.',
    includesBlanks_other: 'Includes {{count}} questions left blank.',
    revised: 'Revised since you took this exam. Your score is unchanged.',
    showAll: 'Show all questions',
    empty: {
      all: {
        title: 'No questions to show',
        message: 'An update removed this exam’s questions. Your score is unchanged.',
      },
      wrong: { title: 'Nothing wrong', message: 'You answered every question correctly.' },
      flagged: {
        title: 'Nothing flagged',
        message: 'Questions you flag during an exam are collected here.',
      },
    },
  },
};

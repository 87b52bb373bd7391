export const review = {
  title: 'Review',
  tabs: { due: 'Due {{count}}', wrong: 'Wrong {{count}}', bookmarked: 'Bookmarked {{count}}' },
  forecast: 'Next 7 days',
  forecastDay: '{{day}}, {{count}} due',
  start_one: 'Start · {{count}} question',
  start_other: 'Start · {{count}} questions',
  startAll: 'Start all {{count}}',
  startBatch: 'First {{count}}',
  startBlocked: 'Start',
  waiting_one: '{{count}} new question waits for tomorrow’s allowance',
  waiting_other: '{{count}} new questions wait for tomorrow’s allowance',
  empty: {
    due: {
      title: 'Nothing due —\ncome back tomorrow',
      message: 'Each question you answer returns just before you would forget it.',
    },
    wrong: {
      title: 'No wrong answers',
      message: 'Questions you miss stay here\nuntil you get them right.',
    },
    bookmarked: {
      title: 'No bookmarks yet',
      message: 'Bookmark a question to keep it here.',
    },
    dueLaterToday_one: '{{count}} question falls due later today.',
    dueLaterToday_other: '{{count}} questions fall due later today.',
    dueLaterTodayTitle: 'Nothing due right now',
    dueTomorrow_one: '{{count}} question will be waiting.',
    dueTomorrow_other: '{{count}} questions will be waiting.',
    action: 'Study new questions',
  },
  detail: {
    title: 'Question',
    history: '{{correct}} of {{attempts}} correct',
    dueNow: 'due now',
    dueOn: 'next review {{date}}',
  },
};

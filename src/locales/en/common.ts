export const common = {
  appName: 'Kasane',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  sheet: 'Dialog',
  done: 'Done',
  today: 'Today',
  pair: '{{first}} · {{second}}',
  tabs: { Home: 'Home', Topics: 'Topics', Review: 'Review', Cards: 'Cards', Exam: 'Exam' },
  tabWithDueCount: '{{tab}}, {{count}} due',
  decks: {
    colorName: 'Color names',
    toneSymbol: 'Tone symbols',
    technique: 'Scheme techniques',
    term: 'Terms',
  },
};

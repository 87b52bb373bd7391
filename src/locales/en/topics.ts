export const topics = {
  title: 'Topics',
  masteredCount: '{{mastered}} / {{total}} mastered',
  rowLabel: '{{name}}, {{mastered}} of {{total}} mastered',
  subtopicsOf: 'Subtopics of {{name}}',
  picker: {
    counts: '{{total}} questions · {{unanswered}}\u00A0unanswered · {{mastered}}\u00A0mastered',
    modeHints: { recall: 'Think, then check', choice: 'Pick one of four' },
    size: 'Questions',
    allRemaining: 'All remaining',
    unansweredOnly: 'Unanswered only',
    start_one: 'Start · {{count}} question',
    start_other: 'Start · {{count}} questions',
    startDisabled: 'Start',
    notes: {
      noMatch:
        'You have answered every question in this mode. Switch off “Unanswered only” to practice them again.',
      allowanceUsed: 'Today’s new questions are used up, so only ones you have seen are served.',
      limited_one: '{{count}} new question left today. More at midnight.',
      limited_other: '{{count}} new questions left today. More at midnight.',
      usesAllowance: 'Uses up to {{count}} of today’s {{remaining}} new questions',
      replay: 'Topic mastered. Replay it to keep it fresh.',
      order: 'Unanswered first, then the ones not yet mastered',
    },
  },
};

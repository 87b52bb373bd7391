export const session = {
  kinds: {
    short: 'Short session',
    recall: 'Recall',
    choice: 'Four-choice',
    review: 'Review',
    flashcard: 'Flashcards',
    mock: 'Mock exam',
  },
  sources: {
    allAreas: 'All areas',
    weakAreas: 'Weak areas',
    due: 'Due questions',
    wrong: 'Wrong answers',
    bookmarked: 'Bookmarks',
  },
  blocked: { title: 'Session paused', message: 'Your answers are saved.\nResume from Home.' },
  discard: {
    title: 'Discard the paused session?',
    message:
      'You stopped partway through {{name}}. The answers you gave there are kept either way.',
    confirm: 'Discard and start new',
    resume: 'Resume the paused one',
  },
};

export const question = {
  answer: 'Answer',
  explanation: 'Explanation',
  basis: 'Basis',
  mastered: 'Mastered',
  consecutiveCorrect: '{{value}} of {{total}} correct in a row',
  choiceOutcome: { correct: 'correct answer', wrong: 'your answer, wrong' },
  addBookmark: 'Bookmark',
  removeBookmark: 'Remove bookmark',
  figure: 'Figure',
  enlargeFigure: 'Enlarges the figure',
  zoom: 'Zoom',
};

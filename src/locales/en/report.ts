export const report = {
  title: 'Report an error',
  idLabels: { question: 'Question ID', card: 'Card ID' },
  category: 'Category',
  categories: {
    wrongAnswer: 'Wrong answer',
    typo: 'Typo',
    explanationBasis: 'Explanation basis',
    other: 'Other',
  },
  comment: 'Comment',
  commentPlaceholder: 'What looks wrong?',
  commentLength: '{{length}} of {{maxLength}} characters',
  problems: {
    empty: 'Choose a category or write a comment.',
    tooLong: 'Shorten the comment to {{maxLength}} characters.',
  },
  send: 'Send',
  outcomes: {
    sent: 'Report sent. Thank you!',
    queued: 'Report queued until you’re online',
  },
  discard: {
    title: 'Discard this report?',
    message: 'Your comment hasn’t been sent.',
    confirm: 'Discard',
    cancel: 'Keep writing',
  },
};

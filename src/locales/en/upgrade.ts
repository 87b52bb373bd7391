export const upgrade = {
  question: {
    title: 'That’s today’s new questions',
    message: '{{limit}} more open at midnight. Questions you have already seen are always free.',
  },
  card: {
    title: 'That’s today’s new cards',
    message: '{{limit}} more open at midnight. Cards you have already seen are always free.',
  },
  unlock: 'Unlock everything with Pro',
  notNow: 'Not now',
  practiceSeen: 'Practice seen questions',
  reviewDue_one: 'Review {{count}} due question',
  reviewDue_other: 'Review {{count}} due questions',
};

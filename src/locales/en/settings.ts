export const settings = {
  title: 'Settings',
  pro: {
    title: 'Kasane Pro',
    offer: 'No limits, no ads. Pay once.',
    purchased: 'Purchased. Thank you!',
  },
  sections: { study: 'Study', display: 'Display', data: 'Data', app: 'App' },
  dailyGoal: {
    title: 'Daily goal',
    value: '{{goal}} a day',
    descriptions: { goal10: 'Light', goal20: 'Steady', goal30: 'Serious', goal50: 'Final stretch' },
    note: 'Questions and flashcards both count. You can always keep going.',
  },
  appearance: {
    title: 'Appearance',
    options: { system: 'System', light: 'Light', dark: 'Dark' },
    note: 'Color samples keep the same gray background in both themes.',
  },
  language: {
    title: 'Language',
    options: { system: 'System', ja: '日本語', en: 'English' },
    note: 'Questions and explanations change too. The real exam is in Japanese.',
  },
  contentVersion: 'Content version',
  appVersion: 'App version',
  about: 'About and privacy',
  colorNote: 'Screen colors are approximate. Check exact colors against a printed color chart.',
};

export const examDate = {
  title: 'Exam date',
  notSet: 'Not set',
  save: 'Save',
  remove: 'Remove date',
  change: 'Change date',
  chooseNext: 'Choose a new date',
  calendar: { month: '{{month}} {{year}}', previous: 'Previous month', next: 'Next month' },
  countdown: {
    upcoming_one: '{{count}} day to exam',
    upcoming_other: '{{count}} days to exam',
    today: 'Exam day',
    past: 'Next exam?',
  },
  upcoming: {
    title_one: '{{count}} day to the exam',
    title_other: '{{count}} days to the exam',
    pace_one: 'new question a day',
    pace_other: 'new questions a day',
    paceDetail: 'to cover the remaining {{remaining}} before {{date}}',
    allSeen: 'You have seen every question',
    allSeenDetail: 'Keep up your reviews and mock exams until {{date}}.',
    seen: 'Questions seen',
    covered: {
      title: 'The free allowance is enough',
      message: '{{limit}} new questions open every day.',
    },
    uncovered: {
      title: 'The free allowance is not enough',
      message:
        'At {{limit}} a day, {{uncovered}} would still be unseen on exam day. Pro opens them all now.',
    },
    openPro: 'See Pro',
  },
  today: {
    title: 'Today is the day',
    message: 'Take one last look at the questions you missed. Good luck!',
    review: 'Review wrong answers',
  },
  past: {
    title: 'Your exam date has passed',
    message: 'It was {{date}}. Choose your next date to get a new plan.',
    hint: 'This date has passed',
  },
};

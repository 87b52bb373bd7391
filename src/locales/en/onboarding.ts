export const onboarding = {
  title: 'Learn color\na layer at a time',
  message: 'Practice for the Color Coordinator advanced class, ten questions at a time.',
  goalUnit: 'answers a day',
  optional: 'Optional',
  start: 'Start studying',
};

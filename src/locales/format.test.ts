import { formatStudyTime } from './format';

it.each([
  [59, '0:00'],
  [300, '0:05'],
  [444_300, '123:25'],
])('formats %i study seconds as %s', (studySeconds, expected) => {
  expect(formatStudyTime(studySeconds)).toBe(expected);
});

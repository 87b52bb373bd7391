import { buildUsage, NOW, parseTime } from '../../tests/support/builders';
import { getCooldownEndsAt, getRemainingMs } from './mockExam';

describe('getRemainingMs', () => {
  it.each([
    ['a minute before endsAt', '2027-05-10T12:01', 60_000],
    ['at endsAt', '2027-05-10T12:00', 0],
    ['after endsAt', '2027-05-10T11:00', 0],
    ['exactly a day before endsAt', '2027-05-11T12:00', 86_400_000],
    ['more than a day before endsAt', '2027-05-11T12:01', 0],
  ])('%s (%s) returns %i', (_title, endsAt, expectedMs) => {
    expect(getRemainingMs(parseTime(endsAt), NOW)).toBe(expectedMs);
  });
});

describe('getCooldownEndsAt', () => {
  const usageList = [
    buildUsage({ freeMockAt: parseTime('2027-05-10T21:00') }),
    buildUsage({ date: '2027-05-01', freeMockAt: parseTime('2027-05-01T09:00') }),
  ];

  it('returns null before the first free exam', () => {
    expect(getCooldownEndsAt([buildUsage()], NOW)).toBeNull();
  });

  it('returns local midnight on the seventh day after the latest free exam', () => {
    expect(getCooldownEndsAt(usageList, parseTime('2027-05-16T23:59'))).toBe(
      parseTime('2027-05-17T00:00'),
    );
  });

  it('returns null from that midnight', () => {
    expect(getCooldownEndsAt(usageList, parseTime('2027-05-17T00:00'))).toBeNull();
  });

  it('ignores a freeMockAt in the future', () => {
    expect(getCooldownEndsAt(usageList, parseTime('2027-05-09T12:00'))).toBeNull();
  });
});

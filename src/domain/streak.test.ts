import { execFileSync } from 'node:child_process';

import { advanceStreak, getCurrentStreakDays } from './streak';

const streak = { streakDays: 4, lastStudyDate: '2027-02-28' };

describe('advanceStreak', () => {
  test('starts at 1', () => {
    expect(advanceStreak({ streakDays: 0, lastStudyDate: null }, '2027-03-01').streakDays).toBe(1);
  });

  test('adds 1 on the next calendar day', () => {
    expect(advanceStreak(streak, '2027-03-01')).toEqual({
      streakDays: 5,
      lastStudyDate: '2027-03-01',
    });
  });

  test('resets to 1 after a gap', () => {
    expect(advanceStreak(streak, '2027-03-02').streakDays).toBe(1);
  });

  test.each(['2027-02-28', '2027-02-20'])('changes nothing on %s', date => {
    expect(advanceStreak(streak, date)).toEqual(streak);
  });

  // Jest cannot change its own time zone, so this runs in a child process.
  test('counts local days across the 23-hour day of daylight saving', () => {
    const script = `
      const { advanceStreak, toLocalDate } = require('./src/domain/streak.ts');
      const times = ['2027-03-13T23:50-05:00', '2027-03-14T00:10-05:00', '2027-03-15T00:05-04:00'];
      const dates = times.map(time => toLocalDate(new Date(time)));
      process.stdout.write(String(dates.reduce(advanceStreak, { streakDays: 0, lastStudyDate: null }).streakDays));`;
    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
      env: { ...process.env, TZ: 'America/New_York' },
      encoding: 'utf8',
    });
    expect(output).toBe('3');
  });
});

test.each([
  ['2027-02-28', 4],
  ['2027-03-01', 4],
  ['2027-03-02', 0],
])('getCurrentStreakDays on %s is %i', (date, expected) => {
  expect(getCurrentStreakDays(streak, date)).toBe(expected);
});

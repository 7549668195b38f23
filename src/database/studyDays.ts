import { advanceStreak, getCurrentStreakDays, toLocalDate, type Streak } from '@/domain/streak';
import type { SqlConnection } from '@/services/sqlConnection';
import { useCurrentTime } from '@/services/useCurrentTime';

import { useStoredQuery } from './hooks';

export async function getStreak(sql: SqlConnection): Promise<Streak> {
  const [streak] = await sql.getAll<Streak>(
    'SELECT streak_days AS streakDays, last_study_date AS lastStudyDate FROM settings'
  );
  return streak;
}

export async function recordStudy(sql: SqlConnection, now: number): Promise<void> {
  const date = toLocalDate(now);
  const { streakDays, lastStudyDate } = advanceStreak(await getStreak(sql), date);
  await sql.run('UPDATE settings SET streak_days = ?, last_study_date = ?', [
    streakDays,
    lastStudyDate,
  ]);
  await sql.run('INSERT OR IGNORE INTO study_days (date) VALUES (?)', [date]);
}

/** Today's streak count, or undefined while it loads. */
export function useStreakDays(): number | undefined {
  const today = toLocalDate(useCurrentTime());
  const { data: streak } = useStoredQuery({
    key: ['streak'],
    tables: ['study_days'],
    read: getStreak,
  });
  return streak && getCurrentStreakDays(streak, today);
}

/** The dates studied from `firstDate` to `lastDate`, both included. */
export function useStudyDates(firstDate: string, lastDate: string) {
  return useStoredQuery({
    key: ['studyDates', firstDate, lastDate],
    tables: ['study_days'],
    read: async sql => {
      const rows = await sql.getAll<{ date: string }>(
        'SELECT date FROM study_days WHERE date BETWEEN ? AND ?',
        [firstDate, lastDate]
      );
      return rows.map(row => row.date);
    },
  });
}

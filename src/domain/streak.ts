import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export type Streak = {
  streakDays: number;
  /** A local calendar date, as from `toLocalDate`. Null before the first study. */
  lastStudyDate: string | null;
};

/** The calendar date at `time` in the phone's time zone, as `yyyy-MM-dd`. */
export function toLocalDate(time: number | Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

function countDaysSinceStudy({ lastStudyDate }: Streak, date: string): number {
  if (lastStudyDate === null) return Infinity;
  return differenceInCalendarDays(parseISO(date), parseISO(lastStudyDate));
}

/** The streak after studying on `date`. A date on or before the last study changes nothing. */
export function advanceStreak(streak: Streak, date: string): Streak {
  const dayCount = countDaysSinceStudy(streak, date);
  if (dayCount <= 0) return streak;
  return { streakDays: dayCount === 1 ? streak.streakDays + 1 : 1, lastStudyDate: date };
}

/** The count to show on `date`: 0 once a whole day has passed without study. */
export function getCurrentStreakDays(streak: Streak, date: string): number {
  return countDaysSinceStudy(streak, date) > 1 ? 0 : streak.streakDays;
}

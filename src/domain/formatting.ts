/** From Monday. */
export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** `1 day`, `2 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `0:42`, `12:05`, `1:42:08`. */
export function formatClockTime(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

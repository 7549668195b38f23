import type { LessonStatus } from '@/domain/unlocking';

/** Segments start with a word character, which rules out a scheme, `//host` and `..`. */
const IN_APP_PATH = /^(\/\w[\w.:%-]*)+(\?[\w.:%=&-]*)?$/;

/** `next` arrives from deep links. Returns it only when it is an in-app path other than the Paywall. */
export function parseNextPath(next: unknown): string | undefined {
  const isValid = typeof next === 'string' && IN_APP_PATH.test(next);
  return isValid && !next.startsWith('/paywall') ? next : undefined;
}

export function isLockedLessonPath(path: string, statuses: LessonStatus[]): boolean {
  const [pathname] = path.split('?');
  return statuses.some(
    ({ lesson, state }) => state === 'locked' && pathname === `/lessons/${lesson.id}`
  );
}

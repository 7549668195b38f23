import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { Attempt } from './attempts';

/** A mock warns the learner when this much time is left. */
export const WARNING_SECONDS = 5 * 60;

export type AttemptTiming = Pick<Attempt, 'mode' | 'state' | 'startedAt' | 'submittedAt'> & {
  paper: { durationMin: number };
};

function getDeadline({ startedAt, paper }: AttemptTiming): number {
  return startedAt + paper.durationMin * millisecondsInMinute;
}

/** From 0 to the paper's duration, rounded up. It stops falling at `submittedAt`. */
export function getRemainingSeconds(attempt: AttemptTiming, now: number): number {
  const time = Math.max(attempt.startedAt, attempt.submittedAt ?? now);
  return Math.max(0, Math.ceil((getDeadline(attempt) - time) / millisecondsInSecond));
}

/** Whether the attempt still accepts answers at `now`. */
export function isAttemptOpen(attempt: AttemptTiming, now: number): boolean {
  if (attempt.state !== 'inProgress' || attempt.submittedAt !== null) return false;
  return attempt.mode === 'practice' || now < getDeadline(attempt);
}

/** The `submittedAt` of an attempt that is submitted at `now`. A mock ends at its deadline. */
export function getSubmissionTime(attempt: AttemptTiming, now: number): number {
  const time = Math.max(attempt.startedAt, now);
  return attempt.mode === 'mock' ? Math.min(time, getDeadline(attempt)) : time;
}

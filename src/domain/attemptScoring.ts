import type { Item } from '@/catalog/types';

import type { AttemptAnswer, AttemptEntry } from './attempts';
import { computeScore } from './grading';
import { countPassedTests } from './judging';

/** `answered` is an answer that has not been graded yet. */
export type Outcome = 'unanswered' | 'answered' | 'revealed' | 'correct' | 'wrong';

export function getOutcome({ answer, isCorrect, isRevealed }: AttemptAnswer): Outcome {
  if (isCorrect !== null) return isCorrect ? 'correct' : 'wrong';
  if (isRevealed) return 'revealed';
  return answer === '' ? 'unanswered' : 'answered';
}

/** Each item earns all of its points or none. */
export function computeAttemptScore(entries: AttemptEntry[]): number {
  return computeScore(
    entries.map(({ item, isCorrect }) => ({ points: item.points, isCorrect: isCorrect === true }))
  );
}

/**
 * The score if each program earned a share of its points per passed test, as in the real exam.
 * Undefined when no failed program passed a test.
 */
export function estimatePartialCreditScore(entries: AttemptEntry[]): number | undefined {
  if (!entries.some(entry => !entry.isCorrect && entry.verdicts?.includes('passed'))) {
    return undefined;
  }
  return computeScore(
    entries.flatMap(({ item: { points }, isCorrect, verdicts }) => {
      if (isCorrect || !verdicts?.length) return { points, isCorrect: isCorrect === true };
      const earnedPoints = (points * countPassedTests(verdicts)) / verdicts.length;
      return [
        { points: earnedPoints, isCorrect: true },
        { points: points - earnedPoints, isCorrect: false },
      ];
    })
  );
}

export type Section<Entry> = { type: Item['type']; entries: Entry[] };

/** Groups `entries` by item type, in the order in which the types first appear. */
export function groupIntoSections<Entry extends { item: Item }>(
  entries: Entry[]
): Section<Entry>[] {
  const types = [...new Set(entries.map(entry => entry.item.type))];
  return types.map(type => ({ type, entries: entries.filter(entry => entry.item.type === type) }));
}

/** The items that earned nothing: wrong, revealed or unanswered. */
export function getMissedEntries(entries: AttemptEntry[]): AttemptEntry[] {
  return entries.filter(entry => !entry.isCorrect);
}

import type { QuestionItem } from '@/catalog/types';

import { straightenPunctuation } from './punctuation';

/** The lowest score that completes a lesson or passes a paper. */
export const PASS_SCORE = 60;

function normalizeBlank(text: string): string {
  // NFKC maps the full-width digits and symbols of a Chinese keyboard to ASCII.
  return straightenPunctuation(text.normalize('NFKC')).trim().replace(/\s+/g, ' ');
}

export function gradeAnswer(item: Pick<QuestionItem, 'type' | 'answer'>, answer: string): boolean {
  if (item.type === 'blank') return normalizeBlank(answer) === normalizeBlank(item.answer);
  return answer === item.answer;
}

/** round(100 × points earned / total points), or 0 when there are no points. */
export function computeScore(results: { points: number; isCorrect: boolean }[]): number {
  let totalPoints = 0;
  let earnedPoints = 0;
  for (const { points, isCorrect } of results) {
    totalPoints += points;
    if (isCorrect) earnedPoints += points;
  }
  return totalPoints === 0 ? 0 : Math.round((100 * earnedPoints) / totalPoints);
}

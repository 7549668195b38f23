import { getItem } from '@/catalog';
import type { Item, Paper } from '@/catalog/types';

import type { Verdict } from './judging';

export type AttemptMode = 'practice' | 'mock';

export type AttemptState = 'inProgress' | 'submitted' | 'abandoned';

export type AttemptAnswer = {
  /** The chosen option, or a program's source. Empty while unanswered. */
  answer: string;
  isFlagged: boolean;
  isRevealed: boolean;
  /** Null until the answer is graded. */
  isCorrect: boolean | null;
  /** One entry per test of a program. Null until `answer` is judged. */
  verdicts: Verdict[] | null;
};

export type Attempt = {
  id: string;
  paperId: string;
  paper: Paper;
  mode: AttemptMode;
  state: AttemptState;
  /** The index in `paper.itemIds` to resume at. */
  itemIndex: number;
  startedAt: number;
  /** Set when the answers become final. `state` stays `inProgress` until they are graded. */
  submittedAt: number | null;
  score: number | null;
  /** By item id. An item that the learner has not touched has no entry. */
  answers: Partial<Record<string, AttemptAnswer>>;
};

/** An item of the attempt's paper, with its index in the paper and the learner's answer. */
export type AttemptEntry = AttemptAnswer & { item: Item; index: number };

const EMPTY_ANSWER: AttemptAnswer = {
  answer: '',
  isFlagged: false,
  isRevealed: false,
  isCorrect: null,
  verdicts: null,
};

export function getAttemptAnswer(attempt: Attempt, itemId: string): AttemptAnswer {
  return attempt.answers[itemId] ?? EMPTY_ANSWER;
}

export function getAttemptEntries(attempt: Attempt): AttemptEntry[] {
  return attempt.paper.itemIds
    .flatMap(itemId => getItem(itemId) ?? [])
    .map((item, index) => ({ ...getAttemptAnswer(attempt, item.id), item, index }));
}

/** Whether the learner has seen the key, so that the answer can no longer change. */
export function isAnswerLocked({ isCorrect, isRevealed }: AttemptAnswer): boolean {
  return isRevealed || isCorrect !== null;
}

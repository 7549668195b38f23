export type MistakeSource = 'quiz' | 'exercise' | 'paper';

export type MistakeState = 'active' | 'mastered';

export type Mistake = {
  itemId: string;
  source: MistakeSource;
  /** The id of the lesson, note or paper that contains the item. */
  sourceId: string;
  /** The last wrong answer. */
  lastAnswer: string;
  wrongCount: number;
  consecutiveCorrectCount: number;
  state: MistakeState;
  addedAt: number;
  lastReviewedAt: number | null;
};

export type ItemAnswer = Pick<Mistake, 'itemId' | 'source' | 'sourceId'> & {
  answer: string;
  isCorrect: boolean;
};

/** Correct retries in a row that master a mistake. */
export const MASTERY_CORRECT_COUNT = 2;

/** Creates the mistake for a wrong answer, or counts it on the `existing` one and reactivates it. */
export function applyWrongAnswer(
  existing: Mistake | undefined,
  { itemId, source, sourceId, answer }: Omit<ItemAnswer, 'isCorrect'>,
  now: number
): Mistake {
  return {
    itemId,
    source,
    sourceId,
    lastAnswer: answer,
    wrongCount: (existing?.wrongCount ?? 0) + 1,
    consecutiveCorrectCount: 0,
    state: 'active',
    addedAt: existing?.addedAt ?? now,
    lastReviewedAt: existing?.lastReviewedAt ?? null,
  };
}

export function applyRetry(
  mistake: Mistake,
  { answer, isCorrect }: Pick<ItemAnswer, 'answer' | 'isCorrect'>,
  now: number
): Mistake {
  const reviewed = { ...mistake, lastReviewedAt: now };
  if (!isCorrect) return applyWrongAnswer(reviewed, { ...mistake, answer }, now);

  const consecutiveCorrectCount = mistake.consecutiveCorrectCount + 1;
  const state = consecutiveCorrectCount >= MASTERY_CORRECT_COUNT ? 'mastered' : mistake.state;
  return { ...reviewed, consecutiveCorrectCount, state };
}

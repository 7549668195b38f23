import { getItemTags } from '@/catalog';
import type { Mistake, MistakeSource, MistakeState } from '@/domain/mastery';

export const REVIEW_BATCH_SIZE = 10;

export const SOURCE_TITLES: Record<MistakeSource, string> = {
  quiz: 'Quiz',
  exercise: 'Exercise',
  paper: 'Paper',
};

export type MistakeFilter = { state: MistakeState; source?: MistakeSource; topicId?: string };

export function filterMistakes(mistakes: Mistake[], { state, source, topicId }: MistakeFilter) {
  return mistakes.filter(
    mistake =>
      mistake.state === state &&
      (source === undefined || mistake.source === source) &&
      (topicId === undefined || getItemTags(mistake.itemId)?.includes(topicId))
  );
}

/** The least recently reviewed of `mistakes`; those never reviewed come first, oldest first. */
export function pickReviewBatch(mistakes: Mistake[]): Mistake[] {
  return [...mistakes]
    .sort(
      (first, second) =>
        (first.lastReviewedAt ?? 0) - (second.lastReviewedAt ?? 0) || first.addedAt - second.addedAt
    )
    .slice(0, REVIEW_BATCH_SIZE);
}

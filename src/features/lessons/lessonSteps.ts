import { getItem } from '@/catalog';
import type { Lesson, Page, ProgramItem, QuestionItem } from '@/catalog/types';
import type { GradedAnswer } from '@/database/gradedAnswers';
import { countLessonSteps } from '@/domain/unlocking';

export type ReadingPage = Exclude<Page, { kind: 'exercise' }>;

export type QuestionStep = {
  kind: 'question';
  item: QuestionItem;
  source: 'exercise' | 'quiz';
};

export type LessonStep =
  { kind: 'reading'; page: ReadingPage } | { kind: 'program'; item: ProgramItem } | QuestionStep;

function createItemStep(itemId: string, source: QuestionStep['source']): LessonStep {
  const item = getItem(itemId);
  if (!item) throw new Error(`itemId ${itemId} is not in the catalogue`);
  return item.type === 'program' ? { kind: 'program', item } : { kind: 'question', item, source };
}

/** The lesson's pages followed by its quiz items. */
export function getLessonSteps(lesson: Lesson): LessonStep[] {
  const pageSteps = lesson.pages.map((page): LessonStep =>
    page.kind === 'exercise' ? createItemStep(page.itemId, 'exercise') : { kind: 'reading', page }
  );
  return [...pageSteps, ...lesson.quizItemIds.map(itemId => createItemStep(itemId, 'quiz'))];
}

/** The index of the first quiz step without an answer, or undefined when all have one. */
function findUnansweredQuizStep(lesson: Lesson, answers: Map<string, GradedAnswer>) {
  const index = lesson.quizItemIds.findIndex(itemId => !answers.has(itemId));
  return index === -1 ? undefined : lesson.pageCount + index;
}

/** The step to open at. It never skips an unanswered quiz item, even if the lesson has changed. */
export function getStartStepIndex(
  lesson: Lesson,
  answers: Map<string, GradedAnswer>,
  requestedIndex: number
): number {
  const lastIndex = countLessonSteps(lesson) - 1;
  return Math.min(requestedIndex, findUnansweredQuizStep(lesson, answers) ?? lastIndex);
}

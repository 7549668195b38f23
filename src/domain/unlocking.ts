import type { LessonSummary } from '@/catalog/types';

export type LessonState = 'locked' | 'available' | 'completed';

/** Stored once a lesson has been opened, so a lesson that has a record is never locked. */
export type LessonProgress = {
  lessonId: string;
  state: Exclude<LessonState, 'locked'>;
  bestScore: number;
  /** Index of the step to resume at. Quiz items count as steps after the pages. */
  lastPage: number;
  retakeCount: number;
  updatedAt: number;
};

export type LessonStatus = {
  lesson: LessonSummary;
  state: LessonState;
  progress?: LessonProgress;
};

/** The state of each of one track's `lessons`, which are in teaching order. */
export function getLessonStatuses(
  lessons: LessonSummary[],
  progressRecords: LessonProgress[]
): LessonStatus[] {
  const progressById = new Map(progressRecords.map(progress => [progress.lessonId, progress]));
  return lessons.map((lesson, index) => {
    const progress = progressById.get(lesson.id);
    const isUnlocked =
      index === 0 || progressById.get(lessons[index - 1].id)?.state === 'completed';
    return { lesson, progress, state: progress?.state ?? (isUnlocked ? 'available' : 'locked') };
  });
}

/** The lesson to study next in a track, or undefined when the track is finished. */
export function findCurrentLesson(statuses: LessonStatus[]): LessonStatus | undefined {
  return statuses.find(status => status.state === 'available');
}

export function countCompletedLessons(statuses: LessonStatus[]): number {
  return statuses.filter(status => status.state === 'completed').length;
}

/** The current lesson of the unfinished track that was studied last; ties go to the earlier track. */
export function findLessonToContinue(tracks: LessonStatus[][]): LessonStatus | undefined {
  const getLastStudyTime = (statuses: LessonStatus[]) =>
    Math.max(0, ...statuses.map(status => status.progress?.updatedAt ?? 0));
  return [...tracks]
    .sort((first, second) => getLastStudyTime(second) - getLastStudyTime(first))
    .map(findCurrentLesson)
    .find(status => status !== undefined);
}

/** The Lesson Player shows each page and then each quiz item as one step. */
export function countLessonSteps(lesson: LessonSummary): number {
  return lesson.pageCount + lesson.quizItemIds.length;
}

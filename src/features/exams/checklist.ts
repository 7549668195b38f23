import { getNoteSummaries, getPapers } from '@/catalog';
import type { ContentReference, Paper } from '@/catalog/types';
import type { ExamOverview, StudyProgress } from '@/database/attemptHistory';
import { PASS_SCORE } from '@/domain/grading';

export type ChecklistStep = ContentReference & {
  title: string;
  detail: string;
  isDone: boolean;
  isPremium: boolean;
};

export function getLevelPapers(level: number): Paper[] {
  return getPapers().filter(paper => paper.level === level);
}

/**
 * A level's lessons, notes and papers in study order. A lesson is done when it is completed, a
 * note when all of its questions are answered, and a paper when it is passed.
 */
export function buildChecklist(
  level: number,
  { tracks, answeredNoteItemIds }: StudyProgress,
  records: ExamOverview['records']
): ChecklistStep[] {
  const lessons = [...tracks.basics, ...tracks.algorithms]
    .filter(({ lesson }) => lesson.level === level)
    .map(({ lesson, state }): ChecklistStep => ({
      kind: 'lesson',
      id: lesson.id,
      title: lesson.title,
      detail: `${lesson.durationMin} min${state === 'locked' ? ' · Locked' : ''}`,
      isDone: state === 'completed',
      isPremium: lesson.premium,
    }));

  const notes = getNoteSummaries()
    .filter(note => note.level === level)
    .map(({ id, title, itemIds }): ChecklistStep => {
      const answeredCount = itemIds.filter(itemId => answeredNoteItemIds.includes(itemId)).length;
      return {
        kind: 'note',
        id,
        title,
        detail: `${answeredCount} of ${itemIds.length} questions answered`,
        isDone: answeredCount === itemIds.length,
        isPremium: false,
      };
    });

  const papers = getLevelPapers(level).map(({ id, title, premium }): ChecklistStep => {
    const bestScore = records[id]?.bestScore ?? null;
    return {
      kind: 'paper',
      id,
      title,
      detail: bestScore === null ? `Score ${PASS_SCORE} to pass` : `Best score ${bestScore}`,
      isDone: bestScore !== null && bestScore >= PASS_SCORE,
      isPremium: premium,
    };
  });

  return [...lessons, ...notes, ...papers];
}

import { millisecondsInDay } from 'date-fns/constants';

import { getItem, getLessonSummaries } from '@/catalog';
import { finishQuiz, saveLastPage } from '@/database/lessonProgress';
import { recordAnswer } from '@/database/mistakes';
import { saveProgramState } from '@/database/programProgress';
import type { SqlConnection } from '@/services/sqlConnection';

import { addSampleAttempts } from './sampleAttempts';
import { addSampleGameProgress } from './sampleGameProgress';

/** One completed course lesson per entry, that many days ago. The last five make a streak. */
const STUDY_DAYS_AGO = [16, 13, 12, 8, 4, 3, 2, 1, 0];

const WRONG_ANSWERS = { choice: ['A', 'B'], truefalse: ['true', 'false'], blank: ['42'] };

async function addSampleLessons(sql: SqlConnection, now: number): Promise<void> {
  const lessons = getLessonSummaries('basics');
  for (const [index, daysAgo] of STUDY_DAYS_AGO.entries()) {
    const lesson = lessons[index];
    const time = now - daysAgo * millisecondsInDay;
    const item = getItem(lesson.quizItemIds[0]);
    const hasMistake = index % 2 === 0;
    if (hasMistake && item && item.type !== 'program') {
      const answer = WRONG_ANSWERS[item.type].find(candidate => candidate !== item.answer) ?? '';
      const itemAnswer = { itemId: item.id, sourceId: lesson.id, answer, isCorrect: false };
      await recordAnswer(sql, { ...itemAnswer, source: 'quiz' }, time);
    }
    for (const itemId of lesson.programItemIds) {
      await saveProgramState(sql, itemId, index % 4 === 3 ? 'skipped' : 'solved');
    }
    await finishQuiz(sql, { lesson, score: hasMistake ? 80 : 100 }, time);
  }
  await saveLastPage(sql, { lessonId: lessons[STUDY_DAYS_AGO.length].id, lastPage: 3 }, now);
}

/** Adds a few weeks of a learner's progress. */
export async function addSampleProfile(sql: SqlConnection, now: number): Promise<void> {
  await addSampleLessons(sql, now);
  await addSampleGameProgress(sql);
  await addSampleAttempts(sql, now);
}

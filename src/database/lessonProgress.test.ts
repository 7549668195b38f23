import { getLessonSummaries } from '@/catalog';

import { expectAtomicAction } from '../../tests/support/faults';
import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { getGradedAnswers, saveGradedAnswer } from './gradedAnswers';
import { getHomeCounts } from './homeCounts';
import { finishQuiz, getTrackStatuses } from './lessonProgress';
import { getMistake, listMistakes } from './mistakes';
import { saveProgramState } from './programProgress';
import { getStreak } from './studyDays';

const NOW = Date.UTC(2027, 0, 10, 12);
const [lesson] = getLessonSummaries('basics');
const [itemId] = lesson.quizItemIds;
const wrongAnswer = { itemId, source: 'quiz', sourceId: lesson.id, answer: 'A', isCorrect: false };

let sql;
beforeEach(async () => {
  sql = openNodeSqlConnection();
  await openDatabase(sql);
});

describe('finishQuiz', () => {
  test.each([
    [59, 'locked'],
    [60, 'available'],
  ])('with a score of %i leaves the next lesson %s', async (score, state) => {
    await finishQuiz(sql, { lesson, score }, NOW);
    expect((await getTrackStatuses(sql)).basics[1].state).toBe(state);
  });

  test('keeps the best score and the completed state after a worse retake', async () => {
    await finishQuiz(sql, { lesson, score: 80 }, NOW);
    await finishQuiz(sql, { lesson, score: 20 }, NOW);
    expect((await getTrackStatuses(sql)).basics[0].progress).toMatchObject({
      state: 'completed',
      bestScore: 80,
    });
  });

  test('clears the quiz answers for a retake', async () => {
    await saveGradedAnswer(sql, wrongAnswer, NOW);
    await finishQuiz(sql, { lesson, score: 0 }, NOW);
    expect((await getGradedAnswers(sql, lesson.id)).size).toBe(0);
  });

  test('changes nothing when any statement fails', () =>
    expectAtomicAction(
      connection => saveGradedAnswer(connection, wrongAnswer, NOW),
      database => database.write(connection => finishQuiz(connection, { lesson, score: 80 }, NOW))
    ));
});

describe('saveGradedAnswer', () => {
  test('keeps the first answer to an item', async () => {
    await saveGradedAnswer(sql, wrongAnswer, NOW);
    await saveGradedAnswer(sql, { ...wrongAnswer, answer: 'C', isCorrect: true }, NOW);
    expect((await getGradedAnswers(sql, lesson.id)).get(itemId)).toEqual({
      answer: 'A',
      isCorrect: false,
    });
  });

  test('counts a repeated wrong answer once', async () => {
    await saveGradedAnswer(sql, wrongAnswer, NOW);
    await saveGradedAnswer(sql, wrongAnswer, NOW);
    expect((await getMistake(sql, itemId)).wrongCount).toBe(1);
  });

  test('starts the streak', async () => {
    await saveGradedAnswer(sql, wrongAnswer, NOW);
    expect((await getStreak(sql)).streakDays).toBe(1);
  });

  test('stores SQL syntax and Chinese as text', async () => {
    const answer = "'); DROP TABLE mistakes; -- 你好";
    await saveGradedAnswer(sql, { ...wrongAnswer, answer }, NOW);
    expect((await getMistake(sql, itemId)).lastAnswer).toBe(answer);
  });
});

test('a mistake whose item was removed is neither listed nor counted', async () => {
  await saveGradedAnswer(sql, { ...wrongAnswer, itemId: 'removed.q1' }, NOW);
  expect(await listMistakes(sql)).toEqual([]);
  expect((await getHomeCounts(sql)).activeMistakeCount).toBe(0);
});

test('saveProgramState keeps a solved program solved', async () => {
  await saveProgramState(sql, 'lesson.p1', 'solved');
  await saveProgramState(sql, 'lesson.p1', 'failed');
  expect(await sql.getAll('SELECT state FROM program_progress')).toEqual([{ state: 'solved' }]);
});

import { getRemainingSeconds } from '@/domain/examTiming';

import {
  ATTEMPT_ID,
  createAttempt,
  getWrongAnswer,
  MINUTE_MS,
  paper,
  programs,
  questions,
} from '../../tests/support/exams';
import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { getExamOverview, listPastAttempts } from './attemptHistory';
import { abandonAttempt, revealAttemptItem, saveAttemptProgram, startAttempt } from './attempts';
import { openDatabase } from './database';
import { listMistakes } from './mistakes';
import { getRunningMock, syncMockClock } from './runningMock';

const START = Date.UTC(2026, 2, 14, 9);
const DEADLINE = START + paper.durationMin * MINUTE_MS;
const [question] = questions;
const [program] = programs;

let sql;
beforeEach(async () => {
  sql = openNodeSqlConnection();
  await openDatabase(sql);
});

const revealItem = item =>
  revealAttemptItem(sql, { attemptId: ATTEMPT_ID, itemId: item.id }, START);

const submitProgram = (code, verdicts, now = START) =>
  saveAttemptProgram(sql, { attemptId: ATTEMPT_ID, itemId: program.id, code, verdicts }, now);

function insertAttempt(id, { paperId = paper.id, mode = 'mock', state = 'submitted', ...row }) {
  return sql.run(
    'INSERT INTO attempts (id, paper_id, mode, state, started_at, score) VALUES (?, ?, ?, ?, ?, ?)',
    [id, paperId, mode, state, row.startedAt ?? START, row.score ?? null]
  );
}

describe('practice', () => {
  let attempt;
  beforeEach(async () => {
    attempt = await createAttempt(sql, 'practice', START);
  });

  test('checking a wrong answer twice counts one mistake', async () => {
    await attempt.saveAnswer(question, getWrongAnswer(question));
    await revealItem(question);
    await revealItem(question);
    expect(await listMistakes(sql)).toMatchObject([
      { itemId: question.id, source: 'paper', sourceId: paper.id, wrongCount: 1 },
    ]);
  });

  test('a checked answer cannot change', async () => {
    await attempt.saveAnswer(question, getWrongAnswer(question));
    await revealItem(question);
    await attempt.saveAnswer(question, question.answer);
    expect((await attempt.read()).answers[question.id].answer).toBe(getWrongAnswer(question));
  });

  test('a question revealed first takes no answer and is no mistake', async () => {
    await revealItem(question);
    await attempt.saveAnswer(question, question.answer);
    expect((await attempt.read()).answers[question.id]).toMatchObject({
      answer: '',
      isCorrect: null,
    });
    expect(await listMistakes(sql)).toEqual([]);
  });

  test('a failed program counts as a mistake at once', async () => {
    await submitProgram('wrong', ['passed', 'wrongOutput']);
    expect(await listMistakes(sql)).toMatchObject([{ itemId: program.id, lastAnswer: 'wrong' }]);
  });

  test('a solved program keeps its points after a later failure', async () => {
    await submitProgram('right', ['passed']);
    await submitProgram('wrong', ['wrongOutput']);
    expect((await attempt.read()).answers[program.id]).toMatchObject({
      answer: 'right',
      isCorrect: true,
    });
  });

  test('a program revealed first is not graded', async () => {
    await revealItem(program);
    await submitProgram('copied', ['passed']);
    expect((await attempt.read()).answers[program.id].isCorrect).toBeNull();
  });

  test('starting it again resumes it', async () => {
    const second = { id: 'second', paperId: paper.id, mode: 'practice' };
    expect(await startAttempt(sql, second, START)).toBe(ATTEMPT_ID);
  });
});

describe('a mock', () => {
  let attempt;
  beforeEach(async () => {
    attempt = await createAttempt(sql, 'mock', START);
  });

  test('stores a program without grading it', async () => {
    await submitProgram('wrong', ['wrongOutput']);
    expect((await attempt.read()).answers[program.id]).toMatchObject({
      answer: 'wrong',
      isCorrect: null,
    });
    expect(await listMistakes(sql)).toEqual([]);
  });

  test('reveals nothing', async () => {
    await revealItem(question);
    expect((await attempt.read()).answers).toEqual({});
  });

  test('ignores answers and programs from its deadline on', async () => {
    await attempt.saveAnswer(question, question.answer, DEADLINE);
    await submitProgram('late', ['passed'], DEADLINE);
    expect((await attempt.read()).answers).toEqual({});
  });

  test('is resumed in place of a second mock', async () => {
    const second = { id: 'second', paperId: 'level-2-a', mode: 'mock' };
    expect(await startAttempt(sql, second, START)).toBe(ATTEMPT_ID);
  });

  test('is kept with no score when it is abandoned', async () => {
    await abandonAttempt(sql, ATTEMPT_ID);
    expect(await attempt.read()).toMatchObject({ state: 'abandoned', score: null });
  });

  test('gets no used time back when the clock is set back', async () => {
    await syncMockClock(sql, START + 100 * MINUTE_MS);
    const earlierTime = START - 600 * MINUTE_MS;
    await syncMockClock(sql, earlierTime);
    expect(getRemainingSeconds(await attempt.read(), earlierTime + MINUTE_MS)).toBe(19 * 60);
  });

  test('keeps its startedAt while the clock runs forward', async () => {
    await syncMockClock(sql, START + MINUTE_MS);
    expect((await attempt.read()).startedAt).toBe(START);
  });
});

describe('a mock of a removed paper', () => {
  beforeEach(() => insertAttempt('old', { paperId: 'removed', state: 'inProgress' }));

  test('is not reopened', async () => {
    expect(await getRunningMock(sql)).toBeNull();
  });

  test('does not block a new mock', async () => {
    await createAttempt(sql, 'mock', START);
    expect((await getRunningMock(sql)).id).toBe(ATTEMPT_ID);
  });

  test('does not choose the level of the hub', async () => {
    expect((await getExamOverview(sql)).latestLevel).toBeUndefined();
  });
});

describe('the history', () => {
  beforeEach(async () => {
    await insertAttempt('abandoned', { state: 'abandoned', startedAt: 1 });
    await insertAttempt('practice', { mode: 'practice', startedAt: 2, score: 90 });
    await insertAttempt('first', { startedAt: 3, score: 40 });
    await insertAttempt('repeat', { startedAt: 4, score: 70 });
    await insertAttempt('open', { mode: 'practice', state: 'inProgress', startedAt: 5 });
  });

  test('labels a mock as a repeat only after a submitted mock', async () => {
    const attempts = await listPastAttempts(sql, [paper.id], 10);
    expect(attempts.map(({ id, kind }) => [id, kind])).toEqual([
      ['repeat', 'repeatMock'],
      ['first', 'firstMock'],
      ['practice', 'practice'],
      ['abandoned', 'mock'],
    ]);
  });

  test('gives a paper its attempt count, best score and open practice', async () => {
    expect((await getExamOverview(sql)).records).toEqual({
      [paper.id]: { attemptCount: 4, bestScore: 90, practiceId: 'open' },
    });
  });

  test('reads one row per paper and one page of rows from 2,000 attempts', async () => {
    for (let index = 0; index < 2000; index++) await insertAttempt(`a${index}`, { score: 50 });
    const getAll = jest.spyOn(sql, 'getAll');
    await getExamOverview(sql);
    await listPastAttempts(sql, [paper.id], 10);
    const results = await Promise.all(getAll.mock.results.map(result => result.value));
    expect(results.map(rows => rows.length)).toEqual([1, 10]);
  });
});

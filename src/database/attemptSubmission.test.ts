import { MAIN_TEMPLATE } from '@/domain/programs';

import {
  ATTEMPT_ID,
  createAttempt,
  createReferenceRunner,
  getWrongAnswer,
  MINUTE_MS,
  paper,
  programs,
  questions,
} from '../../tests/support/exams';
import { expectAtomicAction } from '../../tests/support/faults';
import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { revealAttemptItem, saveAttemptProgram } from './attempts';
import { closeAttempt, finishAttempt, submitAttempt } from './attemptSubmission';
import { openDatabase } from './database';
import { listMistakes } from './mistakes';

const START = Date.UTC(2026, 2, 14, 9);
const [program] = programs;
const programReference = { attemptId: ATTEMPT_ID, itemId: program.id };
const passedVerdicts = program.tests.map(() => 'passed');

/** One right answer, one wrong answer and the first program as a right draft: 27 points. */
async function answerPaper(sql, mode = 'mock') {
  const attempt = await createAttempt(sql, mode, START);
  await attempt.saveAnswer(questions[0], questions[0].answer);
  await attempt.saveAnswer(questions[1], getWrongAnswer(questions[1]));
  await attempt.saveDraft(program, program.referenceCode);
  return attempt;
}

async function setUp(mode) {
  const sql = openNodeSqlConnection();
  const database = await openDatabase(sql);
  const codeRunner = createReferenceRunner();
  const attempt = await answerPaper(sql, mode);
  const submit = (now = START + MINUTE_MS) =>
    submitAttempt({ database, codeRunner, clock: { getTime: () => now } }, ATTEMPT_ID);
  return { sql, codeRunner, attempt, submit };
}

test('submitAttempt scores the answers and the drafts', async () => {
  const { attempt, submit } = await setUp();
  await submit();
  expect(await attempt.read()).toMatchObject({
    state: 'submitted',
    score: 27,
    submittedAt: START + MINUTE_MS,
  });
});

test('wrong answers enter the Mistake Book, and unanswered items do not', async () => {
  const { sql, attempt, submit } = await setUp();
  await attempt.saveDraft(programs[1], 'int main() {}');
  await submit();
  const itemIds = (await listMistakes(sql)).map(mistake => mistake.itemId);
  expect(itemIds.sort()).toEqual([questions[1].id, programs[1].id].sort());
});

test.each(['', ' \n', MAIN_TEMPLATE])('the draft %j counts as unanswered', async code => {
  const { attempt, submit } = await setUp();
  await attempt.saveDraft(programs[1], code);
  await submit();
  expect((await attempt.read()).answers[programs[1].id]).toBeUndefined();
});

test('concurrent and repeated submissions count a mistake once', async () => {
  const { sql, submit } = await setUp();
  await Promise.all([submit(), submit()]);
  await submit();
  expect(await listMistakes(sql)).toMatchObject([{ wrongCount: 1 }]);
});

test('a mock submitted days late ends at its deadline', async () => {
  const { attempt, submit } = await setUp();
  await submit(START + 5000 * MINUTE_MS);
  expect((await attempt.read()).submittedAt).toBe(START + paper.durationMin * MINUTE_MS);
});

test('the latest draft replaces code that passed earlier in a mock', async () => {
  const { sql, attempt, submit } = await setUp();
  const passedProgram = { code: program.referenceCode, verdicts: passedVerdicts };
  await saveAttemptProgram(sql, { ...programReference, ...passedProgram }, START);
  await attempt.saveDraft(program, 'int main() {}');
  await submit();
  expect((await attempt.read()).score).toBe(2);
});

test('code that is unchanged since it was judged does not run again', async () => {
  const { sql, codeRunner, attempt, submit } = await setUp();
  const passedProgram = { code: program.referenceCode, verdicts: passedVerdicts };
  await saveAttemptProgram(sql, { ...programReference, ...passedProgram }, START);
  await submit();
  expect(codeRunner.run).not.toHaveBeenCalled();
  expect((await attempt.read()).score).toBe(27);
});

test('a submission that stopped while judging completes with the code it closed with', async () => {
  const { codeRunner, attempt, submit } = await setUp();
  codeRunner.run.mockRejectedValueOnce(new Error('runtime lost'));
  await expect(submit()).rejects.toThrow('runtime lost');
  await attempt.saveDraft(program, 'int main() {}');
  await attempt.saveAnswer(questions[1], questions[1].answer);
  await submit();
  expect((await attempt.read()).score).toBe(27);
});

test('submitting practice does not count a checked mistake again', async () => {
  const { sql, submit } = await setUp('practice');
  await revealAttemptItem(sql, { attemptId: ATTEMPT_ID, itemId: questions[1].id }, START);
  await submit();
  expect(await listMistakes(sql)).toMatchObject([{ wrongCount: 1 }]);
});

test('the draft of a revealed program earns nothing', async () => {
  const { sql, attempt, submit } = await setUp('practice');
  await revealAttemptItem(sql, programReference, START);
  await submit();
  expect((await attempt.read()).score).toBe(2);
});

test('an answer to a removed item is skipped', async () => {
  const { sql, attempt, submit } = await setUp();
  await attempt.saveAnswer({ id: `${paper.id}.removed` }, 'A');
  await submit();
  expect((await attempt.read()).score).toBe(27);
  expect(await sql.getAll('SELECT item_id FROM mistakes')).toEqual([{ item_id: questions[1].id }]);
});

test.each(['[passed', '', '{}', '7', '[1]', '[]', '["passed"]'])(
  'a program with the corrupt verdicts %j is judged again',
  async verdicts => {
    const { sql, attempt, submit } = await setUp();
    await attempt.saveAnswer(program, program.referenceCode);
    await sql.run('UPDATE attempt_answers SET verdicts = ? WHERE item_id = ?', [
      verdicts,
      program.id,
    ]);
    await submit();
    expect((await attempt.read()).answers[program.id].verdicts).toEqual(passedVerdicts);
  }
);

test('a failed write while closing leaves the attempt open and unchanged', () =>
  expectAtomicAction(answerPaper, database =>
    database.write(sql => closeAttempt(sql, ATTEMPT_ID, START))
  ));

test('a failed write while finishing leaves the attempt closed and ungraded', () =>
  expectAtomicAction(
    async sql => {
      await answerPaper(sql);
      await closeAttempt(sql, ATTEMPT_ID, START);
    },
    database =>
      database.write(sql => finishAttempt(sql, ATTEMPT_ID, new Map([[program.id, passedVerdicts]])))
  ));

import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { recordAnswer } from './mistakes';
import { getProgressReport } from './progressReport';

let sql;
beforeEach(async () => {
  sql = openNodeSqlConnection();
  await openDatabase(sql);
});

test('firstMockScores has only the first submitted mock of each paper', async () => {
  await sql.execute(`
    INSERT INTO attempts (id, paper_id, mode, state, started_at, submitted_at, score) VALUES
      ('practice', 'level-1-a', 'practice', 'submitted', 1, 1, 100),
      ('abandoned', 'level-1-a', 'mock', 'abandoned', 2, NULL, NULL),
      ('repeat', 'level-1-a', 'mock', 'submitted', 4, 4, 90),
      ('first', 'level-1-a', 'mock', 'submitted', 3, 3, 40),
      ('removed', 'removed-paper', 'mock', 'submitted', 5, 5, 70)`);
  expect((await getProgressReport(sql)).firstMockScores.map(mock => mock.score)).toEqual([40]);
});

test('weakTopics starts with the topic that has the most active mistakes', async () => {
  for (const itemId of ['output-first-program.q1', 'loops-for.q1', 'loops-for.q2']) {
    await recordAnswer(
      sql,
      { itemId, source: 'quiz', sourceId: '', answer: '', isCorrect: false },
      0
    );
  }
  expect((await getProgressReport(sql)).weakTopics[0]).toMatchObject({
    topic: { id: 'loops' },
    itemCount: 2,
  });
});

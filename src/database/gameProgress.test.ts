import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { listGameProgress, recordGameWin } from './gameProgress';

async function recordWins(...wins) {
  const sql = openNodeSqlConnection();
  await openDatabase(sql);
  for (const win of wins) await recordGameWin(sql, { gameId: 'bug-hunt', level: 1, ...win });
  return listGameProgress(sql);
}

test('a faster win with fewer stars improves only the time', async () => {
  const rows = await recordWins({ stars: 3, bestTimeSec: 40 }, { stars: 1, bestTimeSec: 10 });
  expect(rows).toMatchObject([{ stars: 3, bestTimeSec: 10 }]);
});

test('a slower win with more stars improves only the stars', async () => {
  const rows = await recordWins({ stars: 1, bestTimeSec: 10 }, { stars: 2, bestTimeSec: 40 });
  expect(rows).toMatchObject([{ stars: 2, bestTimeSec: 10 }]);
});

test('each level has its own row', async () => {
  const rows = await recordWins(
    { stars: 3, bestTimeSec: 5 },
    { level: 2, stars: 1, bestTimeSec: 9 }
  );
  expect(rows.map(row => row.stars)).toEqual([3, 1]);
});

import { openDatabase } from '@/database/database';

import { openNodeSqlConnection } from './nodeSqlConnection';

/** Every row of every table, by table name. */
export async function dumpTables(sql) {
  const tables = await sql.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const entries = [];
  for (const { name } of tables) entries.push([name, await sql.getAll(`SELECT * FROM ${name}`)]);
  return Object.fromEntries(entries);
}

/**
 * Runs `action(database)` on the data from `prepare(sql)` with its first statement failing, then its
 * second, and so on until it succeeds. Expects each failed run to leave the data as it was.
 */
export async function expectAtomicAction(prepare, action) {
  const sql = openNodeSqlConnection();
  let remainingCount = Infinity;
  const addFault =
    method =>
    async (...args) => {
      if (remainingCount-- === 0) throw new Error('disk I/O error');
      return method(...args);
    };
  const database = await openDatabase({
    ...sql,
    run: addFault(sql.run),
    execute: addFault(sql.execute),
  });
  await database.write(prepare);
  const dataBefore = await dumpTables(sql);

  for (let failingIndex = 0; ; failingIndex++) {
    remainingCount = failingIndex;
    const error = await action(database).then(
      () => undefined,
      reason => reason
    );
    if (!error) break;
    expect(error.message).toBe('disk I/O error');
    expect(await dumpTables(sql)).toEqual(dataBefore);
  }
  expect(await dumpTables(sql)).not.toEqual(dataBefore);
}

import type { SqlConnection } from '@/services/sqlConnection';

import { migrateDatabase } from './migrations';

export type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs tasks one at a time, in call order: on a single connection, a query that ran during
 * another task's transaction would become part of it.
 */
export type Database = {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` as one transaction, which is rolled back if it throws. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
};

async function runTransaction<Result>(sql: SqlConnection, task: DatabaseTask<Result>) {
  await sql.execute('BEGIN');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

export async function openDatabase(sql: SqlConnection): Promise<Database> {
  await sql.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await runTransaction(sql, migrateDatabase);

  let lastTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = lastTask.then(() => task(sql));
    lastTask = result.catch(() => {});
    return result;
  }

  return {
    read: enqueueTask,
    write: task => enqueueTask(() => runTransaction(sql, task)),
  };
}

import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '@/services/sqlConnection';

export function openNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new DatabaseSync(filePath);
  return {
    execute: async statements => database.exec(statements),
    run: async (statement, parameters = []) =>
      Number(database.prepare(statement).run(...parameters).changes),
    // The rows have no prototype, which Jest's equality treats as a difference.
    getAll: async (statement, parameters = []) =>
      database
        .prepare(statement)
        .all(...parameters)
        .map(row => ({ ...row })),
  };
}

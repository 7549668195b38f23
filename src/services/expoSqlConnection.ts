import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sqlConnection';

const DATABASE_NAME = 'loopling.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: statements => database.execAsync(statements),
    run: async (statement, parameters = []) =>
      (await database.runAsync(statement, parameters)).changes,
    getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}

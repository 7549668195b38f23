import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useServices } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';

import type { Database, DatabaseTask } from './database';
import type { TableName } from './migrations';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: TableName[] };
    /** A failed mutation shows the "could not save" toast unless it sets `isErrorHandled`. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

type StoredQueryOptions<Result> = {
  key: unknown[];
  /** The query runs again after a write to any of these tables. */
  tables: TableName[];
  /** Must not resolve to undefined; use null for a missing row. */
  read: DatabaseTask<Result>;
  /** While false, the query keeps its data and defers running again. */
  enabled?: boolean;
};

export function useStoredQuery<Result>({ key, tables, read, enabled }: StoredQueryOptions<Result>) {
  const database = useDatabase();
  return useQuery({ queryKey: key, queryFn: () => database.read(read), meta: { tables }, enabled });
}

/** Resolves when every active query that reads one of `tables` has its new data. */
export function refreshTables(queryClient: QueryClient, tables: TableName[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => query.meta?.tables?.some(table => tables.includes(table)) ?? false,
  });
}

/** A mutation that runs `write` as one transaction and settles after `tables` are read again. */
export function useStoredMutation<Input = void, Result = void>(
  tables: TableName[],
  write: (sql: SqlConnection, input: Input, now: number) => Promise<Result>
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  return useMutation({
    mutationFn: (input: Input) => database.write(sql => write(sql, input, clock.getTime())),
    onSuccess: () => refreshTables(queryClient, tables),
  });
}

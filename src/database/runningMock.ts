import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Attempt } from '@/domain/attempts';
import { useServices } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';

import { getAttempt } from './attempts';
import { refreshTables, useDatabase, useStoredQuery } from './hooks';

const IS_RUNNING_MOCK = `mode = 'mock' AND state = 'inProgress'`;

export type RunningMock = Omit<Attempt, 'answers'>;

/** The mock that is in progress, also when it is out of time or awaits grading. */
export async function getRunningMock(sql: SqlConnection): Promise<RunningMock | null> {
  const [row] = await sql.getAll<{ id: string }>(
    `SELECT id FROM attempts WHERE ${IS_RUNNING_MOCK}`
  );
  return row ? getAttempt(sql, row.id) : null;
}

/**
 * Records the clock reading `now` for the running mock. If the clock has been set back since the
 * last reading, `started_at` moves back with it, so that used time is not returned. Resolves to
 * whether it moved.
 */
export async function syncMockClock(sql: SqlConnection, now: number): Promise<boolean> {
  const isOpenMock = `${IS_RUNNING_MOCK} AND submitted_at IS NULL`;
  const movedCount = await sql.run(
    `UPDATE attempts SET started_at = started_at - (last_seen_at - ?)
     WHERE ${isOpenMock} AND last_seen_at > ?`,
    [now, now]
  );
  await sql.run(`UPDATE attempts SET last_seen_at = ? WHERE ${isOpenMock}`, [now]);
  return movedCount > 0;
}

export function useRunningMock() {
  return useStoredQuery({ key: ['runningMock'], tables: ['attempts'], read: getRunningMock });
}

/** A failure shows no toast: it loses nothing of the learner's, and the next reading follows. */
export function useSyncMockClock() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  return useMutation({
    mutationFn: () => database.write(sql => syncMockClock(sql, clock.getTime())),
    async onSuccess(hasMoved) {
      if (hasMoved) await refreshTables(queryClient, ['attempts']);
    },
    meta: { isErrorHandled: true },
  });
}

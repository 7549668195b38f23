import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation, useStoredQuery } from './hooks';

/** A level has a row once it is won. `level` is 1-based. */
export type GameProgress = { gameId: string; level: number; stars: number; bestTimeSec: number };

export function listGameProgress(sql: SqlConnection): Promise<GameProgress[]> {
  return sql.getAll<GameProgress>(
    `SELECT game_id AS gameId, level, stars, best_time_sec AS bestTimeSec
     FROM game_progress ORDER BY game_id, level`
  );
}

/** Keeps the most stars and the shortest time, each on its own. */
export async function recordGameWin(sql: SqlConnection, win: GameProgress): Promise<void> {
  await sql.run(
    `INSERT INTO game_progress (game_id, level, stars, best_time_sec) VALUES (?, ?, ?, ?)
     ON CONFLICT (game_id, level) DO UPDATE SET
       stars = max(stars, excluded.stars),
       best_time_sec = min(best_time_sec, excluded.best_time_sec)`,
    [win.gameId, win.level, win.stars, win.bestTimeSec]
  );
}

export function useGameProgress() {
  return useStoredQuery({
    key: ['gameProgress'],
    tables: ['game_progress'],
    read: listGameProgress,
  });
}

export function useRecordGameWin() {
  return useStoredMutation(['game_progress'], recordGameWin);
}

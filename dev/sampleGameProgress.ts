import { recordGameWin } from '@/database/gameProgress';
import type { SqlConnection } from '@/services/sqlConnection';

/** The stars of each won level, from level 1. */
const STARS_BY_GAME = {
  'robot-route': [3, 3, 3, 2, 3, 1],
  'logic-gates': [3, 3, 2],
  'bug-hunt': [3, 2, 3, 3],
  'card-pairs': [3, 3, 2, 2, 1],
  'code-breaker': [3, 2],
};

export async function addSampleGameProgress(sql: SqlConnection): Promise<void> {
  for (const [gameId, starCounts] of Object.entries(STARS_BY_GAME)) {
    for (const [index, stars] of starCounts.entries()) {
      await recordGameWin(sql, { gameId, level: index + 1, stars, bestTimeSec: 9 + 13 * index });
    }
  }
}

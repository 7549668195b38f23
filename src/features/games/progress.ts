import type { GameProgress } from '@/database/gameProgress';

export const LEVEL_COUNT = 15;
const LEVEL_NUMBERS = Array.from({ length: LEVEL_COUNT }, (_, index) => index + 1);

export type LevelStatus = { levelNumber: number; isLocked: boolean; best?: GameProgress };

/** A level is open when it is the first, follows a won level or was won itself. */
export function getLevelStatuses(progress: GameProgress[], gameId: string): LevelStatus[] {
  const findBest = (level: number) =>
    progress.find(row => row.gameId === gameId && row.level === level);
  return LEVEL_NUMBERS.map(levelNumber => {
    const best = findBest(levelNumber);
    return { levelNumber, best, isLocked: levelNumber > 1 && !best && !findBest(levelNumber - 1) };
  });
}

export function countStars(statuses: LevelStatus[]): number {
  return statuses.reduce((total, status) => total + (status.best?.stars ?? 0), 0);
}

/** The first level that is not won, or undefined when all are. */
export function findCurrentLevel(statuses: LevelStatus[]): number | undefined {
  return statuses.find(status => !status.best)?.levelNumber;
}

/** The seed of the first attempt at a level that is not won. Later attempts extend it. */
export function getLevelSeed(gameId: string, levelNumber: number): string {
  return `${gameId}:${levelNumber}`;
}

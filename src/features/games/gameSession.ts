import { createContext, use } from 'react';

import type { GameDefinition } from './types';

export type Win = { cost: number; explanation?: string };

/** What `GameContainer` provides to the `BoardLayout` of the current attempt. */
export type GameSession = {
  game: GameDefinition;
  levelNumber: number;
  bestTimeSec?: number;
  isHintUsed: boolean;
  getElapsedSeconds(): number;
  markHintUsed(): void;
  showHowTo(): void;
  /** While true, restarting or leaving asks first. */
  setHasProgress(hasProgress: boolean): void;
  requestRestart(): void;
  finishLevel(win: Win): void;
};

export const GameSessionContext = createContext<GameSession | null>(null);

export function useGameSession(): GameSession {
  const session = use(GameSessionContext);
  if (!session) throw new Error('useGameSession was called outside GameSessionContext');
  return session;
}

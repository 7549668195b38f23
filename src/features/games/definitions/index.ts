import type { GameDefinition } from '../types';
import { bugHunt } from './bugHunt';
import { cardPairs } from './cardPairs';
import { codeBreaker } from './codeBreaker';
import { logicGates } from './logicGates';
import { numberGrid } from './numberGrid';
import { oddOneOut } from './oddOneOut';
import { robotRoute } from './robotRoute';
import { trackTheVariable } from './trackTheVariable';

export const GAMES: GameDefinition[] = [
  robotRoute,
  logicGates,
  bugHunt,
  oddOneOut,
  cardPairs,
  trackTheVariable,
  codeBreaker,
  numberGrid,
];

export function findGame(gameId: string): GameDefinition | undefined {
  return GAMES.find(game => game.id === gameId);
}

import { createRandom, shuffleValues } from '@/domain/random';

import type { StarRule } from '../../stars';

export type Level = {
  topic: string;
  /** A card breaks its text at spaces. Values are distinct within a level. */
  pairs: [expression: string, value: string][];
};

export type Card = { text: string; pairIndex: number; isValue: boolean };

export type State = {
  cards: Card[];
  matchedIndexes: number[];
  /** The unmatched cards that are face up. Two of them are a miss, shown until the next turn. */
  faceUpIndexes: number[];
  missCount: number;
};

export function createState(level: Level, seed: string): State {
  const cards = level.pairs.flatMap(([expression, value], pairIndex) => [
    { text: expression, pairIndex, isValue: false },
    { text: value, pairIndex, isValue: true },
  ]);
  return {
    cards: shuffleValues(createRandom(seed), cards),
    matchedIndexes: [],
    faceUpIndexes: [],
    missCount: 0,
  };
}

export function turnCard(state: State, cardIndex: number): State {
  if (state.matchedIndexes.includes(cardIndex)) return state;
  if (state.faceUpIndexes.length !== 1) return { ...state, faceUpIndexes: [cardIndex] };

  const [firstIndex] = state.faceUpIndexes;
  if (firstIndex === cardIndex) return state;
  const turnedIndexes = [firstIndex, cardIndex];
  return state.cards[firstIndex].pairIndex === state.cards[cardIndex].pairIndex
    ? { ...state, faceUpIndexes: [], matchedIndexes: [...state.matchedIndexes, ...turnedIndexes] }
    : { ...state, faceUpIndexes: turnedIndexes, missCount: state.missCount + 1 };
}

/** Matches the pair of the single face-up card, or else the first unmatched pair. */
export function applyHint(state: State): State {
  const firstIndex =
    state.faceUpIndexes.length === 1
      ? state.faceUpIndexes[0]
      : state.cards.findIndex((_, index) => !state.matchedIndexes.includes(index));
  const secondIndex = state.cards.findIndex(
    (card, index) => index !== firstIndex && card.pairIndex === state.cards[firstIndex].pairIndex
  );
  return turnCard({ ...state, faceUpIndexes: [firstIndex] }, secondIndex);
}

export function isWon(state: State): boolean {
  return state.matchedIndexes.length === state.cards.length;
}

/** Perfect recall misses fewer times than there are pairs, whatever the shuffle. */
export function getStarRule({ pairs }: Level): StarRule {
  return {
    costName: { singular: 'miss', plural: 'misses' },
    threeStarLimit: pairs.length + 1,
    twoStarLimit: 2 * pairs.length + 1,
  };
}

import { createSeeds, listLevelCases } from '../../../../../tests/games/levelCases';
import { LEVELS } from './levels';
import { applyHint, createState, getStarRule, isWon, turnCard } from './rules';

/** Plays with perfect recall, reading only the cards that it has turned. */
function solveCards(initialState) {
  let state = initialState;
  const seenIndexes = [];
  const turnUnseenCard = () => {
    state = turnCard(state, seenIndexes.length);
    seenIndexes.push(seenIndexes.length);
    return seenIndexes.at(-1);
  };
  const findSeenPartner = cardIndex =>
    seenIndexes.find(
      index =>
        index !== cardIndex && state.cards[index].pairIndex === state.cards[cardIndex].pairIndex
    );

  while (!isWon(state)) {
    const partnerIndex = findSeenPartner(turnUnseenCard());
    if (partnerIndex !== undefined) {
      state = turnCard(state, partnerIndex);
      continue;
    }
    const secondIndex = turnUnseenCard();
    const secondPartnerIndex = findSeenPartner(secondIndex);
    if (secondPartnerIndex !== undefined)
      state = turnCard(turnCard(state, secondIndex), secondPartnerIndex);
  }
  return state;
}

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  test('perfect recall wins within the three-star limit', () => {
    const missCounts = createSeeds(50).map(seed => solveCards(createState(level, seed)).missCount);
    expect(Math.max(...missCounts)).toBeLessThanOrEqual(getStarRule(level).threeStarLimit);
  });

  test('no two expressions have the same value', () => {
    expect(new Set(level.pairs.map(([, value]) => value)).size).toBe(level.pairs.length);
  });
});

function playCards(...cardIndexes) {
  const cards = [0, 1, 0, 1].map(pairIndex => ({ pairIndex }));
  return cardIndexes.reduce(turnCard, {
    cards,
    matchedIndexes: [],
    faceUpIndexes: [],
    missCount: 0,
  });
}

test('two cards of different pairs are a miss', () => {
  expect(playCards(0, 1)).toMatchObject({ missCount: 1, matchedIndexes: [] });
});

test('the turn after a miss hides both of its cards', () => {
  expect(playCards(0, 1, 3).faceUpIndexes).toEqual([3]);
});

test('turning one card twice does not match it with itself', () => {
  expect(playCards(0, 0)).toEqual(playCards(0));
});

test('a hint matches the card that is face up', () => {
  expect(applyHint(playCards(1)).matchedIndexes).toEqual([1, 3]);
});

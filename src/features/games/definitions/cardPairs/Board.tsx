import { useState } from 'react';

import { playResultHaptic, playSelectionHaptic, ProgressBar } from '@/components/ui';

import { BoardLayout } from '../../components/BoardLayout';
import { BoardPanel, CellGrid } from '../../components/boardParts';
import { Pop } from '../../components/motion';
import { useCellSize } from '../../hooks/useBoardSize';
import type { BoardProps } from '../../types';
import { FlipCard, type CardState } from './FlipCard';
import { LEVELS } from './levels';
import { applyHint, createState, isWon, turnCard, type State } from './rules';

const GAP = 6;
const DEAL_INTERVAL_MS = 20;
const PROGRESS_BAR_HEIGHT = 20;
/** Smaller cards would make an expression unreadable. */
const MIN_CARD_SIZE = 60;

function getColumnCount(cardCount: number): number {
  if (cardCount <= 8) return 2;
  return cardCount === 12 ? 3 : 4;
}

function getCardState({ matchedIndexes, faceUpIndexes }: State, cardIndex: number): CardState {
  if (matchedIndexes.includes(cardIndex)) return 'matched';
  if (!faceUpIndexes.includes(cardIndex)) return 'faceDown';
  return faceUpIndexes.length === 2 ? 'missed' : 'faceUp';
}

export function Board({ levelNumber, seed }: BoardProps) {
  const level = LEVELS[levelNumber - 1];
  const [state, setState] = useState(() => createState(level, seed));
  const { cards, matchedIndexes, faceUpIndexes } = state;
  const columnCount = getColumnCount(cards.length);
  const cellSize = useCellSize({
    columnCount,
    rowCount: cards.length / columnCount,
    gap: GAP,
    reservedHeight: PROGRESS_BAR_HEIGHT,
    minCellSize: MIN_CARD_SIZE,
  });

  function pressCard(cardIndex: number) {
    const nextState = turnCard(state, cardIndex);
    if (nextState.faceUpIndexes.length === 0 && !isWon(nextState)) playResultHaptic(true);
    else playSelectionHaptic();
    setState(nextState);
  }

  function getMessage() {
    if (faceUpIndexes.length === 2) return 'Not a pair. Remember them, then turn another card.';
    const lastMatchedIndex = matchedIndexes.at(-1);
    if (faceUpIndexes.length === 1 || lastMatchedIndex === undefined) return undefined;
    const [expression, value] = level.pairs[cards[lastMatchedIndex].pairIndex];
    return `A pair! ${expression} is ${value}.`;
  }

  return (
    <BoardLayout
      cost={state.missCount}
      isWon={isWon(state)}
      hasProgress={matchedIndexes.length > 0}
      message={getMessage()}
      onHint={() => setState(applyHint(state))}
    >
      <BoardPanel isFilling>
        <CellGrid columnCount={columnCount} cellSize={cellSize} gap={GAP}>
          {cards.map((card, index) => (
            <Pop key={index} delayMs={index * DEAL_INTERVAL_MS}>
              <FlipCard
                card={card}
                cardNumber={index + 1}
                state={getCardState(state, index)}
                size={cellSize}
                onPress={() => pressCard(index)}
              />
            </Pop>
          ))}
        </CellGrid>
      </BoardPanel>
      <ProgressBar fraction={matchedIndexes.length / cards.length} label="Pairs matched" />
    </BoardLayout>
  );
}

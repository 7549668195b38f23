import { createRange } from '../../src/domain/range';
import { replaceAt } from '../../src/features/games/arrays';
import { arePeers, EMPTY, locateCell } from '../../src/features/games/definitions/numberGrid/rules';

function listCandidates(size, values, cellIndex) {
  const peerValues = values.filter((_, index) => arePeers(size, cellIndex, index));
  return createRange(size)
    .map(index => index + 1)
    .filter(value => !peerValues.includes(value));
}

/** Every completion of `values`, by backtracking. */
export function listSolutions(size, values) {
  const cellIndex = values.indexOf(EMPTY);
  if (cellIndex === -1) return [values];
  return listCandidates(size, values, cellIndex).flatMap(value =>
    listSolutions(size, replaceAt(values, cellIndex, value))
  );
}

/** Every entry that is forced: a cell's only candidate, or a value's only cell in a unit. */
export function listForcedEntries(size, values) {
  const emptyCells = createRange(values.length)
    .filter(cellIndex => values[cellIndex] === EMPTY)
    .map(cellIndex => ({
      ...locateCell(size, cellIndex),
      cellIndex,
      candidates: listCandidates(size, values, cellIndex),
    }));
  const isOnlyCell = (cell, value, unit) =>
    !emptyCells.some(
      other => other !== cell && other[unit] === cell[unit] && other.candidates.includes(value)
    );
  return emptyCells.flatMap(cell =>
    cell.candidates
      .filter(
        value =>
          cell.candidates.length === 1 ||
          ['row', 'column', 'box'].some(unit => isOnlyCell(cell, value, unit))
      )
      .map(value => ({ cellIndex: cell.cellIndex, value }))
  );
}

import { getCentre, isSameCell, layOutGrid, type Cell, type GridLayout } from './layout';
import {
  drawArrow,
  drawBox,
  drawLabel,
  drawMovingBox,
  type Point,
  type Rect,
  type Shape,
  type ShapeTone,
} from './shapes';

export type Table = (number | undefined)[][];

export function createTable(rowCount: number, columnCount: number): Table {
  return Array.from({ length: rowCount }, () => Array.from({ length: columnCount }));
}

function getEdgePoint(rect: Rect, towards: Rect): Point {
  const centre = getCentre(rect);
  const dx = getCentre(towards).x - centre.x;
  const dy = getCentre(towards).y - centre.y;
  const fraction = 0.33 / Math.max(Math.abs(dx) / rect.width, Math.abs(dy) / rect.height);
  return { x: centre.x + dx * fraction, y: centre.y + dy * fraction };
}

/** An arrow between two boxes that stays clear of the text in their centres. */
export function drawBoxArrow(id: string, from: Rect, to: Rect, tone: ShapeTone): Shape {
  return drawArrow(id, getEdgePoint(from, to), getEdgePoint(to, from), tone);
}

export type TableFocus = {
  /** The cell just computed. It slides in from the first of `sources`. */
  active?: Cell;
  sources?: Cell[];
  /** Overrides the tone of other cells. */
  getTone?: (cell: Cell) => ShapeTone | undefined;
};

/** A table in which an arrow leads to the active cell from each cell that it came from. */
export function drawTable(grid: GridLayout, table: Table, focus: TableFocus = {}): Shape[] {
  const { active, sources = [], getTone } = focus;
  const cells = table.flatMap((values, row) =>
    values.map((value, column) => {
      const cell = { row, column };
      const id = `cell-${row}-${column}`;
      if (isSameCell(cell, active)) return drawBox(id, grid(cell), '', 'empty');
      const isSource = sources.some(source => isSameCell(source, cell));
      const tone = isSource ? 'source' : getTone?.(cell);
      return drawBox(
        id,
        grid(cell),
        value ?? '',
        tone ?? (value === undefined ? 'empty' : 'plain')
      );
    })
  );
  if (!active) return cells;

  const { row, column } = active;
  const origin = grid(sources[0] ?? active);
  return [
    ...cells,
    drawMovingBox(`value-${row}-${column}`, grid(active), table[row][column] ?? '', 'active', {
      origin,
    }),
    ...sources.map((source, index) =>
      drawBoxArrow(`source-${index}`, grid(source), grid(active), 'plain')
    ),
  ];
}

type Headings = { rows: (string | number)[]; columns: (string | number)[] };

/** Labels to the left of and above a grid. Those of `active` are emphasised. */
export function drawHeadings(grid: GridLayout, headings: Headings, active?: Cell): Shape[] {
  const rowLabels = headings.rows.map((text, row) => {
    const rect = grid({ row, column: 0 });
    const tone = row === active?.row ? 'active' : undefined;
    const point = { x: rect.x - 5, y: getCentre(rect).y };
    return drawLabel(`row-${row}`, point, text, { anchor: 'end', tone });
  });
  const columnLabels = headings.columns.map((text, column) => {
    const rect = grid({ row: 0, column });
    const tone = column === active?.column ? 'active' : undefined;
    return drawLabel(`column-${column}`, { x: getCentre(rect).x, y: rect.y - 8 }, text, { tone });
  });
  return [...rowLabels, ...columnLabels];
}

export const MAZE_SIZE = 6;

/** Leaves the right of the scene free for `drawCellList`. */
export const MAZE_GRID = layOutGrid(MAZE_SIZE, MAZE_SIZE, {
  x: 16,
  y: 15,
  width: 204,
  height: 185,
});

const MAZE_INDICES = [0, 1, 2, 3, 4, 5];

export function drawMaze(table: Table, focus: TableFocus): Shape[] {
  return [
    ...drawTable(MAZE_GRID, table, focus),
    ...drawHeadings(MAZE_GRID, { rows: MAZE_INDICES, columns: MAZE_INDICES }, focus.active),
  ];
}

/** The cells below, to the right of, above and to the left of `cell` that lie inside the maze. */
export function getNeighbours({ row, column }: Cell): Cell[] {
  return [
    { row: row + 1, column },
    { row, column: column + 1 },
    { row: row - 1, column },
    { row, column: column - 1 },
  ].filter(cell => MAZE_INDICES.includes(cell.row) && MAZE_INDICES.includes(cell.column));
}

/** The non-breaking space keeps the coordinates on one line of a caption. */
export function formatCell({ row, column }: Cell): string {
  return `(${row},\u00A0${column})`;
}

const MAX_LISTED_CELL_COUNT = 7;

/** A queue or stack beside the maze, with the cell that leaves next at the top. */
export function drawCellList(title: string, cells: Cell[]): Shape[] {
  const x = 238;
  const width = 78;
  const hiddenCount = cells.length - MAX_LISTED_CELL_COUNT;
  const boxes = cells.slice(0, MAX_LISTED_CELL_COUNT).map((cell, index) => {
    const rect = { x, y: 16 + 24 * index, width, height: 21 };
    const text = formatCell(cell);
    return drawMovingBox(`listed-${text}`, rect, text, 'pending', { origin: MAZE_GRID(cell) });
  });
  const remainder = hiddenCount > 0 ? `+${hiddenCount} more` : '';
  return [
    drawLabel('list-title', { x: x + width / 2, y: 6 }, title),
    drawLabel('list-remainder', { x: x + width / 2, y: 191 }, remainder),
    ...boxes,
  ];
}

import { findDifferingLineIndex, splitOutputLines } from '@/domain/judging';

const MAX_LINE_COUNT = 8;
const MAX_COLUMN_COUNT = 120;
/** How much of the matching text before a difference stays in an excerpt. */
const CONTEXT_LINE_COUNT = 3;
const CONTEXT_COLUMN_COUNT = 20;

export type ExcerptLine = { number: number; text: string; isDiffering: boolean };

/** A part of a test's input or output that is small enough to show. */
export type Excerpt = { lines: ExcerptLine[]; omittedLineCount: number };

type Focus = { lineIndex: number; column: number };

function cutLine(line: string, startColumn: number): string {
  const endColumn = startColumn + MAX_COLUMN_COUNT;
  return (
    (startColumn > 0 ? '…' : '') +
    line.slice(startColumn, endColumn) +
    (line.length > endColumn ? '…' : '')
  );
}

/** The start of `text`, or the part around `focus` when the start would not include it. */
export function createExcerpt(text: string, focus?: Focus): Excerpt {
  const allLines = text.trim() === '' ? [] : splitOutputLines(text);
  const { lineIndex = 0, column = 0 } = focus ?? {};
  const startIndex = lineIndex < MAX_LINE_COUNT ? 0 : lineIndex - CONTEXT_LINE_COUNT;
  const startColumn = column < MAX_COLUMN_COUNT ? 0 : column - CONTEXT_COLUMN_COUNT;

  const lines = allLines.slice(startIndex, startIndex + MAX_LINE_COUNT).map((line, offset) => {
    const isDiffering = startIndex + offset === focus?.lineIndex;
    const number = startIndex + offset + 1;
    return { number, text: cutLine(line, isDiffering ? startColumn : 0), isDiffering };
  });
  return { lines, omittedLineCount: allLines.length - lines.length };
}

export type Comparison = { expected: Excerpt; actual: Excerpt; differingLine?: number };

export function compareOutputs(expected: string, actual: string): Comparison {
  const lineIndex = findDifferingLineIndex(expected, actual);
  if (lineIndex === undefined) {
    return { expected: createExcerpt(expected), actual: createExcerpt(actual) };
  }
  const expectedLine = splitOutputLines(expected)[lineIndex] ?? '';
  const actualLine = splitOutputLines(actual)[lineIndex] ?? '';
  let column = 0;
  while (column < expectedLine.length && expectedLine[column] === actualLine[column]) column++;

  return {
    expected: createExcerpt(expected, { lineIndex, column }),
    actual: createExcerpt(actual, { lineIndex, column }),
    differingLine: lineIndex + 1,
  };
}

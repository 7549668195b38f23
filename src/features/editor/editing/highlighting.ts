import { tokenizeLine, type TokenizedLine } from '@/interpreter/lexer/tokenizeLine';

export type HighlightedLine = TokenizedLine & {
  /** Stable while other lines are inserted and removed, for use as a React key. */
  id: number;
  text: string;
  startsInComment: boolean;
  columnCount: number;
};

const TAB_COLUMN_COUNT = 8;

let nextLineId = 0;

/** An upper bound on the width of `text`: characters outside ASCII count as double width. */
export function countColumns(text: string): number {
  const tabCount = text.match(/\t/g)?.length ?? 0;
  const wideCount = text.match(/[^\t -~]/g)?.length ?? 0;
  return text.length + tabCount * (TAB_COLUMN_COUNT - 1) + wideCount;
}

/** Tokenizes each line of `code`. A line of `previousLines` that is unchanged is reused as is. */
export function highlightCode(
  code: string,
  previousLines: HighlightedLine[] = []
): HighlightedLine[] {
  const texts = code.split('\n');
  const addedCount = texts.length - previousLines.length;

  let suffixStart = texts.length;
  const minSuffixStart = Math.max(0, addedCount);
  while (
    suffixStart > minSuffixStart &&
    texts[suffixStart - 1] === previousLines[suffixStart - 1 - addedCount].text
  ) {
    suffixStart--;
  }

  let startsInComment = false;
  return texts.map((text, index) => {
    let line: HighlightedLine | undefined;
    if (index >= suffixStart) line = previousLines[index - addedCount];
    else if (index < suffixStart - addedCount) line = previousLines[index];

    if (!line || line.text !== text || line.startsInComment !== startsInComment) {
      line = {
        ...tokenizeLine(text, startsInComment),
        id: line?.id ?? nextLineId++,
        text,
        startsInComment,
        columnCount: countColumns(text),
      };
    }
    startsInComment = line.endsInComment;
    return line;
  });
}

/** The 0-based line index and the column of `offset`. */
export function findPosition(lines: HighlightedLine[], offset: number) {
  let lineIndex = 0;
  let lineOffset = offset;
  while (lineIndex < lines.length - 1 && lineOffset > lines[lineIndex].text.length) {
    lineOffset -= lines[lineIndex].text.length + 1;
    lineIndex++;
  }
  return { lineIndex, column: countColumns(lines[lineIndex].text.slice(0, lineOffset)) };
}

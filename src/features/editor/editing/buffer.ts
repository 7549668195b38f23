/** Offsets in UTF-16 code units; `start` equals `end` for a caret. */
export type Selection = { start: number; end: number };

export type TextBuffer = { code: string; selection: Selection };

export const INDENT = '  ';

export function createCaret(offset: number): Selection {
  return { start: offset, end: offset };
}

/** Replaces `range` with `text` and puts the caret `caretOffset` code units into `text`. */
export function replaceRange(
  code: string,
  range: Selection,
  text: string,
  caretOffset = text.length
): TextBuffer {
  return {
    code: code.slice(0, range.start) + text + code.slice(range.end),
    selection: createCaret(range.start + caretOffset),
  };
}

export function findLineStart(code: string, offset: number): number {
  return offset === 0 ? 0 : code.lastIndexOf('\n', offset - 1) + 1;
}

/** The offset of the line's newline, or the length of `code` on the last line. */
export function findLineEnd(code: string, offset: number): number {
  const newlineIndex = code.indexOf('\n', offset);
  return newlineIndex < 0 ? code.length : newlineIndex;
}

export function getLinePrefix(code: string, offset: number): string {
  return code.slice(findLineStart(code, offset), offset);
}

/** The range of the 1-based `line`, without its newline. A `line` past the end gives the last. */
export function findLineRange(code: string, line: number): Selection {
  let start = 0;
  for (let number = 1; number < line && code.includes('\n', start); number++) {
    start = findLineEnd(code, start) + 1;
  }
  return { start, end: findLineEnd(code, start) };
}

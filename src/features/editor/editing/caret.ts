import { createCaret, findLineEnd, findLineStart, type Selection, type TextBuffer } from './buffer';

export type CaretDirection = 'left' | 'right' | 'up' | 'down';

function splitsSurrogatePair(code: string, offset: number): boolean {
  return (code.codePointAt(offset - 1) ?? 0) > 0xffff;
}

function findTargetOffset({ code, selection }: TextBuffer, direction: CaretDirection): number {
  const { start, end } = selection;
  const lineStart = findLineStart(code, end);
  const column = end - lineStart;
  switch (direction) {
    case 'left':
      return start < end ? start : Math.max(0, start - 1);
    case 'right':
      return start < end ? end : Math.min(code.length, end + 1);
    case 'up':
      if (lineStart === 0) return 0;
      return Math.min(findLineStart(code, lineStart - 1) + column, lineStart - 1);
    case 'down': {
      const nextLineStart = findLineEnd(code, end) + 1;
      return Math.min(nextLineStart + column, findLineEnd(code, nextLineStart));
    }
  }
}

export function moveCaret(buffer: TextBuffer, direction: CaretDirection): Selection {
  const offset = findTargetOffset(buffer, direction);
  if (!splitsSurrogatePair(buffer.code, offset)) return createCaret(offset);
  return createCaret(direction === 'right' ? offset + 1 : offset - 1);
}

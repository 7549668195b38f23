import { straightenPunctuation } from '@/domain/punctuation';

import { createCaret, replaceRange, type Selection, type TextBuffer } from './buffer';
import { deleteCharacter, typeText } from './typing';

/** Consecutive `word` edits, or consecutive `deletion` edits, are one undo step. */
export type EditKind = 'word' | 'deletion' | 'other';

/** `undoSelection` is the selection to restore when the edit is undone. */
export type Edit = TextBuffer & { kind: EditKind; undoSelection: Selection };

type TextChange = { range: Selection; text: string };

/** Chinese keyboards type both quotes of a pair with one key. */
const QUOTE_PAIR = /^(“”|‘’)$/;

/** `caret`, the offset after the change, locates a change within a run of equal characters. */
function findTextChange(oldCode: string, newCode: string, caret: number): TextChange {
  const maxSuffixLength = Math.min(oldCode.length, newCode.length, newCode.length - caret);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    oldCode[oldCode.length - suffixLength - 1] === newCode[newCode.length - suffixLength - 1]
  ) {
    suffixLength++;
  }
  const maxPrefixLength = Math.min(oldCode.length, newCode.length) - suffixLength;
  let start = 0;
  while (start < maxPrefixLength && oldCode[start] === newCode[start]) start++;
  return {
    range: { start, end: oldCode.length - suffixLength },
    text: newCode.slice(start, newCode.length - suffixLength),
  };
}

/**
 * Interprets the text that the native input reports. One character at the caret is a keystroke;
 * anything else is a paste or an input method's composition, and keeps all but its line endings.
 * Without `reportedCaret`, the change is assumed to end where the old selection did.
 */
export function interpretInputChange(
  { code, selection }: TextBuffer,
  inputText: string,
  reportedCaret?: number
): Edit {
  const caret = reportedCaret ?? selection.end + inputText.length - code.length;
  const { range, text } = findTextChange(code, inputText, caret);
  const isAtCaret = range.start + text.length === caret;
  const undoSelection = createCaret(range.end);

  if (isAtCaret && text === '' && range.end - range.start === 1) {
    return { ...deleteCharacter(code, range.start), kind: 'deletion', undoSelection };
  }
  if ((isAtCaret && text.length === 1) || QUOTE_PAIR.test(text)) {
    const typedText = straightenPunctuation(text[0]);
    const kind = /\w/.test(typedText) ? 'word' : 'other';
    return { ...typeText({ code, selection: range }, typedText), kind, undoSelection };
  }
  return {
    ...replaceRange(code, range, text.replace(/\r\n?/g, '\n')),
    kind: 'other',
    undoSelection,
  };
}

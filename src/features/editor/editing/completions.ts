import { KEYWORDS } from '@/interpreter/lexer/keywords';

import { getLinePrefix, replaceRange, type TextBuffer } from './buffer';
import type { HighlightedLine } from './highlighting';
import { getLexicalContext } from './typing';

const MAX_COMPLETION_COUNT = 6;

/** The keywords and library names of the course, which rank above the other keywords. */
const COMMON_WORDS = `
  cout cin endl int if else for while return include iostream using namespace std double char bool
  long string true false break continue void const struct switch case default vector push_back size
  length sort swap max min abs sqrt printf scanf getline fixed setprecision setw begin end algorithm
  cmath cstdio iomanip queue stack map set pair first second`
  .trim()
  .split(/\s+/);

function getWordPrefix({ code, selection }: TextBuffer): string {
  let start = selection.start;
  while (start > 0 && /\w/.test(code[start - 1])) start--;
  return code.slice(start, selection.start);
}

/** Words that extend the one before the caret. The program's own names come first. */
export function findCompletions(buffer: TextBuffer, lines: HighlightedLine[]): string[] {
  const { code, selection } = buffer;
  const prefix = getWordPrefix(buffer);
  const isAtWordEnd = prefix !== '' && !/\w/.test(code.charAt(selection.end));
  if (!isAtWordEnd || getLexicalContext(getLinePrefix(code, selection.start)) !== 'code') return [];

  const words = new Set<string>();
  const addWord = (word: string) => {
    if (word !== prefix && word.startsWith(prefix)) words.add(word);
  };
  for (const line of lines) {
    if (words.size >= MAX_COMPLETION_COUNT) break;
    if (!line.text.includes(prefix)) continue;
    line.tokens.forEach(token => token.kind === 'identifier' && addWord(token.text));
  }
  COMMON_WORDS.forEach(addWord);
  KEYWORDS.forEach(addWord);
  return [...words].slice(0, MAX_COMPLETION_COUNT);
}

export function applyCompletion(buffer: TextBuffer, word: string): TextBuffer {
  const { code, selection } = buffer;
  const start = selection.start - getWordPrefix(buffer).length;
  return replaceRange(code, { start, end: selection.end }, word);
}

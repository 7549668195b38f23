import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Token } from './tokenize';

const LOOKALIKES = new Map(
  Object.entries({
    '“': '"',
    '”': '"',
    '‘': "'",
    '’': "'",
    '。': '.',
    '、': '/',
    '【': '[',
    '】': ']',
    '《': '<',
    '》': '>',
    '–': '-',
    '—': '-',
    '−': '-',
    '×': '*',
    '÷': '/',
    '≤': '<=',
    '≥': '>=',
    '≠': '!=',
  })
);

const WIDE_SPACE = /[\u00a0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]/;
/** Control characters, joiners, direction marks and variation selectors. */
const ZERO_WIDTH =
  /[^ -\uffff]|[\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe0f\ufeff]/;

/** The block U+FF01 to U+FF5E repeats printable ASCII at this distance. */
const FULL_WIDTH_OFFSET = 0xfee0;

function findReplacement(character: string): string | undefined {
  if (WIDE_SPACE.test(character)) return ' ';
  if (ZERO_WIDTH.test(character)) return '';
  const code = character.charCodeAt(0);
  const isFullWidth = code >= 0xff01 && code <= 0xff5e;
  return isFullWidth ? String.fromCharCode(code - FULL_WIDTH_OFFSET) : LOOKALIKES.get(character);
}

/** `next` is the token after `token`, where the caller has it. */
export function rejectInvalidToken({ text, line, isLineStart }: Token, next?: Token): never {
  if (text === '`' && isLineStart && next?.text === '`') reject(line, messages.markdownFence());
  if (text === '\\' && next && !next.hasLeadingSpace) {
    if (/^u[\da-f]{4}/i.test(next.text)) rejectUnsupported(line, '`\\u` in a name');
    if (next.text === '\\') reject(line, messages.textOutsideComment());
  }
  if (text.startsWith('/*')) reject(line, messages.unclosedComment());
  if (/^R?["']/.test(text)) {
    const isCharacter = text[0] === "'";
    const curlyQuote = (isCharacter ? /[‘’]/ : /[“”]/).exec(text)?.[0];
    if (curlyQuote) reject(line, messages.lookalikeCharacter(curlyQuote, isCharacter ? "'" : '"'));
    if (/^".*\\"[^"]*$/.test(text)) reject(line, messages.escapedClosingQuote());
    reject(line, isCharacter ? messages.unclosedCharacter() : messages.unclosedString());
  }
  const replacement = findReplacement(text);
  if (replacement === undefined) reject(line, messages.strayCharacter(text));
  if (replacement.trim() === '') reject(line, messages.invisibleCharacter(text, replacement));
  reject(line, messages.lookalikeCharacter(text, replacement));
}

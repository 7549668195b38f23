import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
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
    '\u3000': ' ',
    '\u00a0': ' ',
    '\u2002': ' ',
    '\u2003': ' ',
    '\u200b': '',
    '\ufeff': '',
  })
);

/** The block U+FF01 to U+FF5E repeats printable ASCII at this distance. */
const FULL_WIDTH_OFFSET = 0xfee0;

function findReplacement(character: string): string | undefined {
  const code = character.charCodeAt(0);
  const isFullWidth = code >= 0xff01 && code <= 0xff5e;
  return isFullWidth ? String.fromCharCode(code - FULL_WIDTH_OFFSET) : LOOKALIKES.get(character);
}

export function rejectInvalidToken({ text, line }: Token): never {
  if (text.startsWith('/*')) reject(line, messages.unclosedComment());
  if (/^R?["']/.test(text)) {
    const isCharacter = text[0] === "'";
    const curlyQuote = (isCharacter ? /[‘’]/ : /[“”]/).exec(text)?.[0];
    if (curlyQuote) reject(line, messages.lookalikeCharacter(curlyQuote, isCharacter ? "'" : '"'));
    reject(line, isCharacter ? messages.unclosedCharacter() : messages.unclosedString());
  }
  const replacement = findReplacement(text);
  if (replacement === undefined) reject(line, messages.strayCharacter(text));
  if (replacement.trim() === '') reject(line, messages.invisibleCharacter(text, replacement));
  reject(line, messages.lookalikeCharacter(text, replacement));
}

import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import { encodeUtf8 } from '../runtime/io';
import type { ExpressionNode } from './ast';

/** Nearly every literal is one of these, which need no analysis of base, suffix or range. */
const SMALL_DECIMAL = /^(0|[1-9]\d{0,8})$/;
const INTEGER = /^(0x[\da-f]+|0b[01]+|0[0-7]*|[1-9]\d*)(u?l{0,2}|l{1,2}u)$/;
const FLOAT = /^((?:\d+\.\d*|\.\d+)(?:e[+-]?\d+)?|\d+e[+-]?\d+)([fl]?)$/;
const ESCAPE = /\\(x[\da-fA-F]+|[0-7]{1,3}|u[\da-fA-F]{4}|U[\da-fA-F]{8}|[^])/g;

const FLOAT_TYPE_NAMES: Record<string, string> = { '': 'double', f: 'float', l: 'long double' };

const SIMPLE_ESCAPES: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

/** Picks the first type that holds `value`, in the standard's order for the suffix and base. */
function chooseIntegerType(value: bigint, suffix: string, isDecimal: boolean): string {
  const isUnsigned = suffix.includes('u');
  if (!suffix.includes('l')) {
    if (!isUnsigned && value <= 0x7fffffff) return 'int';
    if ((isUnsigned || !isDecimal) && value <= 0xffffffff) return 'unsigned int';
  }
  const name = suffix.includes('ll') ? 'long long' : 'long';
  if (isUnsigned) return `unsigned ${name}`;
  if (value < 2 ** 63) return name;
  return isDecimal ? '__int128' : `unsigned ${name}`;
}

export function parseNumberLiteral({ text, line }: Token): ExpressionNode {
  if (SMALL_DECIMAL.test(text))
    return { kind: 'number', line, value: BigInt(Number(text)), typeName: 'int' };
  const spelling = text.toLowerCase().replace(/'/g, '');
  const integer = INTEGER.exec(spelling);
  if (integer) {
    const [, digits, suffix] = integer;
    const value = BigInt.asUintN(64, BigInt(digits.replace(/^0(?=\d)/, '0o')));
    const typeName = chooseIntegerType(value, suffix, digits[0] !== '0');
    return { kind: 'number', line, value, typeName };
  }
  const float = FLOAT.exec(spelling);
  if (float) {
    return { kind: 'number', line, value: Number(float[1]), typeName: FLOAT_TYPE_NAMES[float[2]] };
  }
  if (/^0x.*p/.test(spelling)) rejectUnsupported(line, 'hexadecimal decimals');
  if (/^[\d.]+(ms|us|ns|min)$/.test(spelling)) rejectUnsupported(line, 'units of time');
  if (/^0\d+$/.test(spelling)) reject(line, messages.invalidOctal(text));
  return reject(line, messages.invalidNumber(text));
}

function decodeEscape(escape: string, line: number): string {
  if (/^[xuU]$/.test(escape)) reject(line, messages.invalidEscape(`\\${escape}`));
  if (/^[0-7]/.test(escape)) return String.fromCharCode(parseInt(escape, 8) & 0xff);
  if (escape.length === 1) return SIMPLE_ESCAPES[escape] ?? escape;
  if (escape[0] === 'x') return String.fromCharCode(parseInt(escape.slice(1).slice(-2), 16));
  return encodeUtf8(String.fromCodePoint(Math.min(parseInt(escape.slice(1), 16), 0x10ffff)));
}

/** Returns the UTF-8 bytes between the quotes of a string or character literal. */
export function decodeQuotedText({ text, line }: Token): string {
  if (text[0] === 'R') return encodeUtf8(text.slice(text.indexOf('(') + 1, text.lastIndexOf(')')));
  return encodeUtf8(text.slice(1, -1)).replace(ESCAPE, (_, escape: string) =>
    decodeEscape(escape, line)
  );
}

/** Several bytes, as in `'ab'` or `'中'`, make an `int` whose digits in base 256 they are. */
export function parseCharacterLiteral(token: Token): ExpressionNode {
  const { line } = token;
  const bytes = decodeQuotedText(token);
  if (bytes.length === 0) reject(line, messages.emptyCharacter());
  let value = 0;
  for (let index = 0; index < bytes.length; index++) value = (value << 8) | bytes.charCodeAt(index);
  const isMulticharacter = bytes.length > 1;
  return {
    kind: 'number',
    line,
    value,
    typeName: isMulticharacter ? 'int' : 'char',
    isMulticharacter,
  };
}

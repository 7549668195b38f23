import { formatPrintf, parsePrintfFormat, type IntegerValue } from '../runtime/io';
import { isCharacterType } from '../typedTree/typeQueries';
import { BOOL, FLOAT, type Type } from '../typedTree/types';

const FLOAT_FORMAT = parsePrintfFormat('%g');
const DOUBLE_FORMAT = parsePrintfFormat('%.12g');

const ESCAPES: Record<number, string> = { 0: '\\0', 9: '\\t', 10: '\\n', 13: '\\r' };

export function formatByte(code: number): string {
  const byte = code & 0xff;
  if (byte >= 0x20 && byte < 0x7f) return String.fromCharCode(byte);
  return ESCAPES[byte] ?? `\\x${byte.toString(16).padStart(2, '0')}`;
}

export function formatScalar(value: IntegerValue, type: Type): string {
  if (type === BOOL) return value ? 'true' : 'false';
  if (isCharacterType(type)) return `'${formatByte(Number(value))}'`;
  if (type.kind === 'float')
    return formatPrintf(type === FLOAT ? FLOAT_FORMAT : DOUBLE_FORMAT, [value]);
  const enumerator =
    type.kind === 'enum'
      ? type.enumerators.find(candidate => candidate.value === value)
      : undefined;
  return enumerator?.name ?? String(value);
}

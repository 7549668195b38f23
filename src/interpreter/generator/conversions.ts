/** Conversions between numeric types. */
import type { Expression } from '../typedTree/expressions';
import { getIntegerType } from '../typedTree/typeQueries';
import { FLOAT, OFFSET, type IntegerType } from '../typedTree/types';
import { getRange, getWideArithmeticName, joinCode, type Emitter } from './emitter';
import { getTypeRange, isSafe, isWithin } from './optimizations/intervals';

/** Keeps the low bits of a JavaScript number. */
function emitTruncation(code: string, { size, isSigned }: IntegerType): string {
  const shift = 32 - size * 8;
  if (shift === 0) return `(${code}${isSigned ? '|0' : '>>>0'})`;
  return isSigned ? `(${code}<<${shift}>>${shift})` : `(${code}&${2 ** (size * 8) - 1})`;
}

function emitFloatToInteger(emitter: Emitter, code: string, type: IntegerType): string {
  if (type.size > 4) {
    const integer = `${getWideArithmeticName(type)}.fromDouble(${code})`;
    return type === OFFSET ? `integers.convertToOffset(${integer})` : integer;
  }
  if (type.size < 4 || !type.isSigned) return emitTruncation(code, type);
  // x86-64 gives INT_MIN for a value that is out of range.
  const setup: string[] = [];
  const value = emitter.reuse(code, setup);
  return joinCode(setup, `(${value}<2147483648&&${value}>-2147483649?${value}|0:-2147483648)`);
}

/** Converts to any numeric type but `bool`, which is a condition. */
export function emitConversion(
  emitter: Emitter,
  { operands: [operand], type }: Expression
): string {
  const code = emitter.emitValue(operand);
  if (operand.type.kind === 'float') {
    if (type.kind !== 'float') return emitFloatToInteger(emitter, code, getIntegerType(type));
    return type === FLOAT ? `fround(${code})` : code;
  }
  const range = getRange(emitter, operand);
  const choose = (
    test: (value: string) => string,
    fast: (value: string) => string,
    slow: (value: string) => string
  ) => {
    const setup: string[] = [];
    const value = emitter.reuse(code, setup);
    return joinCode(setup, `(${test(value)}?${fast(value)}:${slow(value)})`);
  };
  const keep = (value: string) => value;
  const onNumber = (fast: (value: string) => string, slow: (value: string) => string) =>
    isSafe(range) ? fast(code) : choose(value => `typeof ${value}==="number"`, fast, slow);
  if (type.kind === 'float') {
    const double = onNumber(keep, value => `integers.convertToDouble(${value})`);
    return type === FLOAT ? `fround(${double})` : double;
  }
  if (type === OFFSET) return onNumber(keep, value => `integers.convertToOffset(${value})`);
  const target = getIntegerType(type);
  const source = getIntegerType(operand.type);
  const holdsEveryValue = target.isSigned === source.isSigned && target.size >= source.size;
  if (holdsEveryValue || (isSafe(range) && isWithin(range, getTypeRange(target)))) return code;
  const convertSlowly = (value: string) =>
    `integers.convertInteger(${value},${target.size * 8},${target.isSigned})`;
  if (target.size <= 4) return onNumber(value => emitTruncation(value, target), convertSlowly);
  if (target.isSigned) return onNumber(keep, convertSlowly);
  return choose(
    value => `${isSafe(range) ? '' : `typeof ${value}==="number"&&`}${value}>=0`,
    keep,
    convertSlowly
  );
}

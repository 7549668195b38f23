/** 64-bit and 128-bit integers: numbers while they are exact, BigInts beyond 2^53. */
import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import { convertInteger, MAX_SAFE_BIGINT, MIN_SAFE_BIGINT, type IntegerValue } from './io/integers';
import type { Memory } from './memory';
import { createFilledArray } from './storage';

export { convertInteger };

const MAX_SAFE = Number.MAX_SAFE_INTEGER;
const WORD = 0x100000000;

/** The memory limit hears of new BigInts in batches of this many. */
const BIGINT_BATCH_SIZE = 16384;

/** Converting a number costs as much as two BigInt operations, so small ones are converted once. */
const SMALL_BIGINTS = createFilledArray(4096, undefined) as (bigint | undefined)[];

function convertToBigInt(value: number): bigint {
  return value >= 0 && value < 4096 ? (SMALL_BIGINTS[value] ??= BigInt(value)) : BigInt(value);
}

type Operation = (left: IntegerValue, right: IntegerValue, line: number) => IntegerValue;

export const WIDE_OPERATION_NAMES: Record<string, keyof WideOperations> = {
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '%': 'remainder',
  '&': 'and',
  '|': 'or',
  '^': 'xor',
  '<<': 'shiftLeft',
  '>>': 'shiftRight',
};

type WideOperations = Record<
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'remainder'
  | 'and'
  | 'or'
  | 'xor'
  | 'shiftLeft'
  | 'shiftRight',
  Operation
>;

/** Goes through decimal text, because Hermes 0.12 converts BigInts from 2^63 up wrongly. */
export function convertToDouble(value: IntegerValue): number {
  return typeof value === 'number' ? value : Number(value.toString());
}

/** An index or count for the library. Values from 2^63 up are negative, so that `npos` is -1. */
export function convertToOffset(value: IntegerValue): number {
  return convertToDouble(convertInteger(value, 64, true));
}

/** Applies a 32-bit operator to both halves of two numbers below 2^53. */
function combineWords(
  left: number,
  right: number,
  combine: (first: number, second: number) => number
): number {
  return (
    combine(Math.floor(left / WORD), Math.floor(right / WORD)) * WORD + (combine(left, right) >>> 0)
  );
}

export function createWideArithmetic(bitCount: number, isSigned: boolean, memory?: Memory) {
  const modulus = 1n << BigInt(bitCount);
  const minimum = isSigned ? -(modulus >> 1n) : 0n;
  const maximum = minimum + modulus - 1n;
  const mask = modulus - 1n;
  const minNumber = isSigned ? -MAX_SAFE : 0;
  const minSafe = isSigned ? MIN_SAFE_BIGINT : 0n;
  let bigIntCount = 0;

  /** Brings an exact result into the type's range, as a number if it can be one. */
  function wrap(value: bigint): IntegerValue {
    const isLarge = value > MAX_SAFE_BIGINT;
    if (!isLarge && value >= minSafe) return Number(value);
    if (isLarge ? value > maximum : value < minimum)
      return wrap(isSigned ? ((value - minimum) & mask) + minimum : value & mask);
    if (++bigIntCount % BIGINT_BATCH_SIZE === 0) memory?.reserveBigInts(BIGINT_BATCH_SIZE);
    return value;
  }

  /**
   * `onNumbers` may be inexact or out of range; the BigInt form then gives the answer. Its last
   * result is kept, because a table that starts at "infinity" repeats one sum for cell after cell.
   */
  function define(
    onNumbers: (left: number, right: number) => number,
    onBigInts: (left: bigint, right: bigint) => bigint
  ): Operation {
    let lastLeft: IntegerValue = NaN;
    let lastRight: IntegerValue = NaN;
    let lastResult: IntegerValue = 0;
    return (left, right) => {
      if (typeof left === 'number' && typeof right === 'number') {
        const result = onNumbers(left, right);
        if (result <= MAX_SAFE && result >= minNumber) return result + 0;
      }
      if (right === lastRight && left === lastLeft) return lastResult;
      lastResult = wrap(
        onBigInts(
          typeof left === 'bigint' ? left : convertToBigInt(left),
          typeof right === 'bigint' ? right : convertToBigInt(right)
        )
      );
      lastLeft = left;
      lastRight = right;
      return lastResult;
    };
  }

  function checkDivisor(operation: Operation): Operation {
    return (left, right, line) =>
      right === 0
        ? failAtRuntime(line, messages.divisionByZero(String(left)))
        : operation(left, right, line);
  }

  /** The processor uses only the low bits of a shift count. */
  function maskCount(operation: Operation): Operation {
    return (left, count, line) => operation(left, Number(count) & (bitCount - 1), line);
  }

  const operations: WideOperations = {
    add: define(
      (left, right) => left + right,
      (left, right) => left + right
    ),
    subtract: define(
      (left, right) => left - right,
      (left, right) => left - right
    ),
    multiply: define(
      (left, right) => left * right,
      (left, right) => left * right
    ),
    divide: checkDivisor(
      define(
        (left, right) => (left - (left % right)) / right,
        (left, right) => left / right
      )
    ),
    remainder: checkDivisor(
      define(
        (left, right) => left % right,
        (left, right) => left % right
      )
    ),
    and: define(
      (left, right) => combineWords(left, right, (a, b) => a & b),
      (left, right) => left & right
    ),
    or: define(
      (left, right) => combineWords(left, right, (a, b) => a | b),
      (left, right) => left | right
    ),
    xor: define(
      (left, right) => combineWords(left, right, (a, b) => a ^ b),
      (left, right) => left ^ right
    ),
    shiftLeft: maskCount(
      define(
        (left, count) => left * 2 ** count,
        (left, count) => left << count
      )
    ),
    shiftRight: maskCount(
      define(
        (left, count) => Math.floor(left / 2 ** count),
        (left, count) => left >> count
      )
    ),
  };

  /** x86-64 gives the lowest signed value for a `double` that is out of range. */
  function fromDouble(value: number): IntegerValue {
    if (value <= MAX_SAFE && value >= minNumber) return Math.trunc(value) + 0;
    const isInRange = value < 2 ** (bitCount - Number(isSigned)) && value >= -(2 ** (bitCount - 1));
    return wrap(isInRange ? BigInt(Math.trunc(value)) : modulus >> 1n);
  }

  /** `(left * right + addend) % divisor`, without a BigInt when the operands are below 2^31. */
  function multiplyModulo(
    left: IntegerValue,
    right: IntegerValue,
    addend: IntegerValue,
    divisor: IntegerValue,
    line: number
  ) {
    if (
      typeof left === 'number' &&
      typeof right === 'number' &&
      typeof addend === 'number' &&
      typeof divisor === 'number' &&
      left >= 0 &&
      left < 0x80000000 &&
      right >= 0 &&
      right < 0x80000000 &&
      addend >= 0 &&
      addend < 2 ** 51 &&
      divisor > 0 &&
      divisor <= WORD
    ) {
      return (
        (((left * (right >>> 16)) % divisor) * 0x10000 + left * (right & 0xffff) + addend) % divisor
      );
    }
    return operations.remainder(
      operations.add(operations.multiply(left, right, line), addend, line),
      divisor,
      line
    );
  }

  return { ...operations, fromDouble, multiplyModulo };
}

/** What printf and scanf formats have in common. */
import type { IntegerBitCount } from './integers';

/** The type that a directive reads or stores, for the type checker's mismatch warning. */
export type FormatArgumentType =
  | { kind: 'integer'; bitCount: IntegerBitCount; isSigned: boolean }
  | { kind: 'float'; bitCount: 32 | 64 | 128 }
  | { kind: 'char' | 'string' | 'pointer' };

export const LENGTH_MODIFIER_PATTERN = 'hh|h|ll|l|L|q|j|z|t';

/** Returns the type that an integer `conversion` has under `lengthModifier` on 64-bit Linux. */
export function getIntegerType(
  conversion: string,
  lengthModifier: string
): FormatArgumentType & { kind: 'integer' } {
  const narrowBitCounts: Partial<Record<string, IntegerBitCount>> = { hh: 8, h: 16, '': 32 };
  return {
    kind: 'integer',
    bitCount: narrowBitCounts[lengthModifier] ?? 64,
    isSigned: 'din'.includes(conversion),
  };
}

export function getConversionRadix(conversion: string): number {
  if (conversion === 'x' || conversion === 'X') return 16;
  return conversion === 'o' ? 8 : 10;
}

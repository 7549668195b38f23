import { createIntrinsic, type Expression } from '../../typedTree/expressions';
import { VOID } from '../../typedTree/types';
import type { Checker } from '../checker';
import { createTraits, toOwned, toValue } from '../values';

export function checkThrow(
  checker: Checker,
  operand: Expression | undefined,
  line: number
): Expression {
  if (!operand) return createIntrinsic('exceptions.rethrow($line)', VOID, line, []);
  const value = toOwned(toValue(checker, operand));
  return createIntrinsic(
    { code: 'exceptions.raise($0,$1,$line)', keepsOperands: true },
    VOID,
    line,
    [value, createTraits(value.type, line)]
  );
}

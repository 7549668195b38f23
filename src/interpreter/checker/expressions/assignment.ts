import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import {
  createExpression,
  createSequence,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import { isLibraryClass, isObjectType, isStreamType } from '../../typedTree/typeQueries';
import type { Checker } from '../checker';
import { convertTo } from '../conversions/implicit';
import { matchLibraryMember } from '../library/members';
import { findStringAppend } from '../library/operators';
import { callPreludeFunction } from '../library/prelude';
import { bindOnce, requireModifiable, toOwned, toValue } from '../values';
import { rejectOperands } from './binary';
import { findUserOperation } from './overloadedOperators';

/** Replaces the scalar `target` with what `computeValue` makes of its current value. */
export function createUpdate(
  checker: Checker,
  target: Expression,
  isPostfix: boolean,
  computeValue: (current: Expression) => Expression
): Expression {
  const { type, line } = target;
  if (target.kind === 'variable') toValue(checker, target);
  const location = requireModifiable(checker, target);
  const value = convertTo(
    checker,
    computeValue(createExpression({ kind: 'current' }, type, line)),
    type
  );
  // In `(x += a) %= m` the inner assignment runs first, and leaves a plain location to update.
  const isChained = location.kind === 'sequence';
  const effects = isChained ? location.operands.slice(0, -1) : [];
  const update = createExpression({ kind: 'update', isPostfix }, type, line, [
    isChained ? location.operands[effects.length] : location,
    value,
  ]);
  return createSequence(effects, isPostfix ? update : markLvalue(update, false));
}

function createAssignment(checker: Checker, target: Expression, source: Expression, line: number) {
  const { type } = target;
  // The target is checked first for a better message, but counts as assigned only after the read.
  if (type.kind === 'array' || target.isConst || !target.isLvalue)
    requireModifiable(checker, target);
  if (isStreamType(type)) reject(line, messages.streamCopy());
  const converted = convertTo(checker, source, type);
  const value = isObjectType(type) ? converted : toOwned(converted);
  const operands = [requireModifiable(checker, target), value];
  return markLvalue(createExpression({ kind: 'assign' }, type, line, operands), false);
}

export function checkAssignment(
  checker: Checker,
  operator: string,
  target: Expression,
  source: Expression,
  line: number
): Expression {
  const { type } = target;
  const isPlain = operator === '=';
  if (isPlain && isLibraryClass(type, 'ostream_iterator'))
    return callPreludeFunction(
      checker,
      '__print',
      [target, convertTo(checker, source, type.typeArguments[0])],
      line
    );
  const overloaded =
    findUserOperation(checker, operator, [target, source], line) ??
    (isPlain && isLibraryClass(type, 'string')
      ? findStringAppend(checker, target, source, line)
      : undefined) ??
    matchLibraryMember(checker, target, `operator${operator}`, [source], line)?.apply();
  if (overloaded) return overloaded;
  if (isPlain) return createAssignment(checker, target, source, line);
  if (isObjectType(type)) rejectOperands(operator, target, source, line);
  // In `total += f()`, g++ calls `f` before it reads `total`, which `f` may change.
  const effects: Expression[] = [];
  const isOrderVisible =
    source.hasSideEffects || (target.kind === 'intrinsic' && target.hasSideEffects);
  const operand = isOrderVisible ? bindOnce(checker, toValue(checker, source), effects) : source;
  const computeValue = (current: Expression) =>
    checker.applyBinary(operator.slice(0, -1), current, operand, line);
  return createSequence(effects, createUpdate(checker, target, false, computeValue));
}

import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import {
  createExpression,
  createPureIntrinsic,
  createSequence,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import { visitOperands } from '../../typedTree/statements';
import {
  isLibraryClass,
  isObjectType,
  isStreamType,
  listAllFields,
} from '../../typedTree/typeQueries';
import type { Checker } from '../checker';
import { convertTo } from '../conversions/implicit';
import { matchLibraryMember } from '../library/members';
import { findStringAppend } from '../library/operators';
import { callPreludeFunction } from '../library/prelude';
import {
  bindOnce,
  rejectStreamWithoutArrows,
  requireModifiable,
  toOwned,
  toValue,
} from '../values';
import { rejectOperands } from './binary';
import { findUserOperation } from './overloadedOperators';
import { findConflict, orderAssignedValue } from './unsequenced';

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

/** In `v[n] = f()` and `a[n] = {f()}`, g++ reads the index before `f` can change a global `n`. */
function bindIndex(checker: Checker, target: Expression, value: Expression, effects: Expression[]) {
  const isSubscript = target.kind === 'intrinsic' && target.template.subscriptOf !== undefined;
  const isIndexFirst = isSubscript
    ? value.kind === 'call'
    : target.kind === 'element' && value.kind === 'aggregate' && value.hasSideEffects;
  if (!isIndexFirst || target.hasSideEffects) return target;
  const [container, index] = target.operands;
  let readsGlobal = false;
  visitOperands(index, node => (readsGlobal ||= node.kind === 'variable' && !node.variable.owner));
  if (!readsGlobal) return target;
  const boundIndex = bindOnce(
    checker,
    createPureIntrinsic('$0', index.type, index.line, [index]),
    effects
  );
  return { ...target, operands: [container, boundIndex] };
}

function createAssignment(checker: Checker, target: Expression, source: Expression, line: number) {
  const { type } = target;
  // The target is checked first for a better message, but counts as assigned only after the read.
  if (type.kind === 'array' || target.isConst || !target.isLvalue)
    requireModifiable(checker, target);
  const constField = type.kind === 'class' && listAllFields(type).find(field => field.isConst);
  if (constField) reject(line, messages.constAssignment(constField.name));
  if (!isStreamType(source.type)) rejectStreamWithoutArrows(target, line);
  if (isStreamType(type)) reject(line, messages.streamCopy());
  const effects: Expression[] = [];
  const converted = orderAssignedValue(checker, target, convertTo(checker, source, type), effects);
  const value = isObjectType(type) ? converted : toOwned(converted);
  const location = bindIndex(checker, requireModifiable(checker, target), value, effects);
  const assignment = createExpression({ kind: 'assign' }, type, line, [location, value]);
  return createSequence(effects, markLvalue(assignment, false));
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
    source.hasSideEffects ||
    (target.kind === 'intrinsic' && target.hasSideEffects && !findConflict(target, source));
  const operand = isOrderVisible ? bindOnce(checker, toValue(checker, source), effects) : source;
  const computeValue = (current: Expression) =>
    checker.applyBinary(operator.slice(0, -1), current, operand, line);
  return createSequence(effects, createUpdate(checker, target, false, computeValue));
}

import type { Expression } from '../typedTree/expressions';
import { visitOperands } from '../typedTree/statements';
import { isObjectType } from '../typedTree/typeQueries';
import { isPrivateVariable, joinCode, type Emitter } from './emitter';
import { emitValue } from './expressions';
import { emitLocation } from './locations';
import { emitObjectAssignment } from './objects';

function containsNode(root: Expression, matches: (expression: Expression) => boolean): boolean {
  let isFound = false;
  visitOperands(root, operand => (isFound ||= matches(operand)));
  return isFound;
}

/**
 * JavaScript finds the target's storage before it evaluates the value. That is wrong when the value
 * can replace the storage, as a call can for a vector and any string operation can for a string.
 */
function canMoveStorage(target: Expression, value: Expression): boolean {
  const isString = target.kind === 'intrinsic' && target.operands[0]?.type.name === 'string';
  const isLibraryCall = (node: Expression) =>
    node.kind === 'intrinsic' && (!node.isPure || (isString && !node.isLvalue));
  return (
    target.kind !== 'variable' &&
    containsNode(value, node => isLibraryCall(node) || 'callee' in node)
  );
}

/** In C++11, g++ evaluates the value first, as `id[s] = id.size()` expects, unless it is a bare call. */
function isValueFirst(target: Expression, value: Expression): boolean {
  const isBareCall = value.kind === 'call' || value.kind === 'callValue';
  if (isBareCall) return target.kind === 'intrinsic' && !target.hasSideEffects;
  const isStable =
    value.kind === 'constant' || (value.kind === 'variable' && isPrivateVariable(value.variable));
  if (isStable || target.kind === 'variable') return false;
  return target.hasSideEffects || value.hasSideEffects || canMoveStorage(target, value);
}

export function emitAssignment(
  emitter: Emitter,
  { operands: [target, value] }: Expression
): string {
  const setup: string[] = [];
  const code = emitValue(emitter, value);
  const source = isValueFirst(target, value) ? emitter.store(code, setup) : code;
  if (isObjectType(target.type)) {
    return joinCode(
      setup,
      emitObjectAssignment(
        emitter,
        target.type,
        emitValue(emitter, target),
        source,
        !value.isLvalue
      )
    );
  }
  const { write } = emitLocation(emitter, target, setup, false);
  return joinCode(setup, `(${write}=${source})`);
}

/** With `yieldsOldValue`, the code evaluates to what the target held before. */
export function emitUpdate(
  emitter: Emitter,
  { operands: [target, value] }: Expression,
  yieldsOldValue: boolean
): string {
  const { frame } = emitter;
  const setup: string[] = [];
  const { write, read } = emitLocation(emitter, target, setup, true);
  const isStorageAtRisk = canMoveStorage(target, value);
  const enclosing = frame.current;
  const oldValue = yieldsOldValue || isStorageAtRisk ? emitter.store(write, setup) : read;
  frame.current = { code: oldValue, target };
  const code = emitValue(emitter, value);
  frame.current = enclosing;
  const assignment = `(${write}=${isStorageAtRisk ? emitter.store(code, setup) : code})`;
  return yieldsOldValue ? joinCode([...setup, assignment], oldValue) : joinCode(setup, assignment);
}

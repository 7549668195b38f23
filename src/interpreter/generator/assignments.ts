import { CREATE_STRING_CODE } from '../library/strings';
import type { Expression } from '../typedTree/expressions';
import { visitOperands } from '../typedTree/statements';
import { isObjectType, ownsMemory } from '../typedTree/typeQueries';
import { joinCode, type Emitter } from './emitter';
import { emitLocation } from './locations';
import { emitObjectAssignment } from './objects';
import { isRegisterVariable } from './variables';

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

function isReadLate(operand: Expression): boolean {
  if (
    operand.kind === 'constant' ||
    (operand.kind === 'variable' && isRegisterVariable(operand.variable))
  )
    return true;
  return operand.isLvalue && (isObjectType(operand.type) || operand.type.kind === 'array');
}

/**
 * Emits the value for a target such as `a[++n]`, in the order of g++ for C++11: the operands of the
 * value's outermost operation, then the target, then that operation. A plain struct's `{ }` comes
 * wholly after the target, and what `operator=` or a branch needs wholly before it.
 */
function emitAroundTarget(emitter: Emitter, value: Expression, setup: string[]): string {
  const { kind, type, operands } = value;
  const isPlainStruct =
    type.kind === 'class' && !type.tupleKind && !ownsMemory(type) && !type.copyAssignment;
  const isBranching =
    kind === 'conditional' ||
    kind === 'logical' ||
    kind === 'sequence' ||
    kind === 'assign' ||
    kind === 'update';
  if (isBranching || (isObjectType(type) && !isPlainStruct))
    return emitter.store(emitter.emitValue(value), setup);
  const takesReferences =
    value.kind === 'intrinsic' && value.template.selectsSecondIf !== undefined;
  const early =
    kind === 'aggregate' || kind === 'address'
      ? []
      : operands.filter(operand => !isReadLate(operand) && !(takesReferences && operand.isLvalue));
  const { frame } = emitter;
  const { hoisted } = frame;
  const names = (kind === 'arithmetic' || kind === 'comparison' ? early : early.reverse()).map(
    operand => [operand, emitter.store(emitter.emitValue(operand), setup)] as const
  );
  frame.hoisted = new Map([...hoisted, ...names]);
  const code = emitter.emitValue(value);
  frame.hoisted = hoisted;
  return code;
}

function emitSource(
  emitter: Emitter,
  target: Expression,
  value: Expression,
  setup: string[]
): string {
  if (target.hasSideEffects) return emitAroundTarget(emitter, value, setup);
  const isBareCall = value.kind === 'call' || value.kind === 'callValue';
  const isValueFirst = isBareCall
    ? target.kind === 'intrinsic'
    : target.kind !== 'variable' && (value.hasSideEffects || canMoveStorage(target, value));
  const code = emitter.emitValue(value);
  return isValueFirst ? emitter.store(code, setup) : code;
}

export function emitAssignment(
  emitter: Emitter,
  { operands: [target, value] }: Expression
): string {
  const setup: string[] = [];
  // A new string's text goes straight into the target, without an object of its own.
  if (value.kind === 'intrinsic' && value.template.code === CREATE_STRING_CODE) {
    const text = emitter.store(emitter.emitValue(value.operands[0]), setup);
    emitter.frame.callsRuntime = true;
    return joinCode(setup, `${emitter.emitValue(target)}.setText(${text})`);
  }
  const source = emitSource(emitter, target, value, setup);
  if (isObjectType(target.type)) {
    return joinCode(
      setup,
      emitObjectAssignment(emitter, target.type, emitter.emitValue(target), source, !value.isLvalue)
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
  const enclosing = frame.currentCode;
  const oldValue = yieldsOldValue || isStorageAtRisk ? emitter.store(write, setup) : read;
  frame.currentCode = oldValue;
  const code = emitter.emitValue(value);
  frame.currentCode = enclosing;
  const assignment = `(${write}=${isStorageAtRisk ? emitter.store(code, setup) : code})`;
  return yieldsOldValue ? joinCode([...setup, assignment], oldValue) : joinCode(setup, assignment);
}

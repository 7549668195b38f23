import type { Expression } from '../typedTree/expressions';
import { visitOperands } from '../typedTree/statements';
import { isObjectType } from '../typedTree/typeQueries';
import { joinCode, type Emitter } from './emitter';
import { emitValue } from './expressions';
import { emitLocation } from './locations';
import { emitObjectAssignment } from './objects';

/**
 * JavaScript finds the target's storage before it evaluates the value. That is wrong when the value
 * can replace the storage, as a call can for a vector and any string operation can for a string.
 */
function mustEvaluateValueFirst(target: Expression, value: Expression): boolean {
  if (target.kind === 'variable') return false;
  const isString = target.kind === 'intrinsic' && target.template.lastingSlot !== undefined;
  let isRisky = false;
  visitOperands(value, operand => {
    const isLibraryCall =
      operand.kind === 'intrinsic' && (!operand.isPure || (isString && !operand.isLvalue));
    isRisky ||= isLibraryCall || operand.kind === 'call' || operand.kind === 'callValue';
  });
  return isRisky;
}

export function emitAssignment(
  emitter: Emitter,
  { operands: [target, value] }: Expression
): string {
  const setup: string[] = [];
  const code = emitValue(emitter, value);
  const source = mustEvaluateValueFirst(target, value) ? emitter.store(code, setup) : code;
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
  const isValueFirst = mustEvaluateValueFirst(target, value);
  const enclosing = frame.current;
  const oldValue = yieldsOldValue || isValueFirst ? emitter.store(write, setup) : read;
  frame.current = { code: oldValue, target };
  const code = emitValue(emitter, value);
  frame.current = enclosing;
  const assignment = `(${write}=${isValueFirst ? emitter.store(code, setup) : code})`;
  return yieldsOldValue ? joinCode([...setup, assignment], oldValue) : joinCode(setup, assignment);
}

import type { Expression, ExpressionOf } from '../typedTree/expressions';
import type { FunctionSymbol } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import { getFunctionName, joinCode, type Emitter } from './emitter';
import { emitShell } from './objects';
import { emitInlinedCall } from './optimizations/inlining';
import { isRegisterVariable } from './variables';

/** True when no other operand's side effect can change the value. */
function isStable(operand: Expression): boolean {
  if (operand.hasSideEffects) return false;
  if (operand.kind === 'variable')
    return (
      isRegisterVariable(operand.variable) ||
      isObjectType(operand.type) ||
      operand.type.kind === 'array'
    );
  if (operand.kind === 'intrinsic') return operand.operands.length === 0;
  return (
    operand.kind !== 'element' &&
    operand.kind !== 'field' &&
    operand.kind !== 'dereference' &&
    operand.operands.every(isStable)
  );
}

/**
 * g++ evaluates a call's object first and then its arguments from right to left. Where that could
 * show, this stores the operands in `setup` in that order.
 */
export function orderArguments(
  emitter: Emitter,
  operands: Expression[],
  codes: string[],
  setup: string[],
  hasReceiver: boolean,
  isOrdered: (index: number) => boolean
): string[] {
  if (!operands.some(operand => operand.hasSideEffects)) return codes;
  const indices = operands.map((_, index) => index).reverse();
  if (hasReceiver) indices.unshift(...indices.splice(-1));
  const ordered = codes.slice();
  for (const index of indices) {
    if (isOrdered(index) && !isStable(operands[index]))
      ordered[index] = emitter.store(codes[index], setup);
  }
  return ordered;
}

function emitArguments(
  emitter: Emitter,
  operands: Expression[],
  setup: string[],
  hasReceiver: boolean
): string[] {
  const isOrderVisible =
    operands.filter(operand => !isStable(operand)).length > 1 ||
    operands.some(({ kind }) => kind === 'update');
  return orderArguments(
    emitter,
    operands,
    emitter.emitOperands(operands),
    setup,
    hasReceiver,
    () => isOrderVisible && operands.length > 1
  );
}

function emitDirectCall(emitter: Emitter, callee: FunctionSymbol, values: string[]): string {
  const { recursion, frame } = emitter;
  if (!recursion.isRecursive(callee)) return `${getFunctionName(callee)}(${values.join()})`;
  if (frame.isResumable) return `(yield ${getFunctionName(callee, true)}(${values.join()}))`;
  return `${getFunctionName(callee)}(${[...values, recursion.emitDepthArgument(frame.symbol)].join()})`;
}

function emitIndirectCall(
  emitter: Emitter,
  target: string,
  values: string[],
  mayBeRecursive: boolean
): string {
  const { recursion, frame } = emitter;
  if (!mayBeRecursive) return `${target}(${values.join()})`;
  if (frame.isResumable) return `(yield callStack.startCall(${target},[${values.join()}]))`;
  return `${target}(${[...values, recursion.emitDepthArgument(frame.symbol)].join()})`;
}

/** `emitResult` emits the result of a call that is inlined. */
export function emitCall(
  emitter: Emitter,
  { callee, isVirtual, operands }: ExpressionOf<'call'>,
  emitResult: (result: Expression) => string
): string {
  const setup: string[] = [];
  const values = emitArguments(emitter, operands, setup, !callee.isStatic);
  if (!isVirtual) {
    const emitActualCall = (names: string[]) => emitDirectCall(emitter, callee, names);
    return joinCode(setup, emitInlinedCall(emitter, callee, values, emitResult, emitActualCall));
  }
  values[0] = emitter.reuse(values[0], setup);
  return joinCode(
    setup,
    emitIndirectCall(emitter, `${values[0]}.vtable.s${callee.virtualSlot}`, values, true)
  );
}

/** A lambda's value is its first instance, and any further ones are properties of that. */
export function emitValueCall(
  emitter: Emitter,
  { callee, operands, line }: ExpressionOf<'callValue'>
): string {
  const setup: string[] = [];
  const [value, ...values] = emitArguments(emitter, operands, setup, true);
  const { type } = operands[0];
  const isFirstInstance = type.kind !== 'closure' || type.instances[0] === callee;
  const instance = isFirstInstance || !callee ? value : `${value}.${getFunctionName(callee)}`;
  const target = callee ? instance : `(${instance}||fail.emptyFunction(${line}))`;
  return joinCode(
    setup,
    emitIndirectCall(emitter, target, values, !callee || emitter.recursion.isRecursive(callee))
  );
}

export function emitConstruction(
  emitter: Emitter,
  { callee, operands, type }: ExpressionOf<'construct'>
): string {
  const setup: string[] = [];
  const values = emitArguments(emitter, operands, setup, false);
  const object = emitter.store(emitShell(emitter, type), setup);
  return joinCode([...setup, emitDirectCall(emitter, callee, [object, ...values])], object);
}

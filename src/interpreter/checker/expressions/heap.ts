/** `new` and `delete`. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { NewNode } from '../../parser/ast';
import {
  createConstant,
  createExpression,
  createIntrinsic,
  createPureIntrinsic,
  createSequence,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import { getLeafType, isIntegral } from '../../typedTree/typeQueries';
import {
  BOOL,
  byValue,
  createArrayType,
  createPointerType,
  OFFSET,
  VOID,
  type Type,
} from '../../typedTree/types';
import { createCall } from '../calls/functionCalls';
import type { Checker } from '../checker';
import { convertArithmetic } from '../conversions/arithmetic';
import { constructDefault } from '../conversions/construction';
import { bindOnce, createConditional, createDereference, createTraits, toValue } from '../values';

/** Allocates `length` elements, from the `{ }` in `values` if there is one. */
export function allocateArray(
  checker: Checker,
  element: Type,
  length: Expression,
  values?: Expression[]
) {
  const { line } = length;
  const variable = checker.createVariable('', byValue(OFFSET));
  const setLength = createExpression({ kind: 'initialize', variable }, VOID, line, [
    convertArithmetic(length, OFFSET),
  ]);
  const type = createArrayType(element, variable);
  const storage = values?.length
    ? checker.construct(type, values, line)
    : constructDefault(checker, type, line, !!values);
  const operands = [storage, createTraits(getLeafType(type), line)];
  return createSequence(
    [setLength],
    createIntrinsic(
      { code: `heap.adoptArray($0,$1,${!values?.length})`, keepsOperands: true },
      createPointerType(element),
      line,
      operands
    )
  );
}

export function checkNew(checker: Checker, node: NewNode): Expression {
  const { line, initializer } = node;
  const { type } = checker.resolveType(node.type);
  const values =
    initializer?.style === 'direct' ? checker.checkExpressions(initializer.values) : undefined;
  if (node.length) {
    const length = toValue(checker, checker.checkExpression(node.length));
    if (!isIntegral(length.type)) reject(line, messages.nonIntegerSize(length.type.name));
    return allocateArray(checker, type, length, values);
  }
  const value = values
    ? checker.construct(type, values, line)
    : constructDefault(checker, type, line, false);
  return createIntrinsic(
    { code: 'heap.adoptValue($0,$1)', keepsOperands: true },
    createPointerType(type),
    line,
    [value, createTraits(type, line)]
  );
}

export function checkDelete(checker: Checker, operand: Expression, line: number): Expression {
  const value = toValue(checker, operand);
  if (value.type.kind !== 'pointer') reject(line, messages.notPointer(value.type.name));
  const target = getLeafType(value.type.target);
  if (target.kind !== 'class' || !target.destructor)
    return createIntrinsic('heap.release($0,$line)', VOID, line, [value]);
  const effects: Expression[] = [];
  const pointer = bindOnce(
    checker,
    createPureIntrinsic('$0', createPointerType(target), line, [value]),
    effects
  );
  // A single object's destructor is called directly, so that deleting a long list can recurse deeply.
  const isVirtual = target.destructor.virtualSlot !== undefined;
  const destroyObject = createCall(
    target.destructor,
    [createDereference(pointer)],
    line,
    isVirtual
  );
  const block = markLvalue(
    createIntrinsic('heap.getBlock($0,$line)', createArrayType(target), line, [pointer]),
    false
  );
  const destroyArray = createExpression({ kind: 'destroy' }, VOID, line, [block]);
  const isSingle = createPureIntrinsic('(heap.getBlock($0,$line).length===1)', BOOL, line, [
    pointer,
  ]);
  effects.push(createConditional(isSingle, destroyObject, destroyArray));
  effects.push(createIntrinsic('heap.release($0,$line)', VOID, line, [pointer]));
  return createSequence(effects, createConstant(0, VOID, line));
}

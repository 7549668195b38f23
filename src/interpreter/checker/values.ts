/** Moves between lvalues, values, owned copies and addresses. */
import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import {
  createConstant,
  createExpression,
  createPureIntrinsic,
  createSequence,
  markLvalue,
  type Expression,
} from '../typedTree/expressions';
import type { Field, Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import {
  byReference,
  byValue,
  createPointerType,
  OPAQUE,
  VOID,
  type QualifiedType,
  type Type,
} from '../typedTree/types';
import type { Checker } from './checker';

/** A reference to an object is the object itself. Any other reference is stored as a pointer. */
export function getStoredType({ type, isConst, isReference }: QualifiedType): Type {
  return isReference && !isObjectType(type) ? createPointerType(type, isConst) : type;
}

export function createDereference(pointer: Expression, index?: Expression): Expression {
  const { type, line } = pointer;
  if (type.kind !== 'pointer' || type.target === VOID) reject(line, messages.notPointer(type.name));
  const operands = index ? [pointer, index] : [pointer];
  const result = createExpression({ kind: 'dereference' }, type.target, line, operands);
  return markLvalue(result, type.isConstTarget);
}

/** Turns `stored`, whose type is the stored type of `declared`, into what the declaration denotes. */
export function followReference(stored: Expression, declared: QualifiedType): Expression {
  if (!declared.isReference) return stored;
  return isObjectType(declared.type)
    ? markLvalue(stored, declared.isConst)
    : createDereference(stored);
}

export function referToVariable(variable: Variable, line: number): Expression {
  const stored = createExpression({ kind: 'variable', variable }, getStoredType(variable), line);
  return followReference(markLvalue(stored, variable.isConst), variable);
}

export function referToField(object: Expression, field: Field, line: number): Expression {
  const stored = createExpression({ kind: 'field', field }, getStoredType(field), line, [object]);
  const isConst = field.isConst || (object.isConst && !field.isMutable);
  return followReference(markLvalue(stored, isConst), field);
}

export function createTraits(subject: Type, line: number): Expression {
  return createExpression({ kind: 'traits', subject }, OPAQUE, line);
}

export function createDefault(type: Type, line: number, isZeroed = true): Expression {
  return createExpression({ kind: 'default', isZeroed }, type, line);
}

export function createConditional(
  condition: Expression,
  whenTrue: Expression,
  whenFalse: Expression
) {
  const operands = [condition, whenTrue, whenFalse];
  return createExpression({ kind: 'conditional' }, whenTrue.type, condition.line, operands);
}

/** Views an object as another type with the same representation, such as its base class. */
export function reinterpret(expression: Expression, type: Type): Expression {
  return { ...expression, type };
}

/** Rewrites an lvalue that is the result of an operator as one that names storage. */
export function toLocation(checker: Checker, lvalue: Expression): Expression {
  const { operands, line } = lvalue;
  if (isObjectType(lvalue.type)) return lvalue;
  switch (lvalue.kind) {
    case 'conditional':
      return createDereference(
        createConditional(
          operands[0],
          takeAddress(checker, operands[1]),
          takeAddress(checker, operands[2])
        )
      );
    case 'assign':
    case 'update':
      if (operands[0].hasSideEffects)
        rejectUnsupported(line, 'changing the result of this assignment');
      return createSequence([lvalue], operands[0]);
    case 'sequence':
      return createSequence(
        operands.slice(0, -1),
        toLocation(checker, operands[operands.length - 1])
      );
    default:
      return lvalue;
  }
}

/** Returns the location that a write to `target` changes, or rejects the write. */
export function requireModifiable(checker: Checker, target: Expression): Expression {
  const { line, type } = target;
  if (type.kind === 'array') reject(line, messages.arrayAssignment());
  if (!target.isLvalue && !isObjectType(type)) reject(line, messages.notAssignable());
  if (target.isConst) {
    reject(line, messages.constAssignment(target.kind === 'variable' ? target.variable.name : ''));
  }
  checker.unassignedReads.noteAssignment(target);
  return toLocation(checker, target);
}

export function takeAddress(
  checker: Checker,
  lvalue: Expression,
  target = lvalue.type
): Expression {
  const location = toLocation(checker, lvalue);
  const { operands, line } = location;
  if (location.kind === 'sequence') {
    const address = takeAddress(checker, operands[operands.length - 1], target);
    return createSequence(operands.slice(0, -1), address);
  }
  checker.unassignedReads.noteAssignment(location);
  if (location.kind === 'variable') location.variable.isAddressTaken = true;
  const type = createPointerType(target, location.isConst);
  return createExpression({ kind: 'address' }, type, line, [location]);
}

/** Reads an expression: an array decays to a pointer and a known constant replaces its variable. */
export function toValue(checker: Checker, expression: Expression): Expression {
  const { type, line } = expression;
  if (type.kind === 'array') return takeAddress(checker, expression, type.element);
  if (expression.kind !== 'variable') return expression;
  const { variable } = expression;
  if (variable.constant !== undefined) return createConstant(variable.constant, type, line);
  checker.unassignedReads.noteRead(variable, line);
  return expression;
}

/** Returns a value that its receiver may keep and change. */
export function toOwned(value: Expression): Expression {
  const { type, line } = value;
  if (!value.isLvalue) return value;
  if (type.kind === 'closure' && type.isMutable && type.captures.length > 0) {
    rejectUnsupported(line, 'copying a `mutable` lambda');
  }
  if (type.kind === 'library' && type.className.endsWith('stream')) {
    reject(line, messages.streamCopy());
  }
  return isObjectType(type) ? createExpression({ kind: 'copy' }, type, line, [value]) : value;
}

/** Returns what a reference to `value` stores. A scalar that is not an lvalue gets its own storage. */
export function toReference(checker: Checker, value: Expression): Expression {
  if (isObjectType(value.type)) return value;
  if (value.isLvalue) return takeAddress(checker, value);
  return createPureIntrinsic(
    '({storage:[$0],index:0})',
    createPointerType(value.type),
    value.line,
    [value]
  );
}

/** Evaluates `value` once, in `effects`, and returns an expression that can be used repeatedly. */
export function bindOnce(checker: Checker, value: Expression, effects: Expression[]): Expression {
  const { type, line, operands } = value;
  if (value.kind === 'variable' || value.kind === 'constant') return value;
  if (value.kind === 'intrinsic' && value.isPure && value.isLvalue && operands.length === 0)
    return value;
  if (value.kind === 'sequence') {
    effects.push(...operands.slice(0, -1));
    return reinterpret(bindOnce(checker, operands[operands.length - 1], effects), type);
  }
  const declared = isObjectType(type) ? byReference(type, value.isConst) : byValue(type);
  const variable = checker.createVariable('', declared);
  effects.push(createExpression({ kind: 'initialize', variable }, VOID, line, [value]));
  return referToVariable(variable, line);
}

/** Moves between lvalues, values, owned copies and addresses. */
import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import {
  createConstant,
  createExpression,
  createPureIntrinsic,
  createSequence,
  markLvalue,
  type Expression,
} from '../typedTree/expressions';
import type { Field, Variable } from '../typedTree/symbols';
import { isLibraryClass, isObjectType, isStreamType } from '../typedTree/typeQueries';
import {
  byReference,
  byValue,
  createPointerType,
  OPAQUE,
  VOID,
  type QualifiedType,
  type Type,
  BOOL,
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

/** The target of an assignment, after it has happened, as in `(ways[i] += x) %= MOD`. */
function toAssignedLocation(checker: Checker, assignment: Expression): Expression {
  const [target, value] = assignment.operands;
  if (!target.hasSideEffects) return createSequence([assignment], target);
  const effects: Expression[] = [];
  const location = createDereference(bindOnce(checker, takeAddress(checker, target), effects));
  return createSequence([...effects, { ...assignment, operands: [location, value] }], location);
}

/** The variable that `n`, `++n` or `n = 1` stands for. */
export function findDenotedVariable(expression: Expression): Variable | undefined {
  if (expression.kind === 'variable') return expression.variable;
  const { kind, isLvalue, operands } = expression;
  const isAssignment = isLvalue && (kind === 'update' || kind === 'assign');
  return isAssignment ? findDenotedVariable(operands[0]) : undefined;
}

/** Rewrites an lvalue that is the result of an operator as one that names storage. */
export function toLocation(checker: Checker, lvalue: Expression): Expression {
  const { operands } = lvalue;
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
      return toAssignedLocation(checker, lvalue);
    case 'sequence':
      return createSequence(
        operands.slice(0, -1),
        toLocation(checker, operands[operands.length - 1])
      );
    default:
      return lvalue;
  }
}

/** Explains `cout = x` and `cin(x)`. */
export function rejectStreamWithoutArrows({ type }: Expression, line: number): void {
  if (isLibraryClass(type, 'ostream')) reject(line, messages.streamWithoutArrows('<<'));
  if (isLibraryClass(type, 'istream')) reject(line, messages.streamWithoutArrows('>>'));
}

function isContainerKey(target: Expression): boolean {
  const ownerType = target.operands[0]?.type;
  if (target.kind === 'field')
    return target.field.isConst && ownerType.kind === 'class' && ownerType.tupleKind === 'pair';
  return ownerType?.kind === 'library' && ownerType.className.endsWith('const_node_iterator');
}

/** Returns the location that a write to `target` changes, or rejects the write. */
export function requireModifiable(checker: Checker, target: Expression): Expression {
  const { line, type } = target;
  if (type.kind === 'array') reject(line, messages.arrayAssignment());
  if (!target.isLvalue && !isObjectType(type)) reject(line, messages.notAssignable());
  if (target.isConst) {
    if (isContainerKey(target)) reject(line, messages.keyAssignment());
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

/** True for a function value whose calls can change it, so that a copy must be separate. */
export function mayHoldState(type: Type): boolean {
  return type.kind === 'closure' ? type.isMutable : type.kind === 'function' && type.isWrapper;
}

/** Returns a value that its receiver may keep and change. */
export function toOwned(value: Expression): Expression {
  const { type, line } = value;
  if (!value.isLvalue) return value;
  if (mayHoldState(type))
    return createPureIntrinsic('($0.clone?$0.clone():$0)', type, line, [value]);
  if (isStreamType(type)) {
    reject(line, messages.streamCopy());
  }
  return isObjectType(type) ? createExpression({ kind: 'copy' }, type, line, [value]) : value;
}

/** `max(a, b)` on two variables is a reference to one of them, which matters to a variable that binds it. */
export function restoreExtremumLvalue(value: Expression): Expression {
  const operator = value.kind === 'intrinsic' ? value.template.selectsSecondIf : undefined;
  const { operands, line } = value;
  if (!operator || value.hasSideEffects || !operands.every(({ isLvalue }) => isLvalue))
    return value;
  const condition = createExpression({ kind: 'comparison', operator }, BOOL, line, operands);
  return markLvalue(createConditional(condition, operands[1], operands[0]), true);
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

export function getDecayedType({ type, isConst }: Expression): Type {
  return type.kind === 'array' ? createPointerType(type.element, isConst) : type;
}

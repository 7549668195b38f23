/** Emits expressions. All code that these functions return is safe to use as an operand. */
import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import type { Expression, ExpressionOf } from '../typedTree/expressions';
import { getLeafType, isObjectType, needsDestructor } from '../typedTree/typeQueries';
import { BOOL, TEXT } from '../typedTree/types';
import { emitArithmetic, emitOrderedOperands } from './arithmetic';
import { emitArrayCopy, emitArrayValue, emitElementRead, emitPointerOffset } from './arrays';
import { emitAssignment, emitUpdate } from './assignments';
import { emitCall, emitConstruction, emitValueCall } from './calls';
import { emitConversion } from './conversions';
import { getFunctionName, joinCode, type Emitter } from './emitter';
import { emitLambda } from './functions';
import { emitIntrinsic } from './intrinsics';
import { emitAddress, emitDereference } from './locations';
import {
  emitAggregate,
  emitCopy,
  emitCreation,
  emitDestruction,
  emitVirtualTable,
  emitZero,
  getDestructorName,
  isCopiedInline,
} from './objects';
import { emitExtremumUpdate } from './optimizations/extremumUpdates';
import { emitDivisibilityTest } from './optimizations/powersOfTwo';
import { emitProbedValue } from './probes';
import { emitVariableInitialization } from './scopes';
import { getVariableName, isBoxed } from './variables';

const CREATING_KINDS = new Set(['call', 'callValue', 'construct', 'default', 'copy', 'aggregate']);

/** True for the nodes whose natural JavaScript is a boolean rather than 0 or 1. */
function isCondition({ kind, type, isLvalue }: Expression): boolean {
  if (type !== BOOL) return false;
  return (
    kind === 'comparison' ||
    kind === 'logical' ||
    kind === 'unary' ||
    kind === 'convert' ||
    (kind === 'intrinsic' && !isLvalue)
  );
}

function emitComparison(emitter: Emitter, comparison: ExpressionOf<'comparison'>): string {
  const divisibilityTest = emitDivisibilityTest(emitter, comparison);
  if (divisibilityTest) return divisibilityTest;
  const setup: string[] = [];
  const [left, right] = emitOrderedOperands(
    emitter,
    comparison.operator,
    comparison.operands,
    setup
  );
  const code = emitComparisonOf(emitter, comparison, left, right);
  return joinCode(setup, code);
}

function emitComparisonOf(
  emitter: Emitter,
  { operator, operands }: ExpressionOf<'comparison'>,
  left: string,
  right: string
): string {
  const { type } = operands[0];
  const isEquality = operator === '==' || operator === '!=';
  const hasNull = operands.some(({ kind }) => kind === 'constant');
  if (type.kind !== 'pointer' || (isEquality && hasNull))
    return `(${left}${isEquality ? `${operator}=` : operator}${right})`;
  if (!isEquality) return `(pointers.compare(${left},${right})${operator}0)`;
  const negation = operator === '!=' ? '!' : '';
  if (!type.isIterator && (isObjectType(getLeafType(type.target)) || type.target.kind === 'void')) {
    return `(${negation}pointers.isSameObject(${left},${right}))`;
  }
  const setup: string[] = [];
  const [first, second] = [left, right].map(code => emitter.reuse(code, setup));
  return joinCode(
    setup,
    `(${negation}(${first}.index===${second}.index&&${first}.storage===${second}.storage))`
  );
}

/** Emits a `bool` as any JavaScript value with the same truth. */
export function emitCondition(emitter: Emitter, expression: Expression): string {
  const { operands } = expression;
  if (expression.kind === 'sequence') return emitSequence(emitter, expression, emitCondition);
  if (
    expression.kind === 'call' &&
    expression.type === BOOL &&
    !emitter.frame.hoisted.has(expression)
  )
    return emitCall(emitter, expression, emitter.emitCondition);
  if (!isCondition(expression) || emitter.frame.hoisted.has(expression))
    return emitValue(emitter, expression);
  switch (expression.kind) {
    case 'comparison':
      return emitComparison(emitter, expression);
    case 'logical':
      return `(${emitCondition(emitter, operands[0])}${expression.operator}${emitCondition(emitter, operands[1])})`;
    case 'unary':
      return `(!${emitCondition(emitter, operands[0])})`;
    case 'intrinsic':
      return emitIntrinsic(emitter, expression);
    default:
      // NaN is true in C++.
      return operands[0].type.kind === 'float'
        ? `(${emitValue(emitter, operands[0])}!==0)`
        : emitValue(emitter, operands[0]);
  }
}

type Emit = (emitter: Emitter, expression: Expression) => string;

function emitSequence(emitter: Emitter, { operands }: Expression, emitResult: Emit): string {
  const effects = operands.slice(0, -1).map(operand => emitEffect(emitter, operand));
  return joinCode(effects, emitResult(emitter, operands[operands.length - 1]));
}

function emitConditional(
  emitter: Emitter,
  { operands: [condition, whenTrue, whenFalse] }: Expression,
  emitBranch: Emit
) {
  return `(${emitCondition(emitter, condition)}?${emitBranch(emitter, whenTrue)}:${emitBranch(emitter, whenFalse)})`;
}

function emitFieldInitialization(
  emitter: Emitter,
  { field, operands: [self, value] }: ExpressionOf<'initializeField'>
) {
  return `(${emitValue(emitter, self)}.${field.property}=${emitOwned(emitter, value)})`;
}

/** A small struct is copied inline, which needs its source in a variable. */
function emitObjectCopy(emitter: Emitter, { type, operands }: Expression): string {
  const setup: string[] = [];
  const source = emitValue(emitter, operands[0]);
  const code = emitCopy(
    emitter,
    type,
    isCopiedInline(type) ? emitter.reuse(source, setup) : source
  );
  return joinCode(setup, code);
}

function emitNode(emitter: Emitter, expression: Expression): string {
  const { operands, type, line } = expression;
  switch (expression.kind) {
    case 'constant':
      return expression.value === 0 && type.kind !== 'float'
        ? emitZero(type)
        : emitter.emitNumber(expression.value);
    case 'bytes': {
      const text = emitter.defineConstant(expression.bytes);
      return type === TEXT
        ? text
        : emitter.defineHelper(
            `array ${text}`,
            name => `var ${name}=cstrings.create(${text}).storage;`
          );
    }
    case 'variable':
      return getVariableName(expression.variable) + (isBoxed(expression.variable) ? '[0]' : '');
    case 'field':
      return `${emitValue(emitter, operands[0])}.${expression.field.property}`;
    case 'element':
      return emitElementRead(emitter, expression);
    case 'dereference':
      return emitDereference(emitter, expression);
    case 'address':
      return emitAddress(emitter, operands[0]);
    case 'pointerOffset':
      return emitPointerOffset(emitter, expression);
    case 'unary':
      return `(-${emitValue(emitter, operands[0])})`;
    case 'arithmetic':
      return emitArithmetic(emitter, expression);
    case 'convert':
      return emitConversion(emitter, expression);
    case 'conditional':
      return emitConditional(emitter, expression, emitValue);
    case 'sequence':
      return emitSequence(emitter, expression, emitValue);
    case 'assign':
      return emitAssignment(emitter, expression);
    case 'update':
      return emitUpdate(emitter, expression, expression.isPostfix);
    case 'current':
      return emitter.frame.currentCode;
    case 'initialize':
      return `(${emitVariableInitialization(emitter, expression.variable, emitValue(emitter, operands[0]))})`;
    case 'initializeField':
      return emitFieldInitialization(emitter, expression);
    case 'call':
      return emitCall(emitter, expression, emitter.emitValue);
    case 'callValue':
      return emitValueCall(emitter, expression);
    case 'construct':
      return emitConstruction(emitter, expression);
    case 'default':
      return type.kind === 'array'
        ? emitter.emitNewArray(type, line, expression.isZeroed)
        : emitCreation(emitter, type, expression.isZeroed);
    case 'copy':
      return type.kind === 'array'
        ? emitArrayCopy(emitter, operands[0])
        : emitObjectCopy(emitter, expression);
    case 'aggregate':
      return emitAggregate(emitter, expression);
    case 'arrayValue':
      return emitArrayValue(emitter, expression);
    case 'destroy':
      return emitDestruction(operands[0].type, emitValue(emitter, operands[0]));
    case 'setDynamicType':
      return `(${emitValue(emitter, operands[0])}.vtable=${emitVirtualTable(emitter, operands[0].type)})`;
    case 'function':
      return getFunctionName(expression.symbol);
    case 'lambda':
      return emitLambda(emitter, expression.closure);
    case 'traits':
      return emitter.emitTraits(expression.subject);
    case 'intrinsic':
      return emitIntrinsic(emitter, expression);
    case 'list':
      return reject(line, messages.listMismatch('value'));
    default:
      throw new Error(
        `expression of kind ${expression.kind} has type ${type.name} instead of bool`
      );
  }
}

/** Emits a value that is only read. A new object with a destructor becomes a temporary. */
export function emitValue(emitter: Emitter, expression: Expression): string {
  const hoisted = emitter.frame.hoisted.get(expression);
  if (hoisted) return hoisted;
  if (isCondition(expression)) return `(${emitCondition(emitter, expression)}?1:0)`;
  const code = emitNode(emitter, expression);
  const { type, isLvalue, kind } = expression;
  if (type.kind !== 'class' || isLvalue || !needsDestructor(type) || !CREATING_KINDS.has(kind))
    return code;
  emitter.frame.hasTemporaryObject = true;
  return `temporaries.add(${code},${getDestructorName(type)})`;
}

/** Emits a value that its receiver keeps, and so also destroys. */
export function emitOwned(emitter: Emitter, expression: Expression): string {
  if (expression.type.kind !== 'class') return emitValue(emitter, expression);
  if (expression.kind === 'sequence') return emitSequence(emitter, expression, emitOwned);
  return expression.kind === 'conditional'
    ? emitConditional(emitter, expression, emitOwned)
    : emitNode(emitter, expression);
}

/** True for a variable or a standard stream, whose evaluation does nothing. */
function isName({ kind, operands, hasSideEffects }: Expression): boolean {
  return kind === 'variable' || (kind === 'intrinsic' && operands.length === 0 && !hasSideEffects);
}

/** Emits an expression whose value is not used. */
export function emitEffect(emitter: Emitter, expression: Expression): string {
  if (expression.kind === 'update') return emitUpdate(emitter, expression, false);
  if (expression.kind === 'assign')
    return emitExtremumUpdate(emitter, expression) ?? emitValue(emitter, expression);
  if (expression.kind === 'sequence') {
    const effects = expression.operands.filter(operand => !isName(operand));
    return `(${effects.map(operand => emitEffect(emitter, operand)).join() || '0'})`;
  }
  if (expression.type.kind === 'array' && expression.isLvalue)
    return emitAddress(emitter, expression);
  return emitCondition(emitter, expression);
}

export function emitOperands(emitter: Emitter, operands: Expression[]): string[] {
  return operands.map(operand => emitValue(emitter, operand));
}

/** Emits an outermost expression, after which its temporary objects are destroyed. */
export function emitFullExpression(emitter: Emitter, emit: () => string): string {
  const { frame } = emitter;
  frame.temporaryCount = 0;
  frame.hasTemporaryObject = false;
  const code = emit();
  return frame.hasTemporaryObject
    ? `temporaries.release(temporaries.pending.length,${code})`
    : code;
}

export function emitTest(emitter: Emitter, condition: Expression, isSynthetic?: boolean): string {
  const code = emitFullExpression(emitter, () => emitCondition(emitter, condition));
  return emitProbedValue(emitter, code, condition.line, isSynthetic);
}

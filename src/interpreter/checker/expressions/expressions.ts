import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ExpressionNode } from '../../parser/ast';
import { normalizeInteger } from '../../runtime/io/integers';
import {
  createConstant,
  createExpression,
  markLvalue,
  type Constant,
  type Expression,
} from '../../typedTree/expressions';
import { visitOperands } from '../../typedTree/statements';
import { getSize } from '../../typedTree/typeQueries';
import {
  CHAR,
  createArrayType,
  getBuiltinType,
  LIST,
  LONG,
  NULL_POINTER,
  UNSIGNED_LONG,
  VOID,
  type Type,
} from '../../typedTree/types';
import { checkCall } from '../calls/calls';
import type { Checker } from '../checker';
import { foldConversion } from '../constantFolding';
import { convertArithmetic } from '../conversions/arithmetic';
import { castTo } from '../conversions/casts';
import { findDenotedVariable, referToVariable, takeAddress, toValue } from '../values';
import { checkBinary } from './binary';
import { checkConditional } from './conditional';
import { checkThrow } from './exceptions';
import { checkDelete, checkNew } from './heap';
import { checkLambda } from './lambdas';
import { checkMember, checkSubscript } from './members';
import { createArithmetic } from './operators';
import { checkUnary } from './unary';
import { rejectConflictingValues } from './unsequenced';
import { checkName, findSelf } from './variables';

export function createStringLiteral(bytes: string, line: number): Expression {
  const type = createArrayType(CHAR, bytes.length + 1);
  return markLvalue(createExpression({ kind: 'bytes', bytes }, type, line), true);
}

export function createList(
  values: Expression[],
  line: number,
  designators?: (string | undefined)[]
): Expression {
  rejectConflictingValues(values, (value, isFirst) => isFirst && value.kind === 'variable');
  return createExpression({ kind: 'list', designators }, LIST, line, values);
}

/** `sizeof`, which for a variable-length array is computed at run time. */
export function createSize(type: Type, line: number): Expression {
  if (type.kind !== 'array' || getSize(type) > 0)
    return createConstant(getSize(type), UNSIGNED_LONG, line);
  const { length = 0, element } = type;
  const count =
    typeof length === 'number' ? createConstant(length, LONG, line) : referToVariable(length, line);
  return createArithmetic(
    '*',
    convertArithmetic(count, UNSIGNED_LONG),
    createSize(element, line),
    line
  );
}

function checkNumber({ value, typeName, line }: ExpressionNode & { kind: 'number' }): Expression {
  const type = getBuiltinType(typeName);
  const constant =
    typeof value === 'bigint' ? normalizeInteger(value) : foldConversion(value, type, type);
  return createConstant(constant, type, line);
}

function checkConstruction(checker: Checker, node: ExpressionNode & { kind: 'construct' }) {
  const declared = checker.resolveType(node.type);
  const values = checkExpressions(checker, node.values);
  if (declared.type === VOID && values.length === 0) return createConstant(0, VOID, node.line);
  const isCast = values.length === 1 && values[0].kind !== 'list';
  return isCast
    ? castTo(checker, values[0], declared)
    : checker.construct(declared.type, values, node.line);
}

export function checkExpression(checker: Checker, node: ExpressionNode): Expression {
  const { line } = node;
  switch (node.kind) {
    case 'number':
      if (node.isMulticharacter) checker.warn(line, messages.textInSingleQuotes());
      return checkNumber(node);
    case 'string':
      return createStringLiteral(node.bytes, line);
    case 'nullptr':
      return createConstant(0, NULL_POINTER, line);
    case 'this':
      return takeAddress(
        checker,
        findSelf(checker, line) ?? reject(line, messages.thisOutsideMethod())
      );
    case 'name':
      return checkName(checker, node.name);
    case 'unary':
    case 'postfix':
      return checkUnary(
        checker,
        node.operator,
        checkExpression(checker, node.operand),
        line,
        node.kind === 'postfix'
      );
    case 'binary':
      return checkBinary(checker, node);
    case 'conditional':
      return checkConditional(checker, node);
    case 'subscript':
      return checkSubscript(
        checker,
        checkExpression(checker, node.object),
        checkExpression(checker, node.index),
        line
      );
    case 'member':
      return checkMember(checker, node);
    case 'call':
      return checkCall(checker, node);
    case 'cast':
      return castTo(
        checker,
        checkExpression(checker, node.operand),
        checker.resolveType(node.type)
      );
    case 'construct':
      return checkConstruction(checker, node);
    case 'sizeof': {
      const { operand } = node;
      const { type } =
        'type' in operand
          ? checker.resolveType(operand.type)
          : checkExpression(checker, operand.value);
      return createSize(type, line);
    }
    case 'list':
      return createList(checkExpressions(checker, node.values), line, node.designators);
    case 'packExpansion':
      return rejectUnsupported(line, '`...` in this position');
    case 'new':
      return checkNew(checker, node);
    case 'delete':
      return checkDelete(checker, checkExpression(checker, node.operand), line);
    case 'throw':
      return checkThrow(checker, node.operand && checkExpression(checker, node.operand), line);
    case 'lambda':
      return checkLambda(checker, node);
  }
}

export function checkExpressions(checker: Checker, nodes: ExpressionNode[]): Expression[] {
  const values = nodes.map(node => checkExpression(checker, node));
  rejectConflictingValues(values, value => value.hasSideEffects && !!findDenotedVariable(value));
  return values;
}

/** Evaluates an integer or enum constant, as in a `case` label. */
export function checkConstant(checker: Checker, node: ExpressionNode): Constant {
  const value = toValue(checker, checkExpression(checker, node));
  if (value.kind === 'constant' && (value.type.kind === 'integer' || value.type.kind === 'enum'))
    return value.value;
  return rejectNonConstant(value);
}

/** g++ can evaluate calls while it compiles, which this checker cannot. */
export function rejectNonConstant(value: Expression): never {
  let hasCall = false;
  visitOperands(value, ({ kind }) => (hasCall ||= kind === 'call' || kind === 'element'));
  if (hasCall) rejectUnsupported(value.line, 'calling a function where a constant is needed');
  return reject(value.line, messages.notConstant());
}

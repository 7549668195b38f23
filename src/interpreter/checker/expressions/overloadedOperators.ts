import type { Expression } from '../../typedTree/expressions';
import { isLibraryClass, isStreamType } from '../../typedTree/typeQueries';
import { CHAR, type Type } from '../../typedTree/types';
import { callFunction, matchFunction } from '../calls/functionCalls';
import { applyMethod, findMethods, matchMethod } from '../calls/methods';
import type { Checker } from '../checker';
import { isComparisonOperator } from '../constantFolding';
import { Rank } from '../conversions/ranks';
import type { FunctionSet } from '../scope';

function isUserOperand({ type }: Expression): boolean {
  return type.kind === 'class' || type.kind === 'library' || type.kind === 'enum';
}

function involvesUserType(type: Type): boolean {
  if (type.kind === 'library') return type.typeArguments.some(involvesUserType);
  if (type.kind === 'pointer') return involvesUserType(type.target);
  if (type.kind !== 'class') return type.kind === 'enum';
  return !type.tupleKind || type.fields.some(field => involvesUserType(field.type));
}

/**
 * The library streams every number and appends a `char` to a string without converting it, so
 * `cout << 'a'` cannot reach the learner's `operator<<` for `__int128`.
 */
function dropOutrankedOverloads(functions: FunctionSet, [left, right]: Expression[]): FunctionSet {
  const isNumber = right?.type.kind === 'integer' || right?.type.kind === 'float';
  const hasLibraryOverload =
    isNumber &&
    (isStreamType(left.type) || (isLibraryClass(left.type, 'string') && right.type === CHAR));
  if (!hasLibraryOverload) return functions;
  const overloads = functions.overloads.filter(
    ({ symbol }) => symbol.parameterTypes[1]?.type.key === right.type.key
  );
  return { ...functions, overloads };
}

/** Calls the learner's own operator for these operands, as a member or a free function. */
export function findUserOperation(
  checker: Checker,
  operator: string,
  operands: Expression[],
  line: number
) {
  if (!operands.some(isUserOperand)) return undefined;
  const name = `operator${operator}`;
  const [object, ...values] = operands;
  const methods = findMethods(checker, object.type, name);
  const methodMatch = methods && matchMethod(checker, methods, object, values, line);
  // The library finds a global operator only through an operand type of the learner's own.
  const isVisible =
    !checker.context.symbol.isSynthetic ||
    checker.context.symbol === checker.entry ||
    operands.some(({ type }) => involvesUserType(type));
  const entity = isVisible ? checker.globalScope.entities.get(name) : undefined;
  // `cout << 1` must not construct a learner's class from the 1 to use its operator.
  const hasOwnClass = operands.some(
    ({ type }) => type.kind === 'class' && !(type.tupleKind && isComparisonOperator(operator))
  );
  const match =
    entity?.kind === 'functions'
      ? matchFunction(
          checker,
          dropOutrankedOverloads(entity, operands),
          operands,
          line,
          hasOwnClass
        )
      : undefined;
  const prefersFunction =
    match &&
    methodMatch &&
    match.conversions[0].rank < Rank.userDefined &&
    methodMatch.conversions.some(
      ({ rank }, index) => Math.floor(match.conversions[index + 1].rank) < Math.floor(rank)
    );
  if (methodMatch && !prefersFunction) return applyMethod(checker, methodMatch, object, line);
  const isConverted =
    match && !hasOwnClass && match.conversions.some(({ rank }) => rank >= Rank.userDefined);
  return match && !isConverted ? callFunction(checker, match, line) : undefined;
}

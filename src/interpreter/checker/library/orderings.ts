/** The comparison callbacks that `sort`, `set` and the like pass to the runtime. */
import { messages } from '../../diagnostics/catalogue';
import { ProgramError, reject } from '../../diagnostics/programError';
import { getLibraryClass } from '../../library/classes';
import {
  createConstant,
  createExpression,
  createPureIntrinsic,
  type Expression,
} from '../../typedTree/expressions';
import { isArithmetic, isLibraryClass, isSameType } from '../../typedTree/typeQueries';
import { OPAQUE, type FunctionType, type LibraryType, type Type } from '../../typedTree/types';
import { synthesizeBody } from '../calls/synthesizedBodies';
import type { Checker } from '../checker';
import { constructDefault } from '../conversions/construction';
import { convertTo } from '../conversions/implicit';
import { createPredicateType } from './typeWords';

const RUNTIME_COMPARISONS: Record<string, string> = { '<': 'less', '>': 'greater', '==': 'equal' };

/** True for `less<int>`, `greater<int>` and their kin. */
export function isFunctionObject(type: Type): type is LibraryType & { isHandle: true } {
  return type.kind === 'library' && getLibraryClass(type.className).operator !== undefined;
}

export function callFunctionObject(
  checker: Checker,
  type: LibraryType,
  values: Expression[],
  line: number
): Expression {
  if (values.length !== 2)
    reject(line, messages.wrongArgumentCount(type.className, 2, values.length));
  const [operandType] = type.typeArguments;
  const [left, right] = values.map(value =>
    operandType ? convertTo(checker, value, operandType) : value
  );
  return checker.applyBinary(getLibraryClass(type.className).operator ?? '', left, right, line);
}

function synthesizePredicate(
  checker: Checker,
  element: Type,
  line: number,
  compare: (values: Expression[]) => Expression
) {
  const { result, parameters } = createPredicateType(element, 2);
  const symbol = checker.createFunction('', line, result, parameters);
  checker.functions.push(symbol);
  synthesizeBody(checker, symbol, compare);
  return createExpression({ kind: 'function', symbol }, createPredicateType(element, 2), line);
}

function rejectComparison(checker: Checker, element: Type, operator: string, line: number): never {
  const scope = element.kind === 'class' ? checker.getClassDetails(element).scope : undefined;
  const entity = scope?.findMember(`operator${operator}`)?.entity;
  const isNonConst =
    entity?.kind === 'functions' &&
    entity.overloads.some(
      ({ symbol }) =>
        !symbol.isConst || symbol.parameterTypes.some(type => type.isReference && !type.isConst)
    );
  const explain = isNonConst ? messages.nonConstComparison : messages.missingComparison;
  return reject(line, explain(element.name, operator));
}

/**
 * Numbers and strings use the runtime's own comparisons, which it recognises and inlines. `isConst`
 * is true where `less<T>` compares, which sees only `const` values.
 */
export function createOrdering(
  checker: Checker,
  element: Type,
  operator: string,
  line: number,
  isConst = false
): Expression {
  const suffix = isLibraryClass(element, 'string') ? 'Text' : '';
  if (suffix || isArithmetic(element))
    return createPureIntrinsic(
      `compare.${RUNTIME_COMPARISONS[operator]}${suffix}`,
      OPAQUE,
      line,
      []
    );
  try {
    return synthesizePredicate(checker, element, line, ([left, right]) =>
      checker.applyBinary(operator, { ...left, isConst }, { ...right, isConst }, line)
    );
  } catch (error) {
    if (error instanceof ProgramError && error.kind === 'compile')
      rejectComparison(checker, element, operator, line);
    throw error;
  }
}

export function createEquality(checker: Checker, element: Type, line: number): Expression {
  return createOrdering(checker, element, '==', line);
}

/** Recognises `less<T>()` and `greater<T>()` passed where a comparison of two `T` is expected. */
export function findStandardOrdering(
  checker: Checker,
  comparator: Type,
  to: FunctionType,
  line: number
) {
  const element = to.parameters[0]?.type;
  if (!isFunctionObject(comparator) || !element || !isSameType(to, createPredicateType(element, 2)))
    return undefined;
  const { operator = '' } = getLibraryClass(comparator.className);
  const isDirect =
    operator in RUNTIME_COMPARISONS && isSameType(comparator.typeArguments[0] ?? element, element);
  return isDirect ? createOrdering(checker, element, operator, line, true) : undefined;
}

export function createContainerOrdering(
  checker: Checker,
  key: Type,
  comparator: Type | undefined,
  line: number
): Expression {
  if (!comparator) return createOrdering(checker, key, '<', line, true);
  // A lambda or function has no default value: the container's constructor supplies it.
  if (comparator.kind === 'closure' || comparator.kind === 'function')
    return createPureIntrinsic('fail.missingComparator', OPAQUE, line, []);
  const isStateless =
    comparator.kind !== 'class' || comparator.fields.length + comparator.bases.length === 0;
  const createComparator = () =>
    isStateless
      ? createConstant(0, comparator, line)
      : constructDefault(checker, comparator, line, true);
  return (
    findStandardOrdering(checker, comparator, createPredicateType(key, 2), line) ??
    synthesizePredicate(checker, key, line, values =>
      checker.callValue(createComparator(), values, line)
    )
  );
}

/** Lowers `for (element : range)` to a loop over indices or, failing that, iterators. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { RangeForNode } from '../../parser/ast';
import { createConstant, type Expression } from '../../typedTree/expressions';
import { createBlock, type Statement } from '../../typedTree/statements';
import { byReference, byValue, INT } from '../../typedTree/types';
import { callMethod, findMethods } from '../calls/methods';
import type { Checker } from '../checker';
import { convertTo, convertToCondition } from '../conversions/implicit';
import { declareBinding, declareLocal } from '../declarations/bindings';
import { declareWithValue } from '../declarations/variables';
import { checkSubscript } from '../expressions/members';
import { checkUnary } from '../expressions/unary';
import { callLibraryMember, hasLibraryMember } from '../library/members';
import { getDecayedType, referToVariable } from '../values';
import { checkInLoop, withSetup } from './substatements';

type Traversal = { condition: Expression; step: Expression; element: Expression };

function bindRange(checker: Checker, node: RangeForNode, setup: Statement[]): Expression {
  let range = checker.checkExpression(node.range);
  if (range.kind === 'list') {
    const first = range.operands[0] ?? reject(node.line, messages.cannotDeduce());
    range = convertTo(
      checker,
      range,
      checker.getLibraryType('initializer_list', [getDecayedType(first)], node.line)
    );
  }
  if (range.kind === 'variable') return range;
  const declared = range.isLvalue ? byReference(range.type, range.isConst) : byValue(range.type);
  return declareLocal(checker, '', declared, range, setup);
}

function callRangeMember(
  checker: Checker,
  range: Expression,
  name: string,
  line: number
): Expression {
  if (hasLibraryMember(range.type, name)) return callLibraryMember(checker, range, name, [], line);
  const methods =
    findMethods(checker, range.type, name) ?? reject(line, messages.notIterable(range.type.name));
  return callMethod(checker, methods.functions, range, [], line);
}

function findLength(checker: Checker, range: Expression, line: number): Expression | undefined {
  const { type } = range;
  if (type.kind === 'array' && type.length !== undefined) {
    return typeof type.length === 'number'
      ? createConstant(type.length, INT, line)
      : referToVariable(type.length, line);
  }
  const isIndexed = hasLibraryMember(type, 'operator[]') && hasLibraryMember(type, 'front');
  return isIndexed ? callRangeMember(checker, range, 'size', line) : undefined;
}

function planTraversal(
  checker: Checker,
  range: Expression,
  setup: Statement[],
  line: number
): Traversal {
  const length = findLength(checker, range, line);
  const declare = (value: Expression) =>
    declareLocal(checker, '', byValue(length ? INT : value.type), value, setup);
  const end = declare(length ?? callRangeMember(checker, range, 'end', line));
  const position = declare(
    length ? createConstant(0, INT, line) : callRangeMember(checker, range, 'begin', line)
  );
  return {
    condition: convertToCondition(
      checker,
      checker.applyBinary(length ? '<' : '!=', position, end, line)
    ),
    step: checkUnary(checker, '++', position, line),
    element: length
      ? checkSubscript(checker, range, position, line)
      : checkUnary(checker, '*', position, line),
  };
}

export function checkRangeFor(checker: Checker, node: RangeForNode): Statement {
  const { line, declaration } = node;
  const setup: Statement[] = [];
  const { condition, step, element } = planTraversal(
    checker,
    bindRange(checker, node, setup),
    setup,
    line
  );
  if (node.body.kind === 'empty') checker.warn(node.body.line, messages.emptyBody('for'));
  const body = checkInLoop(checker, checkBody => {
    const declarations =
      declaration.kind === 'binding'
        ? declareBinding(checker, declaration, element)
        : [declareWithValue(checker, declaration.declarators[0], [], element)];
    return createBlock([...declarations, checkBody(node.body)], line);
  });
  return withSetup(setup, {
    kind: 'loop',
    line,
    condition,
    step,
    body,
    isDoWhile: false,
    isSynthetic: true,
  });
}

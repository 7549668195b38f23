/** Expression statements, and the slips that leave a part of one without effect. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import { findLibraryName } from '../../library/names';
import type { ExpressionNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import type { Statement } from '../../typedTree/statements';
import { isLibraryClass, isStreamType } from '../../typedTree/typeQueries';
import type { Checker } from '../checker';
import { lookUpName } from '../names';

/** g++ accepts the bare name of a function that has no overloads, such as `getchar;`. */
function isSingleLibraryFunction(checker: Checker, node: ExpressionNode): boolean {
  if (node.kind !== 'name' || lookUpName(checker, node.name)) return false;
  const { identifier } = node.name;
  const entry = findLibraryName(identifier);
  const isCFunction = entry?.kind === 'function' && entry.isGlobal && entry.header !== 'cmath';
  return identifier === 'sync_with_stdio' || (isCFunction && identifier !== 'abs');
}

/** `cin >> a, b;` reads only `a`. */
function checkCommaOperands(checker: Checker, { operands, line }: Expression): void {
  const [left, right] = operands;
  if (isStreamType(left.type) && !right.hasSideEffects)
    checker.warn(line, messages.commaInStream());
}

export function checkExpressionStatement(
  checker: Checker,
  node: ExpressionNode,
  line: number
): Statement {
  const value = checker.checkExpression(node);
  const name = value.kind === 'function' ? value.symbol.name : value.type.name.replace('()', '');
  if (isLibraryClass(value.type, 'output_manipulator')) reject(line, messages.endlAlone());
  if (value.kind === 'function' || isSingleLibraryFunction(checker, node))
    checker.warn(line, messages.functionNotCalled(name));
  else if (value.type.kind === 'overloadSet' || value.kind === 'list')
    reject(line, messages.methodNotCalled(name));
  if (node.kind === 'binary' && node.operator === ',' && value.kind === 'sequence')
    checkCommaOperands(checker, value);
  return { kind: 'expression', line, value };
}

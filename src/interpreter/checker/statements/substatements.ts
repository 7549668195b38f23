/** The headers and bodies of `if`, `switch`, `try` and the loops. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ConditionNode, StatementNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { createBlock, listChildStatements, type Statement } from '../../typedTree/statements';
import type { Checker } from '../checker';
import { checkDeclaration } from '../declarations/declarations';
import { checkName } from '../expressions/variables';

/** Checks the value in a statement's brackets, adding to `setup` the variable that it may declare. */
export function checkHeaderValue(
  checker: Checker,
  node: ConditionNode,
  setup: Statement[]
): Expression {
  if (node.kind !== 'variables') return checker.checkExpression(node);
  setup.push(...checkDeclaration(checker, node));
  return checkName(checker, node.declarators[0].name);
}

/** The body of an `if` or a loop, which is a scope even without braces. */
export function checkSubstatement(checker: Checker, node: StatementNode): Statement {
  if (node.kind === 'label') rejectUnsupported(node.line, 'a label directly after `if` or a loop');
  const nodes = node.kind === 'block' ? node.body : [node];
  return createBlock(
    checker.checkInNewScope(() => checker.checkStatements(nodes)),
    node.line
  );
}

/** The body shares the scope of the variables in the loop's brackets, so it cannot redeclare them. */
function checkLoopBody(checker: Checker, node: StatementNode): Statement {
  const body = checkSubstatement(checker, node);
  for (const child of listChildStatements(body)) {
    const name = child.kind === 'declaration' ? child.variable.name : '';
    if (checker.scope.entities.has(name)) reject(child.line, messages.redeclaration(name));
  }
  return body;
}

export function checkBranch(checker: Checker, node: StatementNode): Statement {
  return checker.unassignedReads.checkBranch(() => checkSubstatement(checker, node));
}

export function checkInLoop<Result>(
  checker: Checker,
  check: (checkBody: (node: StatementNode) => Statement) => Result
) {
  checker.context.loopDepth++;
  const result = check(node => checkLoopBody(checker, node));
  checker.context.loopDepth--;
  checker.unassignedReads.finishLoop();
  return result;
}

export function withSetup(setup: Statement[], statement: Statement): Statement {
  return setup.length > 0 ? createBlock([...setup, statement], statement.line) : statement;
}

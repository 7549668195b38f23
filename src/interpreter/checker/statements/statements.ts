import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ConditionNode, IfNode, LoopNode, StatementNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { createBlock, type Statement } from '../../typedTree/statements';
import type { Checker } from '../checker';
import { convertToCondition } from '../conversions/implicit';
import { checkDeclaration } from '../declarations/declarations';
import { checkCondition } from '../expressions/binary';
import { createNot } from '../expressions/operators';
import { checkExpressionStatement } from './expressionStatements';
import { checkRangeFor } from './rangeFor';
import { checkReturn } from './returns';
import {
  checkBranch,
  checkHeaderValue,
  checkInLoop,
  checkSubstatement,
  withSetup,
} from './substatements';
import { checkSwitch } from './switch';
import { checkTry } from './try';

function checkHeaderCondition(
  checker: Checker,
  node: ConditionNode,
  setup: Statement[]
): Expression {
  if (node.kind !== 'variables') return checkCondition(checker, node);
  return convertToCondition(checker, checkHeaderValue(checker, node, setup));
}

function checkIf(checker: Checker, node: IfNode): Statement {
  const setup = node.initializer ? checkStatement(checker, node.initializer) : [];
  const condition = checkHeaderCondition(checker, node.condition, setup);
  if (node.whenTrue.kind === 'empty' && !node.whenFalse)
    checker.warn(node.whenTrue.line, messages.emptyBody('if'));
  if (node.whenFalse?.kind === 'empty')
    checker.warn(node.whenFalse.line, messages.emptyBody('else'));
  const whenTrue = checkBranch(checker, node.whenTrue);
  const whenFalse = node.whenFalse && checkBranch(checker, node.whenFalse);
  return withSetup(setup, { kind: 'if', line: node.line, condition, whenTrue, whenFalse });
}

/**
 * True for a loop whose empty body is deliberate: `while (cin >> x);`, `for (; x; x /= 10, n++);`,
 * or a search such as `for (i = 0; s[i]; i++);`, whose counter outlives it.
 */
function worksInHeader(node: LoopNode, condition?: Expression, step?: Expression): boolean {
  if (condition?.hasSideEffects) return true;
  if (!step) return false;
  if (step.kind !== 'update' || step.operands[0].kind !== 'variable') return true;
  const isCounting =
    condition?.kind === 'comparison' &&
    /^(variable|convert)$/.test(condition.operands[0].kind) &&
    /^[<>]/.test(condition.operator);
  return !isCounting && node.initializer?.kind !== 'declaration';
}

function checkLoop(checker: Checker, node: LoopNode): Statement {
  const { line, keyword } = node;
  const setup = node.initializer ? checkStatement(checker, node.initializer) : [];
  const isDoWhile = keyword === 'do';
  const loop = checkInLoop(checker, (checkBody): Statement => {
    const conditionSetup: Statement[] = [];
    const doBody = isDoWhile ? checkBody(node.body) : undefined;
    const condition =
      node.condition && checkHeaderCondition(checker, node.condition, conditionSetup);
    const body = doBody ?? checkBody(node.body);
    const step = node.step && checker.checkExpression(node.step);
    if (node.body.kind === 'empty' && !worksInHeader(node, condition, step))
      checker.warn(node.body.line, messages.emptyBody(keyword));
    if (!condition || conditionSetup.length === 0)
      return { kind: 'loop', line, condition, step, body, isDoWhile };
    const exit: Statement = {
      kind: 'if',
      line,
      condition: createNot(condition),
      whenTrue: { kind: 'break', line, isSynthetic: true },
    };
    return {
      kind: 'loop',
      line,
      step,
      body: createBlock([...conditionSetup, exit, body], line),
      isDoWhile,
    };
  });
  return withSetup(setup, loop);
}

export function checkStatement(checker: Checker, node: StatementNode): Statement[] {
  const { line } = node;
  const { loopDepth, switchDepth } = checker.context;
  checker.deadline.spend(20, line);
  switch (node.kind) {
    case 'empty':
      return [];
    case 'expression':
      return [checkExpressionStatement(checker, node.expression, line)];
    case 'declaration':
      return checkDeclaration(checker, node.declaration);
    case 'block':
      return [checkSubstatement(checker, node)];
    case 'if':
      return [checker.checkInNewScope(() => checkIf(checker, node))];
    case 'loop':
      return [checker.checkInNewScope(() => checkLoop(checker, node))];
    case 'rangeFor':
      return [checker.checkInNewScope(() => checkRangeFor(checker, node))];
    case 'switch':
      return [checker.checkInNewScope(() => checkSwitch(checker, node))];
    case 'try':
      return checkTry(checker, node);
    case 'return':
      return [checkReturn(checker, node.value && checker.checkExpression(node.value), line)];
    case 'case':
      if (switchDepth > 0) rejectUnsupported(line, 'a `case` inside another statement');
      return reject(line, messages.caseOutsideSwitch());
    case 'break':
    case 'continue':
      if (loopDepth === 0 && (node.kind === 'continue' || switchDepth === 0))
        reject(line, messages.jumpOutsideLoop(node.kind));
      return [{ kind: node.kind, line }];
    case 'goto':
    case 'label':
      return [{ kind: node.kind, line, label: node.label }];
  }
}

export function checkStatements(checker: Checker, nodes: StatementNode[]): Statement[] {
  // Hermes allows far fewer nested calls through a built-in such as `flatMap` than direct ones.
  const statements: Statement[] = [];
  for (const node of nodes) statements.push(...checkStatement(checker, node));
  return statements;
}

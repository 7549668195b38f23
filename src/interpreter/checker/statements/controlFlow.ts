/** Checks on the paths through a finished function body. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { listChildStatements, visitStatements, type Statement } from '../../typedTree/statements';
import { getLeafType, isObjectType } from '../../typedTree/typeQueries';

function containsBreak(statement: Statement): boolean {
  if (statement.kind === 'loop' || statement.kind === 'switch') return false;
  return statement.kind === 'break' || listChildStatements(statement).some(containsBreak);
}

function canCompleteSequence(body: Statement[]): boolean {
  let isReachable = true;
  for (const statement of body) {
    isReachable =
      statement.kind === 'label' ||
      statement.kind === 'case' ||
      (isReachable && canCompleteNormally(statement));
  }
  return isReachable;
}

/** False only when control certainly cannot reach the end of `statement`. */
export function canCompleteNormally(statement: Statement): boolean {
  switch (statement.kind) {
    case 'return':
    case 'goto':
    case 'break':
    case 'continue':
      return false;
    case 'expression':
      return !(
        statement.value.kind === 'intrinsic' &&
        /^(exceptions\.r|process\.)/.test(statement.value.template.code)
      );
    case 'block':
      return canCompleteSequence(statement.body);
    case 'if':
      return (
        !statement.whenFalse ||
        canCompleteNormally(statement.whenTrue) ||
        canCompleteNormally(statement.whenFalse)
      );
    case 'try':
      return listChildStatements(statement).some(canCompleteNormally);
    case 'loop': {
      const { condition, body } = statement;
      const isEndless = !condition || (condition.kind === 'constant' && condition.value === 1);
      return !isEndless || containsBreak(body);
    }
    case 'switch': {
      const { body } = statement;
      const hasDefault = body.some(child => child.kind === 'case' && child.constant === undefined);
      return !hasDefault || body.some(containsBreak) || canCompleteSequence(body);
    }
    default:
      return true;
  }
}

/** C++ forbids jumping into the scope of a variable past its initializer. */
export function rejectSkippedInitialization(skipped: Statement[], line: number): void {
  for (const statement of skipped) {
    if (statement.kind !== 'declaration' || !statement.variable.owner) continue;
    const { value, variable } = statement;
    const leafType = getLeafType(variable.type);
    const isBare =
      value.kind === 'default' &&
      !value.isZeroed &&
      (!isObjectType(leafType) || leafType.kind === 'class');
    if (!isBare) reject(line, messages.skippedInitialization(variable.name));
  }
}

function checkGotos(
  statement: Statement,
  enclosing: { body: Statement[]; index: number }[],
  labels: Set<string>
): void {
  if (statement.kind === 'goto') {
    const { label, line } = statement;
    if (!labels.has(label)) reject(line, messages.unknownLabel(label));
    const isTarget = (child: Statement) => child.kind === 'label' && child.label === label;
    const block =
      enclosing.find(({ body }) => body.some(isTarget)) ??
      rejectUnsupported(line, '`goto` into another block');
    rejectSkippedInitialization(
      block.body.slice(block.index + 1, block.body.findIndex(isTarget)),
      line
    );
  }
  const body = listChildStatements(statement);
  body.forEach((child, index) => {
    checkGotos(
      child,
      statement.kind === 'block' ? [...enclosing, { body, index }] : enclosing,
      labels
    );
  });
}

export function checkJumps(body: Statement): void {
  const labels = new Set<string>();
  let hasGoto = false;
  visitStatements(body, statement => {
    hasGoto ||= statement.kind === 'goto';
    if (statement.kind !== 'label') return;
    if (labels.has(statement.label)) reject(statement.line, messages.redefinition(statement.label));
    labels.add(statement.label);
  });
  if (hasGoto) checkGotos(body, [], labels);
}

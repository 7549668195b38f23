/**
 * Expressions in which one operand changes a variable that another reads, as `a[++n] = b[n]` does.
 * C++11 leaves the order open. g++ reads a variable in a register as late as it can, and one in
 * memory when it reaches it. The forms that do not follow from this rule are refused.
 */
import { rejectUnsupported } from '../../diagnostics/programError';
import { createSequence, type Expression } from '../../typedTree/expressions';
import { visitOperands } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { isArithmetic } from '../../typedTree/typeQueries';
import type { Checker } from '../checker';
import { findCommonType } from '../conversions/arithmetic';
import { bindOnce, findDenotedVariable, referToVariable } from '../values';

function listWrittenVariables(expression: Expression): Variable[] {
  const variables: Variable[] = [];
  if (!expression.hasSideEffects) return variables;
  visitOperands(expression, ({ kind, operands: [target] }) => {
    if ((kind === 'update' || kind === 'assign') && target.kind === 'variable')
      variables.push(target.variable);
  });
  return variables;
}

/** Returns a variable that `writer` changes and `reader` uses. */
export function findConflict(writer: Expression, reader: Expression): Variable | undefined {
  const written = listWrittenVariables(writer);
  let conflict: Variable | undefined;
  if (written.length === 0) return undefined;
  visitOperands(reader, operand => {
    if (operand.kind === 'variable' && written.includes(operand.variable))
      conflict = operand.variable;
  });
  return conflict;
}

function rejectConflict({ name }: Variable, line: number): never {
  return rejectUnsupported(line, `changing \`${name}\` and using it again in the same statement`);
}

function isInRegister(checker: Checker, variable: Variable, line: number): boolean {
  const isInMemory = () => !variable.owner || variable.isAddressTaken;
  if (isInMemory()) return false;
  // g++ decides this from the whole function, including the statements still to come.
  checker.finalChecks.push(() => isInMemory() && rejectConflict(variable, line));
  return true;
}

/** Moves `value` into `effects` if g++ evaluates all of it before it evaluates `target`. */
export function orderAssignedValue(
  checker: Checker,
  target: Expression,
  value: Expression,
  effects: Expression[]
): Expression {
  const variable = findConflict(target, value);
  if (!variable) return value;
  const { kind, operands, line } = value;
  if (kind === 'construct') return bindOnce(checker, value, effects);
  if (value.kind === 'intrinsic' && value.template.selectsSecondIf) {
    // `max` returns a reference: it selects before the target, and the result is read afterwards.
    const selectsVariable = operands.some(operand => findDenotedVariable(operand) === variable);
    return selectsVariable ? rejectConflict(variable, line) : bindOnce(checker, value, effects);
  }
  const isReadLate = isInRegister(checker, variable, line);
  const isDoubleConversion = kind === 'convert' && operands[0].kind === 'convert';
  if (isDoubleConversion || (isReadLate && (kind === 'assign' || findConflict(value, target))))
    rejectConflict(variable, line);
  return kind === 'field' && !isReadLate ? bindOnce(checker, value, effects) : value;
}

/** Applies `operate` so that in `n + ++n` and `++n + ++n` the left operand is read last. */
export function orderOperands(
  checker: Checker,
  left: Expression,
  right: Expression,
  operate: (left: Expression, right: Expression) => Expression
): Expression {
  const isUnconverted =
    right.hasSideEffects &&
    isArithmetic(left.type) &&
    isArithmetic(right.type) &&
    findCommonType(left.type, right.type) === left.type;
  const variable = isUnconverted && findDenotedVariable(left);
  if (!variable || !listWrittenVariables(right).includes(variable)) return operate(left, right);
  const { line } = left;
  if (!isInRegister(checker, variable, line)) {
    return left.hasSideEffects ? rejectConflict(variable, line) : operate(left, right);
  }
  const effects = left.hasSideEffects ? [left] : [];
  const rightValue = bindOnce(checker, right, effects);
  return createSequence(effects, operate(referToVariable(variable, line), rightValue));
}

/** Refuses `values` if `isUnpredictable` holds for a pair in which one changes what the other uses. */
export function rejectConflictingValues(
  values: Expression[],
  isUnpredictable: (reader: Expression, isReaderFirst: boolean) => boolean
): void {
  values.forEach((writer, writerIndex) => {
    if (listWrittenVariables(writer).length === 0) return;
    values.forEach((reader, readerIndex) => {
      const variable =
        readerIndex !== writerIndex &&
        isUnpredictable(reader, readerIndex < writerIndex) &&
        findConflict(writer, reader);
      if (variable) rejectConflict(variable, writer.line);
    });
  });
}

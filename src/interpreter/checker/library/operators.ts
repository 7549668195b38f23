/** Binary operators whose operands are library classes. */
import { GET_TEXT_CODE, STRING_OPERATORS } from '../../library/strings';
import type { Expression } from '../../typedTree/expressions';
import { isLibraryClass, isSameType } from '../../typedTree/typeQueries';
import { TEXT } from '../../typedTree/types';
import type { Checker } from '../checker';
import { isComparisonOperator } from '../constantFolding';
import { createComparison, createNot } from '../expressions/operators';
import { toValue } from '../values';
import { callLibraryMember, matchLibraryMember } from './members';
import { findFusedOutput } from './outputFusion';
import { callPreludeFunction } from './prelude';
import { createCandidate, getSignatures, matchCandidates } from './signatures';
import { compareTuples } from './tuples';

/** Derives every comparison from `<` and `==`, as the standard containers do. */
function deriveComparison(
  operator: string,
  left: Expression,
  right: Expression,
  compare: (base: string, first: Expression, second: Expression) => Expression | undefined
) {
  const isSwapped = operator === '>' || operator === '<=';
  const base = operator === '==' || operator === '!=' ? '==' : '<';
  const result = isSwapped ? compare(base, right, left) : compare(base, left, right);
  return result && operator.endsWith('=') && operator !== '==' ? createNot(result) : result;
}

function findComparison(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  const { type } = left;
  if (type.kind === 'class' && type.tupleKind) {
    return deriveComparison(operator, left, right, (base, first, second) =>
      compareTuples(checker, base, first, second, line)
    );
  }
  if (type.kind !== 'library' || !(isSameType(type, right.type) || type.className === 'bitset'))
    return undefined;
  if (type.className.endsWith('node_iterator') && (operator === '==' || operator === '!=')) {
    return createComparison(operator, toValue(checker, left), toValue(checker, right), line);
  }
  return deriveComparison(operator, left, right, (base, first, second) =>
    matchLibraryMember(checker, first, `operator${base}`, [second], line)?.apply()
  );
}

export function findLibraryOperation(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  const name = `operator${operator}`;
  const isStream = operator === '<<' || operator === '>>';
  if (!isStream && (isLibraryClass(left.type, 'string') || isLibraryClass(right.type, 'string'))) {
    const signatures = getSignatures(STRING_OPERATORS).get(name) ?? [];
    const candidates = signatures.map((signature, index) =>
      createCandidate(checker, signature, { line }, index)
    );
    return matchCandidates(checker, candidates, undefined, [left, right], line)?.apply();
  }
  if (operator === '<<' && isLibraryClass(right.type, 'bitset')) {
    return matchLibraryMember(
      checker,
      left,
      name,
      [callLibraryMember(checker, right, 'to_string', [], line)],
      line
    )?.apply();
  }
  if (operator === '>>' && isLibraryClass(right.type, 'bitset'))
    return callPreludeFunction(checker, '__readBits', [left, right], line);
  const fusedOutput = operator === '<<' ? findFusedOutput(left, right) : undefined;
  if (fusedOutput) return fusedOutput;
  if (isComparisonOperator(operator)) return findComparison(checker, operator, left, right, line);
  return matchLibraryMember(checker, left, name, [right], line)?.apply();
}

/** Turns `s = s + x` into `s += x`, which does not copy `s`. */
export function findStringAppend(
  checker: Checker,
  target: Expression,
  source: Expression,
  line: number
) {
  const concatenation = source.kind === 'intrinsic' ? source.operands[0] : undefined;
  if (
    concatenation?.kind !== 'intrinsic' ||
    concatenation.type !== TEXT ||
    !concatenation.template.code.startsWith('strings.concat($0,')
  )
    return undefined;
  const [head, tail] = concatenation.operands;
  const headString =
    head.kind === 'intrinsic' && head.template.code === GET_TEXT_CODE
      ? head.operands[0]
      : undefined;
  const isSameVariable =
    headString?.kind === 'variable' &&
    target.kind === 'variable' &&
    headString.variable === target.variable;
  return isSameVariable && !tail.hasSideEffects
    ? matchLibraryMember(checker, target, 'operator+=', [tail], line)?.apply()
    : undefined;
}

/** Overload resolution, shared by the learner's functions and the library's. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { NameNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import type { QualifiedType } from '../../typedTree/types';
import type { Checker } from '../checker';
import { findBinding } from '../conversions/implicit';
import { CONST_BINDING_PENALTY, type Conversion } from '../conversions/ranks';
import type { Overload } from '../scope';

export type Candidate = {
  parameterTypes: QualifiedType[];
  requiredCount: number;
  /**
   * Between equally good candidates the higher priority wins. Equal priorities are ambiguous, so
   * the library numbers its own in order.
   */
  priority: number;
  name: string;
};

export type UserCandidate = Candidate & { overload: Overload };

export type Match<Chosen extends Candidate> = { candidate: Chosen; conversions: Conversion[] };

export function listCandidates(overloads: Overload[], priority = 0): UserCandidate[] {
  return overloads.map(overload => {
    const { parameterTypes, name } = overload.symbol;
    const defaultIndex = overload.defaultValues.findIndex(value => value !== undefined);
    const requiredCount = defaultIndex < 0 ? parameterTypes.length : defaultIndex;
    return { overload, parameterTypes, requiredCount, priority, name };
  });
}

function matchArguments(
  checker: Checker,
  candidate: Candidate,
  values: Expression[],
  allowsUserDefined: boolean
) {
  const { parameterTypes, requiredCount } = candidate;
  if (values.length < requiredCount || values.length > parameterTypes.length) return undefined;
  const conversions: Conversion[] = [];
  for (let index = 0; index < values.length; index++) {
    const conversion = findBinding(
      checker,
      values[index],
      parameterTypes[index],
      allowsUserDefined
    );
    if (!conversion) return undefined;
    conversions.push(conversion);
  }
  return conversions;
}

/** True when no argument converts worse for `left`, and one converts better or it has priority. */
export function isBetterMatch(left: Match<Candidate>, right: Match<Candidate>): boolean {
  const differences = left.conversions.map(({ rank }, index) => {
    const difference = rank - right.conversions[index].rank;
    const areReferences =
      left.candidate.parameterTypes[index].isReference &&
      right.candidate.parameterTypes[index].isReference;
    return areReferences || Math.abs(difference) > 2 * CONST_BINDING_PENALTY ? difference : 0;
  });
  if (differences.some(difference => difference > 0)) return false;
  return (
    differences.some(difference => difference < 0) ||
    left.candidate.priority > right.candidate.priority
  );
}

export function findBestMatch<Chosen extends Candidate>(
  checker: Checker,
  candidates: readonly Chosen[],
  values: Expression[],
  line: number,
  allowsUserDefined = true
): Match<Chosen> | undefined {
  checker.deadline.spend(candidates.length * 10, line);
  const matches: Match<Chosen>[] = [];
  for (const candidate of candidates) {
    const conversions = matchArguments(checker, candidate, values, allowsUserDefined);
    if (conversions) matches.push({ candidate, conversions });
  }
  if (matches.length === 0) return undefined;
  const best = matches.reduce((winner, match) => (isBetterMatch(match, winner) ? match : winner));
  const isAmbiguous = matches.some(
    match =>
      match !== best &&
      match.candidate.priority === best.candidate.priority &&
      !isBetterMatch(best, match)
  );
  if (isAmbiguous) reject(line, messages.ambiguousCall(best.candidate.name));
  return best;
}

/** Explains why no candidate accepts `values`, as precisely as the candidates allow. */
export function rejectCall(
  checker: Checker,
  name: string,
  candidates: readonly Candidate[],
  values: Expression[],
  line: number
): never {
  const fitting = candidates.filter(
    ({ requiredCount, parameterTypes }) =>
      values.length >= requiredCount && values.length <= parameterTypes.length
  );
  if (fitting.length === 0 && candidates.length > 0) {
    reject(line, messages.wrongArgumentCount(name, candidates[0].requiredCount, values.length));
  }
  if (fitting.length === 1) {
    fitting[0].parameterTypes.slice(0, values.length).forEach((parameter, index) => {
      const { type } = values[index];
      if (findBinding(checker, values[index], parameter)) return;
      if (type.key === parameter.type.key && values[index].isConst && values[index].isLvalue)
        reject(line, messages.constArgument(name));
      if (type.key === parameter.type.key) reject(line, messages.referenceNeedsVariable());
      reject(line, messages.wrongArgumentType(name, index + 1, parameter.type.name, type.name));
    });
  }
  return reject(
    line,
    messages.noMatchingCall(
      name,
      values.map(value => value.type.name)
    )
  );
}

export function requireArgumentCount(name: NameNode, values: Expression[], count: number): void {
  if (values.length !== count)
    reject(name.line, messages.wrongArgumentCount(name.identifier, count, values.length));
}

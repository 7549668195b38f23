/** Library names used as values: `cout`, `INT_MAX`, `string::npos`, `numeric_limits<int>::max()`. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { findNearestName } from '../../diagnostics/spelling';
import { FLOAT_LIMITS, LIBRARY_CONSTANTS, STATIC_CONSTANTS } from '../../library/constants';
import { getLibraryNameKind } from '../../library/names';
import type { LibraryConstant } from '../../library/tableTypes';
import type { NameNode } from '../../parser/ast';
import { convertInteger } from '../../runtime/integerArithmetic';
import {
  createConstant,
  createPureIntrinsic,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import { isObjectType } from '../../typedTree/typeQueries';
import { FLOAT, type Type } from '../../typedTree/types';
import { createOverloadSet } from '../calls/callbacks';
import type { Checker } from '../checker';
import { isCommonVariableName, requireLibraryName } from '../names';
import { callLibraryMember } from './members';
import { hasTypeQualifier, resolveQualifierType } from './types';
import { resolveTypeWord } from './typeWords';

function createLibraryConstant(
  checker: Checker,
  { word, value }: LibraryConstant,
  line: number
): Expression {
  const type = resolveTypeWord(checker, word, { line });
  if (typeof value !== 'string') return createConstant(value, type, line);
  const result = createPureIntrinsic(value, type, line, []);
  return isObjectType(type) ? markLvalue(result, false) : result;
}

function findNumericLimit(type: Type, name: string) {
  if (type.kind === 'float') return FLOAT_LIMITS[type === FLOAT ? 'float' : 'double'].get(name);
  if (type.kind !== 'integer' || !/^(min|max|lowest)$/.test(name)) return undefined;
  const bitCount = type.size * 8;
  const minimum = type.isSigned ? -(1n << BigInt(bitCount - 1)) : 0n;
  return convertInteger(
    name === 'max' ? minimum - 1n : minimum,
    type.name === 'bool' ? 1 : bitCount,
    type.isSigned
  );
}

/** A name close to a known one is a misspelling, and any other may be valid C++. */
function rejectStaticMember(owner: string, identifier: string, line: number): never {
  const knownNames = [...STATIC_CONSTANTS.keys(), 'sync_with_stdio'].filter(
    name => name.length > 3 && name !== identifier
  );
  const suggestion =
    /^(ios|ios_base|string)$/.test(owner) && findNearestName(identifier, knownNames);
  if (suggestion) reject(line, messages.unknownMember(owner, identifier, suggestion));
  return rejectUnsupported(line, `\`${owner}::${identifier}\``);
}

export function callStaticMember(
  checker: Checker,
  name: NameNode,
  values: Expression[],
  line: number
): Expression {
  const { identifier, qualifiers } = name;
  const owner = qualifiers[qualifiers.length - 1];
  const [argument] = owner.templateArguments ?? [];
  if (owner.identifier === 'numeric_limits' && argument && 'type' in argument) {
    requireLibraryName(checker, { ...name, identifier: owner.identifier });
    const { type } = checker.resolveType(argument.type);
    const limit = findNumericLimit(type, identifier);
    if (limit !== undefined) return createConstant(limit, type, line);
  } else if (identifier === 'sync_with_stdio') {
    resolveQualifierType(checker, name);
    const stream = createLibraryConstant(
      checker,
      { word: 'ostream', value: 'cout', header: '' },
      line
    );
    return callLibraryMember(checker, stream, identifier, values, line);
  }
  return rejectStaticMember(owner.identifier, identifier, line);
}

/** Also serves `s.npos`. */
export function findStaticConstant(
  checker: Checker,
  owner: Type,
  identifier: string,
  line: number
) {
  const isOwner =
    owner.kind === 'library' &&
    (identifier === 'npos' ? /^string$/ : /^ios|stream$/).test(owner.className);
  const constant = isOwner ? STATIC_CONSTANTS.get(identifier) : undefined;
  return constant && createLibraryConstant(checker, constant, line);
}

export function checkLibraryValue(checker: Checker, name: NameNode): Expression {
  const { identifier, qualifiers, line } = name;
  if (hasTypeQualifier(name)) {
    const ownerName = qualifiers[qualifiers.length - 1].identifier;
    if (identifier === 'sync_with_stdio')
      return createOverloadSet(identifier, line, (values, callLine) =>
        callStaticMember(checker, name, values, callLine)
      );
    const constant =
      ownerName !== 'numeric_limits' &&
      findStaticConstant(checker, resolveQualifierType(checker, name), identifier, line);
    return constant || rejectStaticMember(ownerName, identifier, line);
  }
  requireLibraryName(checker, name);
  const constant = LIBRARY_CONSTANTS.get(identifier);
  if (constant) return createLibraryConstant(checker, constant, line);
  const isForgottenVariable = isCommonVariableName(identifier) && !name.templateArguments;
  if (getLibraryNameKind(identifier) !== 'function' || isForgottenVariable) {
    const suggestion = findNearestName(identifier, checker.scope.listVisibleNames());
    reject(line, messages.undeclaredName(identifier, suggestion));
  }
  return createOverloadSet(identifier, line, (values, callLine) =>
    checker.applyLibraryFunction(name, values, callLine)
  );
}

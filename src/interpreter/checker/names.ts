/** Name declaration and lookup, and the explanation when either fails. */
import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { KEYWORDS } from '../lexer/keywords';
import { findLibraryName, listLibraryNames } from '../library/names';
import { isReservedCName, isReservedStdName } from '../library/reservedNames';
import { isUnsupportedName, isWindowsName } from '../library/unsupportedNames';
import type { NameNode, NameSegment } from '../parser/ast';
import { byValue, type Type } from '../typedTree/types';
import type { Checker } from './checker';
import type { Entity, Lookup, Scope } from './scope';

export function isInStd({ qualifiers }: NameNode): boolean {
  return qualifiers[0]?.identifier === 'std';
}

/** Returns the scope that `A::B::` names, or undefined if it is the library's. */
export function findQualifierScope(
  checker: Checker,
  qualifiers: NameSegment[],
  line: number
): Scope | undefined {
  let scope: Scope | undefined;
  for (let index = 0; index < qualifiers.length; index++) {
    const { identifier, templateArguments } = qualifiers[index];
    const entity = (scope ? scope.findMember(identifier) : checker.scope.find(identifier))?.entity;
    const name = {
      ...qualifiers[index],
      qualifiers: qualifiers.slice(0, index),
      line,
      isGlobal: false,
    };
    const isNamedType = entity?.kind === 'type' || (entity && templateArguments);
    const type = (isNamedType ? checker.resolveTypeName(name) : checker.scope.findTag(identifier))
      ?.type;
    if (entity?.kind === 'namespace') scope = entity.scope;
    else if (type?.kind === 'class') scope = checker.getClassDetails(type).scope;
    else if (type?.kind === 'enum') scope = checker.enumScopes.get(type);
    else if (identifier === 'std' || type || findLibraryName(identifier)) return undefined;
    else rejectUnknownName(checker, identifier, line);
  }
  return scope;
}

/** `scope` is that of a class, which may inherit `name` from several bases. */
export function rejectAmbiguousMember(scope: Scope, name: NameNode): void {
  const { identifier, line } = name;
  if (scope.entities.has(identifier)) return;
  const owners = scope.importedScopes.filter(base => base.findMember(identifier));
  if (owners.length > 1) reject(line, messages.ambiguousMember(identifier));
  if (owners.length === 1) rejectAmbiguousMember(owners[0], name);
}

/** Finds a name that the learner declared. Returns undefined when only the library could have it. */
export function lookUpName(checker: Checker, name: NameNode): Lookup | undefined {
  const { identifier, qualifiers, line } = name;
  if (qualifiers.length === 0) {
    const lookup = (name.isGlobal ? checker.globalScope : checker.scope).find(identifier);
    const { ownerClass } = checker.context.symbol;
    if (lookup?.scope.ownerClass && ownerClass)
      rejectAmbiguousMember(checker.getClassDetails(ownerClass).scope, name);
    return lookup;
  }
  const scope = findQualifierScope(checker, qualifiers, line);
  if (!scope) return undefined;
  if (identifier === 'operator=' && !scope.entities.has(identifier))
    rejectUnsupported(line, 'calling the built-in `operator=` by its name');
  const qualifier = qualifiers[qualifiers.length - 1].identifier;
  const suggestion = () => findNearestName(identifier, scope.listMemberNames());
  return (
    scope.findMember(identifier) ??
    reject(line, messages.unknownMember(qualifier, identifier, suggestion()))
  );
}

export function isLibraryNameVisible(checker: Checker, name: NameNode): boolean {
  const entry = findLibraryName(name.identifier);
  if (entry && checker.scope.isInside(checker.libraryScope)) return true;
  if (!entry || (entry.header !== '' && !checker.headers.has(entry.header))) return false;
  return entry.isGlobal || isInStd(name) || checker.scope.isLibraryNameUsed(name.identifier);
}

export function rejectUnknownName(
  checker: Checker,
  identifier: string,
  line: number,
  isStd = false
): never {
  if (checker.expiredNames.has(identifier) && !isStd) reject(line, messages.outOfScope(identifier));
  if (isWindowsName(identifier)) reject(line, messages.windowsName(identifier));
  if (isUnsupportedName(identifier)) rejectUnsupported(line, `\`${identifier}\``);
  const candidates = [...checker.scope.listVisibleNames(), ...KEYWORDS, ...listLibraryNames()];
  const suggestion = findNearestName(identifier, candidates);
  if (!suggestion && /[^ -~]/.test(identifier))
    reject(line, messages.textWithoutQuotes(identifier));
  if (isStd && !suggestion) rejectUnsupported(line, `\`std::${identifier}\``);
  return reject(line, messages.undeclaredName(identifier, suggestion));
}

/** Library functions whose bare name is far more often a forgotten variable than a function value. */
export function isCommonVariableName(identifier: string): boolean {
  return /^(count|min|max|fill|find|next|prev|end|begin|size|time|remove|distance)$/.test(
    identifier
  );
}

/** Rejects `name` unless it is a library name whose header and namespace are in effect. */
export function requireLibraryName(checker: Checker, name: NameNode): void {
  const { identifier, line } = name;
  if (isLibraryNameVisible(checker, name)) return;
  const entry = findLibraryName(identifier);
  if (!entry || checker.expiredNames.has(identifier))
    rejectUnknownName(checker, identifier, line, isInStd(name));
  const ownName = findNearestName(identifier, checker.scope.listVisibleNames());
  if (ownName && isCommonVariableName(identifier))
    reject(line, messages.undeclaredName(identifier, ownName));
  if (!checker.headers.has(entry.header))
    reject(line, messages.missingInclude(identifier, entry.include));
  reject(line, messages.missingUsingNamespace(identifier));
}

/** A global variable cannot share the name of a C function, such as `time` or the Bessel function `y1`. */
export function rejectReservedName(checker: Checker, name: NameNode): void {
  const { identifier, line } = name;
  const entry = findLibraryName(identifier);
  const isFunction =
    entry?.isGlobal &&
    entry.kind === 'function' &&
    entry.header !== 'cassert' &&
    checker.headers.has(entry.header);
  if (checker.scope !== checker.globalScope) return;
  if (isFunction || isReservedCName(identifier, checker.headers))
    reject(line, messages.libraryNameClash(identifier));
}

/** g++ cannot choose between a global such as `int count` and the library's name. */
export function rejectAmbiguousName(checker: Checker, name: NameNode, lookup: Lookup): void {
  if (lookup.scope !== checker.globalScope || name.isGlobal || name.qualifiers.length > 0) return;
  const canClash = findLibraryName(name.identifier)?.isInCpp11;
  const clashesWithUnsupportedName =
    isReservedStdName(name.identifier, checker.headers) &&
    checker.scope.isLibraryNameUsed(name.identifier);
  if (clashesWithUnsupportedName || (canClash && isLibraryNameVisible(checker, name)))
    reject(name.line, messages.libraryNameClash(name.identifier));
}

export function declareEntity(checker: Checker, name: string, entity: Entity, line: number): void {
  const { entities, tags } = checker.scope;
  const existing = entities.get(name);
  const isRepeatedTypedef =
    existing?.kind === 'type' &&
    entity.kind === 'type' &&
    existing.type.type.key === entity.type.type.key;
  // A variable may share the name of a struct, as in `struct node { … } node[100];`.
  const hidesTag = existing?.kind === 'type' && tags.has(name) && entity.kind !== 'type';
  if (existing && !isRepeatedTypedef && !hidesTag) reject(line, messages.redeclaration(name));
  entities.set(name, entity);
}

export function declareTag(
  checker: Checker,
  name: string,
  type: Type,
  scope = checker.scope
): void {
  scope.tags.set(name, byValue(type));
  if (!scope.entities.has(name)) scope.entities.set(name, { kind: 'type', type: byValue(type) });
}

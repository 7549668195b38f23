import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import {
  type Access,
  type ClassNode,
  type DeclarationNode,
  type FunctionNode,
  type TemplateNode,
  type VariablesNode,
} from '../../parser/ast';
import type { ClassType, Field, FunctionSymbol } from '../../typedTree/symbols';
import { isDerivedFrom } from '../../typedTree/typeQueries';
import type { Checker } from '../checker';
import { rejectIncompleteType } from '../conversions/construction';
import { declareEntity, declareTag } from '../names';
import { completeLayout, createClass } from './classTypes';
import { checkDeclaration } from './declarations';
import {
  createOverload,
  declareFunction,
  defineFunction,
  hasSameSignature,
  listOverloads,
  resolveParameterTypes,
} from './functions';
import { declareTemplate } from './functionTemplates';
import { checkMethodSignature } from './signatureRules';
import { declareSpecialMembers } from './specialMembers';
import { declareVariables, listInitializerNodes } from './variables';

function declareFields(
  checker: Checker,
  type: ClassType,
  node: VariablesNode,
  access: Access
): void {
  checker.defineBaseType(node.baseType);
  if (node.declarators.length === 0 && node.baseType.kind === 'class' && !node.baseType.name) {
    rejectUnsupported(node.line, 'a struct member without a name');
  }
  for (const { name, type: typeNode, initializer, line } of node.declarators) {
    const declared = checker.resolveType(typeNode);
    if (!declared.isReference) rejectIncompleteType(checker, declared.type, line);
    if (declared.type.kind === 'array' && declared.type.length === undefined) {
      rejectUnsupported(line, 'an array member without a size');
    }
    const field: Field = {
      ...declared,
      name: name.identifier,
      property: `f${checker.createId()}_`,
      access,
      isMutable: node.specifiers.includes('mutable'),
      defaultValues: initializer && listInitializerNodes(initializer),
    };
    type.fields.push(field);
    declareEntity(checker, field.name, { kind: 'field', field }, line);
  }
}

function assignVirtualSlot(
  checker: Checker,
  type: ClassType,
  symbol: FunctionSymbol,
  node: FunctionNode
) {
  const overridden = [...type.virtualFunctions].filter(([, inherited]) =>
    hasSameSignature(inherited, symbol)
  );
  if (overridden.length === 0 && node.isOverride)
    reject(node.line, messages.nothingToOverride(symbol.name));
  const changesResult = ([, inherited]: [number, FunctionSymbol]) =>
    inherited.result.type.kind !== 'pointer' &&
    !inherited.result.isReference &&
    inherited.result.type.key !== symbol.result.type.key;
  if (overridden.some(changesResult)) reject(node.line, messages.conflictingResult(symbol.name));
  const isNewSlot = overridden.length === 0 && node.specifiers.includes('virtual');
  for (const slot of isNewSlot
    ? [checker.createId()]
    : overridden.map(([inheritedSlot]) => inheritedSlot)) {
    symbol.virtualSlot = slot;
    type.virtualFunctions.set(slot, symbol);
  }
}

function declareMethod(
  checker: Checker,
  type: ClassType,
  node: FunctionNode,
  access: Access
): void {
  const { role, line, specifiers } = node;
  const overload = createOverload(checker, node, resolveParameterTypes(checker, node.type), access);
  const { symbol } = overload;
  checkMethodSignature(type, node, symbol);
  symbol.ownerClass = type;
  symbol.isStatic = specifiers.includes('static');
  if (role !== 'destructor') assignVirtualSlot(checker, type, symbol, node);
  const overloads = listOverloads(checker, checker.scope, node);
  if (overloads.some(other => hasSameSignature(other.symbol, symbol)))
    reject(line, messages.redefinition(symbol.name));
  overloads.push(overload);
  if (node.isPure && role !== 'destructor') checker.pureFunctions.add(symbol);
  defineFunction(checker, symbol, node, checker.scope);
}

function declareFriend(
  checker: Checker,
  type: ClassType,
  node: FunctionNode | VariablesNode
): void {
  const { friendNames } = checker.getClassDetails(type);
  if (node.kind === 'function') {
    friendNames.add(node.name.identifier);
    const isNewFunction = node.name.qualifiers.length === 0 && !node.name.templateArguments;
    if (isNewFunction) declareFunction(checker, node);
  } else if (node.baseType.kind === 'class' || node.baseType.kind === 'named') {
    const { name } = node.baseType;
    friendNames.add(typeof name === 'object' ? name.identifier : (name ?? ''));
  }
}

function declareMemberTemplate(
  checker: Checker,
  type: ClassType,
  node: TemplateNode,
  access: Access
): void {
  const { specifiers, name, body } = node.function;
  const isFriend = specifiers.includes('friend');
  if (isFriend) checker.getClassDetails(type).friendNames.add(name.identifier);
  if (body || !isFriend) declareTemplate(checker, node, isFriend ? undefined : access);
}

function declareMember(
  checker: Checker,
  type: ClassType,
  node: DeclarationNode,
  access: Access
): void {
  if (node.kind === 'group') {
    for (const declaration of node.declarations) declareMember(checker, type, declaration, access);
  } else if (node.kind === 'template') {
    declareMemberTemplate(checker, type, node, access);
  } else if (node.kind !== 'function' && node.kind !== 'variables') {
    checkDeclaration(checker, node);
  } else if (node.specifiers.includes('friend')) {
    declareFriend(checker, type, node);
  } else if (node.kind === 'function') {
    declareMethod(checker, type, node, access);
  } else if (node.specifiers.includes('static') || node.specifiers.includes('typedef')) {
    checker.staticMemberDeclarations.push(...declareVariables(checker, node, access));
  } else {
    declareFields(checker, type, node, access);
  }
}

function inheritFrom(
  checker: Checker,
  type: ClassType,
  { name, access }: ClassNode['bases'][number]
): void {
  const base = checker.resolveTypeName(name).type;
  if (base.kind !== 'class' || base.tupleKind)
    rejectUnsupported(name.line, `inheriting from \`${base.name}\``);
  if (!base.isComplete) reject(name.line, messages.incompleteType(base.name));
  const sharesAncestor = (ancestor: ClassType): boolean =>
    isDerivedFrom(type, ancestor) || ancestor.bases.some(sharesAncestor);
  if (sharesAncestor(base)) rejectUnsupported(name.line, 'inheriting from one class twice');
  type.bases.push(base);
  type.baseAccesses.push(access);
  base.virtualFunctions.forEach((symbol, slot) => type.virtualFunctions.set(slot, symbol));
  checker.getClassDetails(type).scope.importedScopes.push(checker.getClassDetails(base).scope);
}

/** `struct Node *next` inside a class declares `Node` in the scope around the class. */
function findOrDeclareClass(checker: Checker, { name, members, line }: ClassNode): ClassType {
  if (!name) return createClass(checker, 'struct', checker.scope);
  const existing = (members ? checker.scope.tags.get(name) : checker.scope.findTag(name))?.type;
  if (existing && (existing.kind !== 'class' || (members && existing.isComplete)))
    reject(line, messages.redefinition(name));
  if (existing) return existing;
  let scope = checker.scope;
  while (!members && scope.ownerClass && scope.parent) scope = scope.parent;
  const type = createClass(checker, name, scope);
  declareTag(checker, name, type, scope);
  return type;
}

export function defineClass(checker: Checker, node: ClassNode): ClassType {
  const type = findOrDeclareClass(checker, node);
  const { members } = node;
  if (!members) return type;
  const details = checker.getClassDetails(type);
  const { deferredBodies: enclosingBodies, lengthDeclarations } = checker;
  const deferredBodies = enclosingBodies ?? [];
  checker.deferredBodies = deferredBodies;
  checker.lengthDeclarations = undefined;
  for (const base of node.bases) inheritFrom(checker, type, base);
  checker.checkInScope(details.scope, () => {
    for (const { declaration, access } of members)
      declareMember(checker, type, declaration, access);
  });
  declareSpecialMembers(checker, type, node);
  completeLayout(type);
  details.isAbstract = [...type.virtualFunctions.values()].some(symbol =>
    checker.pureFunctions.has(symbol)
  );
  details.isAggregate =
    type.constructors.length === 0 &&
    type.bases.length === 0 &&
    type.virtualFunctions.size === 0 &&
    type.fields.every(field => field.access === 'public');
  checker.deferredBodies = enclosingBodies;
  checker.lengthDeclarations = lengthDeclarations;
  if (!enclosingBodies) for (const checkBody of deferredBodies) checkBody();
  return type;
}

import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { DeclarationNode } from '../../parser/ast';
import type { Statement } from '../../typedTree/statements';
import type { Checker } from '../checker';
import {
  declareEntity,
  findQualifierScope,
  isInStd,
  lookUpName,
  requireLibraryName,
} from '../names';
import { Scope } from '../scope';
import { declareBinding } from './bindings';
import { declareClassTemplate, defineTemplateMember } from './classTemplates';
import { declareFunction } from './functions';
import { declareTemplate } from './functionTemplates';
import { declareVariables } from './variables';

function checkUsing(
  checker: Checker,
  { name, isNamespace, line }: DeclarationNode & { kind: 'using' }
) {
  const { identifier } = name;
  const { scope } = checker;
  if (scope.ownerClass) rejectUnsupported(line, '`using` inside a class');
  if (isNamespace && identifier === 'std') {
    scope.usedLibraryNames.add('*');
  } else if (isNamespace) {
    const isKnown = scope.find(identifier) || name.qualifiers.length > 0;
    if (!isKnown && !/^(__gnu_|chrono$|literals$)/.test(identifier))
      reject(line, messages.malformedUsing());
    const used = isKnown && findQualifierScope(checker, [...name.qualifiers, name], line);
    if (!used) rejectUnsupported(line, `the namespace \`${identifier}\``);
    if (!used.imports(scope)) scope.importedScopes.push(used);
  } else if (isInStd(name)) {
    requireLibraryName(checker, name);
    scope.usedLibraryNames.add(identifier);
  } else {
    const lookup = lookUpName(checker, name) ?? rejectUnsupported(line, 'this `using`');
    scope.entities.set(identifier, lookup.entity);
  }
}

function checkNamespace(
  checker: Checker,
  { name, declarations, line }: DeclarationNode & { kind: 'namespace' }
) {
  if (name === undefined) return checkDeclarations(checker, declarations);
  if (name === 'std') rejectUnsupported(line, 'adding to `std`');
  const existing = checker.scope.entities.get(name);
  const scope = existing?.kind === 'namespace' ? existing.scope : new Scope(checker.scope);
  if (existing?.kind !== 'namespace')
    declareEntity(checker, name, { kind: 'namespace', scope }, line);
  return checker.checkInScope(scope, () => checkDeclarations(checker, declarations));
}

/** Declares the names, and returns the statements that initialize the variables among them. */
export function checkDeclaration(checker: Checker, node: DeclarationNode): Statement[] {
  switch (node.kind) {
    case 'variables':
      return declareVariables(checker, node);
    case 'binding':
      return declareBinding(
        checker,
        node,
        checker.checkExpression(node.value ?? reject(node.line, messages.cannotDeduce()))
      );
    case 'group':
      return checkDeclarations(checker, node.declarations);
    case 'namespace':
      return checkNamespace(checker, node);
    case 'function':
      declareFunction(checker, node);
      return [];
    case 'template':
      declareTemplate(checker, node);
      return [];
    case 'templateMember':
      defineTemplateMember(checker, node);
      return [];
    case 'classTemplate':
      declareClassTemplate(checker, node);
      return [];
    case 'aliasTemplate':
      declareEntity(
        checker,
        node.name,
        { kind: 'aliasTemplate', node, scope: checker.scope },
        node.line
      );
      return [];
    case 'using':
      checkUsing(checker, node);
      return [];
    case 'staticAssert':
      if (checker.checkConstant(node.condition) === 0)
        reject(node.line, messages.staticAssertion());
      return [];
  }
}

export function checkDeclarations(checker: Checker, nodes: DeclarationNode[]): Statement[] {
  return nodes.flatMap(node => checkDeclaration(checker, node));
}

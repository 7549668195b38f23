/** Class templates. Each set of arguments defines the class anew, in a scope that binds them. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { MAX_INSTANTIATION_DEPTH } from '../../limits';
import type {
  ClassTemplateNode,
  DeclarationNode,
  NameNode,
  TemplateMemberNode,
} from '../../parser/ast';
import type { ClassType } from '../../typedTree/symbols';
import {
  bindTypeArguments,
  createBindingScope,
  getBindingKey,
  renameParameters,
} from '../calls/templateBindings';
import { createFunctionContext, type Checker } from '../checker';
import { declareEntity, declareTag } from '../names';
import type { ClassInstance, ClassTemplate, Scope } from '../scope';
import { createClass } from './classTypes';

/** Member functions can request ever new instances without nesting them. */
const MAX_INSTANCE_COUNT = 100;

function checkAtTopLevel(checker: Checker, scope: Scope, check: () => void): void {
  checker.checkInContext(createFunctionContext(checker.entry), () =>
    checker.checkInScope(scope, check)
  );
}

/** The generator calls these functions without a call in the source. */
function requestImplicitMembers(checker: Checker, type: ClassType): void {
  const { defaultConstructor, copyConstructor, copyAssignment, virtualFunctions } = type;
  const symbols = [defaultConstructor, copyConstructor, copyAssignment];
  for (const symbol of [...symbols, ...virtualFunctions.values()])
    if (symbol) checker.requestedBodies.push(symbol);
}

function defineMembers(
  checker: Checker,
  instance: ClassInstance,
  members: DeclarationNode[]
): void {
  checkAtTopLevel(checker, instance.scope, () => {
    const statements = checker.checkDeclarations(members);
    checker.staticMemberDeclarations.push(...statements);
  });
  requestImplicitMembers(checker, instance.type);
}

function defineInstance(checker: Checker, template: ClassTemplate, instance: ClassInstance): void {
  const { definition, line } = template.node;
  if (!definition.members) return;
  if (
    ++checker.instantiationDepth > MAX_INSTANTIATION_DEPTH ||
    template.instances.size > MAX_INSTANCE_COUNT
  )
    rejectUnsupported(line, 'deeply recursive templates');
  checkAtTopLevel(checker, instance.scope, () => checker.defineBaseType(definition));
  defineMembers(checker, instance, template.memberDefinitions);
  checker.instantiationDepth--;
}

export function instantiateClassTemplate(
  checker: Checker,
  template: ClassTemplate,
  name: NameNode
): ClassType {
  if (!name.templateArguments)
    rejectUnsupported(name.line, `leaving out the \`< >\` after \`${name.identifier}\``);
  const bindings = bindTypeArguments(checker, template, name);
  const key = getBindingKey(template, bindings);
  const existing = template.instances.get(key);
  if (existing) return existing.type;
  const scope = createBindingScope(checker, template, bindings);
  scope.classTemplate = template;
  const type = createClass(checker, template.node.name, scope);
  type.templateArguments = [...bindings.values()];
  declareTag(checker, type.name, type, scope);
  const instance = { type, scope };
  template.instances.set(key, instance);
  defineInstance(checker, template, instance);
  return type;
}

export function declareClassTemplate(checker: Checker, node: ClassTemplateNode): void {
  const { name, line } = node;
  const { scope } = checker;
  const existing = scope.entities.get(name);
  if (existing?.kind !== 'classTemplate') {
    const entity: ClassTemplate = {
      kind: 'classTemplate',
      node,
      scope,
      instances: new Map(),
      memberDefinitions: [],
    };
    declareEntity(checker, name, entity, line);
  } else if (node.definition.members) {
    if (existing.node.definition.members) reject(line, messages.redefinition(name));
    existing.node = {
      ...existing.node,
      definition: renameParameters(node, existing.node.parameters).definition,
    };
    for (const instance of [...existing.instances.values()])
      defineInstance(checker, existing, instance);
  }
}

export function defineTemplateMember(checker: Checker, node: TemplateMemberNode): void {
  const template = checker.scope.find(node.className)?.entity;
  if (template?.kind !== 'classTemplate')
    rejectUnsupported(node.line, 'a template declared apart from its body');
  const { member } = renameParameters(node, template.node.parameters);
  template.memberDefinitions.push(member);
  for (const instance of [...template.instances.values()])
    defineMembers(checker, instance, [member]);
}

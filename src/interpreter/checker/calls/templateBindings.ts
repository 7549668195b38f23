/** The values of a template's parameters, for function, class and alias templates alike. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { NameNode, TemplateArgumentNode, TemplateParameterNode } from '../../parser/ast';
import { rewriteTree } from '../../parser/rewrite';
import { createConstant } from '../../typedTree/expressions';
import { byValue, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { Scope } from '../scope';

/** Each parameter's name maps to undefined until it is deduced. */
export type Bindings = Map<string, Type | number | undefined>;

/** `scope` is where the template is declared. */
type Template = { node: { line: number; parameters: TemplateParameterNode[] }; scope: Scope };

export function createBindingScope(
  checker: Checker,
  template: Template,
  bindings: Bindings
): Scope {
  const scope = new Scope(template.scope);
  for (const { name, valueType } of template.node.parameters) {
    const value = bindings.get(name);
    if (typeof value === 'object') scope.entities.set(name, { kind: 'type', type: byValue(value) });
    if (typeof value !== 'number' || !valueType) continue;
    const { type } = checker.checkInScope(scope, () => checker.resolveType(valueType));
    scope.entities.set(name, {
      kind: 'constant',
      value: createConstant(value, type, template.node.line),
    });
  }
  return scope;
}

function resolveArgument(checker: Checker, argument: TemplateArgumentNode): Type | number {
  if ('type' in argument) return checker.resolveType(argument.type).type;
  const value = checker.checkConstant(argument.value);
  return typeof value === 'number'
    ? value
    : rejectUnsupported(argument.value.line, 'such a large number inside `< >`');
}

/** Binds the `explicit` arguments, then the defaults of whatever is still unknown. */
export function bindRemainingParameters(
  checker: Checker,
  template: Template,
  explicit: TemplateArgumentNode[],
  bindings: Bindings
): void {
  template.node.parameters.forEach(({ name, defaultArgument }, index) => {
    if (index < explicit.length) {
      bindings.set(name, resolveArgument(checker, explicit[index]));
    } else if (defaultArgument && bindings.get(name) === undefined) {
      const scope = createBindingScope(checker, template, bindings);
      bindings.set(
        name,
        checker.checkInScope(scope, () => resolveArgument(checker, defaultArgument))
      );
    }
  });
}

/** Binds the arguments in `name`, for a template that has no function arguments to deduce from. */
export function bindTypeArguments(checker: Checker, template: Template, name: NameNode): Bindings {
  const { templateArguments = [], identifier, line } = name;
  const { parameters } = template.node;
  const bindings: Bindings = new Map();
  bindRemainingParameters(checker, template, templateArguments, bindings);
  const isWellFormed = parameters.every(
    ({ name: parameterName, valueType }) =>
      typeof bindings.get(parameterName) === (valueType ? 'number' : 'object')
  );
  if (!isWellFormed || templateArguments.length > parameters.length)
    reject(line, messages.missingTemplateArguments(identifier));
  return bindings;
}

export function getBindingKey({ node }: Template, bindings: Bindings): string {
  return node.parameters
    .map(({ name }) => bindings.get(name))
    .map(value => (typeof value === 'object' ? value.key : value))
    .join();
}

/** A later declaration may name the `parameters` of the first one differently. */
export function renameParameters<Node extends Template['node']>(
  node: Node,
  parameters: TemplateParameterNode[]
): Node {
  if (node.parameters.length !== parameters.length)
    reject(node.line, messages.redeclaration('template'));
  const names = new Map<unknown, string>(
    node.parameters.map(({ name }, index) => [name, parameters[index].name])
  );
  return rewriteTree(node, (key, child) => (key === 'identifier' && names.get(child)) || child);
}

/** A variadic template becomes an ordinary one for each number of arguments that it is called with. */
import type { ExpressionNode, TemplateNode } from '../../parser/ast';
import { rewriteTree } from '../../parser/rewrite';
import type { FunctionTemplate } from '../scope';

const expansions = new WeakMap<FunctionTemplate, FunctionTemplate[]>();

function expandNode(node: TemplateNode, packLength: number): TemplateNode {
  const typePack = node.parameters[node.parameters.length - 1];
  const { parameters } = node.function.type;
  const valuePack = parameters[parameters.length - 1];
  const isPackName = (key: string, child: unknown) =>
    (key === 'identifier' || key === 'name') &&
    (child === typePack.name || child === valuePack.name);
  const repeat = <Pattern>(pattern: Pattern) =>
    Array.from({ length: packLength }, (_, index) =>
      rewriteTree(pattern, (key, child) =>
        isPackName(key, child) ? `${child}#${index + 1}` : child
      )
    );
  const expandValues = (values: ExpressionNode[]) =>
    values.flatMap(value => (value.kind === 'packExpansion' ? repeat(value.pattern) : [value]));
  const definition = rewriteTree(node.function, (key, child) =>
    key === 'values' ? expandValues(child as ExpressionNode[]) : child
  );
  definition.type.parameters = [...parameters.slice(0, -1), ...repeat(valuePack)];
  return {
    ...node,
    parameters: [...node.parameters.slice(0, -1), ...repeat(typePack)],
    function: definition,
  };
}

export function expandParameterPack(
  template: FunctionTemplate,
  argumentCount: number
): FunctionTemplate {
  const { node } = template;
  const packLength = argumentCount - node.function.type.parameters.length + 1;
  if (!node.isVariadic || packLength < 0) return template;
  const byLength = expansions.get(template) ?? [];
  expansions.set(template, byLength);
  return (byLength[packLength] ??= {
    ...template,
    node: expandNode(node, packLength),
    instances: new Map(),
  });
}

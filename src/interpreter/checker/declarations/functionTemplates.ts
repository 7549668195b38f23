/** Declares function templates. `calls/templates.ts` instantiates them. */
import { rejectUnsupported } from '../../diagnostics/programError';
import type { Access, TemplateNode, TypeNode } from '../../parser/ast';
import { renameParameters } from '../calls/templateBindings';
import type { Checker } from '../checker';
import { getDeclaringScope, getFunctionSet } from './functions';

/** The type that a parameter declared as `type` has in the function's signature. */
function adjustParameterType(type: TypeNode): TypeNode {
  if (type.kind === 'const') return type.target;
  return type.kind === 'array' ? { kind: 'pointer', target: type.element } : type;
}

function getSignatureKey({ function: { type } }: TemplateNode): string {
  return JSON.stringify(
    type.parameters.map(parameter => adjustParameterType(parameter.type)),
    (key, child) => (key === 'line' ? undefined : typeof child === 'bigint' ? String(child) : child)
  );
}

/** `access` is given for a member template. */
export function declareTemplate(checker: Checker, node: TemplateNode, access?: Access): void {
  const { name, body, line, role } = node.function;
  if (role !== 'ordinary') rejectUnsupported(line, 'a constructor or conversion template');
  if (!body && (node.isVariadic || access))
    rejectUnsupported(line, 'a template declared apart from its body');
  const scope = access ? checker.scope : getDeclaringScope(checker, node.function);
  const { templates } = getFunctionSet(checker, scope, name.identifier, line);
  for (const template of templates) {
    const { parameters, function: declaration } = template.node;
    if (declaration.body || parameters.length !== node.parameters.length) continue;
    const renamed = renameParameters(node, parameters);
    if (getSignatureKey(renamed) !== getSignatureKey(template.node)) continue;
    if (body) template.definition = renamed.function;
    return;
  }
  templates.push({ node, scope: checker.scope, isSynthetic: false, access, instances: new Map() });
}

/** Function templates and `auto`: deduces type parameters, and checks one body per result. */
import { rejectUnsupported } from '../../diagnostics/programError';
import { MAX_INSTANTIATION_DEPTH } from '../../limits';
import type { TemplateArgumentNode, TypeNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { BOOL, getParameterKey, type QualifiedType, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { checkFunctionBody } from '../declarations/functionBodies';
import { createOverload, resolveParameterTypes } from '../declarations/functions';
import { relocateTemplate } from '../library/prelude';
import type { FunctionTemplate, Overload, Scope } from '../scope';
import { getDecayedType } from '../values';
import type { Candidate } from './overloads';
import { expandParameterPack } from './parameterPacks';
import {
  bindRemainingParameters,
  createBindingScope,
  getBindingKey,
  type Bindings,
} from './templateBindings';

export type InstantiableCandidate = Candidate & { instantiate: (line: number) => Overload };

const AUTO = 'auto';

function bindParameter(bindings: Bindings, name: string, value: Type | number): boolean {
  if (!bindings.has(name)) return true;
  const bound = bindings.get(name) ?? value;
  bindings.set(name, bound);
  return typeof bound === 'number' || typeof value === 'number'
    ? bound === value
    : bound.key === value.key;
}

function listTemplateArguments(type: Type): (Type | number | undefined)[] {
  if (type.kind === 'library') return [...type.typeArguments, type.count];
  if (type.kind !== 'class') return [];
  return type.templateArguments ?? (type.tupleKind ? type.fields.map(field => field.type) : []);
}

function matchTemplateArguments(
  nodes: TemplateArgumentNode[],
  type: Type,
  bindings: Bindings
): boolean {
  const actualArguments = listTemplateArguments(type);
  return nodes.every((node, index) => {
    const actual = actualArguments[index];
    if ('type' in node)
      return typeof actual !== 'object' || matchPattern(node.type, actual, bindings);
    return (
      node.value.kind !== 'name' ||
      typeof actual !== 'number' ||
      bindParameter(bindings, node.value.name.identifier, actual)
    );
  });
}

/** Returns false only on a conflict. Other mismatches fail later, when the argument is converted. */
function matchPattern(pattern: TypeNode, type: Type, bindings: Bindings): boolean {
  switch (pattern.kind) {
    case 'auto':
      return bindParameter(bindings, AUTO, type);
    case 'const':
      return matchPattern(pattern.target, type, bindings);
    case 'pointer':
      if (type.kind === 'function') return matchPattern(pattern.target, type, bindings);
      return type.kind !== 'pointer' || matchPattern(pattern.target, type.target, bindings);
    case 'array':
      if (type.kind === 'pointer') return matchPattern(pattern.element, type.target, bindings);
      if (type.kind !== 'array') return true;
      if (pattern.length?.kind === 'name' && typeof type.length === 'number') {
        bindParameter(bindings, pattern.length.name.identifier, type.length);
      }
      return matchPattern(pattern.element, type.element, bindings);
    case 'named': {
      const { identifier, templateArguments } = pattern.name;
      if (templateArguments) return matchTemplateArguments(templateArguments, type, bindings);
      return bindParameter(bindings, identifier, type);
    }
    default:
      return true;
  }
}

function matchArgument(pattern: TypeNode, value: Expression, bindings: Bindings): boolean {
  if (value.kind === 'list') {
    if (pattern.kind === 'const' || pattern.kind === 'reference')
      return matchArgument(pattern.target, value, bindings);
    const isListPattern =
      pattern.kind === 'named' && pattern.name.identifier === 'initializer_list';
    const [element] = (isListPattern && pattern.name.templateArguments) || [];
    return (
      !element ||
      !('type' in element) ||
      value.operands.every(item => matchArgument(element.type, item, bindings))
    );
  }
  if (value.type.kind === 'void') return true;
  if (pattern.kind === 'reference') return matchPattern(pattern.target, value.type, bindings);
  return matchPattern(pattern, getDecayedType(value), bindings);
}

/** A deduced reference takes on its argument's `const`, and a deduced `&&` binds an lvalue too. */
function adaptReference(declared: QualifiedType, value: Expression | undefined): QualifiedType {
  if (!declared.isReference || !value) return declared;
  const isRvalueReference = declared.isRvalueReference && !value.isLvalue;
  return { ...declared, isConst: declared.isConst || value.isConst, isRvalueReference };
}

/** A binding holds no `const`, so `T*` and `pair<K, V>` take theirs from the argument. */
function adaptConstParts(
  declared: QualifiedType,
  pattern: TypeNode,
  value: Expression | undefined
) {
  const { type } = declared;
  const given = value && getDecayedType(value);
  const isConstPointer =
    pattern.kind === 'pointer' &&
    pattern.target.kind === 'named' &&
    type.kind === 'pointer' &&
    given?.kind === 'pointer' &&
    given.isConstTarget &&
    given.target.key === type.target.key;
  const isMapEntry =
    type.kind === 'class' &&
    given?.kind === 'class' &&
    type.tupleKind === 'pair' &&
    given.tupleKind === 'pair' &&
    type.fields.every((field, index) => field.type.key === given.fields[index].type.key);
  return isConstPointer || isMapEntry ? { ...declared, type: given } : declared;
}

export function containsAuto(node: TypeNode): boolean {
  return node.kind === 'auto' || ('target' in node && containsAuto(node.target));
}

/** Returns undefined when `value` does not have the shape of `pattern`. */
export function deduceAuto(checker: Checker, pattern: TypeNode, value: Expression) {
  const bindings: Bindings = new Map([[AUTO, undefined]]);
  matchArgument(pattern, value, bindings);
  const autoType = bindings.get(AUTO);
  if (typeof autoType !== 'object') return undefined;
  const declared = adaptReference(checker.resolveType(pattern, autoType), value);
  // An element of a `vector<bool>` or `bitset` is a proxy object, so a copy of it still refers to the bit.
  const isBitProxy =
    value.type === BOOL &&
    value.kind === 'intrinsic' &&
    !value.isConst &&
    /^(vector|bitset)</.test(value.operands[0]?.type.name ?? '') &&
    value.isLvalue;
  if (isBitProxy) return { ...declared, isReference: true };
  const decayedType = getDecayedType(value);
  const keepsConstTarget =
    decayedType.kind === 'pointer' && decayedType.isConstTarget && !declared.isReference;
  return keepsConstTarget ? { ...declared, type: decayedType } : declared;
}

function deduceBindings(
  checker: Checker,
  template: FunctionTemplate,
  values: Expression[],
  explicit: TemplateArgumentNode[]
) {
  const { parameters, function: node } = template.node;
  if (values.length > node.type.parameters.length || explicit.length > parameters.length)
    return undefined;
  const bindings: Bindings = new Map(
    parameters.slice(explicit.length).map(({ name }) => [name, undefined])
  );
  const isConsistent = values.every((value, index) =>
    matchArgument(node.type.parameters[index].type, value, bindings)
  );
  bindRemainingParameters(checker, template, explicit, bindings);
  return isConsistent && ![...bindings.values()].includes(undefined) ? bindings : undefined;
}

function instantiate(
  checker: Checker,
  template: FunctionTemplate,
  scope: Scope,
  parameterTypes: QualifiedType[],
  key: string,
  line: number
) {
  const instanceKey = template.isSynthetic ? `${key}@${line}` : key;
  const existing = template.instances.get(instanceKey);
  if (existing) return existing;
  if (++checker.instantiationDepth > MAX_INSTANTIATION_DEPTH)
    rejectUnsupported(line, 'deeply recursive templates');
  const node = template.isSynthetic
    ? relocateTemplate(template.node.function, line)
    : template.node.function;
  const overload = checker.checkInScope(scope, () =>
    createOverload(checker, node, parameterTypes, template.access)
  );
  if (template.access) {
    overload.symbol.ownerClass = template.scope.ownerClass;
    overload.symbol.isStatic = node.specifiers.includes('static');
  }
  overload.symbol.isSynthetic = template.isSynthetic;
  template.instances.set(instanceKey, overload);
  const checkBody = () =>
    checkFunctionBody(checker, overload.symbol, template.definition ?? node, scope);
  if (node.body) checkBody();
  else checker.lazyBodies.set(overload.symbol, checkBody);
  checker.instantiationDepth--;
  return overload;
}

/** 1 for a bare `T`, a little less for `const T&`, and half for each pointer, array or class around it. */
function measureGenerality(type: TypeNode): number {
  if (type.kind === 'reference')
    return measureGenerality(type.target) * (type.target.kind === 'const' ? 0.9 : 1);
  if (type.kind === 'const') return measureGenerality(type.target);
  if (type.kind === 'pointer') return measureGenerality(type.target) / 2;
  if (type.kind === 'array') return measureGenerality(type.element) / 2;
  if (type.kind !== 'named') return 0;
  const innerGeneralities = type.name.templateArguments?.map(argument =>
    'type' in argument ? measureGenerality(argument.type) : 0
  );
  return innerGeneralities ? Math.max(0, ...innerGeneralities) / 2 : 1;
}

/** The more specialized template wins a tie. */
function getPriority({ node }: FunctionTemplate): number {
  const { parameters } = node.function.type;
  const generality = parameters.reduce((sum, { type }) => sum + measureGenerality(type), 0);
  return (node.isVariadic ? -100 : -1) - generality - node.parameters.length / 100;
}

export function listTemplateCandidates(
  checker: Checker,
  templates: FunctionTemplate[],
  values: Expression[],
  explicitArguments: TemplateArgumentNode[]
): InstantiableCandidate[] {
  return templates.flatMap(declared => {
    const template = expandParameterPack(declared, values.length);
    const bindings = deduceBindings(checker, template, values, explicitArguments);
    if (!bindings) return [];
    const { type, name } = template.node.function;
    const scope = createBindingScope(checker, template, bindings);
    const parameterTypes = checker
      .checkInScope(scope, () => resolveParameterTypes(checker, type))
      .map((parameter, index) =>
        adaptReference(
          adaptConstParts(parameter, type.parameters[index].type, values[index]),
          values[index]
        )
      );
    const key = [getBindingKey(template, bindings), ...parameterTypes.map(getParameterKey)].join();
    return {
      name: name.identifier,
      parameterTypes,
      requiredCount: type.parameters.filter(parameter => !parameter.defaultValue).length,
      priority: getPriority(template),
      instantiate: (line: number) =>
        instantiate(checker, template, scope, parameterTypes, key, line),
    };
  });
}

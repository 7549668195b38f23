import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ExpressionNode, NameNode, TypeNode } from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import { visitOperands } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { isIntegral } from '../../typedTree/typeQueries';
import {
  byValue,
  createArrayType,
  createFunctionType,
  createPointerType,
  getBuiltinType,
  OFFSET,
  type QualifiedType,
  type Type,
} from '../../typedTree/types';
import { bindTypeArguments, createBindingScope } from '../calls/templateBindings';
import type { Checker } from '../checker';
import { convertArithmetic } from '../conversions/arithmetic';
import { rejectNonConstant } from '../expressions/expressions';
import { resolveLibraryType } from '../library/types';
import { lookUpName } from '../names';
import { toValue } from '../values';
import { defineClass } from './classes';
import { instantiateClassTemplate } from './classTemplates';
import { defineEnum } from './enums';
import { resolveParameterTypes } from './functions';

function readsOnlyConstants(value: Expression): boolean {
  let isConstant = true;
  visitOperands(
    value,
    operand => (isConstant &&= operand.kind !== 'variable' || operand.variable.isConst)
  );
  return isConstant;
}

/**
 * A length that is not a constant goes into a hidden variable. g++ folds `pow(10, 5)` and
 * `constexpr` calls, so a global array may have such a length too.
 */
function resolveLength(checker: Checker, node: ExpressionNode): number | Variable {
  const { line } = node;
  const value = toValue(checker, checker.checkExpression(node));
  if (!isIntegral(value.type)) reject(line, messages.nonIntegerSize(value.type.name));
  if (value.kind === 'constant') {
    if (value.value < 0) reject(line, messages.negativeArraySize(String(value.value)));
    return Number(String(value.value));
  }
  const isGlobal = checker.context.symbol === checker.entry;
  if (!checker.lengthDeclarations || (isGlobal && !readsOnlyConstants(value)))
    rejectNonConstant(value);
  const variable = checker.createVariable('', byValue(OFFSET));
  if (isGlobal) {
    variable.owner = undefined;
    checker.staticVariables.push(variable);
  }
  const length = convertArithmetic(value, OFFSET);
  checker.lengthDeclarations.push({
    kind: 'declaration',
    line,
    variable,
    value: length,
    isSynthetic: true,
  });
  return variable;
}

export function resolveTypeName(checker: Checker, name: NameNode): QualifiedType {
  const lookup = lookUpName(checker, name);
  if (!lookup) return byValue(resolveLibraryType(checker, name));
  // Inside a class template its bare name is the current instance, but `Name<…>` may be another.
  const { classTemplate } = lookup.scope;
  const namesTemplate = name.templateArguments && classTemplate?.node.name === name.identifier;
  const entity = namesTemplate ? classTemplate : lookup.entity;
  if (entity.kind === 'type') return entity.type;
  if (entity.kind === 'classTemplate')
    return byValue(instantiateClassTemplate(checker, entity, name));
  if (entity.kind === 'aliasTemplate') {
    const scope = createBindingScope(checker, entity, bindTypeArguments(checker, entity, name));
    return checker.checkInScope(scope, () => resolveType(checker, entity.node.type));
  }
  return reject(name.line, messages.notType(name.identifier));
}

/** Defines the struct or enum that a declaration starts with, once for all its declarators. */
export function defineBaseType(checker: Checker, node: TypeNode): void {
  if (node.kind === 'const') defineBaseType(checker, node.target);
  else if (node.kind === 'class') checker.definedTypes.set(node, defineClass(checker, node));
  else if (node.kind === 'enum') checker.definedTypes.set(node, defineEnum(checker, node));
}

function resolveDefinedType(checker: Checker, node: TypeNode): Type {
  const type = checker.definedTypes.get(node);
  if (type) return type;
  defineBaseType(checker, node);
  return resolveDefinedType(checker, node);
}

function resolveDecltype(checker: Checker, node: TypeNode & { kind: 'decltype' }): QualifiedType {
  const { operand, dropsReference } = node;
  const entity = operand.kind === 'name' ? lookUpName(checker, operand.name)?.entity : undefined;
  if (entity?.kind === 'field' && !entity.field.isReference)
    return { ...byValue(entity.field.type), isConst: entity.field.isConst };
  const { type, isConst, isLvalue } = checker.checkExpression(operand);
  const isNamed = operand.kind === 'name' || operand.kind === 'member';
  const isReference = isNamed
    ? entity?.kind === 'variable' && entity.variable.isReference
    : isLvalue;
  return { type, isConst, isReference: isReference && !dropsReference };
}

/** `autoType` is what `auto` stands for, if it has been deduced. */
export function resolveType(checker: Checker, node: TypeNode, autoType?: Type): QualifiedType {
  const resolveInner = (inner: TypeNode) => resolveType(checker, inner, autoType);
  switch (node.kind) {
    case 'builtin':
      return byValue(getBuiltinType(node.name));
    case 'named':
      return resolveTypeName(checker, node.name);
    case 'auto':
      return byValue(autoType ?? rejectUnsupported(node.line, '`auto` in this position'));
    case 'decltype':
      return resolveDecltype(checker, node);
    case 'const':
      return { ...resolveInner(node.target), isConst: true };
    case 'pointer': {
      const { type, isConst } = resolveInner(node.target);
      const isBareFunction = type.kind === 'function' && !type.isWrapper && !type.isPointer;
      return byValue(
        isBareFunction ? { ...type, isPointer: true } : createPointerType(type, isConst)
      );
    }
    case 'reference':
      return { ...resolveInner(node.target), isReference: true, isRvalueReference: node.isRvalue };
    case 'array': {
      const length = node.length && resolveLength(checker, node.length);
      const { type, isConst, isReference } = resolveInner(node.element);
      if (isReference) reject(node.line, messages.arrayOfReferences());
      if (type.kind === 'array' && type.length === undefined)
        reject(node.line, messages.missingInnerSize());
      return { type: createArrayType(type, length), isConst, isReference: false };
    }
    case 'function':
      return byValue(
        createFunctionType(resolveInner(node.returnType), resolveParameterTypes(checker, node))
      );
    default:
      return byValue(resolveDefinedType(checker, node));
  }
}

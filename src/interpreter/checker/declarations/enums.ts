import type { EnumNode } from '../../parser/ast';
import { createConstant, type Constant } from '../../typedTree/expressions';
import type { EnumType } from '../../typedTree/symbols';
import { getIntegerType } from '../../typedTree/typeQueries';
import { INT, LONG } from '../../typedTree/types';
import type { Checker } from '../checker';
import { foldArithmetic, foldConversion } from '../constantFolding';
import { declareEntity, declareTag } from '../names';
import { Scope, type Entity } from '../scope';

export function defineEnum(checker: Checker, node: EnumNode): EnumType {
  const { name, isScoped, underlyingType } = node;
  const type: EnumType = {
    kind: 'enum',
    name: name ?? 'enum',
    key: `enum ${checker.createId()}`,
    isScoped,
    underlying: underlyingType ? getIntegerType(checker.resolveType(underlyingType).type) : INT,
    enumerators: [],
  };
  if (name) declareTag(checker, name, type);
  const scope = new Scope(checker.scope);
  checker.enumScopes.set(type, scope);
  let nextValue: Constant = 0;
  for (const { name: enumeratorName, value: valueNode, line } of node.enumerators) {
    const value: Constant = valueNode
      ? checker.checkInScope(scope, () => checker.checkConstant(valueNode))
      : nextValue;
    if (foldConversion(value, LONG, type.underlying) !== value) type.underlying = LONG;
    const entity: Entity = { kind: 'constant', value: createConstant(value, type, line) };
    scope.entities.set(enumeratorName, entity);
    if (!isScoped) declareEntity(checker, enumeratorName, entity, line);
    type.enumerators.push({ name: enumeratorName, value });
    nextValue = foldArithmetic('+', value, 1, LONG) ?? 0;
  }
  return type;
}

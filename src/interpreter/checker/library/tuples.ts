/** `pair` and `tuple`: structs whose construction and comparison work field by field. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ExpressionNode } from '../../parser/ast';
import {
  createConstant,
  createExpression,
  createSequence,
  type Expression,
} from '../../typedTree/expressions';
import type { ClassType, Field } from '../../typedTree/symbols';
import { needsDestructor } from '../../typedTree/typeQueries';
import { BOOL, byValue, VOID, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { convertToCondition, findConversion } from '../conversions/implicit';
import { Rank, type Conversion } from '../conversions/ranks';
import { completeLayout, createClass } from '../declarations/classTypes';
import { createLogical, createNot } from '../expressions/operators';
import { lookUpName, requireLibraryName } from '../names';
import { bindOnce, getDecayedType, referToField, toOwned, toValue } from '../values';
import { callPreludeFunction } from './prelude';

const PAIR_FIELD_NAMES = ['first', 'second'];

/** `hasConstKey` makes the `pair<const K, V>` that a map holds. */
export function getTupleType(
  checker: Checker,
  tupleKind: 'pair' | 'tuple',
  fieldTypes: Type[],
  hasConstKey = false
): ClassType {
  const opening = `${tupleKind}<${hasConstKey ? 'const ' : ''}`;
  const key = `${opening}${fieldTypes.map(type => type.key).join()}>`;
  const interned = checker.internedTypes.get(key);
  if (interned?.kind === 'class') return interned;
  const type = createClass(
    checker,
    `${opening}${fieldTypes.map(({ name }) => name).join(', ')}>`,
    checker.libraryScope
  );
  type.tupleKind = tupleKind;
  type.fields = fieldTypes.map((fieldType, index): Field => {
    const name = tupleKind === 'pair' ? PAIR_FIELD_NAMES[index] : String(index);
    const property = tupleKind === 'pair' ? name : `item${index}_`;
    const isConst = hasConstKey && index === 0;
    return { ...byValue(fieldType), isConst, name, property, access: 'public', isMutable: false };
  });
  for (const field of type.fields)
    checker.getClassDetails(type).scope.entities.set(field.name, { kind: 'field', field });
  completeLayout(type);
  checker.internedTypes.set(key, type);
  return type;
}

/** g++ evaluates `{ }` from the left but arguments from the right, as `make_pair(read(), read())` shows. */
function createTuple(
  checker: Checker,
  type: ClassType,
  values: Expression[],
  line: number,
  isList: boolean
): Expression {
  if (values.some(value => needsDestructor(value.type))) {
    rejectUnsupported(line, `a \`${type.tupleKind}\` of a class with a destructor`);
  }
  const effects: Expression[] = [];
  const isReordered = !isList && values.filter(value => value.hasSideEffects).length > 1;
  const fields = isReordered
    ? values
        .slice()
        .reverse()
        .map(value => bindOnce(checker, value, effects))
        .reverse()
    : values;
  return createSequence(
    effects,
    createExpression({ kind: 'aggregate' }, type, line, fields.map(toOwned))
  );
}

export function makeTuple(
  checker: Checker,
  tupleKind: 'pair' | 'tuple',
  values: Expression[],
  line: number
) {
  if (tupleKind === 'pair' && values.length !== 2)
    reject(line, messages.wrongArgumentCount('make_pair', 2, values.length));
  if (values.some(({ type }) => type.kind === 'list' || type === VOID))
    reject(line, messages.cannotDeduce());
  const type = getTupleType(checker, tupleKind, values.map(getDecayedType));
  return createTuple(
    checker,
    type,
    values.map(value => toValue(checker, value)),
    line,
    false
  );
}

export function findTupleConstruction(
  checker: Checker,
  type: ClassType,
  values: Expression[],
  line: number,
  isList = true
): Conversion | undefined {
  if (values.length !== type.fields.length)
    return values.length === 1 ? findTupleConversion(checker, values[0], type) : undefined;
  const conversions = values.flatMap(
    (value, index) =>
      findConversion(checker, value, type.fields[index].type) ??
      (isList
        ? undefined
        : checker.findConstruction(type.fields[index].type, [value], line, 'explicit')) ??
      []
  );
  if (conversions.length < values.length) return undefined;
  return {
    rank: Rank.userDefined,
    apply: () =>
      createTuple(
        checker,
        type,
        conversions.map(({ apply }) => apply()),
        line,
        isList
      ),
  };
}

/** Lists the fields of a tuple, evaluating it once in `effects`. */
function listFields(checker: Checker, tuple: Expression, effects: Expression[]): Expression[] {
  if (tuple.type.kind !== 'class' || !tuple.type.tupleKind) return [];
  const object = bindOnce(checker, tuple, effects);
  return tuple.type.fields.map(field => referToField(object, field, tuple.line));
}

/** Converts `pair<int, const char*>` to `pair<long long, string>`, and the like. */
export function findTupleConversion(
  checker: Checker,
  value: Expression,
  to: ClassType
): Conversion | undefined {
  const effects: Expression[] = [];
  const isLiteral =
    value.kind === 'aggregate' && value.type.kind === 'class' && value.type.tupleKind;
  const fields = isLiteral ? value.operands : listFields(checker, value, effects);
  const construction =
    fields.length === to.fields.length
      ? findTupleConstruction(checker, to, fields, value.line)
      : undefined;
  return (
    construction && {
      rank: Rank.userDefined,
      apply: () => createSequence(effects, construction.apply()),
    }
  );
}

/** `operator` is `<` or `==`. */
export function compareTuples(
  checker: Checker,
  operator: string,
  left: Expression,
  right: Expression,
  line: number
) {
  const effects: Expression[] = [];
  const leftFields = listFields(checker, left, effects);
  const rightFields = listFields(checker, right, effects);
  if (leftFields.length !== rightFields.length) return undefined;
  const compare = (first: Expression, second: Expression) =>
    convertToCondition(checker, checker.applyBinary(operator, first, second, line));
  const result = leftFields.reduceRight<Expression | undefined>((rest, field, index) => {
    const comparison = compare(field, rightFields[index]);
    if (!rest) return comparison;
    if (operator === '==') return createLogical('&&', comparison, rest);
    return createLogical(
      '||',
      comparison,
      createLogical('&&', createNot(compare(rightFields[index], field)), rest)
    );
  }, undefined);
  return createSequence(effects, result ?? createConstant(Number(operator === '=='), BOOL, line));
}

export function callTupleMember(
  checker: Checker,
  object: Expression,
  values: Expression[],
  line: number
) {
  return callPreludeFunction(checker, 'swap', [object, ...values], line);
}

/** Lowers `tie(a, b) = tuple` to one assignment for each variable. */
export function findTieAssignment(
  checker: Checker,
  target: ExpressionNode,
  sourceNode: ExpressionNode
) {
  if (target.kind !== 'call' || target.callee.kind !== 'name') return undefined;
  const { name, line } = target.callee;
  if (name.identifier !== 'tie' || lookUpName(checker, name)) return undefined;
  requireLibraryName(checker, name);
  const effects: Expression[] = [];
  const source = checker.checkExpression(sourceNode);
  if (source.kind === 'list') rejectUnsupported(line, 'assigning `{ }` to `tie`');
  const fields = listFields(checker, source, effects);
  if (fields.length !== target.values.length)
    reject(line, messages.bindingCount(target.values.length, source.type.name));
  target.values.forEach((node, index) => {
    const isIgnored = node.kind === 'name' && node.name.identifier === 'ignore';
    if (!isIgnored)
      effects.push(
        checker.checkAssignment('=', checker.checkExpression(node), fields[index], line)
      );
  });
  return createSequence(effects, createConstant(0, VOID, line));
}

import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type {
  Access,
  DeclaratorNode,
  InitializerNode,
  Specifier,
  VariablesNode,
} from '../../parser/ast';
import type { Expression } from '../../typedTree/expressions';
import type { Statement, StatementOf } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { getLeafType, isArithmetic, isObjectType, isSameType } from '../../typedTree/typeQueries';
import type { QualifiedType } from '../../typedTree/types';
import { containsAuto, deduceAuto } from '../calls/templates';
import type { Checker } from '../checker';
import { isCharacterArrayLiteral } from '../conversions/aggregates';
import { constructDefault, rejectIncompleteType } from '../conversions/construction';
import { convertForStorage } from '../conversions/implicit';
import { createList } from '../expressions/expressions';
import {
  declareEntity,
  findQualifierScope,
  lookUpName,
  rejectReservedName,
  requireLibraryName,
} from '../names';
import { getDecayedType, restoreExtremumLvalue, toOwned } from '../values';
import { splitSelfReference } from './selfReference';

/** `values` are those of `= value`, `(a, b)` or `{…}`. */
export function convertInitializer(
  checker: Checker,
  declared: QualifiedType,
  values: Expression[],
  isDirect: boolean,
  line: number
) {
  const { type, isReference } = declared;
  const [value] = values;
  if (isReference) {
    const target =
      value?.kind === 'list' && value.operands.length === 1 ? value.operands[0] : value;
    return convertForStorage(
      checker,
      restoreExtremumLvalue(target ?? reject(line, messages.referenceNeedsVariable())),
      declared
    );
  }
  if (isCharacterArrayLiteral(type, value))
    return checker.construct(type, [createList(values, line)], line);
  if (type.kind === 'array' && value && value.kind !== 'list')
    reject(line, messages.arrayInitializer());
  const isConstructed =
    value?.kind === 'list' || (isDirect && (isObjectType(type) || values.length !== 1));
  return isConstructed
    ? toOwned(checker.construct(type, values, line))
    : convertForStorage(checker, value, declared);
}

export function listInitializerNodes(initializer: InitializerNode) {
  return initializer.style === 'copy' ? [initializer.value] : initializer.values;
}

/** Creates the variable, or returns the one that `extern` or a static member already declared. */
function introduceVariable(
  checker: Checker,
  { name, line }: DeclaratorNode,
  declared: QualifiedType,
  specifiers: Specifier[],
  access?: Access
) {
  const { identifier, qualifiers } = name;
  const isStatic =
    checker.context.symbol === checker.entry ||
    specifiers.includes('static') ||
    specifiers.includes('extern');
  const lookup = specifiers.includes('extern')
    ? checker.globalScope.entities.get(identifier)
    : checker.scope.entities.get(identifier);
  if (
    lookup?.kind === 'variable' &&
    (checker.undefinedVariables.has(lookup.variable) ||
      specifiers.includes('extern') ||
      qualifiers.length > 0)
  ) {
    if (!isSameType(getLeafType(lookup.variable.type), getLeafType(declared.type)))
      reject(line, messages.redeclaration(identifier));
    return lookup.variable;
  }
  if (qualifiers.length > 0)
    reject(line, messages.unknownMember(qualifiers[0].identifier, identifier));
  rejectReservedName(checker, name);
  const variable = checker.createVariable(identifier, declared);
  if (isStatic) {
    variable.owner = undefined;
    checker.staticVariables.push(variable);
    checker.undefinedVariables.add(variable);
  }
  const scope = specifiers.includes('extern') ? checker.globalScope : checker.scope;
  checker.checkInScope(scope, () =>
    declareEntity(checker, identifier, { kind: 'variable', variable, access }, line)
  );
  return variable;
}

function createUninitializedValue(checker: Checker, variable: Variable, line: number): Expression {
  const { type, name, owner } = variable;
  if (variable.isReference) reject(line, messages.referenceNeedsVariable());
  if (variable.isConst && !isObjectType(getLeafType(type)))
    reject(line, messages.constWithoutValue(name));
  if (type.kind === 'array' && type.length === undefined) reject(line, messages.missingArraySize());
  if (owner && (isArithmetic(type) || type.kind === 'pointer'))
    checker.unassignedReads.track(variable);
  return constructDefault(checker, type, line, !owner);
}

/** Declares a variable whose initializer is already checked, as `auto` and a range-based `for` need. */
export function declareWithValue(
  checker: Checker,
  declarator: DeclaratorNode,
  specifiers: Specifier[],
  source: Expression
): Statement {
  const { type: typeNode, line } = declarator;
  const declared = containsAuto(typeNode)
    ? deduceAuto(checker, typeNode, source)
    : checker.resolveType(typeNode);
  if (!declared)
    reject(line, source.type.kind === 'void' ? messages.voidValue() : messages.cannotDeduce());
  const value = convertForStorage(checker, source, declared);
  const variable = introduceVariable(
    checker,
    declarator,
    applyConstexpr(declared, specifiers),
    specifiers
  );
  return defineVariable(checker, variable, value, line);
}

function defineVariable(
  checker: Checker,
  variable: Variable,
  value: Expression,
  line: number
): StatementOf<'declaration'> {
  const { type, isConst, isReference } = variable;
  const isFoldable = isConst && !isReference && (isArithmetic(type) || type.kind === 'enum');
  if (isFoldable && value.kind === 'constant') variable.constant = value.value;
  if (type.kind === 'array' && !isReference) variable.type = value.type;
  checker.undefinedVariables.delete(variable);
  return { kind: 'declaration', line, variable, value };
}

function applyConstexpr(declared: QualifiedType, specifiers: Specifier[]): QualifiedType {
  return specifiers.includes('constexpr') ? { ...declared, isConst: true } : declared;
}

function declareDeduced(
  checker: Checker,
  declarator: DeclaratorNode,
  specifiers: Specifier[]
): Statement {
  const { initializer, line } = declarator;
  const nodes = initializer ? listInitializerNodes(initializer) : [];
  if (nodes.length !== 1) reject(line, messages.cannotDeduce());
  if (nodes[0].kind === 'list') rejectUnsupported(line, '`auto` with `{ }`');
  return declareWithValue(checker, declarator, specifiers, checker.checkExpression(nodes[0]));
}

/** `vector grid(n, row);` and `vector v{1, 2};` take the element type from their last value. */
function deduceVector(
  checker: Checker,
  { type, initializer, line }: DeclaratorNode
): Expression | undefined {
  const name = type.kind === 'named' ? type.name : undefined;
  if (
    name?.identifier !== 'vector' ||
    name.templateArguments ||
    !initializer ||
    lookUpName(checker, name)
  )
    return undefined;
  requireLibraryName(checker, name);
  const values = checker.checkExpressions(listInitializerNodes(initializer));
  const element = values[0]?.kind === 'list' ? values[0].operands[0] : values[1];
  const elementType = element && getDecayedType(element);
  if (
    !elementType ||
    elementType.kind === 'pointer' ||
    elementType.kind === 'list' ||
    elementType.name.endsWith('iterator')
  )
    return undefined;
  return checker.construct(checker.getLibraryType('vector', [elementType], line), values, line);
}

/** C++17 deduces the arguments in `pair p{1, 2};`. */
function rejectDeducedClass(checker: Checker, { type, initializer, line }: DeclaratorNode): void {
  if (type.kind !== 'named' || type.name.templateArguments || !initializer) return;
  const { identifier } = type.name;
  if (!/^(pair|tuple|array|set|deque|function)$/.test(identifier) || lookUpName(checker, type.name))
    return;
  rejectUnsupported(line, `leaving out the \`< >\` after \`${identifier}\``);
}

function declareVariable(
  checker: Checker,
  declarator: DeclaratorNode,
  specifiers: Specifier[],
  access?: Access
): Statement[] {
  const { initializer, line } = declarator;
  if (containsAuto(declarator.type)) return [declareDeduced(checker, declarator, specifiers)];
  const vector = deduceVector(checker, declarator);
  if (vector)
    return [
      declareWithValue(
        checker,
        { ...declarator, type: { kind: 'auto', line } },
        specifiers,
        vector
      ),
    ];
  rejectDeducedClass(checker, declarator);
  const statements: Statement[] = [];
  checker.lengthDeclarations = statements;
  const declared = applyConstexpr(checker.resolveType(declarator.type), specifiers);
  checker.lengthDeclarations = undefined;
  const variable = introduceVariable(checker, declarator, declared, specifiers, access);
  const isMemberDeclaration = access !== undefined && !specifiers.includes('inline');
  const isOnlyDeclared =
    specifiers.includes('extern') || isMemberDeclaration || variable.constant !== undefined;
  if (!initializer && isOnlyDeclared) return [];
  if (!declared.isReference) rejectIncompleteType(checker, declared.type, line);
  if (isMemberDeclaration && !declared.isConst)
    reject(line, messages.staticMemberInitializer(variable.name));
  const value = initializer
    ? convertInitializer(
        checker,
        declared,
        checker.checkExpressions(listInitializerNodes(initializer)),
        initializer.style === 'direct',
        line
      )
    : createUninitializedValue(checker, variable, line);
  const definition = defineVariable(checker, variable, value, line);
  return [...statements, ...splitSelfReference(definition)];
}

function declareTypedef(checker: Checker, { name, type: typeNode, line }: DeclaratorNode): void {
  const type = checker.resolveType(typeNode);
  // `typedef struct { … } Point;` gives the struct its only name.
  if (type.type.name === 'struct' || type.type.name === 'enum') type.type.name = name.identifier;
  declareEntity(checker, name.identifier, { kind: 'type', type }, line);
}

/** `access` is given for the static members of a class. */
export function declareVariables(
  checker: Checker,
  node: VariablesNode,
  access?: Access
): Statement[] {
  const { specifiers, baseType, declarators } = node;
  checker.defineBaseType(baseType);
  if (declarators.length === 0) checker.resolveType(baseType);
  return declarators.flatMap(declarator => {
    if (specifiers.includes('typedef')) {
      declareTypedef(checker, declarator);
      return [];
    }
    const scope =
      findQualifierScope(checker, declarator.name.qualifiers, declarator.line) ?? checker.scope;
    return checker.checkInScope(scope, () =>
      declareVariable(checker, declarator, specifiers, access)
    );
  });
}

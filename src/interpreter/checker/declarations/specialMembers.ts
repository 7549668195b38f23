/** Constructors and destructors: the parts that C++ writes for the learner. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { ClassNode, MemberInitializerNode } from '../../parser/ast';
import { createExpression, type Expression } from '../../typedTree/expressions';
import {
  createBlock,
  createEffect,
  visitOperands,
  type Statement,
} from '../../typedTree/statements';
import type { ClassType, Field, FunctionSymbol } from '../../typedTree/symbols';
import {
  isArithmetic,
  isObjectType,
  listAllFields,
  needsDestructor,
} from '../../typedTree/typeQueries';
import { byValue, VOID } from '../../typedTree/types';
import { createCall, noteCall } from '../calls/functionCalls';
import { findMethods } from '../calls/methods';
import { createFunctionContext, type Checker } from '../checker';
import {
  constructDefault,
  findConstructorCall,
  isDefaultConstructible,
} from '../conversions/construction';
import { referToField, referToVariable, toOwned } from '../values';
import { declareSelf } from './functionBodies';
import { convertInitializer } from './variables';

/** All destructors share one slot, which no ordinary id can equal. */
const DESTRUCTOR_SLOT = 0;

/** The value of a field that its constructor or `{ }` does not mention. */
export function checkFieldDefault(
  checker: Checker,
  owner: ClassType,
  field: Field,
  line: number,
  isZeroed: boolean
) {
  const { defaultValues } = field;
  if (!defaultValues && field.isReference) reject(line, messages.referenceNeedsVariable());
  if (!defaultValues) return constructDefault(checker, field.type, line, isZeroed);
  const { scope } = checker.getClassDetails(owner);
  const values = checker.checkInScope(scope, () => checker.checkExpressions(defaultValues));
  return convertInitializer(checker, field, values, false, line);
}

function initializeField(self: Expression, field: Field, value: Expression): Expression {
  visitOperands(value, operand => {
    const isOwnField =
      operand.kind === 'field' &&
      operand.field === field &&
      operand.operands[0].kind === 'variable' &&
      self.kind === 'variable' &&
      operand.operands[0].variable === self.variable;
    if (isOwnField && isObjectType(field.type))
      rejectUnsupported(value.line, 'a member in its own initializer');
  });
  return createExpression({ kind: 'initializeField', field }, VOID, value.line, [self, value]);
}

/** Builds the `base` part of `self` in place, from the expression that would build a whole `base`. */
function initializeBase(
  checker: Checker,
  self: Expression,
  base: ClassType,
  value: Expression
): Expression[] {
  const { operands, line } = value;
  if (value.kind === 'construct') return [createCall(value.callee, [self, ...operands], line)];
  if (value.kind === 'copy' && base.copyConstructor)
    return [createCall(base.copyConstructor, [self, operands[0]], line)];
  return listAllFields(base).map((field, index) => {
    if (value.kind === 'aggregate') return initializeField(self, field, operands[index]);
    if (value.kind === 'default')
      return initializeField(self, field, constructDefault(checker, field.type, line, true));
    if (value.kind !== 'copy' || value.hasSideEffects)
      rejectUnsupported(line, 'this way to build a base class');
    const source = referToField(operands[0], field, line);
    const copy =
      field.type.kind === 'array'
        ? createExpression({ kind: 'copy' }, field.type, line, [source])
        : toOwned(source);
    return initializeField(self, field, copy);
  });
}

function setDynamicType(self: Expression, type: ClassType): Expression[] {
  return type.virtualFunctions.size > 0
    ? [createExpression({ kind: 'setDynamicType' }, VOID, self.line, [self])]
    : [];
}

/** Builds the bases, then the fields in declaration order, whatever the order of `initializers`. */
export function initializeMembers(
  checker: Checker,
  symbol: FunctionSymbol,
  initializers: MemberInitializerNode[]
): Statement[] {
  const { ownerClass: type, self: selfVariable, line } = symbol;
  if (!type || !selfVariable) return [];
  const self = referToVariable(selfVariable, line);
  const parts = [type, ...type.bases, ...type.fields];
  for (const { name } of initializers) {
    if (!parts.some(part => part.name === name.identifier))
      reject(name.line, messages.unknownMember(type.name, name.identifier));
    if (initializers.filter(other => other.name.identifier === name.identifier).length > 1)
      reject(name.line, messages.redefinition(name.identifier));
  }
  const findValues = (name: string) => {
    const initializer = initializers.find(candidate => candidate.name.identifier === name);
    return initializer && checker.checkExpressions(initializer.values);
  };
  const buildBase = (base: ClassType, values: Expression[]) => {
    const details = checker.getClassDetails(base);
    const { isAbstract } = details;
    details.isAbstract = false;
    const value = checker.construct(base, values, line);
    details.isAbstract = isAbstract;
    return initializeBase(checker, self, base, value);
  };
  const delegatedValues = findValues(type.name);
  if (delegatedValues) return buildBase(type, delegatedValues).map(createEffect);
  const baseEffects = type.bases.flatMap(base => buildBase(base, findValues(base.name) ?? []));
  const fieldEffects = type.fields.map(field => {
    const values = findValues(field.name);
    if (
      !values &&
      !field.defaultValues &&
      field.isConst &&
      isArithmetic(field.type) &&
      !symbol.isSynthetic
    )
      reject(line, messages.constWithoutValue(field.name));
    const value = values
      ? convertInitializer(checker, field, values, true, line)
      : checkFieldDefault(checker, type, field, line, false);
    return initializeField(self, field, value);
  });
  return [...baseEffects, ...setDynamicType(self, type), ...fieldEffects].map(createEffect);
}

/** Declares a member function now, and builds its body once the class is complete. */
function synthesizeMember(
  checker: Checker,
  type: ClassType,
  role: FunctionSymbol['role'],
  line: number,
  buildBody: (symbol: FunctionSymbol, self: Expression) => Statement[]
): FunctionSymbol {
  const symbol = {
    ...checker.createFunction(type.name, line, byValue(VOID), []),
    role,
    ownerClass: type,
    isStatic: false,
  };
  checker.functions.push(symbol);
  checker.deferredBodies?.push(() =>
    checker.checkInContext(createFunctionContext(symbol), () => {
      declareSelf(checker, symbol);
      const self = symbol.self && referToVariable(symbol.self, line);
      const body = checker.checkInScope(checker.getClassDetails(type).scope, () =>
        self ? buildBody(symbol, self) : []
      );
      symbol.body = createBlock(body, line);
    })
  );
  return symbol;
}

function declareDefaultConstructor(
  checker: Checker,
  type: ClassType,
  line: number
): FunctionSymbol | undefined {
  const { constructors } = checker.getClassDetails(type);
  if (constructors.length === 0) {
    const isNeeded = type.bases.length > 0 || type.fields.some(field => field.defaultValues);
    if (!isNeeded || !isDefaultConstructible(type)) return undefined;
    return synthesizeMember(checker, type, 'constructor', line, symbol =>
      initializeMembers(checker, symbol, [])
    );
  }
  const callable = constructors.filter(({ defaultValues }) => defaultValues.every(Boolean));
  if (callable.length !== 1) return undefined;
  if (callable[0].defaultValues.length === 0) return callable[0].symbol;
  return synthesizeMember(checker, type, 'constructor', line, (_, self) => {
    const value = findConstructorCall(checker, type, [], line, false)?.apply();
    return value ? initializeBase(checker, self, type, value).map(createEffect) : [];
  });
}

/** The complete destructor runs the learner's body, then destroys the fields and bases in reverse. */
function declareDestructor(
  checker: Checker,
  type: ClassType,
  node: ClassNode
): FunctionSymbol | undefined {
  const declaration = node.members
    ?.map(member => member.declaration)
    .find(member => member.kind === 'function' && member.role === 'destructor');
  const userNode = declaration?.kind === 'function' ? declaration : undefined;
  const isVirtual =
    userNode?.specifiers.includes('virtual') || type.virtualFunctions.has(DESTRUCTOR_SLOT);
  const userBody =
    userNode?.body?.body.length === 0
      ? undefined
      : userNode && findMethods(checker, type, `~${type.name}`)?.functions.overloads[0].symbol;
  const fields = type.fields
    .filter(field => !field.isReference && needsDestructor(field.type))
    .reverse();
  const baseDestructors = type.bases.flatMap(base => base.destructor ?? []).reverse();
  if (!userBody && !isVirtual && fields.length + baseDestructors.length === 0) return undefined;
  const { line } = userNode ?? node;
  if (userBody) noteCall(checker, userBody, line);
  const destructor = synthesizeMember(checker, type, 'destructor', line, (_, self) =>
    [
      ...setDynamicType(self, type),
      ...(userBody ? [createCall(userBody, [self], line)] : []),
      ...fields.map(field =>
        createExpression({ kind: 'destroy' }, VOID, line, [referToField(self, field, line)])
      ),
      ...baseDestructors.map(baseDestructor => createCall(baseDestructor, [self], line)),
    ].map(createEffect)
  );
  if (isVirtual) {
    destructor.virtualSlot = DESTRUCTOR_SLOT;
    type.virtualFunctions.set(DESTRUCTOR_SLOT, destructor);
  }
  return destructor;
}

export function declareSpecialMembers(checker: Checker, type: ClassType, node: ClassNode): void {
  const takesOwnType = ({ parameterTypes }: FunctionSymbol) =>
    parameterTypes.length === 1 && parameterTypes[0].type === type;
  type.constructors = checker.getClassDetails(type).constructors.map(({ symbol }) => symbol);
  type.copyConstructor = type.constructors.find(takesOwnType);
  type.copyAssignment = findMethods(checker, type, 'operator=')
    ?.functions.overloads.map(({ symbol }) => symbol)
    .find(takesOwnType);
  if (type.copyConstructor?.parameterTypes[0].isReference === false)
    reject(type.copyConstructor.line, messages.copyConstructorByValue(type.name));
  type.defaultConstructor = declareDefaultConstructor(checker, type, node.line);
  type.destructor = declareDestructor(checker, type, node);
}

/** `object.member`, `pointer->member` and `object[index]`. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { findNearestName } from '../../diagnostics/spelling';
import type { MemberNode, NameNode } from '../../parser/ast';
import { createExpression, markLvalue, type Expression } from '../../typedTree/expressions';
import { isIntegral } from '../../typedTree/typeQueries';
import { OFFSET } from '../../typedTree/types';
import { checkAccess, checkBaseAccess } from '../access';
import { callMethod, findMethods } from '../calls/methods';
import type { Checker } from '../checker';
import { convertArithmetic } from '../conversions/arithmetic';
import { findStaticConstant } from '../library/constants';
import { callLibraryMember, hasLibraryMember, rejectUnknownMember } from '../library/members';
import { lookUpName, rejectAmbiguousMember } from '../names';
import type { Lookup } from '../scope';
import { createDereference, referToField, toValue } from '../values';
import { toBuiltinOperand } from './binary';
import { checkUnary } from './unary';

export function checkMemberObject(checker: Checker, node: MemberNode): Expression {
  const object = checker.checkExpression(node.object);
  const { type } = object;
  const isPointerLike = type.kind === 'pointer' || hasLibraryMember(type, 'operator*');
  if (!node.isArrow) {
    if (isPointerLike && !hasLibraryMember(type, node.name.identifier))
      reject(node.line, messages.dotOnPointer(node.name.identifier));
    return object;
  }
  if (findMethods(checker, type, 'operator->')) rejectUnsupported(node.line, '`operator->`');
  if (!isPointerLike && type.kind !== 'array')
    reject(node.line, messages.arrowOnObject(node.name.identifier));
  return checkUnary(checker, '*', object, node.line);
}

export function findClassMember(checker: Checker, { type }: Expression, name: NameNode): Lookup {
  const { identifier, line } = name;
  if (type.kind === 'library' && hasLibraryMember(type, identifier))
    reject(line, messages.methodNotCalled(identifier));
  if (type.kind === 'library') rejectUnknownMember(type, identifier, line);
  if (type.kind !== 'class') reject(line, messages.noMembers(type.name, identifier));
  if (!type.isComplete) reject(line, messages.incompleteType(type.name));
  if (identifier[0] === '~') rejectUnsupported(line, 'calling a destructor directly');
  const { scope } = checker.getClassDetails(type);
  const lookup =
    name.qualifiers.length > 0 ? lookUpName(checker, name) : scope.findMember(identifier);
  if (name.qualifiers.length === 0) rejectAmbiguousMember(scope, name);
  const suggest = () => findNearestName(identifier, scope.listMemberNames());
  return lookup ?? reject(line, messages.unknownMember(type.name, identifier, suggest()));
}

export function referToMember(
  checker: Checker,
  object: Expression,
  lookup: Lookup,
  name: NameNode
): Expression {
  const { entity, scope } = lookup;
  const { identifier, line } = name;
  switch (entity.kind) {
    case 'field':
      checkAccess(checker, scope, entity.field.access, identifier, line);
      checkBaseAccess(checker, object.type, scope.ownerClass, line);
      return referToField(object, entity.field, line);
    case 'variable':
      checkAccess(checker, scope, entity.access ?? 'public', identifier, line);
      return checker.checkVariableUse(entity.variable, line);
    case 'constant':
      return entity.value;
    default:
      return reject(line, messages.methodNotCalled(identifier));
  }
}

export function checkMember(checker: Checker, node: MemberNode): Expression {
  const object = checkMemberObject(checker, node);
  const constant = findStaticConstant(checker, object.type, node.name.identifier, node.line);
  return (
    constant ??
    referToMember(checker, object, findClassMember(checker, object, node.name), node.name)
  );
}

/** The name that an error message calls an array by. */
function getArrayName(array: Expression): string {
  if (array.kind === 'variable') return array.variable.name;
  if (array.kind === 'field') return array.field.name;
  return array.kind === 'element' ? array.arrayName : '';
}

export function checkSubscript(
  checker: Checker,
  object: Expression,
  index: Expression,
  line: number
): Expression {
  const { type } = object;
  if (hasLibraryMember(type, 'operator[]'))
    return callLibraryMember(checker, object, 'operator[]', [index], line);
  const methods = findMethods(checker, type, 'operator[]');
  if (methods) return callMethod(checker, methods.functions, object, [index], line);
  if (isIntegral(type) && (index.type.kind === 'array' || index.type.kind === 'pointer')) {
    return checkSubscript(checker, index, object, line);
  }
  if (type.kind !== 'array' && type.kind !== 'pointer')
    reject(line, messages.notIndexable(type.name));
  const indexValue = toBuiltinOperand(checker, index);
  if (!isIntegral(indexValue.type)) reject(line, messages.nonIntegerIndex(index.type.name));
  if (type.kind === 'pointer' || type.length === undefined) {
    return createDereference(
      { ...toValue(checker, object), line },
      convertArithmetic(indexValue, OFFSET)
    );
  }
  const details = { kind: 'element', arrayName: getArrayName(object) } as const;
  return markLvalue(
    createExpression(details, type.element, line, [object, indexValue]),
    object.isConst
  );
}

/** What C++ requires of the signatures of constructors, destructors and operators. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { FunctionNode } from '../../parser/ast';
import type { ClassType, FunctionSymbol } from '../../typedTree/symbols';

export function isOperatorName(name: string): boolean {
  return /^operator[^\w ]/.test(name);
}

export function checkMethodSignature(
  type: ClassType,
  node: FunctionNode,
  symbol: FunctionSymbol
): void {
  const { role, line, specifiers } = node;
  const { name, parameterTypes } = symbol;
  if (role === 'destructor' && name !== `~${type.name}`)
    reject(line, messages.missingReturnType(name));
  if (role === 'destructor' && parameterTypes.length > 0)
    reject(line, messages.destructorParameters());
  if (name === type.name && (role !== 'constructor' || specifiers.includes('virtual')))
    reject(line, messages.constructorDecoration(name));
  if (isOperatorName(name) && name !== 'operator()' && parameterTypes.length > 1)
    reject(line, messages.memberOperatorParameters(name));
  if (parameterTypes.some(parameter => parameter.isRvalueReference && parameter.type === type))
    rejectUnsupported(line, 'move constructors and move assignment');
}

/** An operator outside a class needs a parameter that is a class or an enum. */
export function checkFreeOperator({ name, parameterTypes, line }: FunctionSymbol): void {
  const hasOwnType = parameterTypes.some(({ type }) => /^(class|library|enum)$/.test(type.kind));
  const hasIterator = parameterTypes.some(({ type }) => type.kind === 'pointer' && type.isIterator);
  if (isOperatorName(name) && !hasOwnType && !hasIterator)
    reject(line, messages.builtinOperator(name));
}

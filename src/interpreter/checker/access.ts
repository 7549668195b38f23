/** `public`, `protected` and `private`, for members and for base classes. */
import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import type { Access } from '../parser/ast';
import type { ClassType } from '../typedTree/symbols';
import { isDerivedFrom } from '../typedTree/typeQueries';
import type { Type } from '../typedTree/types';
import type { Checker, FunctionContext } from './checker';
import type { Scope } from './scope';

/** Returns the context of the named function that contains the current lambda, if any. */
export function getOutermostContext(context: FunctionContext): FunctionContext {
  return context.lambda ? getOutermostContext(context.lambda.enclosing) : context;
}

function isAccessible(checker: Checker, owner: ClassType, access: Access): boolean {
  if (access === 'public') return true;
  const { friendNames } = checker.getClassDetails(owner);
  if (friendNames.has(getOutermostContext(checker.context).symbol.name)) return true;
  for (let current: Scope | undefined = checker.scope; current; current = current.parent) {
    const accessor = current.ownerClass;
    if (!accessor) continue;
    if (accessor === owner || friendNames.has(accessor.name)) return true;
    if (access === 'protected' && isDerivedFrom(accessor, owner)) return true;
  }
  return false;
}

/** `scope` is that of the class which declares the member `name`. */
export function checkAccess(
  checker: Checker,
  scope: Scope,
  access: Access,
  name: string,
  line: number
): void {
  const owner = scope.ownerClass;
  if (owner && !isAccessible(checker, owner, access))
    reject(line, messages.inaccessibleMember(name, owner.name, access));
}

/** Checks each step of the inheritance from `derived` up to `ancestor`. */
export function checkBaseAccess(
  checker: Checker,
  derived: Type,
  ancestor: Type | undefined,
  line: number
): void {
  if (derived.kind !== 'class' || !ancestor) return;
  const index = derived.bases.findIndex(base => isDerivedFrom(base, ancestor));
  if (index < 0) return;
  const base = derived.bases[index];
  const access = derived.baseAccesses[index];
  if (!isAccessible(checker, derived, access))
    reject(line, messages.inaccessibleBase(derived.name, base.name, access));
  checkBaseAccess(checker, base, ancestor, line);
}

/** Declarations, and what happens when their scope ends: destructors run and memory is released. */
import type { Statement, StatementOf } from '../typedTree/statements';
import type { Variable } from '../typedTree/symbols';
import {
  getLeafType,
  getSize,
  isLibraryClass,
  needsDestructor,
  ownsMemory,
} from '../typedTree/typeQueries';
import { emitLeafCount } from './arrays';
import type { Emitter } from './emitter';
import { emitDestruction } from './objects';
import { declareTracedVariable, emitSimpleStatement } from './probes';
import { getVariableName, isBoxed } from './variables';

/** Smaller values are covered by the charge for a stack frame. */
const MIN_HELD_SIZE = 256;

export function emitVariableInitialization(
  emitter: Emitter,
  variable: Variable,
  value: string
): string {
  const name = getVariableName(variable);
  if (variable.owner) emitter.frame.locals.add(name);
  if (!isBoxed(variable)) return `${name}=${value}`;
  return variable.owner ? `${name}=[${value}]` : `${name}[0]=${value}`;
}

/** True when the memory limit must know about the variable. */
export function isHeld({ type, isReference }: Variable): boolean {
  const size = getSize(type);
  return (
    !isReference &&
    (ownsMemory(type) || size >= MIN_HELD_SIZE || (type.kind === 'array' && size === 0))
  );
}

export function emitHold(variable: Variable, value: string): string {
  const { type, owner } = variable;
  // A `std::array` counts its own elements, as the vector that it is here.
  const size = isLibraryClass(type, 'array')
    ? 0
    : `${emitLeafCount(type)}*${getSize(getLeafType(type))}`;
  return `memory.${owner ? 'hold' : 'holdStatic'}(${value},${size})`;
}

export function emitRootScope(emitter: Emitter, body: string): string {
  const rootCount = emitter.createLocal();
  return `${rootCount}=memory.rootCount;try{${body}}finally{memory.rootCount=${rootCount}}`;
}

/** A reference to a temporary keeps it alive, and so destroys it like a variable of its own. */
function isDestroyed({ variable, value }: StatementOf<'declaration'>): boolean {
  return (
    needsDestructor(variable.type) &&
    !variable.isReturned &&
    !(variable.isReference && (value.isLvalue || variable.type.kind === 'array'))
  );
}

export function emitDeclaration(emitter: Emitter, statement: StatementOf<'declaration'>): string {
  const { variable, value } = statement;
  const isStaticLocal = !variable.owner && emitter.frame.symbol !== emitter.program.entry;
  const emitInitialization = () => {
    const code = emitter.emitFullExpression(() => emitter.emitOwned(value));
    const initialization = emitVariableInitialization(
      emitter,
      variable,
      isHeld(variable) ? emitHold(variable, code) : code
    );
    declareTracedVariable(emitter, variable);
    if (variable.owner) return initialization;
    const destruction = isDestroyed(statement)
      ? `;process.exitHandlers.push(function(){${emitDestruction(variable.type, getVariableName(variable))}})`
      : '';
    if (!isStaticLocal) return initialization + destruction;
    const guard = emitter.defineHelper(`guard ${variable.id}`, name => `var ${name}=false;`);
    return `if(!${guard}){${initialization}${destruction};${guard}=true}`;
  };
  return emitSimpleStatement(emitter, statement, emitInitialization);
}

/** Emits `body` from `start`, nesting the rest of it in a `try` after each variable with a destructor. */
function emitFrom(emitter: Emitter, body: Statement[], start: number): string {
  let code = '';
  for (let index = start; index < body.length; index++) {
    const statement = body[index];
    const next: Statement | undefined = body[index + 1];
    // `int a, b;` is one step of a trace.
    const isContinued =
      statement.kind === 'declaration' &&
      next?.kind === 'declaration' &&
      next.line === statement.line &&
      !next.isSynthetic;
    code += emitter.emitStatement(isContinued ? { ...statement, isSynthetic: true } : statement);
    if (statement.kind !== 'declaration' || !statement.variable.owner || !isDestroyed(statement))
      continue;
    const { variable } = statement;
    const destruction = emitDestruction(variable.type, getVariableName(variable));
    const rest = emitFrom(emitter, body, index + 1);
    return `${code}try{${rest}}catch(error){throw exceptions.noteUnwinding(error)}finally{if(!exceptions.isHalting)${destruction}}`;
  }
  return code;
}

export function emitStatements(emitter: Emitter, body: Statement[]): string {
  return emitFrom(emitter, body, 0);
}

/** Runs `emitBody` as the scope of the variables that `body` declares. */
export function emitScope(emitter: Emitter, body: Statement[], emitBody: () => string): string {
  const { frame } = emitter;
  const { visibleVariables } = frame;
  const code = emitBody();
  frame.visibleVariables = visibleVariables;
  const holdsMemory = body.some(
    statement =>
      statement.kind === 'declaration' && statement.variable.owner && isHeld(statement.variable)
  );
  return holdsMemory ? emitRootScope(emitter, code) : code;
}

/** What running a piece of code can change. Every answer errs towards "it can". */
import type { Expression } from './expressions';
import { getBody, visitExpressions, visitStatements, type Statement } from './statements';
import type { FunctionSymbol, Variable } from './symbols';
import { containsType, isObjectType, isStreamType } from './typeQueries';

export type Effects = {
  /** Variables that are declared, assigned, or have a part of their value changed. */
  writtenVariables: Set<Variable>;
  /** True when something is changed through a pointer, so that its variable is unknown. */
  hasUnknownWrite: boolean;
  usesStreams: boolean;
  usesStaticVariables: boolean;
  callees: Set<FunctionSymbol>;
  hasIndirectCall: boolean;
};

/** Returns the variable whose value contains the location, or that the pointer was taken from. */
function findRootVariable(expression: Expression): Variable | undefined {
  const [first] = expression.operands;
  switch (expression.kind) {
    case 'variable':
      return expression.variable;
    case 'field':
      return expression.field.isReference ? undefined : findRootVariable(first);
    case 'element':
    case 'address':
      return findRootVariable(first);
    case 'sequence':
      return findRootVariable(expression.operands[expression.operands.length - 1]);
    case 'intrinsic':
      return first && isObjectType(first.type) ? findRootVariable(first) : undefined;
    default:
      return undefined;
  }
}

function noteWrite(effects: Effects, target: Expression): void {
  const root = findRootVariable(target);
  if (root) effects.writtenVariables.add(root);
  else effects.hasUnknownWrite = true;
}

function noteIntrinsic(effects: Effects, expression: Expression & { kind: 'intrinsic' }): void {
  expression.operands.forEach((operand, index) => {
    const { type } = operand;
    if (type.kind === 'function') effects.hasIndirectCall = true;
    if (expression.isPure || isStreamType(type)) return;
    const isWritable = isObjectType(type) && operand.isLvalue && !operand.isConst;
    if (isWritable || operand.kind === 'address' || expression.locationIndices?.includes(index)) {
      noteWrite(effects, operand);
    } else if (type.kind === 'pointer' || (type.kind === 'library' && type.isHandle)) {
      effects.hasUnknownWrite = true;
    }
  });
  const { isPure, operands, template } = expression;
  const usesStreams =
    operands.some(({ type }) => isStreamType(type)) || template.code.includes('stdio.');
  if (!isPure && usesStreams) effects.usesStreams = true;
}

export function noteEffects(effects: Effects, expression: Expression): void {
  const { type } = expression;
  // Copies, assignments and destructions call the learner's functions without a call node.
  const runsSpecialMembers =
    type.kind === 'class' && !!(type.copyConstructor || type.copyAssignment || type.destructor);
  if (runsSpecialMembers && (!expression.isLvalue || expression.kind === 'assign'))
    effects.hasIndirectCall = true;
  switch (expression.kind) {
    case 'variable':
      effects.usesStaticVariables ||= !expression.variable.owner;
      break;
    case 'assign':
    case 'update':
    case 'initializeField':
      noteWrite(effects, expression.operands[0]);
      break;
    case 'initialize':
      effects.writtenVariables.add(expression.variable);
      break;
    case 'call':
    case 'construct':
    case 'callValue':
      if (expression.callee) effects.callees.add(expression.callee);
      effects.hasIndirectCall ||=
        !expression.callee || (expression.kind === 'call' && expression.isVirtual);
      break;
    case 'default':
    case 'arrayValue':
      containsType(type, part => {
        if (part.kind === 'class' && part.defaultConstructor)
          effects.callees.add(part.defaultConstructor);
        return false;
      });
      break;
    case 'destroy':
      effects.hasIndirectCall = true;
      break;
    case 'intrinsic':
      noteIntrinsic(effects, expression);
      break;
    default:
  }
}

export function collectEffects(statement: Statement): Effects {
  const effects: Effects = {
    writtenVariables: new Set(),
    hasUnknownWrite: false,
    usesStreams: false,
    usesStaticVariables: false,
    callees: new Set(),
    hasIndirectCall: false,
  };
  visitExpressions(statement, expression => noteEffects(effects, expression));
  visitStatements(statement, child => {
    if (child.kind === 'declaration') effects.writtenVariables.add(child.variable);
  });
  return effects;
}

const functionEffects = new WeakMap<FunctionSymbol, Effects>();

/** Call this only once the program is completely checked. */
export function getFunctionEffects(symbol: FunctionSymbol): Effects {
  const effects = functionEffects.get(symbol) ?? collectEffects(getBody(symbol));
  functionEffects.set(symbol, effects);
  return effects;
}

/** Tests `symbol` and every function that it calls directly or through others. */
export function holdsForCallTree(
  symbol: FunctionSymbol,
  test: (effects: Effects, owner: FunctionSymbol) => boolean
) {
  const reached = new Set([symbol]);
  for (const owner of reached) {
    const effects = getFunctionEffects(owner);
    if (effects.hasIndirectCall || !test(effects, owner)) return false;
    effects.callees.forEach(callee => reached.add(callee));
  }
  return true;
}

/** True when only `owner`'s own variables change, or the object that a constructor is building. */
export function writesOnlyLocals(effects: Effects, owner: FunctionSymbol): boolean {
  if (effects.hasUnknownWrite) return false;
  return [...effects.writtenVariables].every(
    variable =>
      variable.owner === owner &&
      (!variable.isReference || (variable === owner.self && owner.role === 'constructor'))
  );
}

/** True when the program cannot tell how often, or when, the constructor or destructor runs. */
export function isUnobservable(symbol: FunctionSymbol): boolean {
  return holdsForCallTree(
    symbol,
    (effects, owner) =>
      writesOnlyLocals(effects, owner) && !effects.usesStreams && !effects.usesStaticVariables
  );
}

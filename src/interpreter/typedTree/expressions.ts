/** Typed expressions. Every conversion, copy and library call is an explicit node. */
import type { ClosureType, Field, FunctionSymbol, Variable } from './symbols';
import type { Type } from './types';

/** A `long long` is a number up to 2^53 and a BigInt beyond. */
export type Constant = number | bigint;

/**
 * JavaScript for a library operation. `$0`, `$1`… are operands, `$line` is the source line, `$t` a
 * temporary variable and `$name` the container's name for an error message. Operands after a `??`
 * are needed only when the operation fails.
 */
export type CodeTemplate = {
  code: string;
  /** For an operation that yields a scalar lvalue: code for its storage and its checked index. */
  slot?: readonly [storage: string, index: string];
  /** Replaces `slot` when the location outlives the expression, as a pointer or reference. */
  lastingSlot?: readonly [storage: string, index: string];
  /** Makes the result this property of the object that `code` yields. */
  property?: string;
  /** True when the code takes over a new object, which is then no longer a temporary. */
  keepsOperands?: boolean;
  /** Set when the operation is `$0.data[$1]` with a bounds check, which a loop can hoist. */
  subscriptOf?: 'vector' | 'string';
  /** Marks `min` or `max` by the comparison that selects `$1`. They take references and return one. */
  selectsSecondIf?: '<' | '>';
  /** The bounds of an integer result, where they are tighter than its type's. */
  range?: readonly [min: number, max: number];
};

export type ExpressionDetails =
  /** A null pointer, function or handle is the constant 0. */
  | { kind: 'constant'; value: Constant }
  /** Of type `text`, or a string literal's `char` array. */
  | { kind: 'bytes'; bytes: string }
  | { kind: 'variable'; variable: Variable }
  /** Operands: the object. */
  | { kind: 'field'; field: Field }
  /** Operands: the array and the index. `arrayName` is for the error message. */
  | { kind: 'element'; arrayName: string }
  /** Operands: the pointer, and optionally an index. */
  | { kind: 'dereference' }
  /** The address of an lvalue, or of an array's first element. */
  | { kind: 'address' }
  /** Operands: the pointer and the count of elements to move it by. */
  | { kind: 'pointerOffset' }
  /** Operands already have the operation's type, except a shift count. */
  | { kind: 'arithmetic'; operator: string }
  | { kind: 'comparison'; operator: string }
  | { kind: 'unary' | 'logical'; operator: string }
  | { kind: 'convert' | 'conditional' | 'sequence' }
  /** Operands: the target and the value. */
  | { kind: 'assign' }
  /** Like `assign`, but the value reads the target through a `current` node. */
  | { kind: 'update'; isPostfix: boolean }
  | { kind: 'current' }
  /** Gives a variable or a constructor's field its first value, which is the last operand. */
  | { kind: 'initialize'; variable: Variable }
  | { kind: 'initializeField'; field: Field }
  /** Operands: the object of a member function, then the arguments. */
  | { kind: 'call'; callee: FunctionSymbol; isVirtual: boolean }
  /** Operands: a function value, then the arguments. A closure's `callee` is known. */
  | { kind: 'callValue'; callee?: FunctionSymbol }
  /** Runs `callee`, a constructor, on a new object. Operands: the arguments. */
  | { kind: 'construct'; callee: FunctionSymbol }
  /** A new value without an initializer. Unless `isZeroed`, the trace shows it as unassigned. */
  | { kind: 'default'; isZeroed: boolean }
  | { kind: 'copy' }
  /** A new object. Operands: the value of each field. */
  | { kind: 'aggregate' }
  /** A new array. Operands: the values of the leaves at `leafIndices`; the rest are zeroed. */
  | { kind: 'arrayValue'; leafIndices: number[] }
  /** Runs the destructor of each object in the operand. */
  | { kind: 'destroy' }
  /** Points the operand's virtual calls at its own class, as constructors and destructors do. */
  | { kind: 'setDynamicType' }
  | { kind: 'function'; symbol: FunctionSymbol }
  | { kind: 'lambda'; closure: ClosureType }
  /** The runtime's description of `subject`, which containers use to create and copy elements. */
  | { kind: 'traits'; subject: Type }
  /** The scalar operands at `locationIndices` are lvalues that the code assigns to. */
  | { kind: 'intrinsic'; template: CodeTemplate; isPure: boolean; locationIndices?: number[] }
  /** An untyped `{…}`. None remains after checking. */
  | { kind: 'list'; designators?: (string | undefined)[] };

export type Expression = ExpressionDetails & {
  type: Type;
  line: number;
  operands: Expression[];
  /** An object that is not an lvalue is new: whoever receives it may keep it without a copy. */
  isLvalue: boolean;
  isConst: boolean;
  hasSideEffects: boolean;
};

export type ExpressionOf<Kind extends Expression['kind']> = Expression & { kind: Kind };

const EFFECTFUL_KINDS: ReadonlySet<Expression['kind']> = new Set([
  'assign',
  'update',
  'initialize',
  'initializeField',
  'call',
  'callValue',
  'construct',
  'destroy',
  'setDynamicType',
] as const);

export function createExpression(
  details: ExpressionDetails,
  type: Type,
  line: number,
  operands: Expression[] = []
): Expression {
  const hasSideEffects =
    EFFECTFUL_KINDS.has(details.kind) ||
    (details.kind === 'intrinsic' && !details.isPure) ||
    operands.some(operand => operand.hasSideEffects);
  const common = { type, line, operands, isLvalue: false, isConst: false, hasSideEffects };
  return Object.assign(common, details);
}

/** Marks a node that was just created as an lvalue. */
export function markLvalue(expression: Expression, isConst: boolean): Expression {
  expression.isLvalue = true;
  expression.isConst = isConst;
  return expression;
}

export function createConstant(value: Constant, type: Type, line: number): Expression {
  return createExpression({ kind: 'constant', value }, type, line);
}

export function createIntrinsic(
  code: string | CodeTemplate,
  type: Type,
  line: number,
  operands: Expression[]
) {
  const template = typeof code === 'string' ? { code } : code;
  return createExpression({ kind: 'intrinsic', template, isPure: false }, type, line, operands);
}

export function createPureIntrinsic(
  code: string,
  type: Type,
  line: number,
  operands: Expression[]
) {
  return createExpression(
    { kind: 'intrinsic', template: { code }, isPure: true },
    type,
    line,
    operands
  );
}

/** Evaluates `effects` in order, then yields `result`. */
export function createSequence(effects: Expression[], result: Expression): Expression {
  if (effects.length === 0) return result;
  const operands = [...effects, result];
  const sequence = createExpression({ kind: 'sequence' }, result.type, result.line, operands);
  return result.isLvalue ? markLvalue(sequence, result.isConst) : sequence;
}

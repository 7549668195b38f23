import type { TraceMap } from '../tracing/traceMap';
import type { Constant, Expression } from '../typedTree/expressions';
import type { FunctionSymbol, Program, Variable } from '../typedTree/symbols';
import { getIntegerType } from '../typedTree/typeQueries';
import type { Type } from '../typedTree/types';
import type { ArrayPosition } from './arrays';
import type { EmitterEntryPoints } from './entryPoints';
import { Recursion } from './optimizations/recursion';
import type { Range } from './optimizations/intervals';
import { markPointerTargets } from './optimizations/unboxing';
import { ValueRanges } from './optimizations/valueRanges';

/** The JavaScript labels that `break` and `continue` go to. */
export type JumpTargets = { breakLabel?: string; continueLabel?: string };

/** The state of emitting one JavaScript function. */
export class Frame {
  /** Hermes closures share a `for (let …)` binding, so every local is a uniquely named `var`. */
  readonly locals = new Set<string>();
  /** Temporaries are reused from one statement to the next. */
  temporaryCount = 0;
  /** Set when the current full expression creates a temporary object with a destructor. */
  hasTemporaryObject = false;
  /** Set when the current statement calls library code that may hit a limit. */
  callsRuntime = false;
  /** The code for a `current` node. */
  currentCode = '';
  jumpTargets: JumpTargets = {};
  /** For each label in scope, the code that jumps to it. */
  readonly gotos = new Map<string, string>();
  /** Values and checked locations that the enclosing loop's guard computed in advance. */
  hoisted = new Map<Expression, string>();
  /** The array rows that the guard located in advance. */
  hoistedRows = new Map<Expression, ArrayPosition>();
  /** The named variables in scope, and all that the function declares, for the trace. */
  visibleVariables: Variable[] = [];
  readonly tracedVariables: Variable[] = [];

  /** `isResumable` marks the generator form of a recursive function. */
  constructor(
    readonly symbol: FunctionSymbol,
    readonly isResumable: boolean
  ) {}
}

/** The state that all emitting functions share. No text of the learner's enters the code. */
export class EmitterState {
  /** The name for each value of the constant table. */
  readonly constants = new Map<unknown, string>();
  /** Top-level declarations, such as a struct's copy function, by name. */
  readonly helpers = new Map<string, string>();
  readonly ranges: ValueRanges;
  readonly recursion: Recursion;
  frame: Frame;
  private readonly helperNames = new Map<string, string>();
  private nameCount = 0;

  constructor(
    readonly program: Program,
    readonly traceMap?: TraceMap
  ) {
    this.recursion = new Recursion(program);
    markPointerTargets(this.recursion.functions);
    this.ranges = new ValueRanges(this.recursion.functions, !traceMap);
    this.frame = new Frame(program.entry, false);
  }

  createName(prefix: string): string {
    return `${prefix}${++this.nameCount}_`;
  }

  /** A variable that keeps its value for the rest of the function. */
  createLocal(): string {
    const name = this.createName('h');
    this.frame.locals.add(name);
    return name;
  }

  /** A variable that keeps its value until the end of the statement. */
  createTemporary(): string {
    const name = `t${this.frame.temporaryCount++}`;
    this.frame.locals.add(name);
    return name;
  }

  /** Returns code that can be repeated, storing the value of `code` in `setup` if it cannot. */
  reuse(code: string, setup: string[]): string {
    return isAtomic(code) ? code : this.store(code, setup);
  }

  store(code: string, setup: string[]): string {
    const name = this.createTemporary();
    setup.push(`${name}=${code}`);
    return name;
  }

  /** Declares a helper the first time that `key` is requested, and returns its name. */
  defineHelper(key: string, emitDeclaration: (name: string) => string): string {
    const existing = this.helperNames.get(key);
    if (existing) return existing;
    const name = this.createName('g');
    this.helperNames.set(key, name);
    this.helpers.set(name, emitDeclaration(name));
    return name;
  }

  /** Returns the name of a variable that holds `value`, from the constant table. */
  defineConstant(value: unknown): string {
    if (!this.constants.has(value)) this.constants.set(value, `c${this.constants.size}`);
    return this.constants.get(value) ?? '';
  }

  /** Hermes loads each literal of a function on every call, even one that only an error needs. */
  emitErrorArgument(value: string | number): string {
    return this.defineConstant(value);
  }

  emitNumber(value: Constant): string {
    if (typeof value === 'bigint') return this.defineConstant(value);
    if (Number.isNaN(value)) return '(0/0)';
    if (!Number.isFinite(value)) return value > 0 ? '(1/0)' : '(-1/0)';
    if (Object.is(value, -0)) return '(-0)';
    return value < 0 ? `(${value})` : String(value);
  }
}

/** The first parameter of the generator's functions. */
export type Emitter = EmitterState & EmitterEntryPoints;

export function isAtomic(code: string): boolean {
  return /^(\w+|\(-\d+\))$/.test(code);
}

/** Short code without effects is repeated on an error path, where a temporary would slow the fast one. */
export function isRepeatable(code: string, expression: Expression): boolean {
  return !expression.hasSideEffects && code.length <= 60 && !code.includes('=');
}

/** Joins `setup` and `result` with the comma operator. */
export function joinCode(setup: string[], result: string): string {
  return setup.length === 0 ? result : `(${setup.join()},${result})`;
}

export function getFunctionName(symbol: FunctionSymbol, isResumable = false): string {
  return `${isResumable ? 'r' : 'f'}${symbol.id}`;
}

export function emitWithJumpTargets(
  { frame }: Emitter,
  targets: JumpTargets,
  emit: () => string
): string {
  const enclosing = frame.jumpTargets;
  frame.jumpTargets = { ...enclosing, ...targets };
  const code = emit();
  frame.jumpTargets = enclosing;
  return code;
}

export function getRange(emitter: Emitter, expression: Expression): Range {
  return emitter.ranges.getRange(expression);
}

export function getWideArithmeticName(type: Type): string {
  const { isSigned, size } = getIntegerType(type);
  return `${isSigned ? '' : 'u'}int${size * 8}`;
}

/**
 * Deep recursion. A phone's stack holds about 5,000 calls, and a generator call is several times
 * slower than a direct one. So only recursive functions count their depth, and they switch to a
 * generator form, which runs on the heap, only past a limit.
 */
import { getBody, visitExpressions } from '../../typedTree/statements';
import type { FunctionSymbol, Program } from '../../typedTree/symbols';

/** In frames of a small function. The rest of the stack is left for the host and the library. */
export const DIRECT_DEPTH_LIMIT = 1500;

/** A recursion that starts inside another one cannot know the depth, and gets only this much. */
const NESTED_DEPTH_ALLOWANCE = 200;

/** Hermes gives each distinct literal a register, so a frame grows with the function's size. */
const NODES_PER_FRAME = 80;

const MAX_LEAF_CALL_COUNT = 4;

type CallSites = {
  /** One entry for each call site. */
  callees: FunctionSymbol[];
  virtualSlots: Set<number | undefined>;
  hasValueCall: boolean;
  nodeCount: number;
};

export class Recursion {
  /** Every function, lambdas included. */
  readonly functions: FunctionSymbol[];
  private readonly callSites = new Map<FunctionSymbol, CallSites>();
  private readonly callees = new Map<FunctionSymbol, FunctionSymbol[]>();
  private readonly recursive: Set<FunctionSymbol>;
  private readonly reachedFromRecursion: Set<FunctionSymbol>;

  constructor(program: Program) {
    const functions = new Set([program.entry, ...program.functions]);
    for (const symbol of functions) this.callSites.set(symbol, findCallSites(symbol, functions));
    this.functions = [...functions];
    this.callSites.forEach(({ callees, virtualSlots, hasValueCall }, symbol) => {
      const isIndirectCallee = ({ isAddressTaken, virtualSlot }: FunctionSymbol) =>
        (hasValueCall && isAddressTaken) ||
        (virtualSlot !== undefined && virtualSlots.has(virtualSlot));
      const hasIndirectCall = hasValueCall || virtualSlots.size > 0;
      this.callees.set(symbol, [
        ...callees,
        ...(hasIndirectCall ? this.functions.filter(isIndirectCallee) : []),
      ]);
    });
    this.recursive = new Set(
      this.listCycleCandidates().filter(symbol => this.findReachable([symbol]).has(symbol))
    );
    this.reachedFromRecursion = this.findReachable([...this.recursive]);
  }

  isRecursive(symbol: FunctionSymbol): boolean {
    return this.recursive.has(symbol);
  }

  countCalls(callee: FunctionSymbol): number {
    return [...this.callees.values()].flat().filter(symbol => symbol === callee).length;
  }

  /** False when the function's calls, if any, are few and to functions that make none. */
  canFanOut(symbol: FunctionSymbol): boolean {
    const callees = this.callees.get(symbol) ?? [];
    return (
      callees.length > MAX_LEAF_CALL_COUNT ||
      callees.some(callee => this.callees.get(callee)?.length !== 0)
    );
  }

  /** The depth that `caller` passes to a function that may be recursive. */
  emitDepthArgument(caller: FunctionSymbol): string {
    const weight = Math.ceil((this.callSites.get(caller)?.nodeCount ?? 0) / NODES_PER_FRAME);
    if (this.recursive.has(caller)) return `depth+${weight}`;
    return String(
      this.reachedFromRecursion.has(caller) ? DIRECT_DEPTH_LIMIT - NESTED_DEPTH_ALLOWANCE : 0
    );
  }

  /** A cycle must contain a call to a function at the same or a later position. */
  private listCycleCandidates(): FunctionSymbol[] {
    const positions = new Map(this.functions.map((symbol, index) => [symbol, index]));
    const callsForward = (symbol: FunctionSymbol, index: number) =>
      index > 0 && this.callees.get(symbol)?.some(callee => (positions.get(callee) ?? 0) >= index);
    return [...this.findReachable(this.functions.filter(callsForward))];
  }

  /** The functions that one or more calls lead to from `sources`. */
  private findReachable(sources: FunctionSymbol[]): Set<FunctionSymbol> {
    const reached = new Set(sources.flatMap(source => this.callees.get(source) ?? []));
    for (const symbol of reached) this.callees.get(symbol)?.forEach(callee => reached.add(callee));
    return reached;
  }
}

/** Also adds the lambdas inside `symbol` to `functions`. */
function findCallSites(symbol: FunctionSymbol, functions: Set<FunctionSymbol>): CallSites {
  const sites: CallSites = {
    callees: [],
    virtualSlots: new Set(),
    hasValueCall: false,
    nodeCount: 0,
  };
  visitExpressions(getBody(symbol), expression => {
    sites.nodeCount++;
    if (expression.kind === 'lambda')
      expression.closure.instances.forEach(instance => functions.add(instance));
    if (expression.kind === 'call' && expression.isVirtual)
      sites.virtualSlots.add(expression.callee.virtualSlot);
    else if ('callee' in expression && expression.callee) sites.callees.push(expression.callee);
    else if (expression.kind === 'callValue') sites.hasValueCall = true;
  });
  return sites;
}

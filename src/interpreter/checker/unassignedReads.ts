import { messages } from '../diagnostics/catalogue';
import type { Expression } from '../typedTree/expressions';
import type { Variable } from '../typedTree/symbols';
import type { CheckerState } from './checker';

type Tracked = { loopDepth: number; branchDepth: number; pendingReadLine?: number };

/**
 * Warns about a local variable that is read before any assignment to it appears in the source.
 * A read in a branch inside a loop gets the benefit of the doubt until the loop ends, because an
 * earlier iteration may have run an assignment further down.
 */
export class UnassignedReads {
  private readonly unassigned = new Map<Variable, Tracked>();
  private branchDepth = 0;

  constructor(private readonly checker: CheckerState) {}

  track(variable: Variable): void {
    const { loopDepth } = this.checker.context;
    this.unassigned.set(variable, { loopDepth, branchDepth: this.branchDepth });
  }

  noteRead(variable: Variable, line: number): void {
    const tracked = this.unassigned.get(variable);
    const { symbol, loopDepth } = this.checker.context;
    if (!tracked || variable.owner !== symbol) return;
    if (loopDepth > tracked.loopDepth && this.branchDepth > tracked.branchDepth) {
      tracked.pendingReadLine ??= line;
    } else {
      this.report(variable, line);
    }
  }

  noteAssignment(target: Expression): void {
    if (target.kind === 'variable') this.unassigned.delete(target.variable);
  }

  checkBranch<Result>(check: () => Result): Result {
    this.branchDepth++;
    const result = check();
    this.branchDepth--;
    return result;
  }

  finishLoop(): void {
    this.unassigned.forEach(({ pendingReadLine, loopDepth }, variable) => {
      const isOutermostLoop = loopDepth >= this.checker.context.loopDepth;
      if (pendingReadLine && isOutermostLoop) this.report(variable, pendingReadLine);
    });
  }

  private report(variable: Variable, line: number): void {
    this.unassigned.delete(variable);
    this.checker.warn(line, messages.unassignedRead(variable.name));
  }
}

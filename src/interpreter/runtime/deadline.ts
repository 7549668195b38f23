import { messages } from '../diagnostics/catalogue';
import { ProgramError } from '../diagnostics/programError';

/** Steps of work between looks at the clock: a few milliseconds on a phone. */
export const POLL_INTERVAL = 20_000;

/** Enforces the time limit and Stop. A running worklet cannot be terminated, so code must poll. */
export class Deadline {
  private endTime: number;
  private fuel = POLL_INTERVAL;

  constructor(
    private readonly timeoutMs: number,
    private readonly isCancelled: () => boolean
  ) {
    this.endTime = Date.now() + timeoutMs;
  }

  /** Accounts for `stepCount` steps of work inside the compiler or the library. */
  spend(stepCount: number, line: number): void {
    if ((this.fuel -= stepCount) < 0) this.fuel = this.poll(line);
  }

  /** Returns the number of steps until the next poll. Generated code counts them itself. */
  poll(line: number): number {
    if (this.isCancelled()) throw new ProgramError('cancelled', line, messages.cancelled());
    if (Date.now() > this.endTime)
      throw new ProgramError('timeLimit', line, messages.timeLimit(this.timeoutMs));
    return POLL_INTERVAL;
  }

  /** Gives the run its full time, whatever compiling took. */
  restart(): void {
    this.endTime = Date.now() + this.timeoutMs;
  }

  /** Leaves out time that the program did not cause, such as recording the trace. */
  extend(durationMs: number): void {
    this.endTime += durationMs;
  }
}

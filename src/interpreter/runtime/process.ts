import { messages } from '../diagnostics/catalogue';
import { failAtRuntime, rejectUnsupported } from '../diagnostics/programError';
import type { Exceptions } from './exceptions';

/** Thrown by `exit` to leave the program. */
class ExitSignal {}

const RANDOM_STATE_LENGTH = 31;
const RANDOM_WARM_UP_COUNT = 310;

/** glibc's additive feedback generator, so that a seed gives the values that it gives with g++. */
class RandomGenerator {
  private state: number[] = [];
  private position = 0;

  seed(value: number): void {
    this.state = [value | 0 || 1];
    for (let index = 1; index < RANDOM_STATE_LENGTH; index++) {
      this.state[index] =
        (((16807 * this.state[index - 1]) % 0x7fffffff) + 0x7fffffff) % 0x7fffffff;
    }
    this.position = 0;
    for (let count = 0; count < RANDOM_WARM_UP_COUNT; count++) this.next();
  }

  next(): number {
    if (this.state.length === 0) this.seed(1);
    const { state, position } = this;
    const front = (position + 3) % RANDOM_STATE_LENGTH;
    state[front] = (state[front] + state[position]) | 0;
    this.position = (position + 1) % RANDOM_STATE_LENGTH;
    return state[front] >>> 1;
  }
}

export class Process {
  readonly random = new RandomGenerator();
  /** The destructors of static objects, in order of construction. */
  readonly exitHandlers: (() => void)[] = [];
  private readonly startTime = Date.now();

  constructor(private readonly exceptions: Exceptions) {}

  /** Runs `main`, and then the exit handlers, newest first. */
  run(main: () => void): void {
    for (let task: (() => void) | undefined = main; task; task = this.exitHandlers.pop()) {
      try {
        task();
      } catch (error) {
        if (!(error instanceof ExitSignal)) throw error;
        this.exceptions.isHalting = false;
      }
    }
  }

  getTime(): number {
    return Math.floor(Date.now() / 1000);
  }

  getClock(): number {
    return (Date.now() - this.startTime) * 1000;
  }

  /** `random_device` */
  drawEntropy(): number {
    return Math.floor(Math.random() * 2 ** 32);
  }

  exit(): never {
    throw new ExitSignal();
  }

  abort(line: number): never {
    return failAtRuntime(line, messages.aborted());
  }

  /** Windows programs often end with `system("pause")`, which on Linux prints nothing to stdout. */
  runCommand(command: string, line: number): number {
    return /^(pause|cls|color|title)\b/i.test(command) ? 0 : rejectUnsupported(line, '`system`');
  }
}

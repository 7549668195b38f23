/**
 * Generates programs of random branches, loops and small functions, on which the optimisations
 * infer ranges and drop checks. They are well defined under `-fwrapv`: every index is in range,
 * no divisor is 0 or -1, and every loop ends.
 */
import { SeededRandom } from './seededRandom';

const TYPES = ['int', 'long long'];
const SMALL_LITERALS = ['0', '1', '2', '3', '7', '15', '16', '(-1)', '(-3)'];
const LARGE_LITERALS = [
  '46341',
  '1000000007',
  '2147483647',
  '(-2147483647 - 1)',
  '(1LL << 50)',
  '9007199254740991',
  '0x3f3f3f3f3f3f3f3f',
];
const VARIABLES = ['x', 'y', 'z'];
const MAX_DEPTH = 3;

/** Each `mix` call changes the printed hash, and so does a negative zero. */
const PRELUDE = `#include <algorithm>
#include <iostream>
using namespace std;
unsigned checksum;
void mix(long long value) { checksum = checksum * 31 + (value ^ value >> 32) + (1.0 / value < 0); }`;

/** Prints one line for each of `caseCount` independent functions. */
export function generateStatementProgram(seed: number, caseCount: number): string {
  const random = new SeededRandom(seed);
  const names = Array.from({ length: caseCount }, (_, index) => `case${index}`);
  const cases = names.map(
    name => `namespace ${name} {\n${new CaseGenerator(random).generate()}\n}`
  );
  const calls = names.map(name => `${name}::run(); cout << checksum << '\\n';`);
  return [PRELUDE, ...cases, 'int main() {', ...calls, '}'].join('\n');
}

class CaseGenerator {
  /** The counters of the enclosing loops, each from 0 to 11. */
  private readonly counters: string[] = [];
  private canCall = false;

  constructor(private readonly random: SeededRandom) {}

  generate(): string {
    const pickType = () => this.random.pickElement(TYPES);
    const arrays = `${pickType()} list[16] = {1, 2, 3}; ${pickType()} table[16][16];`;
    const parameters = VARIABLES.map(name => `${pickType()} ${name}`).join(', ');
    const helper = `${pickType()} choose(${parameters}) {
if (${this.generateCondition(1)}) return ${this.generateValue(1)};
return ${this.generateValue(2)};
}`;
    this.canCall = true;
    const locals = VARIABLES.map(name => `${pickType()} ${name} = ${this.generateLiteral()};`);
    const results = [...VARIABLES, 'list[2]', 'table[3][3]'].map(name => `mix(${name});`);
    const body = [...locals, this.generateBlock(MAX_DEPTH), ...results].join('\n');
    return `${arrays}\n${helper}\nvoid run() {\n${body}\n}`;
  }

  private pickVariable(): string {
    return this.random.pickElement(VARIABLES);
  }

  private generateLiteral(): string {
    return this.random.pickElement(this.random.pickIndex(4) > 0 ? SMALL_LITERALS : LARGE_LITERALS);
  }

  private generateIndex(): string {
    const offsets = this.counters.flatMap(name => [name, `${name} + 2`, `12 - ${name}`]);
    return this.random.pickElement([...offsets, '2', '3', `${this.pickVariable()} & 15`]);
  }

  private generateLocation(): string {
    return this.random.pickElement([
      this.pickVariable(),
      this.pickVariable(),
      `list[${this.generateIndex()}]`,
      `table[${this.generateIndex()}][${this.generateIndex()}]`,
    ]);
  }

  private generateValue(depth: number): string {
    const { random } = this;
    if (depth === 0)
      return random.pickElement([
        this.generateLocation(),
        this.generateLiteral(),
        ...this.counters,
      ]);
    const next = () => this.generateValue(depth - 1);
    const name = this.pickVariable();
    return random.pickElement([
      () => `(${next()} ${random.pickElement(['+', '-', '*'])} ${next()})`,
      () => `(${next()} + ${next()} - ${next()})`,
      () => `(${next()} ${random.pickElement(['&', '|', '^'])} ${next()})`,
      () => `(${next()} ${random.pickElement(['/', '%'])} ${random.pickElement([2, 10, 16, -3])})`,
      () => `(${next()} ${random.pickElement(['<<', '>>'])} (${next()} & 31))`,
      () => `(${name} > 0 ? ${next()} % ${name} : ${name} * ${name})`,
      () => `max<long long>(${next()}, ${next()})`,
      () => (this.canCall ? `choose(${next()}, ${next()}, ${name})` : next()),
    ])();
  }

  private generateCondition(depth: number): string {
    const { random } = this;
    const operator = random.pickElement(['<', '<=', '>', '>=', '==', '!=']);
    if (depth === 0) return `${this.pickVariable()} ${operator} ${this.generateValue(0)}`;
    const next = () => this.generateCondition(depth - 1);
    return random.pickElement([
      next,
      () => `(${next()} ${random.pickElement(['&&', '||'])} ${next()})`,
      () => `!(${next()})`,
      () => `${this.generateValue(1)} % 2 ${operator} 0`,
    ])();
  }

  private generateBlock(depth: number): string {
    const length = 2 + this.random.pickIndex(2);
    return `{\n${Array.from({ length }, () => this.generateStatement(depth)).join('\n')}\n}`;
  }

  private generateStatement(depth: number): string {
    const { random } = this;
    const name = this.pickVariable();
    const jump = this.counters.length > 0 ? random.pickElement(['break', 'continue']) : 'mix(0)';
    const simpleForms = [
      () => `${this.generateLocation()} = ${this.generateValue(random.pickIndex(3))};`,
      () =>
        `${this.generateLocation()} ${random.pickElement(['+=', '*='])} ${this.generateValue(1)};`,
      () => `${name}${random.pickElement(['++', '--', ' %= 17', ' /= 2'])};`,
      () => `mix(${this.generateValue(2)});`,
      () => `if (${name} >= 0 && ${name} < 16) mix(list[${name}++]);`,
      () => `if (${this.generateCondition(1)}) ${jump};`,
    ];
    const block = () => this.generateBlock(depth - 1);
    const compoundForms = [
      () => `if (${this.generateCondition(2)}) ${block()}`,
      () => `if (${this.generateCondition(1)}) ${block()} else ${block()}`,
      () =>
        `switch (${name} & 3) { case 0: ${block()} case 1: ${name} = 5; default: mix(${name}); }`,
      () => this.generateLoop(depth),
      () => this.generateLoop(depth),
    ];
    return random.pickElement(depth > 0 ? [...simpleForms, ...compoundForms] : simpleForms)();
  }

  private generateLoop(depth: number): string {
    const counter = `i${this.counters.length}`;
    const header = this.random.pickElement([
      `= 0; ${counter} < 12; ${counter}++`,
      `= 11; ${counter} >= 0; ${counter}--`,
      `= ${this.pickVariable()} & 3; ${counter} <= 11; ${counter} += 2`,
      `= 0; ${counter} * ${counter} <= 99; ${counter}++`,
      `= 0; ${counter} < 9 && ${this.generateCondition(0)}; ${counter}++`,
    ]);
    this.counters.push(counter);
    const body = this.generateBlock(depth - 1);
    this.counters.pop();
    return `for (${this.random.pickElement(TYPES)} ${counter} ${header}) ${body}`;
  }
}

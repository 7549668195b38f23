/**
 * Generates programs that print random expressions over every scalar type. Each expression is well
 * defined under `-fwrapv`: divisors are never 0 or -1, shift counts are in range, and floating-point
 * values stay finite and are converted to integers only when they fit.
 */
import { SeededRandom } from './seededRandom';

/** Makes signed overflow wrap, which is the interpreter's documented behaviour. */
export const EXPRESSION_COMPILER_FLAGS = ['-fwrapv'];

const INTEGER_TYPES = [
  'bool',
  'char',
  'unsigned char',
  'short',
  'unsigned short',
  'int',
  'unsigned',
  'long long',
  'unsigned long long',
];
/** Values at the boundaries of each type and of exact double arithmetic. */
const INTEGER_LITERALS = [
  '0',
  '1',
  '2',
  '7',
  '(-1)',
  '(-13)',
  "'a'",
  '127',
  '255',
  '32768',
  '46341',
  '1000000007',
  '2147483647',
  '(-2147483647 - 1)',
  '2147483648',
  '0x80000000',
  '4294967295u',
  '94906267LL',
  '9007199254740991',
  '9007199254740993',
  '(-9007199254740992)',
  '0x3f3f3f3f3f3f3f3f',
  '9223372036854775807',
  '(-9223372036854775807 - 1)',
  '18446744073709551615ull',
];
/** Non-zero, and small enough for any integer type with a sign. */
const FLOAT_LITERALS = ['0.1', '0.1f', '2.5', '(-3.75f)', '99.9', '(-0.007)', '1.3f'];
const WRAPPING_OPERATORS = ['+', '-', '*', '*', '&', '|', '^'];
const COMPARISON_OPERATORS = ['<', '<=', '>', '>=', '==', '!='];
const VARIABLES_PER_TYPE = 4;
const MAX_DEPTH = 3;

export type ExpressionProgram = {
  source: string;
  /** Statement n prints line n of the output. */
  statements: string[];
};

export function generateExpressionProgram(seed: number, statementCount: number): ExpressionProgram {
  const generator = new ExpressionGenerator(new SeededRandom(seed));
  const declarations = generator.declareVariables();
  const statements = Array.from({ length: statementCount }, () => generator.generateStatement());
  const source = [
    '#include <iomanip>',
    '#include <iostream>',
    'using namespace std;',
    'int main() {',
    'cout << setprecision(17);',
    ...declarations,
    ...statements,
    '}',
  ].join('\n');
  return { source, statements };
}

class ExpressionGenerator {
  private readonly integerOperands: string[] = [];
  private readonly floatOperands = [...FLOAT_LITERALS];

  constructor(private readonly random: SeededRandom) {}

  /** Declares scalars and arrays, because the interpreter stores the two differently. */
  declareVariables(): string[] {
    return [...INTEGER_TYPES, 'float', 'double'].flatMap((type, typeIndex) => {
      const isInteger = INTEGER_TYPES.includes(type);
      const literals = isInteger ? INTEGER_LITERALS : FLOAT_LITERALS;
      const names = Array.from({ length: VARIABLES_PER_TYPE }, (_, index) =>
        index === 0 ? `array${typeIndex}[0]` : `value${typeIndex}_${index}`
      );
      (isInteger ? this.integerOperands : this.floatOperands).push(...names);
      return [
        `${type} array${typeIndex}[1], ${names.slice(1).join(', ')};`,
        ...names.map(name => `${name} = ${this.random.pickElement(literals)};`),
      ];
    });
  }

  generateStatement(): string {
    const form = this.random.pickIndex(5);
    if (form === 0) {
      const type = this.random.pickElement(INTEGER_TYPES);
      const [operator, operand] = this.generateOperation(MAX_DEPTH - 1);
      const declaration = `${type} x = ${this.generateInteger(0)};`;
      return `{ ${declaration} x ${operator}= ${operand}; cout << +x << '\\n'; }`;
    }
    const expression = form === 1 ? this.generateFloat(MAX_DEPTH) : this.generateInteger(MAX_DEPTH);
    return `{ auto x = ${expression}; cout << +x << ' ' << sizeof x << '\\n'; }`;
  }

  private generateInteger(depth: number): string {
    const { random } = this;
    if (depth === 0) {
      return random.pickElement(
        random.pickIndex(4) === 0 ? INTEGER_LITERALS : this.integerOperands
      );
    }
    const generateOperand = () => this.generateInteger(random.pickIndex(depth));
    const generateArithmetic = () =>
      `(${this.generateInteger(depth - 1)} ${this.generateOperation(depth - 1).join(' ')})`;
    const comparison = random.pickElement(COMPARISON_OPERATORS);
    return random.pickElement([
      generateArithmetic,
      generateArithmetic,
      generateArithmetic,
      generateArithmetic,
      () => `(${random.pickElement(['-', '~', '!'])}${generateOperand()})`,
      () => `((${random.pickElement(INTEGER_TYPES)})${generateOperand()})`,
      () => `((int)${this.generateFloat(0)})`,
      () => `(${generateOperand()} ${comparison} ${generateOperand()})`,
      () => `(${generateOperand()} ${comparison} ${this.generateFloat(depth - 1)})`,
      () => `(${generateOperand()} ${random.pickElement(['&&', '||'])} ${generateOperand()})`,
      () => `(${generateOperand()} ? ${generateOperand()} : ${generateOperand()})`,
      () => `((long long)${generateOperand()} << (${generateOperand()} & 63))`,
      () =>
        `((1LL * ${generateOperand()} * ${generateOperand()} + ${generateOperand()}) % 998244353)`,
    ])();
  }

  /** Returns a binary operator and a right operand for which it is defined. */
  private generateOperation(depth: number): [string, string] {
    const operator = this.random.pickElement([...WRAPPING_OPERATORS, '/', '%', '<<', '>>']);
    const operand = this.generateInteger(this.random.pickIndex(depth + 1));
    if (operator === '/' || operator === '%') return [operator, `((${operand} | 2) & ~1)`];
    if (operator === '<<' || operator === '>>') return [operator, `(${operand} & 31)`];
    return [operator, operand];
  }

  private generateFloat(depth: number): string {
    if (depth === 0) return this.random.pickElement(this.floatOperands);
    const operator = this.random.pickElement(['+', '-', '*', '/']);
    const addsInteger = operator === '+' || operator === '-';
    const operand = addsInteger ? this.generateInteger(depth - 1) : this.generateFloat(0);
    return `(${this.generateFloat(depth - 1)} ${operator} ${operand})`;
  }
}

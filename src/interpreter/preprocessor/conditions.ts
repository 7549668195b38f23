/** Evaluates the expression of an `#if`, in 64-bit integers. */
import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import { LIBRARY_CONSTANTS } from '../library/constants';
import type { ExpressionNode } from '../parser/ast';
import { parseExpression } from '../parser/expressions';
import { createParser } from '../parser/parseProgram';
import type { MacroExpander } from './macros';

type Integer = { value: bigint; isUnsigned: boolean };

/** What a condition can see: the learner's macros, and those of the headers included so far. */
export type MacroEnvironment = { expander: MacroExpander; headers: Set<string> };

const OPERATIONS: Record<string, (left: bigint, right: bigint) => bigint | boolean> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '%': (left, right) => left % right,
  '&': (left, right) => left & right,
  '|': (left, right) => left | right,
  '^': (left, right) => left ^ right,
  '<<': (left, right) => left << (right & 127n),
  '>>': (left, right) => left >> (right & 127n),
  '<': (left, right) => left < right,
  '>': (left, right) => left > right,
  '<=': (left, right) => left <= right,
  '>=': (left, right) => left >= right,
  '==': (left, right) => left === right,
  '!=': (left, right) => left !== right,
};

function createInteger(value: bigint | boolean, isUnsigned = false): Integer {
  if (typeof value === 'boolean') return { value: value ? 1n : 0n, isUnsigned: false };
  return { value: isUnsigned ? BigInt.asUintN(64, value) : BigInt.asIntN(64, value), isUnsigned };
}

function isTrue(node: ExpressionNode): boolean {
  return evaluateNode(node).value !== 0n;
}

function evaluateBinary(node: ExpressionNode & { kind: 'binary' }): Integer {
  const { operator, line } = node;
  if (operator === '&&') return createInteger(isTrue(node.left) && isTrue(node.right));
  if (operator === '||') return createInteger(isTrue(node.left) || isTrue(node.right));
  const [left, right] = [evaluateNode(node.left), evaluateNode(node.right)];
  if (operator === ',') return right;
  const dividesByZero = /^[/%]$/.test(operator) && right.value === 0n;
  if (dividesByZero || !(operator in OPERATIONS)) reject(line, messages.malformedDirective('if'));
  const isUnsigned = left.isUnsigned || (right.isUnsigned && !/^(<<|>>)$/.test(operator));
  const convert = ({ value }: Integer) => createInteger(value, isUnsigned).value;
  return createInteger(OPERATIONS[operator](convert(left), convert(right)), isUnsigned);
}

function evaluateNode(node: ExpressionNode): Integer {
  if (node.kind === 'number' && !/float|double/.test(node.typeName)) {
    return createInteger(BigInt(node.value), node.typeName.startsWith('unsigned'));
  }
  if (node.kind === 'binary') return evaluateBinary(node);
  if (node.kind === 'conditional') {
    return evaluateNode(isTrue(node.condition) ? node.whenTrue : node.whenFalse);
  }
  if (node.kind === 'unary') {
    const { value, isUnsigned } = evaluateNode(node.operand);
    if (node.operator === '!') return createInteger(value === 0n);
    if (node.operator === '+') return createInteger(value, isUnsigned);
    if (node.operator === '-') return createInteger(-value, isUnsigned);
    if (node.operator === '~') return createInteger(~value, isUnsigned);
  }
  return reject(node.line, messages.malformedDirective('if'));
}

/** The library's constants in capitals, such as `INT_MAX` and `EOF`, are macros in g++. */
function findLibraryMacro(name: string, headers: Set<string>) {
  const constant = /^[A-Z]/.test(name) ? LIBRARY_CONSTANTS.get(name) : undefined;
  return constant && headers.has(constant.header) ? constant : undefined;
}

export function isMacroDefined(name: string, { expander, headers }: MacroEnvironment): boolean {
  const isAssert = name === 'assert' && headers.has('cassert');
  return (
    name === '__LINE__' ||
    isAssert ||
    expander.macros.has(name) ||
    !!findLibraryMacro(name, headers)
  );
}

/** Replaces `defined NAME` and `defined(NAME)` with 1 or 0. */
function resolveDefinedOperators(tokens: Token[], environment: MacroEnvironment): Token[] {
  const output: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.text !== 'defined') {
      output.push(token);
      continue;
    }
    const hasParentheses = tokens[index + 1]?.text === '(';
    const name = tokens[index + (hasParentheses ? 2 : 1)]?.text ?? '';
    if (hasParentheses && tokens[index + 3]?.text !== ')')
      reject(token.line, messages.unclosedBracket('(', ')'));
    output.push({ ...token, kind: 'number', text: isMacroDefined(name, environment) ? '1' : '0' });
    index += hasParentheses ? 3 : 1;
  }
  return output;
}

/** A name that is left after expansion counts as 0, unless it is a macro of the library's. */
function resolveName(token: Token, headers: Set<string>): Token[] {
  const { kind, text, line } = token;
  if ((kind !== 'identifier' && kind !== 'keyword') || text === 'true') return [token];
  if (text.startsWith('__has_') || text === 'defined') rejectUnsupported(line, `\`${text}\``);
  const { value = 0, word = 'int' } = findLibraryMacro(text, headers) ?? {};
  const digits = `${String(value).replace('-', '')}${word.startsWith('u') ? 'u' : ''}`;
  const magnitude: Token = { ...token, kind: 'number', text: digits };
  return Number(value) < 0
    ? [{ ...token, kind: 'punctuation', text: '-' }, magnitude]
    : [magnitude];
}

export function evaluateCondition(
  tokens: Token[],
  environment: MacroEnvironment,
  line: number
): boolean {
  const operands = environment.expander
    .expand(resolveDefinedOperators(tokens, environment))
    .flatMap(token => resolveName(token, environment.headers));
  if (operands.length === 0) reject(line, messages.incompleteDirective('if'));
  const parser = createParser(operands);
  const condition = parseExpression(parser);
  if (!parser.isAtKind('end')) reject(line, messages.malformedDirective('if'));
  return isTrue(condition);
}

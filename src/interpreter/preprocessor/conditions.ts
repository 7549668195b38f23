import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import type { ExpressionNode } from '../parser/ast';
import { parseExpression } from '../parser/expressions';
import { createParser } from '../parser/parseProgram';
import type { MacroExpander } from './macros';

const BINARY_OPERATIONS: Record<string, (left: number, right: number) => number | boolean> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => Math.trunc(left / right),
  '%': (left, right) => left % right,
  '<': (left, right) => left < right,
  '>': (left, right) => left > right,
  '<=': (left, right) => left <= right,
  '>=': (left, right) => left >= right,
  '==': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '&&': (left, right) => left !== 0 && right !== 0,
  '||': (left, right) => left !== 0 || right !== 0,
};

function evaluateNode(node: ExpressionNode): number {
  if (node.kind === 'number') return Number(node.value);
  if (node.kind === 'name') return 0;
  if (node.kind === 'unary' && node.operator === '!') return Number(!evaluateNode(node.operand));
  if (node.kind === 'unary' && node.operator === '-') return -evaluateNode(node.operand);
  if (node.kind === 'binary' && node.operator in BINARY_OPERATIONS) {
    const operation = BINARY_OPERATIONS[node.operator];
    return Number(operation(evaluateNode(node.left), evaluateNode(node.right)));
  }
  return rejectUnsupported(node.line, 'this kind of `#if` condition');
}

/** Replaces `defined NAME` and `defined(NAME)` with 1 or 0. */
function resolveDefinedOperators(tokens: Token[], expander: MacroExpander): Token[] {
  const output: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.text !== 'defined') {
      output.push(token);
      continue;
    }
    const hasParentheses = tokens[index + 1]?.text === '(';
    const name = tokens[index + (hasParentheses ? 2 : 1)]?.text;
    output.push({ ...token, kind: 'number', text: expander.macros.has(name) ? '1' : '0' });
    index += hasParentheses ? 3 : 1;
  }
  return output;
}

export function evaluateCondition(tokens: Token[], expander: MacroExpander, line: number): boolean {
  const expandedTokens = expander.expand(resolveDefinedOperators(tokens, expander));
  if (expandedTokens.length === 0) reject(line, messages.incompleteDirective('if'));
  return evaluateNode(parseExpression(createParser(expandedTokens))) !== 0;
}

/**
 * Builds the tree of `a + b + c …`. Later stages recurse once per level of the tree, so a long chain
 * is regrouped into a shallow tree wherever that keeps its meaning.
 */
import { messages } from '../diagnostics/catalogue';
import { reject } from '../diagnostics/programError';
import { MAX_NESTING_DEPTH } from '../limits';
import type { ExpressionNode } from './ast';
import type { Parser } from './parser';

export type ChainLink = { operator: string; line: number; right: ExpressionNode };

/** A link in a chain costs later stages less stack than a bracket does. */
export const CHAIN_LINK_DEPTH = 0.5;

const MAX_GROUP_LENGTH = 32;
const ASSOCIATIVE_OPERATOR = /^(&&|\|\||,)$/;
const STANDARD_STREAM = /^(cin|cout|cerr)$/;

function foldLinks(first: ExpressionNode, links: ChainLink[]): ExpressionNode {
  let left = first;
  for (const { operator, line, right } of links)
    left = { kind: 'binary', line, operator, left, right };
  return left;
}

function splitLinks(links: ChainLink[]): ChainLink[][] {
  return Array.from({ length: Math.ceil(links.length / MAX_GROUP_LENGTH) }, (_, index) =>
    links.slice(index * MAX_GROUP_LENGTH, (index + 1) * MAX_GROUP_LENGTH)
  );
}

/** `a || b || c || d || e` becomes `a || (b || c) || (d || e)`. */
function groupAssociativeLinks(links: ChainLink[]): ChainLink[] {
  return splitLinks(links).map(([head, ...rest]) => ({
    ...head,
    right: foldLinks(head.right, rest),
  }));
}

/** `cout << a << b << c << d` becomes `cout << a << b, cout << c << d`. */
function groupStreamLinks(stream: ExpressionNode, links: ChainLink[]): ChainLink[] {
  return splitLinks(links).map(group => ({
    operator: ',',
    line: group[0].line,
    right: foldLinks(stream, group),
  }));
}

/** `links` all have the same precedence. */
export function buildChain(
  parser: Parser,
  first: ExpressionNode,
  links: ChainLink[]
): ExpressionNode {
  if (links.length > MAX_GROUP_LENGTH) {
    const [{ operator, line }] = links;
    const isStream = first.kind === 'name' && STANDARD_STREAM.test(first.name.identifier);
    if (isStream && (operator === '<<' || operator === '>>')) {
      const [head, ...rest] = groupStreamLinks(first, links);
      return buildChain(parser, head.right, rest);
    }
    if (ASSOCIATIVE_OPERATOR.test(operator)) {
      return buildChain(parser, first, groupAssociativeLinks(links));
    }
    if (links.length * CHAIN_LINK_DEPTH > MAX_NESTING_DEPTH)
      reject(line, messages.chainTooLong(operator));
  }
  parser.deepen(links.length * CHAIN_LINK_DEPTH);
  return foldLinks(first, links);
}

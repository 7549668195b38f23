type Rewriter = (key: string, child: unknown) => unknown;

/** Copies a syntax tree, passing each property through `rewrite` after its own children. */
export function rewriteTree<Node>(node: Node, rewrite: Rewriter): Node {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map(child => rewriteTree(child, rewrite)) as Node;
  const entries = Object.entries(node).map(([key, child]) => [
    key,
    rewrite(key, rewriteTree(child, rewrite)),
  ]);
  return Object.fromEntries(entries) as Node;
}
